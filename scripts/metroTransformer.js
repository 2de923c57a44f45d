// Metro cannot shake zod, whose modules import one another whole: that is 600 KB where 30 are used.
// So schemas/zod.js, which lists what the app needs, is bundled by esbuild before Babel sees it.
const { buildSync } = require('esbuild');
const { getDefaultConfig } = require('expo/metro-config');
const { join, resolve } = require('node:path');

const root = join(__dirname, '..');
const ZOD_ENTRY = join(root, 'schemas', 'zod.js');
const expoTransformer = require(getDefaultConfig(root).transformer.babelTransformerPath);

const shaken = (entry) =>
	buildSync({ entryPoints: [entry], bundle: true, format: 'esm', write: false }).outputFiles[0]
		.text;

module.exports = {
	getCacheKey: (...options) =>
		`${expoTransformer.getCacheKey?.(...options)} zod ${require('zod/package.json').version}`,
	transform: (file) =>
		expoTransformer.transform(
			resolve(root, file.filename) === ZOD_ENTRY ? { ...file, src: shaken(ZOD_ENTRY) } : file,
		),
};
