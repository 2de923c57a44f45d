// Symptom types and triggers are both lists of names, with starters that become records when tapped.
import { sortedBy } from '../lists';
import { nameKey } from '../text';

const STARTERS = {
	symptomTypes: [
		'fatigue',
		'numbness',
		'pain',
		'balance',
		'stiffness',
		'blurredVision',
		'brainFog',
		'bladder',
		'tingling',
		'weakness',
		'spasms',
		'dizziness',
		'tremor',
	],
	triggers: ['heat', 'stress', 'poorSleep', 'infection', 'effort', 'cold'],
};

const STARTER_ID = 'starter:';

/** A record's name. One made from a starter follows the app's language until it is renamed. */
export const nameIn = (collection, { starter, name }, t) =>
	STARTERS[collection].includes(starter) ? t(`symptoms.starters.${collection}.${starter}`) : name;

export const symptomName = (type, t) => nameIn('symptomTypes', type, t);
export const triggerName = (trigger, t) => nameIn('triggers', trigger, t);

/** The record that goes by this name, whatever its case and accents. */
export function findByName(collection, records, name, t) {
	const key = nameKey(name);
	return records.find((record) => nameKey(nameIn(collection, record, t)) === key);
}

/** The starters that are not records yet, as `{ id, starter, name }` with a stand-in id. */
export function unusedStarters(collection, records, t) {
	const takenStarters = new Set(records.map(({ starter }) => starter));
	const takenNames = new Set(records.map((record) => nameKey(nameIn(collection, record, t))));
	return STARTERS[collection]
		.filter((starter) => !takenStarters.has(starter))
		.map((starter) => ({
			id: STARTER_ID + starter,
			starter,
			name: nameIn(collection, { starter }, t),
		}))
		.filter(({ name }) => !takenNames.has(nameKey(name)));
}

export const isSuggestion = ({ id }) => id.startsWith(STARTER_ID);

/** Stays the same when a starter becomes a record. Names will not do: two can match in another language. */
export const choiceKey = ({ id, starter }) => starter ?? id;

/** Records with their shown names: the most used first (`uses` is id → count), then by name. */
export function byUse(collection, records, uses, t) {
	const named = records.map((record) => ({ ...record, name: nameIn(collection, record, t) }));
	const alphabetical = sortedBy(named, ({ name }) => nameKey(name));
	return sortedBy(alphabetical, ({ id }) => uses.get(id) ?? 0, { descending: true });
}

/** id → how many of the logs name that symptom type or trigger. */
export function countUses(logs) {
	const uses = new Map();
	for (const { symptomTypeId, triggerIds } of logs) {
		for (const id of [symptomTypeId, ...triggerIds]) uses.set(id, (uses.get(id) ?? 0) + 1);
	}
	return uses;
}
