import { useMemo, useState } from 'react';

import { daysOfFirstDoses } from '@/lib/medicines/planChanges';
import { loggedDays, severityPoints } from '@/lib/symptoms/days';
import { periodBefore, severityFigures } from '@/lib/symptoms/figures';
import { overlayMarks } from '@/lib/symptoms/overlays';
import { useNow } from './useClock';
import { useRecords } from './useRecords';

/** The records behind a chart of `range`, each null while it loads. */
export function useChartRecords(range) {
	const bothPeriods = { from: periodBefore(range).from, to: range.to };
	const medicines = useRecords('medicines');
	return {
		logs: useRecords('symptomLogs', bothPeriods),
		clearDays: useRecords('clearDays', bothPeriods),
		doses: useRecords('doseEvents', daysOfFirstDoses(medicines, range)),
		medicines,
		episodes: useRecords('episodes'),
	};
}

/**
 * All that one symptom's chart shows: `{ range, logs, points, figures, before, marks }`. Null until
 * the records are loaded; while those of another range load, the last chart stays.
 */
export function useSymptomChart(symptomTypeId, range) {
	const { logs, clearDays, doses, medicines, episodes } = useChartRecords(range);
	const now = useNow();

	const chart = useMemo(() => {
		if (!logs || !clearDays || !doses || !episodes) return null;
		const days = loggedDays({ logs, clearDays }, range);
		const daysBefore = loggedDays({ logs, clearDays }, periodBefore(range));
		const points = severityPoints(days, symptomTypeId);
		return {
			range,
			logs: logs.filter((log) => log.symptomTypeId === symptomTypeId),
			points,
			figures: severityFigures(points),
			before: severityFigures(severityPoints(daysBefore, symptomTypeId)),
			marks: overlayMarks({ days, doses, medicines, episodes }, range, now),
		};
	}, [symptomTypeId, range, logs, clearDays, doses, medicines, episodes, now]);

	const [last, setLast] = useState(chart);
	if (chart && chart !== last) setLast(chart);
	return chart ?? last;
}
