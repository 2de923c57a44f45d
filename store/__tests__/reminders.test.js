import { act, screen } from '@testing-library/react-native';

import { dayOf, timeOf } from '@/lib/days';
import { launchApp, relaunchApp, returnAt, setAppState, wait } from '@/testing/app';
import { dosesOn, medicineRecord, step } from '@/testing/medicines';
import { notifications } from '@/testing/reminders';
import { removeRecord, saveRecord } from '../data';
import { answerDoses, restoreDoses } from '../doses';
import { editMedicine } from '../medicines';
import { registerSheet } from '../overlays';
import { updateProfile } from '../profile';
import '../reminderHandlers';
import { cancelAllReminders } from '../reminders';

const baclofen = (fields) =>
	medicineRecord({ startDate: '2027-02-10', remindersOn: true, ...fields });

const VISIT = {
	id: 'visit',
	doctorId: 'doctor',
	at: '2027-02-15T09:30:00.000Z',
	day: '2027-02-15',
	place: 'MS centre',
	reminderMin: 60,
	status: 'upcoming',
};
const CARE = {
	appointments: [VISIT],
	doctors: [{ id: 'doctor', name: 'Dr Rossi', specialty: 'Neurology' }],
};

const settle = () => wait(600);

async function launch(options) {
	const app = await launchApp({ url: '/more', now: '2027-02-10T07:00', ...options });
	await settle();
	return app;
}

const launchWith = (plan, options) =>
	launch({ records: { medicines: [baclofen(plan)] }, ...options });

async function change(action) {
	const result = await act(action);
	await settle();
	return result;
}

async function comeBackAt(now) {
	await returnAt(now);
	await settle();
}

const armedTimes = () =>
	notifications.armed().map(({ fireAt }) => `${dayOf(fireAt)} ${timeOf(fireAt)}`);
const armedOn = (day) => armedTimes().filter((time) => time.startsWith(day));
const doseAt = async (slot) =>
	(await act(() => dosesOn('2027-02-10'))).find((dose) => dose.slot === slot);

async function take(slot) {
	const dose = await doseAt(slot);
	return change(() => answerDoses([dose], 'taken'));
}

describe('doses', () => {
	test('acceptance check 2: at 08:00 a notification fires, and after Taken the dose shows as taken', async () => {
		await launchWith({}, { url: '/' });
		await notifications.advanceTo('2027-02-10T07:59');
		expect(notifications.shown()).toEqual([]);
		await comeBackAt('2027-02-10T08:00');
		const [reminder] = notifications.shown();
		expect(reminder).toMatchObject({ title: 'Dose at 08:00', buttons: 'answer' });
		expect(reminder.body).not.toContain('Baclofen');

		expect(screen.getByRole('button', { name: 'Taken: Baclofen 10 mg, 08:00' })).toBeOnTheScreen();
		await change(() => notifications.press(reminder, 'taken'));
		expect(await doseAt('08:00')).toMatchObject({ status: 'taken' });
		expect(screen.getByText('Taken')).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: 'Taken: Baclofen 10 mg, 08:00' })).toBeNull();
	});

	test('M1: a 15:00 dose changed to 16:30 has one reminder that day, at 16:30', async () => {
		await launchWith({ times: ['15:00'] }, { now: '2027-02-10T09:00' });
		expect(armedOn('2027-02-10')).toEqual(['2027-02-10 15:00']);
		const steps = [step({ times: ['16:30'], startDate: '2027-02-10' })];
		await change(() =>
			editMedicine('baclofen', { name: 'Baclofen', form: 'tablet', remindersOn: true, steps }),
		);
		expect(armedOn('2027-02-10')).toEqual(['2027-02-10 16:30']);
	});

	test('M4: a dose taken at 07:50 has no reminder at 08:00', async () => {
		await launchWith({}, { now: '2027-02-10T07:50' });
		await take('08:00');
		await comeBackAt('2027-02-10T08:00');
		expect(notifications.shown()).toEqual([]);
		expect(armedTimes()[0]).toBe('2027-02-11 08:00');
	});

	test('M5: a dose that is taken early and then undone has its one reminder back', async () => {
		await launchWith({ times: ['20:00'] }, { now: '2027-02-10T19:00' });
		const before = await take('20:00');
		expect(armedOn('2027-02-10')).toEqual([]);
		await change(() => restoreDoses(before));
		expect(armedOn('2027-02-10')).toEqual(['2027-02-10 20:00']);
	});

	test('M6: answering 08:00 at 11:00 withdraws its reminder and leaves the one at 12:00', async () => {
		await launchWith({ times: ['08:00', '12:00'] });
		await comeBackAt('2027-02-10T11:00');
		expect(notifications.shown()).toHaveLength(1);
		await take('08:00');
		expect(notifications.shown()).toEqual([]);
		expect(armedOn('2027-02-10')).toEqual(['2027-02-10 12:00']);
	});

	test('M14: every 168 days from 15 January, the 2 July reminder exists on 16 January', async () => {
		const plan = {
			scheduleType: 'intervalDays',
			intervalDays: 168,
			startDate: '2027-01-15',
			trackedFrom: '2027-01-15T06:00:00.000Z',
		};
		await launchWith(plan, { now: '2027-01-15T07:00' });
		await comeBackAt('2027-01-16T09:00');
		expect(armedTimes()).toEqual(['2027-07-02 08:00']);
	});

	test('M17: five times a day arms 48 reminders, and opened on day 8 they reach day 14', async () => {
		const times = ['07:00', '10:00', '13:00', '16:00', '19:00'];
		await launchWith({ times }, { now: '2027-02-10T00:00' });
		const asksToOpen = notifications
			.armed()
			.map(({ body }) => body.includes('keep reminders coming'));
		expect(asksToOpen).toEqual([...Array(47).fill(false), true]);

		await relaunchApp({ url: '/more', now: '2027-02-17T00:00' });
		await settle();
		expect(armedTimes()).toHaveLength(48);
		expect(armedOn('2027-02-23')).toHaveLength(5);
	});

	test('after a change of zone, reminders keep their clock time', async () => {
		await launchWith({ times: ['20:00'] });
		global.setTimeZone('America/New_York');
		await comeBackAt('2027-02-10T09:00');
		expect(armedOn('2027-02-10')).toEqual(['2027-02-10 20:00']);
		expect(notifications.armed()[0].fireAt).toBe(Date.parse('2027-02-11T01:00Z'));
	});
});

