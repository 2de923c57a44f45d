const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.transformer.babelTransformerPath = require.resolve('./scripts/metroTransformer');
// A module runs when it is first used, not at start-up.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: true, inlineRequires: true },
});
// The browser's inference engine is served as an asset. No phone bundle imports it.
config.resolver.assetExts.push('wasm');
// On a phone the forms' resolver is CommonJS, and would bring a second copy of react-hook-form.
config.resolver.resolveRequest = (context, name, platform) =>
	context.resolveRequest(
		name === 'react-hook-form' ? { ...context, isESMImport: true } : context,
		name,
		platform,
	);

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
