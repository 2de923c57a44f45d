import { useState } from 'react';

import { TitledCard } from '@/components/ui/card';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { logsOn } from '@/lib/symptoms/days';
import { ClearDay, MarkTriggers } from './ClearDay';
import { LazyLogSheet } from './LazyLogSheet';
import { LogRow } from './LogRow';

/** The logs that cover a day, or its "No symptoms" mark. Nothing for a day that was not logged. */
export function DaySymptoms({ day }) {
	const { t } = useWording();
	const range = { from: day, to: day };
	const logs = logsOn(useRecords('symptomLogs', range) ?? [], day);
	const mark = useRecords('clearDays', range)?.[0];
	const [edited, setEdited] = useState(null);
	return (
		<>
			{(logs.length > 0 || mark) && (
				<TitledCard title={t('common.places.symptoms')} icon="activity">
					{logs.map((log) => (
						<LogRow key={log.id} log={log} shownDay={day} className="p-0" onOpen={setEdited} />
					))}
					{logs.length === 0 && <ClearDay mark={mark} label={t('symptoms.clear.day')} />}
					{/* A later log overrules the mark, but its triggers still count for the day. */}
					{logs.length > 0 && mark?.triggerIds.length > 0 && <MarkTriggers mark={mark} />}
				</TitledCard>
			)}
			{edited && <LazyLogSheet log={edited} onClose={() => setEdited(null)} />}
		</>
	);
}
