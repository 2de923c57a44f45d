import { useState } from 'react';

import { AfterPaint } from '@/components/ui/after-paint';
import { useWording } from '@/hooks/useWording';
import { periodAround } from '@/lib/charts/periods';
import { selectionText } from '@/lib/symptoms/figures';
import { announce } from '@/services/screenReader';
import { SelectionDetails } from './SelectionDetails';
import { SymptomChart } from './SymptomChart';

/** The chart and the details of its selection, which starts on the last logged day. */
export function ChartSection({ name, chart, onOpenLog }) {
	const { t, format } = useWording();
	const { range, points } = chart;
	const [chosenDay, setChosenDay] = useState(null);
	const isInRange = chosenDay >= range.from && chosenDay <= range.to;
	const around = (day) => periodAround(day, range, format.firstWeekday);
	const selection = around(isInRange ? chosenDay : (points.at(-1)?.day ?? range.to));

	function select(day) {
		setChosenDay(day);
		const { title, reading } = selectionText(chart, around(day), { t, format });
		announce(`${title}. ${reading}`);
	}

	return (
		<>
			<SymptomChart name={name} chart={chart} selection={selection} onSelectDay={select} />
			<AfterPaint>
				<SelectionDetails
					chart={chart}
					selection={selection}
					onSelectDay={select}
					onOpenLog={onOpenLog}
				/>
			</AfterPaint>
		</>
	);
}
