import { useState } from 'react';

import { Standby } from '@/components/ui/after-paint';
import { Button } from '@/components/ui/button';
import { TitledCard } from '@/components/ui/card';
import { useNow } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { openCheckIn } from '@/lib/journal/entries';
import { confirmByTouch } from '@/services/haptics';
import { announce } from '@/services/screenReader';
import { removeRecord } from '@/store/data';
import { checkIn } from '@/store/journalCheckIn';
import { showMessage } from '@/store/messages';
import { FatigueField } from './FatigueField';
import { LazyEntrySheet } from './LazyEntrySheet';
import { MoodPicker } from './MoodPicker';

/** One tap on a mood is a whole entry. For a while after, further taps complete that same entry. */
export function CheckInCard() {
	const { t, today } = useWording();
	const now = useNow();
	const entries = useRecords('journalEntries', { from: today, to: today }) ?? [];
	const open = openCheckIn(entries, now);
	const hasNewDraft = useRecords('drafts')?.some((draft) => !draft.entryDay);
	const [editing, edit] = useState(null);

	async function record(levels) {
		const { entry, isNew } = await checkIn(levels, now);
		confirmByTouch();
		if (!isNew) return announce(t('journal.checkIn.updated'));
		showMessage(t('journal.checkIn.saved'), {
			undo: () => removeRecord('journalEntries', entry.id),
		});
	}

	const writeLabel = hasNewDraft ? t('journal.checkIn.resume') : t('journal.checkIn.write');
	const dayLink = {
		label: t('journal.checkIn.soFar', { count: entries.length }),
		href: `/day/${today}`,
	};
	return (
		<TitledCard
			icon="smile"
			title={t('journal.checkIn.title')}
			link={entries.length > 0 && dayLink}
		>
			<MoodPicker className="-mx-2 p-0" chosen={[open?.mood]} onPick={(mood) => record({ mood })} />
			<Standby isShown={Boolean(open)}>
				<FatigueField
					// Clearing the only thing that it holds would leave an empty entry.
					optional={open?.mood != null}
					value={open?.fatigue}
					onChange={(fatigue) => record({ fatigue })}
				/>
			</Standby>
			<Button
				variant="secondary"
				icon="edit-3"
				label={open ? t('journal.checkIn.addWords') : writeLabel}
				onPress={() => edit({ entry: open })}
			/>
			{editing && <LazyEntrySheet {...editing} onClose={() => edit(null)} />}
		</TitledCard>
	);
}
