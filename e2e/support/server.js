const { createServer } = require('node:http');
const sirv = require('sirv');

/** Serves the production web build on this machine. Port 0 takes any free one. */
const serve = (port) =>
	new Promise((resolve) => {
		const server = createServer(sirv('dist', { single: true, dev: true }));
		server.listen(port, '127.0.0.1', () => resolve(server));
	});

module.exports = { serve };
