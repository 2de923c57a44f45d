import { ChartFrame } from '@/components/charts/ChartFrame';
import { TimeChart } from '@/components/charts/TimeChart';
import { Loading } from '@/components/ui/empty-state';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { SCALES } from '@/lib/charts/scales';
import { steadinessHistory } from '@/lib/steadiness/history';

export function HistoryChart({ mode, range }) {
	const { t, format } = useWording();
	const sessions = useRecords('steadinessSessions', range);
	if (!sessions) return <Loading />;
	const { series, summary } = steadinessHistory(sessions, mode, range, { t, format });
	return (
		<ChartFrame summary={summary}>
			<TimeChart range={range} series={series} scale={SCALES.zeroToHundred} />
		</ChartFrame>
	);
}
