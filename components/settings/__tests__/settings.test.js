import { act, screen } from '@testing-library/react-native';

import { instantAt } from '@/lib/days';
import { exampleBackup } from '@/scripts/exampleRecords';
import { readRecords, saveRecord } from '@/store/data';
import { getProfile } from '@/store/profile';
import { launchApp, press, relaunchApp, returnAt, type } from '@/testing/app';
import { disk } from '@/testing/asyncStorage';
import { comparable, fixtureText, minimalBackup, storedRecords } from '@/testing/backups';
import { dailyMedicine } from '@/testing/dailyMedicine';
import { files } from '@/testing/files';
import { notifications } from '@/testing/reminders';

const threeMedicines = { medicines: ['a', 'b', 'c'].map((id) => dailyMedicine(id)) };

const openSettings = (options) => launchApp({ url: '/settings', ...options });
const heading = (name) => screen.getByRole('heading', { name });
const stored = () => act(storedRecords);

async function pick(content) {
	files.toPick = typeof content === 'string' ? content : JSON.stringify(content);
	await press('Import backup');
}
const firstChoice = () => screen.getAllByRole('button', { name: /^(Merge|Replace)$/ })[0];

test('acceptance check 10: export, Delete all and import bring back every field', async () => {
	await openSettings({ records: JSON.parse(fixtureText('backup-v1-full.json')) });
	const before = await stored();
	await press('Export backup');
	await press('Yes, it’s saved');
	const [{ name, mimeType, text }] = files.shared;
	expect([name, mimeType]).toEqual(['care-tracker-2027-02-10.json', 'application/json']);
	expect(comparable(JSON.parse(text))).toEqual(before);

	await press('Delete all data');
	await type('Type DELETE to confirm', 'DELETE');
	await press('Delete everything');
	expect(await stored()).toEqual(comparable({}));
	await press('Get started');
	expect(heading('Today')).toBeOnTheScreen();

	await press('More', 'link');
	await press('Settings', 'link');
	await pick(text);
	expect(screen.getByText('No record will be lost.')).toBeOnTheScreen();
	expect(firstChoice()).toHaveTextContent('Replace');
	await press('Replace');
	expect(screen.getByText('Backup imported')).toBeOnTheScreen();
	expect(notifications.armed().length).toBeGreaterThan(0);
	await relaunchApp();
	expect(await stored()).toEqual(before);
});

test('acceptance check 11: switching to Italian changes the screens and the armed reminders at once', async () => {
	await openSettings({ records: threeMedicines });
	await press('Dark', 'radio');
	const english = notifications.armed();
	await press('Italiano', 'radio');
	expect(heading('Impostazioni')).toBeOnTheScreen();

	const italian = notifications.armed();
	expect(italian.length).toBeGreaterThan(0);
	expect(italian.map(({ id }) => id)).toEqual(english.map(({ id }) => id));
	italian.forEach(({ title }, index) => expect(title).not.toBe(english[index].title));
	await press('Indietro');
	expect(heading('Oggi')).toBeOnTheScreen();
});

test('the name, theme and unit are kept', async () => {
	await openSettings();
	await press('Dark', 'radio');
	await press('oz', 'radio');
	await press(/^Name/);
	await type('Your name (optional)', ' Sam ');
	await press('Save');
	await relaunchApp();
	expect(getProfile()).toMatchObject({ displayName: 'Sam', theme: 'dark', unitVolume: 'oz' });
});

test('an export counts only once the user says that it was saved, and its copy goes at the next launch', async () => {
	await openSettings();
	expect(screen.getByText(/not encrypted/)).toBeOnTheScreen();
	await press('Export backup');
	await press('No');
	expect(screen.getByText('No export yet')).toBeOnTheScreen();
	await press('Export backup');
	await press('Yes, it’s saved');
	expect(files.cached()).toHaveLength(1);

	await relaunchApp({ url: '/settings' });
	expect(screen.getByText('Last export: 10 Feb 2027')).toBeOnTheScreen();
	expect(files.cached()).toEqual([]);
});

