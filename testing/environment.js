const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Adds `setTimeZone(name)`: a test's own copy of `process.env` cannot reach the real clock. */
module.exports = class extends ReactNativeEnvironment {
	homeZone = process.env.TZ;

	async setup() {
		await super.setup();
		this.global.setTimeZone = (zone = this.homeZone) => {
			process.env.TZ = zone;
		};
	}

	async teardown() {
		process.env.TZ = this.homeZone;
		await super.teardown();
	}
};
