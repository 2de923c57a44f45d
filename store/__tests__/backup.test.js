import fc from 'fast-check';
import { t } from 'i18next';

import { COLLECTIONS } from '@/constants/collections';
import { adoptRecords } from '@/lib/backup/adopt';
import { BACKED_UP, SIZE_LIMIT_MB } from '@/lib/backup/format';
import { writeBackup } from '@/lib/backup/write';
import { instantAt } from '@/lib/days';
import { exampleBackup } from '@/scripts/exampleRecords';
import { arbitraryRecords } from '@/testing/arbitraryRecords';
import { disk } from '@/testing/asyncStorage';
import { minimalBackup, pickedFile, storedRecords } from '@/testing/backups';
import { dailyMedicine } from '@/testing/dailyMedicine';
import { seedRecords } from '@/testing/records';
import { mergeBackup, previewBackup, replaceWithBackup } from '../backupImport';
import { readRecords, reopenData, transact } from '../data';
import { deleteAll } from '../deleteAll';
import { refreshDoses, refreshDosesIn } from '../doses';
import { readEverything } from '../everything';
import { applyLanguage } from '../language';
import { getProfile } from '../profile';

const SEEDED = { seed: 2027, numRuns: 25, endOnFailure: true };

const preview = (content) => previewBackup(pickedFile(content));
const replaceWith = async (content) => replaceWithBackup(await preview(content));
const mergeWith = async (content) => mergeBackup(await preview(content), new Map());
const exportText = async () =>
	(await writeBackup(await readEverything(), { now: new Date(), t })).text;

/** Stores the records as the app would hold them, without going through a file. */
const hold = (records) =>
	transact((transaction) => {
		const complete = adoptRecords(records, Date.now());
		complete.profile = [{ ...complete.profile[0], appLock: false }];
		BACKED_UP.forEach((collection) => transaction.replace(collection, complete[collection]));
		return refreshDosesIn(transaction);
	});

beforeEach(async () => {
	jest.useFakeTimers({ now: new Date('2027-02-10T09:00') });
	await applyLanguage('en');
	await seedRecords();
});

test('a backup holds every collection that does not stay on the device', () => {
	const travelling = Object.keys(COLLECTIONS).filter((name) => !COLLECTIONS[name].deviceOnly);
	expect([...BACKED_UP].sort()).toEqual(travelling.sort());
});

test('any records come back field for field after export, Delete all and import', () =>
	fc.assert(
		fc.asyncProperty(arbitraryRecords, async (records) => {
			await hold(records);
			const before = await storedRecords();
			// As bytes, which is where a lone surrogate would be lost.
			const text = Buffer.from(await exportText()).toString();
			await deleteAll();
			await replaceWith(text);
			await reopenData();
			expect(await storedRecords()).toEqual(before);
		}),
		SEEDED,
	));

test('merging any backup twice is the same as once, and the result exports and imports', () =>
	fc.assert(
		fc.asyncProperty(arbitraryRecords, arbitraryRecords, async (theirs, ours) => {
			await hold(theirs);
			const text = await exportText();
			await hold(ours);
			await mergeWith(text);
			const once = await storedRecords();
			await mergeWith(text);
			expect(await storedRecords()).toEqual(once);
			await replaceWith(await exportText());
			expect(await storedRecords()).toEqual(once);
		}),
		{ ...SEEDED, numRuns: 10 },
	));

test.each([
	['replacing', replaceWith],
	['merging', mergeWith],
])('D3: when any write fails while %s, the device keeps its 3 medicines', async (_, importAs) => {
	await seedRecords({ medicines: ['a', 'b', 'c'].map((id) => dailyMedicine(id)) });
	const before = await storedRecords();
	const backup = exampleBackup({ days: 3 });
	let allowed = 0;
	for (; ; allowed++) {
		let writes = 0;
		disk.beforeWrite = () => {
			if (writes++ >= allowed) throw new Error('disk full');
		};
		const failure = await importAs(backup).catch((error) => error);
		if (!failure) break;
		expect(failure.reason).toBe('unwritable');
		expect(await storedRecords()).toEqual(before);
		disk.beforeWrite = null;
		await reopenData();
		expect(await storedRecords()).toEqual(before);
	}
	expect(allowed).toBeGreaterThan(10);
	await reopenData();
	expect((await storedRecords()).journalEntries).toHaveLength(3);
});

test('D4: two phones made the 08:00 dose under different ids and one took it; a merge leaves one, taken', async () => {
	const medicines = [dailyMedicine('m', { trackedFrom: instantAt('2027-02-10', '00:00') })];
	await seedRecords({ medicines });
	await refreshDoses();
	const scheduledAt = instantAt('2027-02-10', '08:00');
	const taken = {
		id: 'theirs',
		medicineId: 'm',
		scheduledAt,
		status: 'taken',
		actedAt: scheduledAt,
	};
	const today = () => readRecords('doseEvents', { from: '2027-02-10', to: '2027-02-10' });
	expect(await today()).toMatchObject([{ status: 'pending' }]);

	await mergeWith({ schemaVersion: 1, medicines, doseEvents: [taken] });
	expect(await today()).toMatchObject([taken]);
});

test.each(['Europe/Rome', 'America/New_York'])(
	'doses without a slot are not doubled in %s',
	async (zone) => {
		global.setTimeZone(zone);
		await replaceWith(minimalBackup());
		const doses = await readRecords('doseEvents', { from: '2027-01-04', to: '2027-01-05' });
		expect(doses.map(({ status }) => status)).toEqual(Array(16).fill('taken'));
		expect(await readRecords('doseEvents', { from: '2027-02-11', to: '2027-02-11' })).toHaveLength(
			8,
		);
	},
);

test.each([true, false])(
	'an import leaves the app lock at %s, and drafts and purchases alone',
	async (appLock) => {
		await seedRecords(
			{ drafts: [{ id: 'draft' }], entitlements: [{ id: 'lifetime' }] },
			{ appLock },
		);
		const backup = minimalBackup();
		Object.assign(backup.profile, { appLock: !appLock, theme: 'dark' });
		await replaceWith(backup);
		expect(getProfile()).toMatchObject({ appLock, theme: 'dark' });
		expect(await readRecords('drafts')).toHaveLength(1);
		expect(await readRecords('entitlements')).toHaveLength(1);
		expect(await exportText()).not.toMatch(/draft|lifetime/);
	},
);

test('a file over the size limit is refused before it is read', async () => {
	const file = { size: SIZE_LIMIT_MB * 1e6 + 1, readText: jest.fn() };
	await expect(previewBackup(file)).rejects.toMatchObject({ reason: 'tooLarge' });
	expect(file.readText).not.toHaveBeenCalled();
});
