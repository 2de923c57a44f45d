// Making one record of two that stand for the same thing.
import { nameIn } from '../symptoms/names';
import { nameKey } from '../text';
import { repointed } from './references';

// A starter is stored under the name that it had when it was added, and shown in today's language.
const namesOf = (collection) => (record, t) =>
	[nameIn(collection, record, t), record.name].map(nameKey);

/** Two records of one collection are the same thing when they share a key. */
const KEYS = {
	symptomTypes: namesOf('symptomTypes'),
	triggers: namesOf('triggers'),
	episodeTypes: ({ name }) => [nameKey(name)],
	habits: ({ isHydration }) => (isHydration ? ['hydration'] : []),
};

export const UNITED = Object.keys(KEYS);

/**
 * Folds each record of `collection` into an earlier one that is the same thing, and moves its
 * references there. Those in `held` are already on the device, and always stay.
 */
export function unite(records, collection, { held = [], t } = {}) {
	const heldIds = new Set(held.map(({ id }) => id));
	const idByKey = new Map();
	const newIds = new Map();
	for (const record of records[collection]) {
		const keys = KEYS[collection](record, t);
		const sharedKey = keys.find((key) => idByKey.has(key));
		if (sharedKey !== undefined && !heldIds.has(record.id)) {
			newIds.set(record.id, idByKey.get(sharedKey));
		} else {
			keys.filter((key) => !idByKey.has(key)).forEach((key) => idByKey.set(key, record.id));
		}
	}
	if (!newIds.size) return records;
	const remaining = records[collection].filter(({ id }) => !newIds.has(id));
	return repointed({ ...records, [collection]: remaining }, collection, newIds);
}