test('Today suggests a backup once records are a month old, and a month after Later or an export', async () => {
	const entry = {
		id: 'e',
		day: '2027-01-12',
		createdAt: instantAt('2027-01-12', '08:00'),
		text: 'x',
		tags: [],
	};
	const prompt = () => screen.queryByText('Time for a backup?');
	await launchApp({ records: { journalEntries: [entry] } });
	expect(prompt()).toBeNull();
	await returnAt('2027-02-11T09:00');
	await press('Later');
	await relaunchApp({ now: '2027-03-12T09:00' });
	expect(prompt()).toBeNull();

	await relaunchApp({ now: '2027-05-01T09:00' });
	await press('Back up', 'link');
	await press('Export backup');
	await press('Yes, it’s saved');
	await relaunchApp({ now: '2027-05-30T09:00' });
	expect(prompt()).toBeNull();
	await returnAt('2027-05-31T09:00');
	expect(prompt()).toBeOnTheScreen();
});

const tenMedicines = Array.from({ length: 10 }, (_, index) =>
	dailyMedicine(`Medicine ${index + 1}`, index === 3 && { form: 'pill' }),
);

test.each([
	[
		'D3: the fourth of 10 medicines is invalid',
		{ medicines: tenMedicines },
		/Medicines, record 4 \(Medicine 4\), field “form”/,
	],
	[
		'D5: schemaVersion is 999',
		{ ...minimalBackup(), schemaVersion: 999 },
		/made by a newer version/,
	],
])('%s, so the file is refused with the cause and nothing changes', async (_, backup, cause) => {
	await openSettings({ records: threeMedicines });
	const before = new Map(disk.values);
	await pick({ schemaVersion: 1, ...backup });
	expect(screen.getByRole('alert')).toHaveTextContent(cause);
	expect(screen.queryByRole('button', { name: 'Replace' })).toBeNull();
	expect(disk.values).toEqual(before);
});

test('Replace says what will be lost, offers an export, and can be tried again after a failed write', async () => {
	await openSettings({ records: threeMedicines });
	await pick(minimalBackup());
	expect(heading('62 records, saved on 6 Jan 2027')).toBeOnTheScreen();
	expect(screen.getByText('3 records on this device will be lost.')).toBeOnTheScreen();
	expect(firstChoice()).toHaveTextContent('Merge');
	await press('Export first');
	await press('Yes, it’s saved');
	expect(JSON.parse(files.shared[0].text).medicines).toHaveLength(3);

	disk.beforeWrite = () => {
		throw new Error('disk full');
	};
	await press('Replace');
	expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
	expect((await stored()).medicines).toHaveLength(3);
	disk.beforeWrite = null;
	await press('Replace');
	expect((await stored()).medicines).toHaveLength(4);
});

test('a merge waits for a choice between two active medicines of one name', async () => {
	const medicines = [dailyMedicine('mine', { name: 'baclofen', dose: '5 mg' })];
	await openSettings({ records: { medicines } });
	await pick(minimalBackup());
	await press('Merge');
	expect(screen.getByRole('alert')).toHaveTextContent(/Choose one/);

	const ownPlan = /^This device: 5 mg · Every day · 0?8:00/;
	expect(screen.getByRole('radio', { name: ownPlan })).toBeOnTheScreen();
	await press(/^The backup: 10 mg/, 'radio');
	await press('Merge');
	expect(screen.getByText('Backup imported')).toBeOnTheScreen();
	const tomorrow = await act(() =>
		readRecords('doseEvents', { from: '2027-02-11', to: '2027-02-11' }),
	);
	expect(tomorrow).toHaveLength(8);
	expect((await stored()).medicines.filter(({ active }) => !active)).toMatchObject([
		{ id: 'mine' },
	]);
});

test('Delete all needs the word in the app’s language, and leaves only the purchases', async () => {
	const entitlements = [{ id: 'lifetime', productId: 'lifetime', type: 'lifetime', active: true }];
	await openSettings({
		records: { ...exampleBackup({ days: 70, today: '2027-02-10' }), entitlements },
		profile: { locale: 'fr' },
	});
	await press('Exporter une sauvegarde');
	await press('Non');
	await act(() => saveRecord('drafts', { id: 'draft', values: { text: 'x', tags: [] } }));
	await press('Supprimer toutes les données');
	await type('Tapez SUPPRIMER pour confirmer', 'DELETE');
	await press('Tout supprimer');
	expect(screen.getByRole('alert')).toHaveTextContent(/SUPPRIMER/);
	expect(notifications.armed().length).toBeGreaterThan(0);

	await type('Tapez SUPPRIMER pour confirmer', 'Supprimer ');
	await press('Tout supprimer');
	expect(heading('Welcome')).toBeOnTheScreen();
	expect([...disk.values.keys()].sort()).toEqual([
		expect.stringContaining('entitlements'),
		'care/root',
	]);
	expect(notifications.armed()).toEqual([]);
	expect(files.cached()).toEqual([]);
});
