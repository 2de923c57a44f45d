import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useNames } from '@/hooks/useSymptomNames';
import { useWording } from '@/hooks/useWording';
import { weekdayOf } from '@/lib/days';
import { capitalised } from '@/lib/format';
import { overlayLines } from '@/lib/symptoms/overlays';
import { Severity } from './Severity';

/** One day of the chart as text, which leads to that day's page. */
export function ChartDayRow({ chart, day }) {
	const { t, format } = useWording();
	const point = chart.points.find((one) => one.day === day);
	const title = `${capitalised(format.shortWeekday(weekdayOf(day)))} ${format.day(day)}`;
	const lines = overlayLines(chart.marks, day, useNames('triggers'), t);
	const reading = point
		? `${t('symptoms.severity')} ${point.value}`
		: t('symptoms.chart.notLogged');
	return (
		<Row
			href={`/day/${day}`}
			aria-label={[title, reading, ...lines].join('. ')}
			title={title}
			details={lines}
			aside={
				point ? (
					<Severity value={point.value} />
				) : (
					<Text variant="small" tone="muted">
						{reading}
					</Text>
				)
			}
		/>
	);
}
