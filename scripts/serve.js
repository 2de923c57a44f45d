// Serves the production web build on this machine: node scripts/serve.js [port]
const { createServer } = require('node:http');
const sirv = require('sirv');

const serve = (port) =>
	new Promise((resolve) => {
		const server = createServer(sirv('dist', { single: true, dev: true }));
		server.listen(port, '127.0.0.1', () => resolve(server));
	});

if (require.main === module) serve(Number(process.argv[2] ?? 8082));

module.exports = { serve };
