import { screen } from '@testing-library/react-native';

import { readRecords } from '@/store/data';
import { launchApp, press, relaunchApp, shown } from '@/testing/app';
import { fixtureText } from '@/testing/backups';
import { dosesOn, medicineRecord } from '@/testing/medicines';

const records = { medicines: [medicineRecord({ times: ['20:00'] })] };

test('back home, a dose and a symptom show the time of the place where they were recorded', async () => {
	global.setTimeZone('America/New_York');
	await launchApp({ records, now: '2027-02-10T20:05' });
	await press(/^Taken: /);
	await press('Log Fatigue');
	await press('Severity 4', 'radio');

	global.setTimeZone('Europe/Rome');
	await relaunchApp({ url: '/day/2027-02-10', now: '2027-02-11T12:00' });
	shown('20:00 · taken at 20:05');
	shown('20:05');
});

test('so do a past visit and a steadiness session', async () => {
	const { appointments, steadinessSessions } = JSON.parse(fixtureText('backup-v1-times.json'));
	await launchApp({ url: '/care', records: { appointments, steadinessSessions } });
	shown(/4 Jan 2027, 18:30/);
	await relaunchApp({ url: '/steadiness' });
	shown('4 Jan 2027, 22:00');
});

test('a dose is corrected after a flight west, and keeps its time', async () => {
	await launchApp({ records, now: '2027-02-10T20:05' });
	await press(/^Taken: /);
	const [{ updatedAt, ...before }] = await dosesOn('2027-02-10');

	global.setTimeZone('America/New_York');
	await relaunchApp({ url: '/day/2027-02-10', now: '2027-02-10T18:00' });
	await press(/^Baclofen 10 mg/);
	await press('Save');
	expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
	expect(await dosesOn('2027-02-10')).toMatchObject([JSON.parse(JSON.stringify(before))]);
});

test.each([
	['Europe/Rome', 'America/New_York', '2027-02-10T18:00'],
	['America/New_York', 'Europe/Rome', '2027-02-11T12:00'],
])(
	'times recorded in %s move by just the minute that is corrected in %s',
	async (from, to, now) => {
		async function minuteEarlier(row, field) {
			for (const name of [row, field, 'One minute earlier', 'Save']) await press(name);
		}
		global.setTimeZone(from);
		await launchApp({ records, now: '2027-02-10T20:05' });
		const expected = new Date('2027-02-10T20:04').toISOString();
		await press(/^Taken: /);
		await press('Log Fatigue');
		await press('Severity 4', 'radio');

		global.setTimeZone(to);
		await relaunchApp({ url: '/day/2027-02-10', now });
		await minuteEarlier(/^Baclofen 10 mg/, /: 20:05$/);
		await minuteEarlier(/^Fatigue, severity/, /: 20:05$/);
		expect(await dosesOn('2027-02-10')).toMatchObject([{ actedAt: expected, takenTime: '20:04' }]);
		expect(await readRecords('symptomLogs')).toMatchObject([
			{ startedAt: expected, day: '2027-02-10', time: '20:04' },
		]);
	},
);

test('a dose confirmed from another zone was taken at its planned time', async () => {
	await launchApp({ records, now: '2027-02-10T19:00' });
	await relaunchApp({ now: '2027-02-11T09:00' });
	global.setTimeZone('Asia/Tokyo');
	await relaunchApp({ now: '2027-02-11T17:30' });
	await press('Took it');
	await relaunchApp({ url: '/day/2027-02-10' });
	shown('20:00 · taken at 20:00');
});
