import fc from 'fast-check';

import { dayOf, eachDay, instantAt, shiftDay, timeOf } from '../../days';
import { planReminders, REMINDER_LIMIT } from '../plan';

const TODAY = '2027-02-10';
const at = (time, day = TODAY) => Date.parse(instantAt(day, time));
const medicine = (id, fields) => ({ id, name: id, active: true, remindersOn: true, ...fields });
const dose = (medicineId, slot, day = TODAY, status = 'pending') => ({
	medicineId,
	day,
	slot,
	scheduledAt: instantAt(day, slot),
	status,
});
const fortnight = (medicineId, slots) =>
	eachDay({ from: TODAY, to: shiftDay(TODAY, 13) }).flatMap((day) =>
		slots.map((slot) => dose(medicineId, slot, day)),
	);
const visit = (id, day, fields) => ({
	id,
	at: instantAt(day, '10:30'),
	reminderMin: 60,
	status: 'upcoming',
	...fields,
});

const NOTHING = { medicines: [], doses: [], appointments: [], doctors: [], journalEntries: [] };
const plan = (records, now = at('07:00')) => planReminders({ ...NOTHING, ...records }, now);
const times = (reminders) => reminders.map(({ fireAt }) => `${dayOf(fireAt)} ${timeOf(fireAt)}`);

const FIVE_TIMES = ['08:00', '11:00', '14:00', '17:00', '20:00'];

test('doses at one time share a reminder; answered, stopped and silent ones have none', () => {
	const { upcoming } = plan({
		medicines: [
			medicine('a'),
			medicine('b'),
			medicine('silent', { remindersOn: false }),
			medicine('stopped', { active: false }),
		],
		doses: [
			...['a', 'b', 'silent', 'stopped'].map((id) => dose(id, '08:00')),
			dose('a', '12:00', TODAY, 'taken'),
			dose('b', '13:00', TODAY, 'skipped'),
		],
	});
	expect(upcoming).toMatchObject([{ fireAt: at('08:00'), doses: [{ name: 'a' }, { name: 'b' }] }]);
});

test('two slots that a clock change puts at one instant share a reminder', () => {
	const doses = [dose('a', '02:30', '2027-03-28'), dose('b', '03:30', '2027-03-28')];
	const { upcoming } = plan({ medicines: [medicine('a'), medicine('b')], doses });
	expect(times(upcoming)).toEqual(['2027-03-28 03:30']);
});

test('a reminder whose time has come is left alone until its last dose is answered', () => {
	const medicines = [medicine('a'), medicine('b')];
	const dueIds = (...statuses) => {
		const doses = statuses.map((status, index) => dose('ab'[index], '08:00', TODAY, status));
		return plan({ medicines, doses }, at('08:05')).dueIds;
	};
	const [{ id }] = plan({ medicines, doses: [dose('a', '08:00')] }).upcoming;
	expect(dueIds('taken', 'pending')).toEqual([id]);
	expect(dueIds('taken', 'skipped')).toEqual([]);
	expect(dueIds('missed', 'missed')).toEqual([]);
});

test('a snooze moves the reminder, even for a dose that is by then missed', () => {
	const snoozes = { [instantAt(TODAY, '08:00')]: at('20:10') };
	const doses = [dose('a', '08:00', TODAY, 'missed')];
	const { upcoming, reach } = plan({ medicines: [medicine('a')], doses, snoozes }, at('20:01'));
	expect(upcoming).toMatchObject([{ fireAt: at('20:10'), asksToOpen: false }]);
	expect(reach).toBeNull();
});

test('a full list keeps a dose six months off and a distant appointment', () => {
	const { upcoming, reach } = plan({
		medicines: [medicine('daily'), medicine('infusion')],
		doses: [...fortnight('daily', FIVE_TIMES), dose('infusion', '09:00', '2027-08-10')],
		appointments: [visit('v', '2027-05-03')],
	});
	expect(upcoming).toHaveLength(48);
	expect(times(upcoming.slice(-3))).toEqual([
		'2027-02-19 08:00',
		'2027-05-03 09:30',
		'2027-08-10 09:00',
	]);
	expect(reach).toBe(at('08:00', '2027-02-19'));
});

