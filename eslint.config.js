const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer imports only from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'lib', 'schemas', 'constants'];
const TESTS = ['**/__tests__/**', 'testing/**'];

// A package's index pulls all of it into the bundle.
const WIDE_IMPORTS = ['date-fns', 'zod', '@expo/vector-icons', 'react-native-calendars'].map(
	(name) => ({
		name,
		message: 'Import the one module that is needed.',
	}),
);

const layerRules = LAYERS.map((layer, index) => {
	const forbidden = [...LAYERS.slice(0, index), 'testing'].map((name) => `@/${name}/*`);
	if (index >= LAYERS.indexOf('lib')) forbidden.push('react', 'react-native', 'expo*');
	const patterns = [{ group: forbidden, message: 'Imports run one way: see ARCHITECTURE.md.' }];
	return {
		files: [`${layer}/**`],
		ignores: TESTS,
		rules: {
			'no-restricted-imports': ['error', { paths: WIDE_IMPORTS, patterns }],
			'no-restricted-properties': [
				'error',
				...[
					'toSorted',
					'groupBy',
					'PluralRules',
					'RelativeTimeFormat',
					'ListFormat',
					'Segmenter',
				].map((property) => ({ property, message: 'Hermes does not have this.' })),
			],
		},
	};
});

module.exports = defineConfig([
	{ ignores: ['dist', '.expo', 'android', 'ios', 'test-results'] },
	expo,
	{
		settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
		// These four parse every imported package, which takes most of a run; the bundler checks the same.
		rules: {
			'import/namespace': 'off',
			'import/default': 'off',
			'import/no-named-as-default': 'off',
			'import/no-named-as-default-member': 'off',
		},
	},
	...layerRules,
	{ files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
	{
		files: ['*.config.js', 'scripts/**', 'plugins/**', 'bench/**', 'e2e/**'],
		languageOptions: { globals: globals.node },
	},
]);
