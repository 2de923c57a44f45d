// Apart from store/journal.js, so that Today's first load holds none of the editor's rules.
import { dayOf } from '@/lib/days';
import { newCheckIn, openCheckIn } from '@/lib/journal/entries';
import { transact } from './data';

/**
 * Sets `levels` (a mood or a fatigue) on the open check-in, or starts one. `shownAt` is the time
 * on screen, so that a tap lands on the entry that the person sees. Resolves `{ entry, isNew }`.
 */
export const checkIn = (levels, shownAt) =>
	transact(async ({ read, put, now }) => {
		const day = dayOf(shownAt);
		const open = openCheckIn(await read('journalEntries', { from: day, to: day }), shownAt);
		const entry = put('journalEntries', { ...(open ?? newCheckIn(now)), ...levels });
		return { entry, isNew: !open };
	});
