import { act, screen } from '@testing-library/react-native';

import { readBackup } from '@/lib/backup/read';
import { eachDay, instantAt, lastDays } from '@/lib/days';
import { ROOT_KEY } from '@/services/storage/layout';
import { killApp, launchApp, press, relaunchApp, type } from '@/testing/app';
import { disk } from '@/testing/asyncStorage';
import { minimalBackup, storedRecords } from '@/testing/backups';
import { files } from '@/testing/files';

const journalEntries = eachDay(lastDays(100, '2027-02-10')).map((day) => ({
	id: day,
	day,
	createdAt: instantAt(day, '08:00'),
	text: `Entry of ${day}`,
	tags: [],
}));

const keyOf = (part) => [...disk.values.keys()].find((key) => key.includes(part));
const cutOff = (key) => disk.values.set(key, disk.values.get(key).slice(0, 40));
const heading = (name) => screen.getByRole('heading', { name });
const entryCount = async () => (await act(storedRecords)).journalEntries.length;

/** Stores the records, then starts the app after `spoil()`. Resolves with what was on the disk. */
async function launchAfter(spoil, records = { journalEntries }) {
	await launchApp({ records });
	await killApp();
	spoil();
	const before = new Map(disk.values);
	await relaunchApp();
	return before;
}

async function exportReadable() {
	await press('Export what can be read');
	await press('Yes, it’s saved');
	return files.shared.at(-1).text;
}

async function importText(text, choice) {
	files.toPick = text;
	await press('Import backup');
	await press(choice);
}

test.each([
	[
		'throws',
		/storage did not answer/,
		() => {
			throw new Error('I/O');
		},
	],
	['returns cut-off JSON', /index of your records is damaged/, (_, value) => value.slice(0, 40)],
])(
	'D1: when the first read %s, an error shows, nothing is written, and a retry opens all 100 entries',
	async (_, cause, onRead) => {
		const before = await launchAfter(() => (disk.onRead = onRead));
		expect(screen.getByRole('alert')).toHaveTextContent(cause);
		await press('Export what can be read');
		expect(screen.getByText(/Nothing could be read/)).toBeOnTheScreen();
		await press('Try again');
		expect(screen.getByText(/That didn’t help/)).toBeOnTheScreen();
		expect(disk.values).toEqual(before);

		disk.onRead = null;
		await press('Try again');
		expect(heading('Today')).toBeOnTheScreen();
		expect(await entryCount()).toBe(100);
	},
);

test('with the root lost, the pages still export, and importing that file mends the app', async () => {
	const before = await launchAfter(() => {
		const key = keyOf('journalEntries/2027-02');
		// A page that an interrupted clean-up left behind.
		disk.values.set(key.replace(/\d+$/, '0'), disk.values.get(key).replaceAll('Entry', 'Old'));
		disk.values.delete(ROOT_KEY);
	});
	const text = await exportReadable();
	expect(JSON.parse(text).journalEntries).toHaveLength(100);
	expect(text).not.toContain('Old of');
	expect(disk.values).toEqual(before);

	await importText(text, 'Replace');
	expect(heading('Today')).toBeOnTheScreen();
	expect(screen.getByText('Backup imported')).toBeOnTheScreen();
	await relaunchApp();
	expect(await entryCount()).toBe(100);
});

test('merging over a lost root keeps what the pages held, and a damaged page as it was', async () => {
	let damagedKey;
	const before = await launchAfter(() =>
		[ROOT_KEY, (damagedKey = keyOf('/2027-02/'))].forEach(cutOff),
	);
	await importText(JSON.stringify(minimalBackup()), 'Merge');
	await relaunchApp();
	expect(await entryCount()).toBe(100 - 10 + 2);
	expect(disk.values.get(damagedKey)).toBe(before.get(damagedKey));
});

test('a damaged month is named, the rest opens, and merging an earlier backup fills the gap', async () => {
	let damagedKey;
	const before = await launchAfter(() => cutOff((damagedKey = keyOf('journalEntries/2027-01'))));
	expect(screen.getByRole('alert')).toHaveTextContent(/Journal entries, January 2027/);
	expect(JSON.parse(await exportReadable()).journalEntries).toHaveLength(69);
	await press('Continue without them');
	expect(heading('Today')).toBeOnTheScreen();

	await relaunchApp();
	await importText(JSON.stringify({ schemaVersion: 1, journalEntries }), 'Merge');
	await relaunchApp();
	expect(heading('Today')).toBeOnTheScreen();
	expect(await entryCount()).toBe(100);
	expect(disk.values.get(damagedKey)).toBe(before.get(damagedKey));
});

test('damage found in an old month waits until an open form is closed', async () => {
	await launchAfter(() => cutOff(keyOf('journalEntries/2026-11')));
	await press('Add a medicine');
	await type('Name', 'Baclofen');
	await type('Dose', '10 mg');
	await act(storedRecords);
	await press('Save');
	expect(screen.getByRole('alert')).toHaveTextContent(/Journal entries, November 2026/);
	expect((await act(storedRecords)).medicines).toMatchObject([{ name: 'Baclofen' }]);
});

test('an export imports even when what its records point at, or a record itself, is damaged', async () => {
	await launchApp({ url: '/settings' });
	await importText(JSON.stringify(minimalBackup()), 'Replace');
	await killApp();
	['medicines', 'symptomTypes', 'triggers', 'appointments', 'habits', 'profile'].forEach((name) =>
		cutOff(keyOf(`/${name}/`)),
	);
	disk.values.set(keyOf('labTests'), '[{"id":"lab","name":7}]');
	await relaunchApp();

	const text = await exportReadable();
	const { records } = await readBackup(text);
	expect(records.doseEvents.filter(({ status }) => status === 'taken')).toHaveLength(16);
	expect(records.symptomLogs).toHaveLength(8);
	expect(records.medicines.map(({ name }) => name)).toContain('Recovered 0001');
	expect(records.questions[0].appointmentId).toBeUndefined();
	expect(JSON.parse(text).unreadable).toEqual([
		{ collection: 'labTests', record: { id: 'lab', name: 7 } },
	]);
	expect(screen.getByText(/One damaged record is set aside/)).toBeOnTheScreen();
});

test('records from a newer version cannot be written over', async () => {
	await launchAfter(() => disk.values.set(ROOT_KEY, '{"format":2}'));
	expect(screen.getByRole('alert')).toHaveTextContent(/newer version/);
	expect(screen.queryByRole('button', { name: 'Import backup' })).toBeNull();
});

test('Delete all also removes damaged pages, and the leftovers kept beside them', async () => {
	await launchAfter(() => {
		disk.values.set('care/page/journalEntries/2026-01/0', '[{"id":"left over"}]');
		cutOff(keyOf('journalEntries/2027-01'));
	});
	await relaunchApp({ url: '/settings' });
	await press('Continue without them');
	await press('Delete all data');
	await type('Type DELETE to confirm', 'delete');
	await press('Delete everything');
	expect([...disk.values.keys()]).toEqual([ROOT_KEY]);
});
