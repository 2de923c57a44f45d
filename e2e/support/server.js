const { once } = require('node:events');
const { createServer } = require('node:http');
const sirv = require('sirv');

/**
 * Serves the production web build on this machine. Port 0 takes any free one.
 * `routes` maps a path to `answer(response)`, which is asked in place of the build.
 */
async function serve(port, routes = {}) {
	const serveBuild = sirv('dist', { single: true, dev: true });
	const server = createServer((request, response) =>
		routes[request.url] ? routes[request.url](response) : serveBuild(request, response),
	);
	await once(server.listen(port, '127.0.0.1'), 'listening');
	return server;
}

module.exports = { serve };
