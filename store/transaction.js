import { randomUUID } from 'expo-crypto';

import { recordsInRange, shelvesInRange } from '@/lib/shelves';

/** Collects one atomic change. Its reads see its own writes. */
export function createTransaction(recordStore) {
	const changes = new Map();
	const now = new Date();
	const updatedAt = now.toISOString();

	function editsOf(collection) {
		if (!changes.has(collection)) changes.set(collection, { edits: new Map() });
		return changes.get(collection).edits;
	}

	async function readStored(collection, range) {
		await recordStore.load([[collection, range]]);
		return shelvesInRange(recordStore.shelves(collection), range).flatMap((shelf) =>
			recordStore.pages(collection, shelf).flatMap((page) => page.records),
		);
	}

	const transaction = {
		now,

		/** The records that touch `{ from, to }`, or all of them. */
		async read(collection, range) {
			const change = changes.get(collection);
			let records = change?.replacesAll ? [] : await readStored(collection, range);
			if (change) {
				const untouched = records.filter(({ id }) => !change.edits.has(id));
				records = [...untouched, ...change.edits.values()].filter(Boolean);
			}
			return recordsInRange(collection, records, range);
		},

		/** Adds or replaces a record, and returns it with its `id` and `updatedAt`. */
		put(collection, fields) {
			const record = { ...fields, id: fields.id ?? randomUUID(), updatedAt };
			editsOf(collection).set(record.id, record);
			return record;
		},

		remove(collection, id) {
			editsOf(collection).set(id, null);
		},

		/** Swaps a whole collection for these records, exactly as given. */
		replace(collection, records) {
			const edits = new Map(records.map((record) => [record.id, record]));
			changes.set(collection, { edits, replacesAll: true });
		},

		/** The shelves of a collection, among those read so far, that have a damaged page. */
		damagedShelves: (collection) => recordStore.damage([collection]).map(({ shelf }) => shelf),
	};

	return { transaction, changes };
}
