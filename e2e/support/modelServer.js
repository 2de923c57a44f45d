// Serves the build from a loopback port of its own, with a model.json that names a tiny model there.
const playwright = require('@playwright/test');

const { serve } = require('./server');
const { tinyModel } = require('./tinyModel');

async function startModelServer() {
	const model = tinyModel();
	const server = await serve(0, {
		'/model.json': (response) => response.end(JSON.stringify(source)),
		'/tiny.gguf': (response) => modelServer.answer(response),
	});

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
