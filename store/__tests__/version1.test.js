// These fixtures stand for users' files and phones. When a test here fails, change the app.
import { RECORD_SCHEMAS } from '@/schemas/backup';
import { disk } from '@/testing/asyncStorage';
import { comparable, fixtureText, pickedFile, storedRecords } from '@/testing/backups';
import { seedRecords } from '@/testing/records';
import { previewBackup, replaceWithBackup } from '../backupImport';
import { closeData, openData, readRecords, useData } from '../data';

const fullBackup = JSON.parse(fixtureText('backup-v1-full.json'));
const timesBackup = JSON.parse(fixtureText('backup-v1-times.json'));

async function restore(name) {
	await seedRecords();
	await replaceWithBackup(await previewBackup(pickedFile(fixtureText(name))));
	return storedRecords();
}

/** The paths of a schema's fields that none of `values` fills. */
function unfilledFields({ def }, values, path) {
	const inner = def.out ?? def.innerType ?? def.element;
	if (inner) return unfilledFields(inner, values.flat(), path);
	const filled = values.filter((value) => value != null);
	if (!filled.length) return [path];
	return Object.entries(def.shape ?? {}).flatMap(([name, field]) =>
		unfilledFields(
			field,
			filled.map((value) => value[name]),
			`${path}.${name}`,
		),
	);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(fullBackup.exportedAt) }));

test('the fixtures fill every field of every record schema', () => {
	const unfilled = Object.entries(RECORD_SCHEMAS).flatMap(([collection, schema]) =>
		unfilledFields(
			schema,
			[fullBackup[collection], timesBackup[collection]].flat().filter(Boolean),
			collection,
		),
	);
	expect(unfilled).toEqual([]);
});

test('a version 1 backup imports with every field', async () => {
	expect(await restore('backup-v1-full.json')).toMatchObject(comparable(fullBackup));
});

test('a version 1 backup with clock times imports with every field', async () => {
	const { profile, ...records } = comparable(timesBackup);
	expect(await restore('backup-v1-times.json')).toMatchObject(records);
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
