import { useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useNames } from '@/hooks/useSymptomNames';
import { useWording } from '@/hooks/useWording';
import { indexById, sortedBy } from '@/lib/lists';
import { lastDayOf } from '@/lib/symptoms/days';
import { isConfirmedOn } from '@/lib/symptoms/timing';
import { confirmByTouch } from '@/services/haptics';
import { showMessage } from '@/store/messages';
import { confirmOngoing, endOngoing } from '@/store/symptoms';

const HALF = 'min-h-14 grow basis-[8rem]';

function Answered({ label }) {
	return (
		<View className={`${HALF} items-center justify-center px-4`}>
			<Badge icon="check" tone="success" label={label} />
		</View>
	);
}

function OngoingLog({ log, name, today, onEnd }) {
	const { t, format } = useWording();

	async function confirm() {
		const saved = await confirmOngoing(log);
		confirmByTouch();
		showMessage(t('symptoms.ongoing.confirmed', { name }), saved);
	}

	async function end() {
		const saved = await endOngoing(log);
		onEnd();
		confirmByTouch();
		showMessage(
			t('symptoms.ongoing.countsUntil', { name, day: format.day(lastDayOf(log)) }),
			saved,
		);
	}

	return (
		<View className="gap-2 border-t border-separator pt-3">
			<Text>{t('symptoms.ongoing.since', { name, day: format.shortDay(log.day) })}</Text>
			<View className="flex-row flex-wrap gap-2">
				{!log.ongoing && <Answered label={t('symptoms.ongoing.ended')} />}
				{log.ongoing && isConfirmedOn(log, today) && (
					<Answered label={t('symptoms.ongoing.still')} />
				)}
				{log.ongoing && !isConfirmedOn(log, today) && (
					<Button
						variant="secondary"
						className={HALF}
						label={t('symptoms.ongoing.still')}
						subject={name}
						onPress={confirm}
					/>
				)}
				{log.ongoing && (
					<Button
						variant="outline"
						className={HALF}
						label={t('symptoms.ongoing.end')}
						subject={name}
						onPress={end}
					/>
				)}
			</View>
		</View>
	);
}

/** Asks after each log that is still going. One that is ended here keeps its row, so nothing moves. */
export function OngoingLogs({ logs, today }) {
	const names = useNames('symptomTypes');
	const [ended, setEnded] = useState([]);
	const rows = indexById([...ended, ...logs.filter(({ ongoing }) => ongoing)]);
	return sortedBy([...rows.values()], ({ startedAt, id }) => startedAt + id).map((log) => (
		<OngoingLog
			key={log.id}
			log={log}
			name={names.get(log.symptomTypeId)}
			today={today}
			onEnd={() => setEnded((others) => [...others, { ...log, ongoing: false }])}
		/>
	));
}
