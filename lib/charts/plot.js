import { boxPath, seriesPaths, shapePath, spanEdges } from './geometry';

// Series differ in shape as well as colour, so that they can be told apart in greyscale.
const LOOKS = [
	{ tone: 'series1', shape: 'circle' },
	{ tone: 'series2', shape: 'square' },
	{ tone: 'series3', shape: 'triangle' },
];
const SHAPES_OF_KINDS = { bars: 'column', dashes: 'dash' };
const DASHED = { stroke: 'outline', strokeDasharray: '3 3' };

/** Gives each series the tone and shape that it did not choose for itself. */
export const styledSeries = (series) =>
	series.map((one, index) => {
		const { tone, shape } = LOOKS[index % LOOKS.length];
		return { tone, shape: SHAPES_OF_KINDS[one.kind] ?? shape, ...one };
	});

/** Everything in the plot, back to front, as `{ d, fill, stroke }` with colours as tokens. */
export function plotPaths({ series, scale, band, spans, ticks, selection }, x, y) {
	const top = y(scale.at(-1));
	const bottom = y(scale[0]);
	const across = (value) => `M0 ${y(value)}H${x.width}`;
	const limits = [band?.low, band?.high].filter((limit) => limit != null);
	const shaded = spans.map((span) => {
		const [left, right] = spanEdges(span, x);
		return boxPath(left, top, right, bottom);
	});
	const notches = ticks.map((tick) => `M${x.middle(tick)} ${bottom + 4}v4`);
	const cursor = selection && x.middle({ day: selection.from, lastDay: selection.to });

	return [
		{
			d: limits.length
				? boxPath(0, y(band.high ?? scale.at(-1)), x.width, y(band.low ?? scale[0]))
				: '',
			fill: 'wash',
		},
		{ d: shaded.join(''), fill: 'background', ...DASHED },
		{ d: scale.slice(1).map(across).join(''), stroke: 'outline', strokeWidth: 0.35 },
		{ d: limits.map(across).join(''), ...DASHED },
		{ d: across(scale[0]) + notches.join(''), stroke: 'outline' },
		// Dotted and with a pointer, so that it is never read as a bar.
		{
			d: selection && `M${cursor} ${top}V${bottom}`,
			stroke: 'foreground',
			strokeDasharray: '1.5 3',
		},
		{ d: selection && shapePath('triangleDown', cursor, top - 4, 4), fill: 'foreground' },
		...series.flatMap((one) => {
			const { fill, stroke } = seriesPaths(one, x, y);
			return [
				{ d: stroke, stroke: one.tone, strokeWidth: 1.75, strokeLinejoin: 'round' },
				{ d: fill, fill: one.tone },
			];
		}),
	];
}
