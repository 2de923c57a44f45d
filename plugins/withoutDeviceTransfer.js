const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidResource = require('./withAndroidResource');

// From Android 12, `allowBackup: false` no longer stops a phone-to-phone transfer. These rules do.
module.exports = (config) =>
	withAndroidManifest(
		withAndroidResource(config, {
			from: 'plugins/data_extraction_rules.xml',
			to: 'xml/data_extraction_rules.xml',
		}),
		(manifest) => {
			const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
			application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
			return manifest;
		},
	);
