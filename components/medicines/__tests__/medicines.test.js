import { fireEvent, screen } from '@testing-library/react-native';

import { eachDay, instantAt } from '@/lib/days';
import { readRecords } from '@/store/data';
import { button, launchApp, press, relaunchApp, returnAt, shown, type, wait } from '@/testing/app';
import { dosesOn, everyDays, medicineRecord, storedDoses } from '@/testing/medicines';

const launchWith = (medicines, options) => launchApp({ records: { medicines }, ...options });

const history = (statuses) =>
	eachDay({ from: '2027-02-01', to: '2027-02-10' }).map((day, index) => ({
		id: day,
		medicineId: 'baclofen',
		day,
		slot: '08:00',
		dose: '10 mg',
		scheduledAt: instantAt(day, '08:00'),
		status: statuses[index] ?? 'taken',
	}));

describe('the form', () => {
	test('adds a time below the others, so that an open picker keeps its own', async () => {
		await launchWith([medicineRecord({ times: ['08:00', '22:00'] })], {
			url: '/medicines/baclofen',
		});
		await press('Edit');
		await press('Add a time');
		expect(button('Time 2: 22:00')).toBeOnTheScreen();
		await press('Save');
		shown('Every day · 08:00, 20:00, 22:00');
	});

	test('shows its errors, previews the doses, and offers today’s earlier time', async () => {
		await launchApp();
		await press('Add a medicine');
		await press('Certain days', 'radio');
		await press('Save');
		expect(screen.getAllByText('This is needed.')).toHaveLength(2);
		shown('Choose at least one day.');

		await type('Name', 'Baclofen');
		await type('Dose', '10 mg');
		await press('Every day', 'radio');
		shown('Tomorrow at 08:00 · 10 mg');
		await press('Save');
		shown('Did you take the 08:00 dose?');
		await press('Taken: Baclofen 10 mg, 08:00');
		expect(await dosesOn('2027-02-10')).toMatchObject([{ status: 'taken' }]);
	});

	test('makes a plan of two steps, the second in months', async () => {
		await launchApp({ url: '/medicines' });
		await press('Add a medicine');
		await type('Name', 'Capsule');
		await type('Dose', '120 mg');
		await press('Dose changes and instructions');
		await press('Then change to…');
		fireEvent.changeText(screen.getAllByLabelText('Dose')[1], '240 mg');
		fireEvent.press(screen.getAllByRole('radio', { name: 'At intervals' })[1]);
		await type('Repeat every', '6');
		await press('Months', 'radio');
		await press('Save');
		const [{ steps }] = await readRecords('medicines');
		expect(steps).toMatchObject([
			{ dose: '120 mg', scheduleType: 'daily', endDate: '2027-02-16' },
			{ dose: '240 mg', intervalMonths: 6, startDate: '2027-02-17' },
		]);
	});
});

describe('one medicine', () => {
	const open = (statuses) =>
		launchApp({
			url: '/medicines/baclofen',
			records: { medicines: [medicineRecord()], doseEvents: history(statuses) },
		});

	test('acceptance check 3: a dose left for 12 hours is missed, and adherence drops', async () => {
		await open({ 9: 'pending' });
		expect(screen.getAllByText('100%')).toHaveLength(3);
		await returnAt('2027-02-10T19:59');
		await wait(2 * 60_000);
		expect(await dosesOn('2027-02-10')).toMatchObject([{ status: 'missed' }]);
		expect(screen.getAllByText('90%')).toHaveLength(2);
	});

	test('acceptance check 4: 6 taken, 2 skipped and 2 missed show as 60%', async () => {
		await open(['skipped', 'skipped', 'missed', 'missed']);
		expect(screen.getAllByText('60%')).toHaveLength(2);
		expect(screen.getAllByText('6 taken · 2 skipped · 2 missed (2 not recorded)')).toHaveLength(2);
	});

	test('a dose is corrected from the calendar, with a reason', async () => {
		await open({ 2: 'missed' });
		await press('Calendar', 'radio');
		await press(/ 3 February 2027, 1 not recorded/);
		await press(/3 Feb at 08:00/);
		await press('Skipped', 'radio');
		await type('Reason (optional)', 'Fever');
		await press('Save');
		expect(await dosesOn('2027-02-03')).toMatchObject([{ status: 'skipped', skipReason: 'Fever' }]);
	});

	test('after an edit it still says when it was started', async () => {
		await launchWith(
			[medicineRecord({ startDate: '2027-01-04', trackedFrom: '2027-01-04T06:00:00.000Z' })],
			{ url: '/medicines/baclofen' },
		);
		await press('Edit');
		await type('Dose', '20 mg');
		await press('Save');
		shown(/Started on 4 Jan 2027/);
	});

	test('a low supply shows on Today', async () => {
		await open([]);
		await press(/Supply/);
		await type('Doses you have now', '5');
		await press('Save');
		await relaunchApp();
		shown('Baclofen: 5 doses left');
	});

	test('it is stopped and resumed, and deleting it says how many doses go', async () => {
		await open([]);
		await press('Stop this medicine');
		await press('Stop');
		expect(await storedDoses()).toHaveLength(10);
		await press('Resume this medicine');
		shown('Next dose: tomorrow at 08:00');
		await press('Delete this medicine');
		shown(/^10 recorded doses go with it/);
		await press('Delete');
		shown('No medicines yet');
		expect(await storedDoses()).toEqual([]);
	});
});

