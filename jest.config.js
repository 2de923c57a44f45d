process.env.TZ = 'Europe/Rome';

const UNTRANSPILED =
	'(jest-)?react-native|@react-native|expo|@expo|standard-navigation|nativewind|@rn-primitives|@notifee|llama\\.rn';

// Rules are plain JavaScript, so only what touches React Native runs under both presets.
const RULES = '<rootDir>/(lib|schemas|locales|plugins|scripts)/';

const project = (platform, ignored) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	testMatch: ['**/__tests__/**/*.test.js?(x)'],
	testPathIgnorePatterns: ['/node_modules/', ...ignored],
	testEnvironment: '<rootDir>/testing/environment.js',
	transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED}))`],
	transform: { '\\.mjs$': 'babel-jest' },
	moduleNameMapper: { '\\.css$': '<rootDir>/testing/emptyModule.js', '^@/(.*)$': '<rootDir>/$1' },
	setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
});

module.exports = {
	projects: [project('ios', []), project('android', [RULES])],
	testTimeout: 120_000,
};
