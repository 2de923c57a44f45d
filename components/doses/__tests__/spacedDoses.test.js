import { button, launchApp, press, relaunchApp, returnAt, shown, type } from '@/testing/app';
import {
	everyDays,
	everyMonths,
	medicineRecord,
	storedDays,
	storedDoses,
} from '@/testing/medicines';

const launchWith = (medicines, options) => launchApp({ records: { medicines }, ...options });

async function moveTo(date) {
	for (const name of [/^Move this dose/, /^New date/, date, 'Save']) await press(name);
}

test('an overdue dose is moved without a miss, and Undo puts it back', async () => {
	await launchWith([medicineRecord(everyDays(28, { startDate: '2027-02-10' }))]);
	await relaunchApp({ now: '2027-02-13T09:00' });
	shown('10 Feb at 08:00 · Overdue');
	await moveTo(/ 17 February 2027/);
	shown('Nothing more today. Next dose: 17 Feb at 08:00.');
	expect((await storedDoses()).map((dose) => dose.status)).not.toContain('missed');
	await press('Undo');
	shown('10 Feb at 08:00 · Overdue');
});

test('a dose cannot be moved onto the day of the one before it', async () => {
	await launchWith([medicineRecord(everyDays(7, { startDate: '2027-02-10' }))]);
	await press('Taken: Baclofen 10 mg, 08:00');
	await relaunchApp({ url: '/medicines/baclofen' });
	await press('Move this dose');
	await press(/^New date/);
	for (const day of [10, 24]) expect(button(new RegExp(` ${day} February`))).toBeDisabled();
	for (const day of [11, 23]) expect(button(new RegExp(` ${day} February`))).toBeEnabled();
});

test('a first dose cannot be brought forward by a whole interval', async () => {
	await launchWith([medicineRecord(everyDays(7, { startDate: '2027-02-20' }))], {
		url: '/medicines/baclofen',
	});
	await press('Move this dose');
	await press(/^New date/);
	expect(button(/ 13 February/)).toBeDisabled();
	expect(button(/ 14 February/)).toBeEnabled();
});

test('an overdue dose that was only recorded late gets its real day, and the next follows it', async () => {
	const steps = [everyDays(28, { startDate: '2027-02-10', fromLastDose: true })];
	await launchWith([medicineRecord({ steps })]);
	await returnAt('2027-02-15T09:00');
	await press(/^Taken: /);
	await press(/^Change day/);
	await press(/^Day taken/);
	await press(/ 10 February/);
	await press('Save');
	expect(await storedDoses()).toMatchObject([{ status: 'taken' }, { day: '2027-03-10' }]);
});

test('a dose cannot be moved once the day of the next has come, even from an open form', async () => {
	const plan = everyDays(7, { startDate: '2027-02-10', times: ['20:00'] });
	await launchWith([medicineRecord(plan)]);
	await returnAt('2027-02-16T23:00');
	await press(/^Move this dose/);
	await returnAt('2027-02-17T07:00');
	await press('Save');
	shown('Choose a day after the previous dose and before the next one.');

	await relaunchApp();
	expect(button(/^Taken: .*10 Feb/)).toBeOnTheScreen();
	expect(button(/^Move this dose.*10 Feb/)).toBeNull();
});

test('an edit asks before it replaces a moved dose', async () => {
	await launchWith([medicineRecord(everyDays(28, { startDate: '2027-02-10' }))]);
	await press(/^Taken: /);
	await relaunchApp({ url: '/medicines/baclofen' });
	await moveTo(/ 12 March 2027/);
	await press('Edit');
	await type('Repeat every', '42');
	await press('Save');
	shown(/^The dose that you moved \(12 Mar at 08:00\) will be removed/);
	await press('Keep editing');
	expect(await storedDays()).toContain('2027-03-12');

	await press('Save');
	await press('Use the new plan');
	expect(await storedDays()).toEqual(['2027-02-10', '2027-03-24']);
});

test('P3: a missed loading dose stays on Today in the months before the next step', async () => {
	const steps = [
		everyDays(14, { endDate: '2027-02-15' }),
		everyMonths(6, { startDate: '2027-08-01' }),
	];
	await launchWith([medicineRecord({ steps })]);
	await relaunchApp({ now: '2027-04-20T09:00' });
	shown('15 Feb at 08:00 · Overdue');
});

test('P3: the infusion of 1 August is overdue until it is given on the 10th', async () => {
	const steps = [
		everyDays(14, { endDate: '2027-02-15' }),
		everyMonths(6, { startDate: '2027-08-01', fromLastDose: true }),
	];
	await launchWith([medicineRecord({ steps })]);
	for (const day of ['02', '10']) {
		await returnAt(`2027-08-${day}T09:00`);
		shown(/^(Yesterday|1 Aug) at 08:00 · Overdue/);
	}
	await press(/^Taken: /);
	expect(await storedDays({ from: '2027-08-02' })).toEqual(['2028-02-10']);
});

test.each([
	['2027-02-10T08:10', 'Next dose: today at 08:00 · Due'],
	['2027-02-12T09:00', 'Next dose: 10 Feb at 08:00 · Overdue'],
])('at %s a medicine’s page names its open dose, and moves that one', async (now, line) => {
	await launchWith([medicineRecord(everyDays(7, { startDate: '2027-02-10' }))]);
	await relaunchApp({ url: '/medicines/baclofen', now });
	shown(line);
	await moveTo(/ 13 February/);
	shown('Dose moved: 13 Feb 2027 at 08:00');
	expect(await storedDays({ to: '2027-02-20' })).toEqual(['2027-02-13', '2027-02-17']);
});

test('a weekly dose that is taken a day early does not come up again', async () => {
	await launchWith([medicineRecord(everyDays(7, { startDate: '2027-02-10' }))]);
	await press(/^Taken: /);
	await relaunchApp({ url: '/medicines/baclofen', now: '2027-02-12T09:00' });
	expect(button('Taken early')).toBeNull();

	await returnAt('2027-02-16T21:00');
	await press('Taken early');
	await press('Yes, taken early');
	shown('Next dose: 24 Feb at 08:00');
	await returnAt('2027-02-17T09:00');
	expect(await storedDays({ to: '2027-02-23' })).toEqual(['2027-02-10', '2027-02-16']);
});
