import { ChartFrame } from '@/components/charts/ChartFrame';
import { RangeControl } from '@/components/charts/RangeControl';
import { TimeChart } from '@/components/charts/TimeChart';
import { TitledCard } from '@/components/ui/card';
import { Loading } from '@/components/ui/empty-state';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useChartRange } from '@/hooks/useChartRange';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { aggregate, unitOf } from '@/lib/charts/periods';
import { SCALES } from '@/lib/charts/scales';
import { dailyLevels, trendPoints, trendSummary } from '@/lib/journal/trends';

const MEASURES = {
	mood: { icon: 'smile', scale: SCALES.oneToFive, tone: 'series1' },
	fatigue: { icon: 'battery', scale: SCALES.zeroToTen, tone: 'series2' },
};

function Trend({ measure, levels, range, days }) {
	const { t, format } = useWording();
	const { icon, scale, tone } = MEASURES[measure];
	const points = trendPoints(levels, measure);
	const summary = trendSummary({ measure, points, days }, { t, format });
	const unit = unitOf(range);
	return (
		<TitledCard icon={icon} title={t(`journal.${measure}`)}>
			{points.length === 0 ? (
				<Text tone="muted">{summary}</Text>
			) : (
				<>
					<ChartFrame summary={summary}>
						<TimeChart
							range={range}
							scale={scale}
							height={150}
							series={[{ points: aggregate(points, range, format.firstWeekday), tone }]}
						/>
					</ChartFrame>
					<Text variant="caption" tone="muted">
						{t(`journal.trends.${measure}.key`)} {unit !== 'day' && t(`charts.averaged.${unit}`)}
					</Text>
				</>
			)}
		</TitledCard>
	);
}

export default function TrendsScreen() {
	const { t } = useWording();
	const { days, range, chooseDays } = useChartRange('journal');
	const entries = useRecords('journalEntries', range);
	const levels = entries && dailyLevels(entries);
	return (
		<Screen title={t('journal.trends.title')}>
			<ScreenScroll>
				<RangeControl value={days} onChange={chooseDays} />
				{levels ? (
					Object.keys(MEASURES).map((measure) => (
						<Trend key={measure} measure={measure} levels={levels} range={range} days={days} />
					))
				) : (
					<Loading />
				)}
			</ScreenScroll>
		</Screen>
	);
}
