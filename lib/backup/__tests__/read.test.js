import { t } from 'i18next';

import { applyLanguage } from '@/store/language';
import { minimalBackup } from '@/testing/backups';
import { dailyMedicine } from '@/testing/dailyMedicine';
import { exampleBackup } from '@/scripts/exampleRecords';
import { adoptRecords } from '../adopt';
import { readBackup } from '../read';
import { refusalText } from '../refusal';

const clean = JSON.stringify(minimalBackup());
const refusalOf = (text) =>
	readBackup(text).then(
		() => 'accepted',
		(error) => refusalText(error, t),
	);

function edited(change) {
	const backup = minimalBackup();
	change(backup);
	return JSON.stringify(backup);
}

const reversedKeys = (_, value) =>
	value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

beforeAll(() => applyLanguage('en'));

test.each([
	['a byte-order mark', `\ufeff${clean}`],
	['indentation and CRLF', JSON.stringify(minimalBackup(), null, 2).replaceAll('\n', '\r\n')],
	['reordered keys', JSON.stringify(minimalBackup(), reversedKeys)],
	['unknown keys', edited((file) => ([file.app, file.doctors[0].fax] = ['x', 'y']))],
	['a purchase', edited((file) => (file.entitlements = [{ id: 'lifetime', active: true }]))],
	[
		'null for what is optional',
		edited((file) => (file.medicines[0].endDate = file.clearDays = null)),
	],
	[
		'a space and a short offset',
		clean.replace('2027-01-04T19:30:00.000Z', '2027-01-05 01:00:00+0530'),
	],
	['a space in UTC', clean.replaceAll(/(\d)T(\d)/g, '$1 $2')],
	['another offset', clean.replace('2027-01-04T19:30:00.000Z', '2027-01-04T14:30-05:00')],
])('a file saved again with %s reads like the clean one', async (_, text) => {
	expect(await readBackup(text)).toEqual(await readBackup(clean));
});

test.each([
	['empty', ' \n', /is empty/],
	['cut off', clean.slice(0, 3000), /cut off/],
	['no longer JSON', `// mine\n${clean}`, /not valid JSON/],
	['a spreadsheet', 'name,dose\nBaclofen,10', /not a backup from this app/],
	['a list', '[]', /not a backup from this app/],
	['another app’s', '{"version":3,"notes":[]}', /not a backup from this app/],
	['another app’s, with a schemaVersion', '{"schemaVersion":1,"notes":[{}]}', /not a backup/],
	['saved as Latin-1', Buffer.from(clean, 'latin1').toString(), /not UTF-8/],
	['saved as UTF-16', Buffer.from(`\ufeff${clean}`, 'utf16le').toString(), /not UTF-8/],
])('a file that is %s is refused with its cause', async (_, text, cause) => {
	expect(await refusalOf(text)).toMatch(cause);
});

test.each([
	[(file) => (file.schemaVersion = '1'), /field “schemaVersion”/],
	[(file) => (file.exportedAt = 'today'), /field “exportedAt”: This must be a real date and time/],
	[
		(file) => (file.profile.locale = 'de'),
		/Settings, field “locale”: This must be one of: en, it, fr/,
	],
	[(file) => (file.doctors = {}), /Doctors: This must be a list/],
	[(file) => file.doctors.push(null), /Doctors, record 2: This is needed/],
	[(file) => delete file.journalEntries[1].tags, /Journal entries, record 2 .*36\), field “tags”/],
	[
		(file) => (file.symptomLogs[2].severity = 11),
		/record 3 .* “severity”: This must be 10 or less/,
	],
	[(file) => (file.labTests[0].value = '0.8'), /\(Lymphocytes\), field “value”/],
	[(file) => (file.labTests[0].date = '2027-02-30'), /“date”: This must be a real date/],
	[(file) => (file.appointments[0].at = '2027-01-15T10:30'), /“at”: .* with its zone/],
	[(file) => (file.medicines[0].times[1] = '25:00'), /\(Baclofen\), field “times.1”/],
	[
		(file) => (file.episodes[0].endedAt = '2027-01-01T00:00Z'),
		/“endedAt”: The end cannot be before/,
	],
	[
		(file) => file.triggers.push(file.triggers[0]),
		/record 4 \(Heat\), field “id”: An earlier record/,
	],
	[
		(file) => file.medicines.pop(),
		/Doses, record 8 .* “medicineId”: It points to .*04, which is not/,
	],
	[(file) => (file.triggers = []), /Symptom logs, record 5 .* “triggerIds”/],
])('one wrong value is refused by name: %s', async (change, message) => {
	expect(await refusalOf(edited(change))).toMatch(message);
});

test('rules for new input do not apply: a future start and a repeated name are read', async () => {
	const text = edited((file) => {
		file.symptomLogs[0].startedAt = '2099-01-01T00:00:00Z';
		file.symptomTypes[1].name = file.symptomTypes[0].name;
	});
	expect((await readBackup(text)).records.symptomTypes).toHaveLength(4);
});

test('checking a long file reports progress that only rises', async () => {
	const shares = [];
	await readBackup(JSON.stringify(exampleBackup({ days: 365 })), (share) => shares.push(share));
	expect(shares.length).toBeGreaterThan(2);
	expect(shares).toEqual([...shares].sort());
	expect(shares.at(-1)).toBeLessThanOrEqual(1);
});

describe('what a minimal file leaves out', () => {
	const now = Date.parse('2027-02-10T08:00Z');
	const adopted = async (change) => adoptRecords((await readBackup(edited(change))).records, now);

	test('days come from the instants, in the device’s zone', async () => {
		global.setTimeZone('Pacific/Auckland');
		const records = await adopted(() => {});
		expect(records.journalEntries[0].day).toBe('2027-01-05');
		expect(records.symptomLogs[0].day).toBe('2027-01-05');
		expect(records.appointments[0].day).toBe('2027-01-15');
		expect(records.steadinessSessions[0].day).toBe('2027-01-05');
		expect(records.episodes[0]).toMatchObject({ day: '2027-01-04', lastDay: '2027-01-05' });
		expect(records.hospitalStays[0]).toMatchObject({ day: '2027-01-04', lastDay: '2027-01-05' });
	});

	test('an episode with a last day and no end is ongoing', async () => {
		const { episodes } = await adopted((file) =>
			Object.assign(file.episodes[0], { endedAt: null, lastDay: '2027-01-05' }),
		);
		expect(episodes[0].lastDay).toBeUndefined();
	});

	test('a medicine is tracked from its latest dose, or else from the import', async () => {
		const { medicines } = await adopted((file) => file.medicines.push(dailyMedicine('new')));
		expect(medicines[0].trackedFrom).toBe('2027-01-05T22:00:00.000Z');
		expect(medicines[4].trackedFrom).toBe('2027-02-10T08:00:00.000Z');
	});

	test('two hydration habits become one, with all the drinks', async () => {
		const { habits, habitLogs } = await adopted((file) => {
			file.habits.push({ ...file.habits[0], id: 'second' });
			file.habitLogs[0].habitId = 'second';
		});
		expect(habits).toHaveLength(1);
		expect(habitLogs.filter(({ habitId }) => habitId === habits[0].id)).toHaveLength(16);
	});
});
