import { screen } from '@testing-library/react-native';

import { launchApp, press, relaunchApp, wait } from '@/testing/app';
import { dosesOn, everyDays, medicineRecord } from '@/testing/medicines';

const shown = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const injection = medicineRecord({
	id: 'injection',
	name: 'Injection',
	...everyDays(7, { startDate: '2027-02-10' }),
});

/** Starts with `medicines` on 10 February, and is next opened at `now`. */
async function comeBackAt(now, medicines, zone) {
	await launchApp({ records: { medicines } });
	if (zone) global.setTimeZone(zone);
	await relaunchApp({ now });
}

describe('the catch-up card', () => {
	test('names a single dose', async () => {
		await comeBackAt('2027-02-11T09:00', [medicineRecord()]);
		shown(/^Baclofen 10 mg, yesterday at 08:00/);
	});

	test('names its medicines, and an overdue dose that "Took them all" leaves open', async () => {
		await comeBackAt('2027-02-19T09:00', [medicineRecord(), injection]);
		shown(/10 Feb – 18 Feb · Baclofen, Injection\sNot included: Injection 10 mg, 17 Feb at 08:00/);
		await press('Took them all');
		shown('10 doses recorded as taken. Not included: Injection 10 mg, 17 Feb at 08:00.');
		const open = (await dosesOn('2027-02-17')).filter(({ status }) => status !== 'taken');
		expect(open).toMatchObject([{ medicineId: 'injection' }]);
	});

	test('names last night’s dose too, and keeps that line once it is answered', async () => {
		await comeBackAt('2027-02-13T06:00', [medicineRecord({ times: ['22:00'] })]);
		await press('Taken: Baclofen 10 mg, yesterday at 22:00');
		shown(/Not included: Baclofen 10 mg, yesterday at 22:00/);
	});
});

describe('after a change of zone', () => {
	test('yesterday’s doses are asked about first, so that the hours are true', async () => {
		await comeBackAt('2027-02-12T06:00', [medicineRecord()], 'America/New_York');
		expect(screen.queryByText('Your time zone has changed')).toBeNull();
		await press('Took them all');
		await wait(1000);
		shown(/Baclofen: today at 08:00, \d+ hours after the last dose you recorded/);
	});

	test('an older gap does not hold the notice back', async () => {
		await comeBackAt('2027-02-12T08:00', [medicineRecord()]);
		await press('Taken: Baclofen 10 mg, 08:00');
		global.setTimeZone('America/New_York');
		await relaunchApp({ now: '2027-02-13T06:00' });
		shown(/Baclofen: today at 08:00, 30 hours after/);
	});
});
