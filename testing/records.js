import { COLLECTIONS } from '@/constants/collections';
import { PROFILE_DEFAULTS } from '@/constants/profile';
import { closeData, openData, transact } from '@/store/data';

/** Stores a profile and `records` (collection → list), and leaves the store open. */
export async function seedRecords(records = {}, profile = {}) {
	await closeData();
	await openData();
	await transact(({ put }) => {
		put('profile', { id: 'profile', locale: 'en', ...PROFILE_DEFAULTS, ...profile });
		for (const collection of Object.keys(COLLECTIONS).filter((name) => name !== 'profile')) {
			records[collection]?.forEach((record) => put(collection, record));
		}
	});
}