describe('keeping the device in step', () => {
	test('an answer costs nothing until it has been shown, and then sends only the difference', async () => {
		await launchWith({ times: ['08:00', '12:00'] });
		const dose = await doseAt('08:00');
		notifications.scheduleCount = 0;
		await act(() => answerDoses([dose], 'taken'));
		expect(armedOn('2027-02-10')).toHaveLength(2);
		await settle();
		expect(armedOn('2027-02-10')).toHaveLength(1);
		expect(notifications.scheduleCount).toBe(0);
	});

	test('leaving the app straight after an answer does not leave its reminder armed', async () => {
		await launchWith();
		const dose = await doseAt('08:00');
		await act(() => answerDoses([dose], 'taken'));
		await setAppState('background');
		expect(armedOn('2027-02-10')).toEqual([]);
	});

	test('a launch arms everything again, in case the alarms were lost', async () => {
		await launchWith();
		notifications.scheduleCount = 0;
		await relaunchApp({ url: '/more' });
		await settle();
		expect(notifications.scheduleCount).toBe(14);
	});

	test('acceptance check 11: a change of language rewrites every armed notification', async () => {
		await launch({
			records: { medicines: [baclofen()], ...CARE },
			profile: { journalReminderTime: '20:00' },
		});
		await change(() => updateProfile({ locale: 'it' }));
		expect(new Set(notifications.armed().map(({ title, body }) => `${title} / ${body}`))).toEqual(
			new Set([
				'Dose delle 08:00 / È prevista una dose a quest’ora.',
				'Dose delle 08:00 / Apri l’app per continuare a ricevere i promemoria.',
				'Com’è andata oggi? / Basta un tocco nel tuo diario.',
				'Appuntamento / Lunedì 15 febbraio alle 10:30',
			]),
		);
		expect(notifications.labels).toMatchObject({
			kinds: { dose: 'Dosi' },
			buttons: { taken: 'Presa' },
		});
	});

	test('cancelling all leaves nothing armed or on show', async () => {
		await launchWith();
		await notifications.advanceTo('2027-02-10T08:00');
		await act(cancelAllReminders);
		expect([...notifications.armed(), ...notifications.shown()]).toEqual([]);
	});
});

describe('appointments and the journal', () => {
	test('an appointment’s reminder comes at the lead time, and names nobody until asked to', async () => {
		await launch({ records: CARE });
		expect(armedTimes()).toEqual(['2027-02-15 09:30']);
		expect(notifications.armed()[0].body).toBe('Monday 15 February at 10:30');
		await change(() => updateProfile({ namesInReminders: true }));
		expect(notifications.armed()[0].body).toBe('Monday 15 February at 10:30\nDr Rossi, MS centre');
	});

	test.each([
		['cancelling', () => saveRecord('appointments', { ...VISIT, status: 'cancelled' })],
		['deleting', () => removeRecord('appointments', VISIT.id)],
	])('%s an appointment drops its reminder', async (_, action) => {
		await launch({ records: CARE });
		expect(armedTimes()).toHaveLength(1);
		await change(action);
		expect(armedTimes()).toEqual([]);
	});

	test('a tapped reminder opens its screen, unless a form is being filled in', async () => {
		const appointments = [VISIT, { ...VISIT, id: 'other' }];
		const app = await launch({ records: { ...CARE, appointments } });
		await notifications.advanceTo('2027-02-15T09:30');
		const closeSheet = await change(async () => registerSheet());
		await change(() => notifications.press(notifications.shown()[0]));
		expect(app.getPathname()).toBe('/more');

		act(closeSheet);
		await change(() => notifications.press(notifications.shown()[0]));
		expect(app.getPathname()).toBe('/care');
	});

	test('the journal reminder is skipped on a day that has an entry', async () => {
		await launch({ profile: { journalReminderTime: '20:00' } });
		expect(armedTimes()[0]).toBe('2027-02-10 20:00');
		const entry = { createdAt: new Date().toISOString(), day: '2027-02-10', text: '', tags: [] };
		await change(() => saveRecord('journalEntries', { ...entry, mood: 3 }));
		expect(armedTimes()[0]).toBe('2027-02-11 20:00');
	});
});
