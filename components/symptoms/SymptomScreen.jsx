import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { RangeControl } from '@/components/charts/RangeControl';
import { IconButton } from '@/components/ui/button';
import { ChoiceField } from '@/components/ui/choice';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenList } from '@/components/ui/screen';
import { useChartRange } from '@/hooks/useChartRange';
import { useLogHistory } from '@/hooks/useLogHistory';
import { useRecords } from '@/hooks/useRecords';
import { useChartRecords, useSymptomChart } from '@/hooks/useSymptomChart';
import { useWording } from '@/hooks/useWording';
import { eachDay } from '@/lib/days';
import { symptomName } from '@/lib/symptoms/names';
import { ChartDayRow } from './ChartDayRow';
import { ChartSection } from './ChartSection';
import { LazyLogSheet } from './LazyLogSheet';
import { LogRow } from './LogRow';

const LISTS = ['logs', 'days'];

const dayRows = (range) =>
	eachDay(range)
		.reverse()
		.map((day) => ({ id: day }));

function Symptom({ type }) {
	const { t } = useWording();
	const name = symptomName(type, t);
	const { days, range, chooseDays } = useChartRange('symptom');
	const chart = useSymptomChart(type.id, range);
	const { logs, showMore } = useLogHistory(type.id);
	const [list, setList] = useState('logs');
	const [sheet, setSheet] = useState(null);
	const openLog = (log) => setSheet({ log });
	const listsLogs = list === 'logs';

	const header = (
		<>
			<RangeControl value={days} onChange={chooseDays} />
			{chart && <ChartSection name={name} chart={chart} onOpenLog={openLog} />}
			{chart && (
				<ChoiceField
					fills
					hideLabel
					label={t('symptoms.chart.list')}
					options={LISTS.map((value) => ({ value, label: t(`symptoms.chart.lists.${value}`) }))}
					value={list}
					onChange={setList}
				/>
			)}
		</>
	);

	return (
		<Screen
			title={name}
			subtitle={type.archived && t('symptoms.names.archived')}
			actions={
				// Not the floating button, which would cover the step to the next day.
				<IconButton
					icon="plus"
					label={t('symptoms.card.log', { name })}
					onPress={() => setSheet({ symptomTypeId: type.id })}
				/>
			}
		>
			<ScreenList
				header={header}
				data={chart && (listsLogs ? logs : dayRows(chart.range))}
				// The chart fills the first screen.
				initialNumToRender={1}
				onEndReached={() => listsLogs && showMore()}
				renderItem={({ item }) =>
					listsLogs ? (
						<LogRow byDate log={item} onOpen={openLog} />
					) : (
						<ChartDayRow chart={chart} day={item.id} />
					)
				}
				empty={<EmptyState icon="activity" title={t('symptoms.list.noLogs')} />}
			/>
			{sheet && <LazyLogSheet {...sheet} onClose={() => setSheet(null)} />}
		</Screen>
	);
}

export function RecordsLoader() {
	useChartRecords(useChartRange('symptom').range);
	return null;
}

export default function SymptomScreen() {
	const { id } = useLocalSearchParams();
	const type = useRecords('symptomTypes').find((one) => one.id === id);
	return type ? <Symptom key={id} type={type} /> : <Redirect href="/symptoms" />;
}
