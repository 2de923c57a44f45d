const config = require('../playwright.config');

module.exports = {
	...config,
	testDir: '.',
	testMatch: 'screenshots.js',
	webServer: { ...config.webServer, cwd: '..' },
};
