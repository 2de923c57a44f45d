import { TitledCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/hooks/useRecords';
import { useNames } from '@/hooks/useSymptomNames';
import { useWording } from '@/hooks/useWording';
import { loggedDays, logsOn } from '@/lib/symptoms/days';
import { ClearDay } from './ClearDay';
import { OngoingLogs } from './OngoingLogs';
import { QuickLog } from './QuickLog';

function SymptomsToday({ today }) {
	const { t } = useWording();
	const range = { from: today, to: today };
	const logs = useRecords('symptomLogs', range);
	const marks = useRecords('clearDays', range);
	const names = useNames('symptomTypes');
	if (!logs || !marks) return null;

	const todaysLogs = logsOn(logs, today);
	const [logged] = loggedDays({ logs: todaysLogs, clearDays: [] }, range);
	return (
		<>
			<QuickLog todaysLogs={todaysLogs} />
			<OngoingLogs logs={logs} today={today} />
			{logged ? (
				<Text variant="small" tone="muted">
					{t('common.labelled', {
						label: t('symptoms.card.logged'),
						value: [...logged.maxima]
							.map(([id, most]) => `${names.get(id)}\u00a0${most}`)
							.join(', '),
					})}
				</Text>
			) : (
				<ClearDay mark={marks[0]} label={t('symptoms.clear.today')} />
			)}
		</>
	);
}

export function SymptomsCard() {
	const { t, today } = useWording();
	return (
		<TitledCard
			title={t('common.places.symptoms')}
			icon="activity"
			link={{ label: t('symptoms.card.link'), href: '/symptoms' }}
		>
			{/* A new day starts with the scale closed and without the logs that were ended. */}
			<SymptomsToday key={today} today={today} />
		</TitledCard>
	);
}
