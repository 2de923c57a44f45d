import { COLLECTIONS } from '@/constants/collections';
import { sweepCachedFiles } from '@/services/files';
import { transact, whenSaved } from './data';
import { dismissMessage } from './messages';
import { cancelAllReminders } from './reminders';

// A purchase belongs to the store account, and says nothing about the user's health.
const DELETED = Object.keys(COLLECTIONS).filter((collection) => collection !== 'entitlements');

/** Removes every record, draft, reminder and cached file, damaged values included. */
export async function deleteAll() {
	await transact(({ replace }) => DELETED.forEach((collection) => replace(collection, [])), {
		dropsDamaged: true,
	});
	// Its Undo could bring a record back.
	dismissMessage();
	const clearing = Promise.all([cancelAllReminders(), whenSaved()]);
	sweepCachedFiles();
	await clearing;
}
