// All the records at once, for export and import. It also works when the store could not be opened.
import { COLLECTIONS } from '@/constants/collections';
import { BACKED_UP } from '@/lib/backup/format';
import { RecordStore } from '@/services/storage/recordStore';
import { salvagePages } from '@/services/storage/salvage';
import { reopenData, transact, useData } from './data';
import { createTransaction } from './transaction';

const isRootLost = () => useData.getState().status === 'failed';

/** Reading every page also finds the damaged ones, which a replacement must know to keep. */
async function readAll({ read }) {
	const records = {};
	for (const collection of BACKED_UP) records[collection] = await read(collection);
	return records;
}

/** A store of its own, and a transaction that starts with whatever the pages still hold. */
async function beginFromSalvage() {
	const { root, records } = await salvagePages();
	const recordStore = new RecordStore(root);
	const { transaction, changes } = createTransaction(recordStore);
	for (const collection of Object.keys(COLLECTIONS)) {
		transaction.replace(collection, records[collection] ?? []);
	}
	return { transaction, commit: (options) => recordStore.commit(changes, options) };
}

/** collection → list, of everything that a backup holds and that can be read. Writes nothing. */
export async function readEverything() {
	return isRootLost() ? readAll((await beginFromSalvage()).transaction) : transact(readAll);
}

/** Runs `work(records, transaction)` on everything, in one commit. Damaged values stay as they are. */
export async function rewriteEverything(work, options) {
	async function run(transaction) {
		await work(await readAll(transaction), transaction);
	}
	if (!isRootLost()) return transact(run, options);

	const { transaction, commit } = await beginFromSalvage();
	await run(transaction);
	await commit(options);
	await reopenData();
}
