import { useEffect, useState } from 'react';

import { draftOf } from '@/lib/journal/drafts';
import { onLeavingForeground } from '@/services/appState';
import { createDraftKeeper } from '@/store/drafts';

/**
 * Keeps the entry editor's `form` stored as a draft: as it changes, when the app leaves the
 * foreground, and when the editor goes away for any reason.
 */
export function useDraftKeeper(form, { id, entry, isResumed }) {
	const [hasDraft, setHasDraft] = useState(isResumed);
	const [isStored, setStored] = useState(true);
	const [keeper] = useState(() => createDraftKeeper(id, setStored));

	useEffect(() => {
		const stopWatching = form.subscribe({
			formState: { values: true },
			callback({ values }) {
				const draft = draftOf({ id, entry, values: { ...values } });
				setHasDraft(draft !== null);
				keeper.keep(draft);
			},
		});
		const stopListening = onLeavingForeground(keeper.flush);
		return () => {
			stopWatching();
			stopListening();
			keeper.flush();
		};
	}, [form, id, entry, keeper]);

	return { keeper, hasDraft, isStored };
}