describe('Today', () => {
	const times = ['08:00', '14:00', '20:00'];
	const pair = [medicineRecord({ times }), medicineRecord({ id: 'other', name: 'Other', times })];
	const statusesOn = async (day) => (await dosesOn(day)).map((dose) => dose.status);

	test('a day of three dose times takes three taps, and the last is undone', async () => {
		await launchWith(pair, { now: '2027-02-10T07:30' });
		for (const time of times) {
			await returnAt(`2027-02-10T${time}`);
			await press(/^All taken/);
		}
		expect(await statusesOn('2027-02-10')).toEqual(Array(6).fill('taken'));
		await press('Undo');
		expect((await statusesOn('2027-02-10')).slice(4)).toEqual(['pending', 'pending']);
	});

	test('an answered dose’s buttons keep their room, but cannot be pressed or focused', async () => {
		await launchWith([medicineRecord()], { now: '2027-02-10T08:00' });
		await press(/^Taken: /);
		expect(screen.getByLabelText(/^Skipped: /, { includeHiddenElements: true })).toBeDisabled();
	});

	test('medicines are in order of name, whatever their accents', async () => {
		await launchWith(['Fer', 'Éther'].map((name) => medicineRecord({ id: name, name })));
		const names = screen.getAllByText(/^(Fer|Éther)$/).map(({ props }) => props.children);
		expect(names).toEqual(['Éther', 'Fer']);
	});

	test('a later dose is folded away, and asks before it is taken', async () => {
		await launchWith(pair);
		expect(button('Taken: Other 10 mg, 14:00')).toBeNull();
		await press(/^Later today/);
		await press('Taken: Other 10 mg, 14:00');
		await press('Cancel');
		expect(await statusesOn('2027-02-10')).not.toContain('taken');
		await press('Taken: Other 10 mg, 14:00');
		await press('Yes, taken early');
		expect(await statusesOn('2027-02-10')).toContain('taken');
	});

	test('an as-needed dose is logged in two taps', async () => {
		await launchWith([medicineRecord({ scheduleType: 'asNeeded' })]);
		await press('Log a dose: Baclofen 10 mg');
		await press('Taken now');
		shown(/Last taken today at 09:00\s1 dose in the last 24 hours/);
	});

	test('M18: a month away brings one catch-up card, and nothing is taken until it is answered', async () => {
		await launchWith([medicineRecord({ startDate: '2027-03-01' })], { now: '2027-03-01T08:00' });
		await press(/^Taken: /);
		await relaunchApp({ now: '2027-04-01T09:00' });
		shown('30 doses were not recorded');
		shown(/some medicines need advice before restarting/);
		expect(screen.getAllByRole('button', { name: /^Taken: / })).toHaveLength(1);

		await press('Go through by day');
		fireEvent.press(screen.getAllByRole('button', { name: /^Missed: / })[0]);
		await press('Close');
		await press('Took them all');
		await wait(1000);
		expect(button('Took them all')).toBeNull();
		expect(await statusesOn('2027-03-02')).toEqual(['missed']);
		expect(await dosesOn('2027-03-31')).toMatchObject([{ actedAt: '2027-03-31T06:00:00.000Z' }]);
	});

	test('last night’s dose and tonight’s have different names', async () => {
		await launchWith([medicineRecord({ times: ['20:00'] })]);
		await returnAt('2027-02-11T00:30');
		await press('Taken: Baclofen 10 mg, yesterday at 20:00');
		expect(button('Taken: Baclofen 10 mg, 20:00')).toBeEnabled();
		expect(await dosesOn('2027-02-10')).toMatchObject([{ status: 'taken' }]);
	});

	test('P5: an injection takes a site, and the last three are shown', async () => {
		const plan = { form: 'injection', scheduleType: 'weekdays', weekdays: [1, 3, 5] };
		const trackedFrom = '2027-02-01T06:00:00.000Z';
		await launchWith([medicineRecord({ ...plan, trackedFrom })], { now: '2027-02-01T08:00' });
		const sites = { '01': 'Left arm', '03': 'Right arm', '05': 'Left hip', '08': 'Right thigh' };
		for (const [date, site] of Object.entries(sites)) {
			await returnAt(`2027-02-${date}T08:05`);
			await press(/^Taken: /);
			await press(/^Injection site/);
			await press(site, 'radio');
			await press('Save');
		}
		shown('Last sites: Right thigh · 8 Feb Left hip · 5 Feb Right arm · 3 Feb');
	});

	test.each([
		['a monthly', everyDays(28)],
		['an as-needed', { scheduleType: 'asNeeded' }],
	])('%s injection shows its last three sites too', async (_, plan) => {
		const medicine = medicineRecord({
			form: 'injection',
			...plan,
			startDate: '2026-11-18',
		});
		const doseEvents = ['2026-11-18', '2026-12-16', '2027-01-13'].map((day) => ({
			...history([])[0],
			id: day,
			day,
			scheduledAt: instantAt(day, '08:00'),
			site: 'leftArm',
		}));
		await launchApp({ records: { medicines: [medicine], doseEvents } });
		shown(/Last sites: Left arm · 13 Jan Left arm · 16 Dec Left arm · 18 Nov/);
	});

	test('M13: after a change of zone it shows the real gap to the next dose', async () => {
		await launchWith([medicineRecord({ startDate: '2027-06-10' })], { now: '2027-06-10T08:00' });
		await press(/^Taken: /);
		global.setTimeZone('America/New_York');
		await relaunchApp({ now: '2027-06-10T18:00' });
		shown(/Baclofen: tomorrow at 08:00, 30 hours after the last dose/);
		await press('Got it');
		await wait(1000);
		expect(button('Got it')).toBeNull();
	});
});
