// Settling between two copies of one record.
import { indexById } from '../lists';

/** The copy with the later `updatedAt`. On a tie, or when `theirs` has none, `ours` stays. */
export const laterCopy = (ours, theirs) =>
	(theirs.updatedAt ?? '') > (ours.updatedAt ?? '') ? theirs : ours;

/** Both lists as one, with `choose(ours, theirs)` settling each id that is in both. */
export function mergeById(ours, theirs, choose = laterCopy) {
	const merged = indexById(ours);
	for (const record of theirs) {
		const held = merged.get(record.id);
		merged.set(record.id, held ? choose(held, record) : record);
	}
	return [...merged.values()];
}