test('the last daily reminder asks to open the app, although a far dose comes after it', () => {
	const { upcoming, reach } = plan({
		medicines: [medicine('daily'), medicine('infusion')],
		doses: [...fortnight('daily', ['08:00']), dose('infusion', '09:00', '2027-08-10')],
	});
	expect(times(upcoming.filter(({ asksToOpen }) => asksToOpen))).toEqual([
		'2027-02-23 08:00',
		'2027-08-10 09:00',
	]);
	expect(reach).toBe(at('08:00', '2027-02-23'));
});

test('only an upcoming appointment is reminded of, at its lead time', () => {
	const { upcoming } = plan({
		appointments: [
			visit('day before', '2027-02-15', { reminderMin: 24 * 60 }),
			visit('on time', '2027-02-16', { reminderMin: 0 }),
			visit('cancelled', '2027-02-17', { status: 'cancelled' }),
			visit('done', '2027-02-18', { status: 'done' }),
			visit('past', '2027-02-01'),
		],
	});
	expect(times(upcoming)).toEqual(['2027-02-14 10:30', '2027-02-16 10:30']);
});

test('an appointment that is brought forward does not keep its old reminder', () => {
	const [old] = plan({ appointments: [visit('v', '2027-02-15')] }).upcoming;
	const { upcoming, dueIds } = plan({ appointments: [visit('v', TODAY)] }, at('10:00'));
	expect(upcoming).toEqual([]);
	expect(dueIds).not.toContain(old.id);
});

test('the journal reminder keeps its clock time, and skips a day with an entry', () => {
	const records = { journalTime: '20:00', journalEntries: [{ day: '2027-03-26' }] };
	const { upcoming } = plan(records, at('09:00', '2027-03-26'));
	expect(times(upcoming.slice(0, 2))).toEqual(['2027-03-27 20:00', '2027-03-28 20:00']);
	expect(plan({}).upcoming).toEqual([]);
});

test('whatever the plans, the limit holds and no dose before the reach lacks a reminder', () => {
	const slot = fc.integer({ min: 8, max: 23 }).map((hour) => `${hour}:00`.padStart(5, '0'));
	const slotsOfEach = fc.array(fc.uniqueArray(slot, { minLength: 1, maxLength: 4 }), {
		minLength: 1,
		maxLength: 8,
	});
	const property = fc.property(slotsOfEach, fc.nat(60), fc.nat(300), (plans, visits, farOff) => {
		const far = dose('far', '09:15', shiftDay(TODAY, farOff));
		const doses = [...plans.flatMap((slots, index) => fortnight(`m${index}`, slots)), far];
		const { upcoming, reach } = plan({
			medicines: [...plans.map((_, index) => medicine(`m${index}`)), medicine('far')],
			doses,
			appointments: Array.from({ length: visits }, (_, n) => visit(n, shiftDay(TODAY, 20 + n))),
			journalTime: '21:30',
		});
		const armed = new Set(upcoming.map((reminder) => reminder.kind === 'dose' && reminder.at));

		expect(upcoming.length).toBeLessThanOrEqual(REMINDER_LIMIT);
		expect(new Set(upcoming.map(({ id }) => id)).size).toBe(upcoming.length);
		expect(armed).toContain(far.scheduledAt);
		expect(
			doses.filter(
				({ scheduledAt }) => Date.parse(scheduledAt) <= reach && !armed.has(scheduledAt),
			),
		).toEqual([]);
		expect(upcoming.some(({ kind }) => kind === 'appointment')).toBe(visits > 0);
		expect(upcoming.find(({ asksToOpen }) => asksToOpen).fireAt).toBe(reach);
	});
	fc.assert(property, { seed: 4, numRuns: 60 });
});
