const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage refuses writes past 6 MB on Android, which heavy use reaches in about three years.
const CAP_MB = 256;

module.exports = (config) =>
	withGradleProperties(config, (gradle) => {
		gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradle.modResults,
			'AsyncStorage_db_size_in_MB',
			String(CAP_MB),
		);
		return gradle;
	});
