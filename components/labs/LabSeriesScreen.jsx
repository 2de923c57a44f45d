import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { TimeChart } from '@/components/charts/TimeChart';
import { RecordList } from '@/components/records/RecordList';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { labChart, labChartSummary, newestFirst, seriesKey } from '@/lib/labs';
import { LAB_KIND } from './labKind';
import { ResultRow } from './LabRows';

const KIND = { ...LAB_KIND, Row: ResultRow };

function LabChart({ chart }) {
	const { t, format } = useWording();
	const { range, points, band } = chart;
	return (
		<Card>
			<ChartFrame summary={labChartSummary(chart, { t, format })}>
				<TimeChart range={range} series={[{ points, kind: 'joined' }]} band={band} />
			</ChartFrame>
		</Card>
	);
}

/** Every result with the name and unit of the one in the address. */
export default function LabSeriesScreen() {
	const { t } = useWording();
	const { id } = useLocalSearchParams();
	const tests = useRecords('labTests');
	// Remembered, so that the others stay on show when that one is deleted.
	const [example, setExample] = useState(null);
	const current = tests?.find((test) => test.id === id);
	if (current && current !== example) setExample(current);

	const key = example && seriesKey(example);
	const results = tests && newestFirst(tests.filter((test) => seriesKey(test) === key));
	const chart = results && labChart(results);
	return (
		<Screen title={example?.name ?? t('common.places.labs')} subtitle={example?.unit}>
			<RecordList
				kind={KIND}
				sections={results && [{ name: 'results', records: results }]}
				template={results?.[0] ?? example}
				header={chart && <LabChart chart={chart} />}
			/>
		</Screen>
	);
}
