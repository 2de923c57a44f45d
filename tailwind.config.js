const { PALETTES } = require('./constants/palette');

// Spacing is in points and only type is in rem, so that larger text does not widen the gutters.
const STEPS = [
	0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 36, 40, 48, 56,
	64,
];
const rem = (points) => `${points / 16}rem`;
const type = (size, lineHeight) => [rem(size), rem(lineHeight)];

// In a browser these put rules on every element, used or not, which slows each paint.
const ON_EVERY_ELEMENT = [
	'preflight',
	'transform',
	'borderSpacing',
	'touchAction',
	'scrollSnapType',
	'gradientColorStops',
	'fontVariantNumeric',
	'ringWidth',
	'boxShadow',
	'filter',
	'backdropFilter',
	'contain',
];

module.exports = {
	content: ['./app/**/*.jsx', './components/**/*.{js,jsx}', '!**/__tests__/**'],
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	corePlugins: Object.fromEntries(ON_EVERY_ELEMENT.map((plugin) => [plugin, false])),
	theme: {
		colors: {
			transparent: 'transparent',
			...Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])),
		},
		spacing: { px: '1px', ...Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])) },
		fontSize: {
			xs: type(13, 18),
			sm: type(15, 20),
			base: type(17, 23),
			lg: type(20, 26),
			xl: type(28, 34),
		},
		borderRadius: { none: '0px', sm: '4px', lg: '10px', full: '9999px' },
	},
};
