const { withProjectBuildGradle } = require('expo/config-plugins');

const withAndroidResource = require('./withAndroidResource');

// notifee's core is in no public repository. Its own Gradle file adds this one too late for a
// build that configures projects on demand, as Expo's does.
const REPOSITORY = `
allprojects {
  repositories {
    maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" }
  }
}
`;

module.exports = (config) =>
	withProjectBuildGradle(
		withAndroidResource(config, {
			from: 'assets/ic_notification.xml',
			to: 'drawable/ic_notification.xml',
		}),
		(gradle) => {
			if (!gradle.modResults.contents.includes(REPOSITORY))
				gradle.modResults.contents += REPOSITORY;
			return gradle;
		},
	);
