import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useNames } from '@/hooks/useSymptomNames';
import { useWording } from '@/hooks/useWording';
import { unitOf } from '@/lib/charts/periods';
import { eachDay, shiftDay } from '@/lib/days';
import { logsOn } from '@/lib/symptoms/days';
import { selectionText } from '@/lib/symptoms/figures';
import { overlayLines } from '@/lib/symptoms/overlays';
import { triggersText } from '@/lib/symptoms/wording';
import { ChartDayRow } from './ChartDayRow';
import { LogRow } from './LogRow';

/** The chart's selected day or week, with buttons that step to the next one. */
export function SelectionDetails({ chart, selection, onSelectDay, onOpenLog }) {
	const { t, format } = useWording();
	const { title, reading } = selectionText(chart, selection, { t, format });
	const { from, to } = selection;
	const isDay = unitOf(chart.range) === 'day';
	const triggerNames = useNames('triggers');
	const logs = logsOn(chart.logs, from);
	const saidByLogs = logs.map(({ triggerIds }) => triggersText(triggerIds, triggerNames, t));
	const lines = overlayLines(chart.marks, from, triggerNames, t).filter(
		(line) => !saidByLogs.includes(line),
	);
	return (
		<RowGroup>
			<View className="px-1 py-2">
				<Stepper
					previousLabel={t(isDay ? 'common.previousDay' : 'symptoms.chart.previousWeek')}
					nextLabel={t(isDay ? 'common.nextDay' : 'symptoms.chart.nextWeek')}
					hasPrevious={from > chart.range.from}
					hasNext={to < chart.range.to}
					onStep={(step) => onSelectDay(shiftDay(step < 0 ? from : to, step))}
				>
					<Text variant="strong" className="text-center">
						{title}
					</Text>
					<Text variant="small" tone="muted" className="text-center">
						{reading}
					</Text>
				</Stepper>
			</View>
			{isDay && logs.map((log) => <LogRow key={log.id} byDate log={log} onOpen={onOpenLog} />)}
			{isDay && lines.length > 0 && (
				<Text variant="small" className="px-4 py-3">
					{lines.join('\n')}
				</Text>
			)}
			{isDay && <Row href={`/day/${from}`} icon="book-open" title={t('symptoms.chart.openDay')} />}
			{!isDay && eachDay(selection).map((day) => <ChartDayRow key={day} chart={chart} day={day} />)}
		</RowGroup>
	);
}
