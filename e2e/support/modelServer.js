// Serves the build from a loopback port of its own, with a model.json that names a tiny model there.
const { once } = require('node:events');
const { createServer } = require('node:http');
const playwright = require('@playwright/test');
const sirv = require('sirv');

const { tinyModel } = require('./tinyModel');

async function startModelServer() {
	const model = tinyModel();
	const serveBuild = sirv('dist', { single: true, dev: true });
	const server = createServer((request, response) => {
		if (request.url === '/model.json') response.end(JSON.stringify(source));
		else if (request.url === '/tiny.gguf') modelServer.answer(response);
		else serveBuild(request, response);
	});
	await once(server.listen(0, '127.0.0.1'), 'listening');

	const origin = `http://127.0.0.1:${server.address().port}`;
	const source = {
		name: 'tiny',
		url: `${origin}/tiny.gguf`,
		bytes: model.length,
		memoryBytes: 1e8,
	};
	const modelServer = {
		origin,
		model,
		/** How a request for the model is answered. A test may replace it. */
		answer: (response) => response.end(model),
		stop: () => server.close().closeAllConnections(),
	};
	return modelServer;
}

/** Playwright's `test` on that server. A request to anywhere else is aborted, and fails the test. */
const test = playwright.test.extend({
	// eslint-disable-next-line no-empty-pattern
	async modelServer({}, provide) {
		const modelServer = await startModelServer();
		await provide(modelServer);
		modelServer.stop();
	},
	baseURL: ({ modelServer }, provide) => provide(modelServer.origin),
	async context({ context, modelServer }, provide) {
		const strays = [];
		await context.route(
			(url) => url.origin !== modelServer.origin,
			(route) => {
				strays.push(route.request().url());
				return route.abort();
			},
		);
		await provide(context);
		playwright.expect(strays).toEqual([]);
	},
});

module.exports = { test };
