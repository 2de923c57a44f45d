import { useMemo } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Screen, ScreenList } from '@/components/ui/screen';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { indexById } from '@/lib/lists';
import { findPatterns, MIN_TRIGGER_DAYS } from '@/lib/patterns/lift';
import { loggedDays } from '@/lib/symptoms/days';
import { symptomName, triggerName } from '@/lib/symptoms/names';
import { PatternCard } from './PatternCard';

function NoPairs({ daysNeeded, hasHighDays }) {
	const { t } = useWording();
	if (!daysNeeded && !hasHighDays) {
		return (
			<EmptyState
				icon="sun"
				title={t('patterns.noHighDays')}
				text={t('patterns.nothingToCompare')}
			/>
		);
	}
	const text = daysNeeded
		? t('patterns.daysNeeded', { count: daysNeeded })
		: t('patterns.triggerNeeded', { minimum: MIN_TRIGGER_DAYS });
	return (
		<EmptyState icon="trending-up" title={t('patterns.notEnoughData')} text={text}>
			<Button label={t('patterns.openSymptoms')} href="/symptoms" />
		</EmptyState>
	);
}

export function PatternsScreen() {
	const { t } = useWording();
	const logs = useRecords('symptomLogs');
	const clearDays = useRecords('clearDays');
	const types = indexById(useRecords('symptomTypes'));
	const triggers = indexById(useRecords('triggers'));
	const days = useMemo(
		() => logs && clearDays && loggedDays({ logs, clearDays }),
		[logs, clearDays],
	);
	const patterns = useMemo(() => days && findPatterns(days), [days]);

	// A name can be missing only when its page of storage is damaged.
	const pairs = patterns?.pairs.filter(
		({ symptomTypeId, triggerId }) => types.has(symptomTypeId) && triggers.has(triggerId),
	);
	const mildIds = patterns?.mildSymptomIds.filter((id) => types.has(id)) ?? [];

	return (
		<Screen title={t('common.places.patterns')}>
			<ScreenList
				// It holds no control, so a keyboard needs this to scroll it.
				tabIndex={0}
				data={pairs}
				initialNumToRender={1}
				maxToRenderPerBatch={1}
				header={
					pairs?.length ? (
						<Notice title={t('patterns.notCause')} text={t('patterns.howToRead')} />
					) : null
				}
				renderItem={({ item }) => (
					<PatternCard
						pair={item}
						days={days}
						symptom={symptomName(types.get(item.symptomTypeId), t)}
						trigger={triggerName(triggers.get(item.triggerId), t)}
					/>
				)}
				empty={patterns && <NoPairs {...patterns} />}
				footer={mildIds.map((id) => (
					<Row
						key={id}
						title={symptomName(types.get(id), t)}
						details={[t('patterns.neverHigh', { days: days.length })]}
					/>
				))}
			/>
		</Screen>
	);
}
