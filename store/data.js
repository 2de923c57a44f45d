// The one store of records and its one queue. Every read from storage and every write waits its turn.
import { create } from 'zustand';

import { COLLECTIONS } from '@/constants/collections';
import { dayOf, shiftDay } from '@/lib/days';
import { createQueue } from '@/lib/queue';
import { becomeOnlyWriter } from '@/services/storage/keyValue';
import { StorageError } from '@/services/storage/layout';
import { RecordStore } from '@/services/storage/recordStore';
import { createTransaction } from './transaction';

const DAYS_READ_AT_LAUNCH = 31;
const NAMES = Object.keys(COLLECTIONS);

const closedState = () => ({
	/** `opening`, `waiting` (another tab has the records), `failed` or `ready`. */
	status: 'opening',
	/** Why it failed: a StorageError's reason. */
	failure: null,
	damage: [],
	/** collection → shelf → records, or null for a shelf that is not loaded yet. */
	shelves: Object.fromEntries(NAMES.map((name) => [name, {}])),
});

export const useData = create(closedState);

let recordStore = null;
let opening = null;
const enqueue = createQueue();
const commitListeners = new Set();
const recordsOfPages = new WeakMap();

function recordsOn(collection, shelf) {
	const pages = recordStore.pages(collection, shelf);
	if (!pages) return null;
	if (!recordsOfPages.has(pages))
		recordsOfPages.set(
			pages,
			pages.flatMap((page) => page.records),
		);
	return recordsOfPages.get(pages);
}

/** Shows screens what has been loaded or committed, keeping the identity of all that is unchanged. */
function publish(collections = recordStore.takeTouched(), extra) {
	const state = useData.getState();
	const changed = {};
	for (const collection of collections) {
		const before = state.shelves[collection];
		const entries = recordStore
			.shelves(collection)
			.map((shelf) => [shelf, recordsOn(collection, shelf)]);
		const isSame =
			entries.length === Object.keys(before).length &&
			entries.every(([shelf, records]) => before[shelf] === records);
		if (!isSame) changed[collection] = Object.fromEntries(entries);
	}
	if (!extra && !Object.keys(changed).length) return;
	const damage = recordStore.damage();
	useData.setState({
		shelves: { ...state.shelves, ...changed },
		damage: damage.length === state.damage.length ? state.damage : damage,
		...extra,
	});
}

async function open() {
	try {
		await becomeOnlyWriter(() => useData.setState({ status: 'waiting' }));
		recordStore = await RecordStore.open();
		const from = shiftDay(dayOf(Date.now()), -DAYS_READ_AT_LAUNCH);
		await recordStore.load(
			NAMES.filter((name) => COLLECTIONS[name].atLaunch).map((name) => [name, { from }]),
		);
		publish(NAMES, { status: 'ready' });
	} catch (error) {
		recordStore = null;
		useData.setState({ status: 'failed', failure: error.reason ?? 'unreadable' });
	}
}

/** Opens the stored records once. Resolves when `status` is `ready` or `failed`. */
export function openData() {
	if (!opening) {
		opening = enqueue(open);
		// Beside damage, a leftover page may be the only good copy.
		enqueue(() => (recordStore?.damage().length === 0 ? recordStore.sweep() : null));
	}
	return opening;
}

/** Finishes pending writes and forgets what is in memory, so that the next open reads afresh. */
export function closeData() {
	return enqueue(() => {
		recordStore = null;
		opening = null;
		useData.setState(closedState());
	});
}

export const reopenData = () => closeData().then(openData);

/**
 * Runs `work(transaction)` and commits what it wrote, wholly or not at all. Rejects if that fails.
 * Inside `work`, read through the transaction: calling this again there would wait for ever.
 */
export function transact(work, options) {
	const result = enqueue(async () => {
		if (!recordStore) throw new StorageError('unwritable');
		const { transaction, changes } = createTransaction(recordStore);
		try {
			const value = await work(transaction);
			if (changes.size) await recordStore.commit(changes, options);
			return { value, changed: [...changes.keys()] };
		} finally {
			publish();
		}
	});
	// Old pages that cannot be removed now go after a later commit, or at the next launch.
	enqueue(() => recordStore?.tidy());
	// The leftovers that were spared beside damaged values go with them.
	if (options?.dropsDamaged) enqueue(() => result.then(() => recordStore.sweep()));
	return result.then(({ value, changed }) => {
		if (changed.length) commitListeners.forEach((listener) => listener(changed));
		return value;
	});
}

/** The records that touch `{ from, to }`, or all of them, loading what is needed. */
export const readRecords = (collection, range) => transact(({ read }) => read(collection, range));

let wanted = null;

/** Loads a range for a screen. All that one render asks for is read, and shown, in one go. */
export function loadRecords(collection, range) {
	if (!wanted) {
		wanted = [];
		enqueue(async () => {
			const requests = wanted;
			wanted = null;
			if (!recordStore) return;
			await recordStore.load(requests);
			publish();
		});
	}
	wanted.push([collection, range]);
}

export const saveRecord = (collection, record) => transact(({ put }) => put(collection, record));

export const removeRecord = (collection, id) => transact(({ remove }) => remove(collection, id));

/** Calls `listener(collections)` after each commit. Returns the function that stops it. */
export function onCommit(listener) {
	commitListeners.add(listener);
	return () => commitListeners.delete(listener);
}

/** Resolves when everything queued so far has finished. */
export const whenSaved = () => enqueue(() => {});
