module.exports = (api) => ({
	presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
	// Jest has no loader for import(), which the app uses to keep its first screen small.
	plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
