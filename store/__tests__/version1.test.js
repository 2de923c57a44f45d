// These fixtures stand for users' files and phones. When a test here fails, change the app.
import { disk } from '@/testing/asyncStorage';
import { comparable, fixtureText, pickedFile, storedRecords } from '@/testing/backups';
import { seedRecords } from '@/testing/records';
import { previewBackup, replaceWithBackup } from '../backupImport';
import { closeData, openData, readRecords, useData } from '../data';

const fullBackup = JSON.parse(fixtureText('backup-v1-full.json'));

async function restore(name) {
	await seedRecords();
	await replaceWithBackup(await previewBackup(pickedFile(fixtureText(name))));
	return storedRecords();
}

beforeEach(() => jest.useFakeTimers({ now: new Date(fullBackup.exportedAt) }));

test('a version 1 backup imports with every field', async () => {
	expect(await restore('backup-v1-full.json')).toMatchObject(comparable(fullBackup));
});

test('a minimal version 1 backup imports with every field', async () => {
	const { doseEvents, ...others } = comparable(JSON.parse(fixtureText('backup-v1-minimal.json')));
	const stored = await restore('backup-v1-minimal.json');
	expect(stored).toMatchObject(others);
	expect(stored.doseEvents.filter(({ status }) => status === 'taken')).toMatchObject(doseEvents);
});

test('version 1 storage opens with every field', async () => {
	await closeData();
	disk.values = new Map(Object.entries(JSON.parse(fixtureText('storage-v1.json'))));
	await openData();
	expect(await storedRecords()).toMatchObject(comparable(fullBackup));
	expect(await readRecords('drafts')).toHaveLength(1);
	expect(await readRecords('entitlements')).toMatchObject([{ type: 'lifetime', active: true }]);
	expect(useData.getState()).toMatchObject({ status: 'ready', damage: [] });
});
