import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { timeAxis, valueAxis } from '@/lib/charts/geometry';
import { plotPaths, styledSeries } from '@/lib/charts/plot';
import { scaleAround } from '@/lib/charts/scales';
import { timeTicks } from '@/lib/charts/timeTicks';
import { LINE_HEIGHT, TimeLabels, ValueLabels } from './Axes';
import { Drawing } from './Drawing';
import { FadeIn } from './FadeIn';
import { Lane } from './Lane';
import { Legend } from './Legend';

// Until it is measured, the plot assumes that it is in a card on a page, so its first paint is whole.
const likelyWidth = (window) => Math.min(window.width, 600) - 88;
// A date may reach this far into the card's padding.
const LABEL_OVERHANG = 14;

/**
 * Values over a real time axis. Put it in a ChartFrame, in a Card.
 *
 * @param range `{ from, to }`, in days.
 * @param series Each `{ points, kind, label, tone, shape }`. Points are `{ day, lastDay?, value }`,
 *   oldest first (`aggregate` makes them for long ranges). `kind` is `line` (the default: a missing
 *   day breaks it), `joined` (sparse points, all joined), `bars` or `dashes`. Series with a `label`
 *   are in the legend; each gets its own tone and shape unless given.
 * @param scale One of SCALES. Without it, round numbers around the values and the band.
 * @param band `{ low, high }`, either optional: a reference range behind the values.
 * @param spans `{ day, lastDay }` stretches of time, shaded behind the values.
 * @param lanes Rows below the plot: `{ label, marks, shape, tone, radius?, legend? }`. A mark is
 *   `{ day, lastDay?, shape? }`. Shapes are circle, square, diamond, triangle, triangleDown, cross,
 *   and bar, which runs to `lastDay`. `legend` is `{ label, shape }` items for a lane of mixed shapes.
 * @param selection `{ from, to }` days to point at.
 * @param onSelectDay Called with the day that was tapped.
 */
export function TimeChart({
	range,
	series,
	scale: fixedScale,
	band,
	spans = [],
	lanes = [],
	selection,
	onSelectDay,
	height: usualHeight = 170,
}) {
	const { format } = useWording();
	const window = useWindowDimensions();
	const [measuredWidth, setWidth] = useState(0);
	const [measuredLineHeight, setLineHeight] = useState(0);
	const width = measuredWidth || likelyWidth(window);
	const lineHeight = measuredLineHeight || LINE_HEIGHT;

	const styled = styledSeries(series);
	const scale = fixedScale ?? scaleAround(valuesOf(series, band));
	const height = Math.max(usualHeight, scale.length * lineHeight);
	const x = timeAxis(range, width);
	const y = valueAxis(scale, height);
	const ticks = timeTicks(range, { width, format, textScale: lineHeight / LINE_HEIGHT }).filter(
		(tick) => x.middle(tick) + tick.width / 2 <= width + LABEL_OVERHANG,
	);
	const paths = plotPaths({ series: styled, scale, band, spans, ticks, selection }, x, y);
	const labelled = styled.filter(({ label }) => label);

	return (
		<View className="gap-2">
			{labelled.length > 0 && <Legend items={labelled} />}
			<View className="flex-row">
				<ValueLabels scale={scale} y={y} lineHeight={lineHeight} onLineHeight={setLineHeight} />
				<View
					testID="plot"
					className="flex-1"
					onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
					onStartShouldSetResponder={() => Boolean(onSelectDay)}
					onResponderRelease={({ nativeEvent }) => onSelectDay(x.dayAt(nativeEvent.locationX))}
				>
					<View style={{ pointerEvents: 'none' }}>
						<FadeIn key={range.from}>
							<Drawing width={width} height={height} paths={paths} />
						</FadeIn>
						<TimeLabels ticks={ticks} x={x} lineHeight={lineHeight} />
						{lanes.map((lane) => (
							<Lane key={lane.label} lane={lane} x={x} />
						))}
					</View>
				</View>
			</View>
		</View>
	);
}

const valuesOf = (series, band) =>
	[
		...series.flatMap(({ points }) => points.map(({ value }) => value)),
		band?.low,
		band?.high,
	].filter((value) => value != null);
