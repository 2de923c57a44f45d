import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useNow, useToday } from '@/hooks/useClock';
import { useHistory, useRecords } from '@/hooks/useRecords';
import { timeOf } from '@/lib/days';
import { blankValues, entryValues, newEntryDraft, resumedValues } from '@/lib/journal/drafts';
import { tagsInUse } from '@/lib/journal/tags';
import { EntryEditor } from './EntryEditor';

/**
 * Edits `entry`, resumes `draft`, or writes a new entry, on `day` if that is given. Whichever way
 * it is opened, an unsaved draft of the same entry comes back.
 */
export default function EntrySheet({ entry, draft, day, onClose }) {
	const now = useNow();
	const today = useToday();
	const drafts = useRecords('drafts');
	const recent = useHistory('journalEntries').records;
	// A merged backup may have moved the draft's entry to any day, or a replacing one removed it.
	const stored = useRecords('journalEntries', draft?.entryDay ? {} : { from: today });
	const [newId] = useState(() => randomUUID());
	const [start, setStart] = useState(null);

	// The editor exists only once all this is known, so closing early has nothing to overwrite.
	if (!start && drafts && recent && stored) {
		const id = (entry ?? draft ?? newEntryDraft(drafts, day))?.id ?? newId;
		const saved = entry ?? stored.find((other) => other.id === id);
		const resumed = drafts.find((other) => other.id === id);
		const fresh = saved ? entryValues(saved) : blankValues(day ?? today, timeOf(now));
		setStart({
			id,
			entry: saved,
			isResumed: Boolean(resumed),
			values: resumed ? resumedValues(resumed, saved) : fresh,
			knownTags: tagsInUse(recent).map((tag) => tag.name),
		});
	}
	return start && <EntryEditor {...start} onClose={onClose} />;
}
