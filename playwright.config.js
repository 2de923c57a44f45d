const { defineConfig } = require('@playwright/test');

const { launchOptions, phone } = require('./e2e/support/chromium');

// Example records are made in the zone that the browser is set to.
process.env.TZ = phone.timezoneId;

const port = Number(process.env.E2E_PORT ?? 8082);

module.exports = defineConfig({
	testDir: 'e2e',
	timeout: 120_000,
	expect: { timeout: 15_000 },
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	reporter: 'list',
	use: { ...phone, launchOptions, baseURL: `http://localhost:${port}`, actionTimeout: 20_000 },
	webServer: { command: `node scripts/serve.js ${port}`, port },
});
