const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
	process.env.CHROMIUM_PATH ??
	process.env.PATH.split(delimiter)
		.flatMap((folder) => NAMES.map((name) => join(folder, name)))
		.find(existsSync);

if (!executablePath) throw new Error('No Chromium on PATH. Install it, or set CHROMIUM_PATH.');

const launchOptions = { executablePath, args: ['--disable-quic'] };

const phone = {
	viewport: { width: 390, height: 844 },
	hasTouch: true,
	locale: 'en-GB',
	timezoneId: 'Europe/Rome',
};

module.exports = { launchOptions, phone };
