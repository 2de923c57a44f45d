import { indexById } from '../lists';
import { isAnswered } from '../medicines/doseStatus';
import { LISTS } from './format';

/** How many of the device's records the file lacks, or holds in an older form. */
export function countLostByReplacing(stored, imported) {
	let count = 0;
	for (const collection of LISTS) {
		const copies = indexById(imported[collection]);
		for (const record of stored[collection]) {
			// The plan makes unanswered doses again.
			if (collection === 'doseEvents' && !isAnswered(record)) continue;
			const copy = copies.get(record.id);
			if (!copy || (record.updatedAt ?? '') > (copy.updatedAt ?? '')) count++;
		}
	}
	return count;
}
