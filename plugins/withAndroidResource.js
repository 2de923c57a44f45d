const { cpSync } = require('node:fs');
const { join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Copies a file of the project (`from`) into the Android app's `res` folder (`to`). */
module.exports = (config, { from, to }) =>
	withDangerousMod(config, [
		'android',
		(android) => {
			const { projectRoot, platformProjectRoot } = android.modRequest;
			cpSync(join(projectRoot, from), join(platformProjectRoot, 'app/src/main/res', to));
			return android;
		},
	]);
