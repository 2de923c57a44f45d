// Serves the production web build on this machine: node scripts/serve.js [port]
require('../e2e/support/server').serve(Number(process.argv[2] ?? 8082));
