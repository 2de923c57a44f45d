import { ChartFrame } from '@/components/charts/ChartFrame';
import { Legend } from '@/components/charts/Legend';
import { TimeChart } from '@/components/charts/TimeChart';
import { Card } from '@/components/ui/card';
import { useDeviceValue } from '@/hooks/useProfile';
import { useWording } from '@/hooks/useWording';
import { aggregate, unitOf } from '@/lib/charts/periods';
import { SCALES } from '@/lib/charts/scales';
import { chartSummary } from '@/lib/symptoms/figures';
import { OVERLAY_KINDS } from '@/lib/symptoms/overlays';
import { periodText } from '@/lib/symptoms/wording';
import { updateDevice } from '@/store/profile';
import { OverlayToggles } from './OverlayToggles';

const CHANGE_SHAPES = { start: 'triangle', change: 'square', stop: 'triangleDown' };
const LANE_LOOKS = {
	triggers: { shape: 'diamond', tone: 'series2' },
	missed: { shape: 'cross', tone: 'foreground' },
	changes: { tone: 'series3', radius: 5 },
	episodes: { shape: 'bar', tone: 'muted' },
};

function laneOf(kind, marks, t) {
	const lane = { ...LANE_LOOKS[kind], label: t(`symptoms.overlays.${kind}`), marks };
	if (kind !== 'changes') return lane;
	return {
		...lane,
		marks: marks.map((mark) => ({ day: mark.day, shape: CHANGE_SHAPES[mark.kind] })),
		legend: Object.entries(CHANGE_SHAPES)
			.filter(([change]) => marks.some((mark) => mark.kind === change))
			.map(([change, shape]) => ({ shape, label: t(`symptoms.changes.${change}`) })),
	};
}

function seriesOf({ points, range }, firstWeekday) {
	if (unitOf(range) === 'day') return [{ kind: 'bars', points }];
	const weeks = aggregate(points, range, firstWeekday);
	const peaks = weeks.filter(({ highest }) => highest > 0);
	return [
		{ kind: 'bars', points: weeks },
		{
			kind: 'dashes',
			tone: 'outline',
			points: peaks.map((week) => ({ ...week, value: week.highest })),
		},
	];
}

function legendOf({ points, range }, t) {
	const item = (key, shape, tone = 'series1') => ({
		label: t(`symptoms.legend.${key}`),
		shape,
		tone,
	});
	if (!points.length) return [];
	return unitOf(range) === 'day'
		? [item('day', 'column'), item('zero', 'circle'), item('gap')]
		: [item('week', 'column'), item('peak', 'dash', 'outline'), item('gap')];
}

/** One symptom over the range, with its overlays and its summary. `chart` is from useSymptomChart. */
export function SymptomChart({ name, chart, selection, onSelectDay }) {
	const { t, format } = useWording();
	const { range, marks } = chart;
	const switchedOn = useDeviceValue('symptomOverlays') ?? OVERLAY_KINDS;
	const shown = OVERLAY_KINDS.filter((kind) => switchedOn.includes(kind) && marks[kind].length > 0);
	const overlays = shown.map((kind) => ({ kind, count: marks[kind].length }));
	return (
		<Card>
			<OverlayToggles
				caption={periodText(range, format)}
				marks={marks}
				value={switchedOn}
				onChange={(symptomOverlays) => updateDevice({ symptomOverlays })}
			/>
			<ChartFrame summary={chartSummary({ ...chart, name, overlays }, { t, format })}>
				<Legend items={legendOf(chart, t)} />
				<TimeChart
					range={range}
					scale={SCALES.zeroToTen}
					series={seriesOf(chart, format.firstWeekday)}
					spans={shown.includes('episodes') ? marks.episodes : []}
					lanes={shown.map((kind) => laneOf(kind, marks[kind], t))}
					selection={selection}
					onSelectDay={onSelectDay}
				/>
			</ChartFrame>
		</Card>
	);
}
