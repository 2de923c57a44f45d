// In a browser AsyncStorage is localStorage, which holds about 5 MB. IndexedDB holds decades.
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

const database = createStore('care-tracker', 'values');

export const listKeys = () => keys(database);
export const writeValues = (entries) => setMany(entries, database);
export const removeValues = (names) => delMany(names, database);
export const readValues = async (names) =>
	(await getMany(names, database)).map((text) => text ?? null);

let lockHeld;

/** Resolves once no other tab has the records open, and calls `onWait` if one has. */
export function becomeOnlyWriter(onWait) {
	lockHeld ??= new Promise((resolve, reject) => {
		const hold = () => {
			resolve();
			// Asks the browser not to evict the records when its disk runs low.
			navigator.storage.persist();
			return new Promise(() => {});
		};
		const holdOrWait = (lock) => {
			if (lock) return hold();
			onWait();
			return navigator.locks.request('care-tracker', hold);
		};
		navigator.locks.request('care-tracker', { ifAvailable: true }, holdOrWait).catch(reject);
	});
	return lockHeld;
}
