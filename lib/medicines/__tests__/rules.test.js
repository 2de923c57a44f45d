import { instantAt } from '@/lib/days';
import { everyDays, everyMonths, medicineRecord, step } from '@/testing/medicines';
import { agendaOf } from '../agenda';
import { adoptImported } from '../importedDoses';
import { planChanges } from '../planChanges';
import { planSlots } from '../slots';
import { withSteps } from '../steps';
import { supplyOf } from '../supply';

const at = (time) => new Date(time).getTime();

const dose = (day, slot, fields) => ({
	id: day + slot,
	medicineId: 'baclofen',
	day,
	slot,
	scheduledAt: instantAt(day, slot),
	status: 'pending',
	...fields,
});

describe('Today’s phases', () => {
	const phases = (medicine, doses, now) =>
		agendaOf([medicine], doses, at(now)).map(({ phase }) => phase);

	test.each([
		['06:59', ['later', 'later']],
		['07:00', ['due', 'later']],
		['09:59', ['due', 'later']],
		['10:00', ['question', 'later']],
		['11:00', ['question', 'due']],
	])('at %s, doses of 08:00 and 12:00 read as %j', (time, expected) => {
		const doses = [dose('2027-02-10', '08:00'), dose('2027-02-10', '12:00')];
		expect(phases(medicineRecord(), doses, `2027-02-10T${time}`)).toEqual(expected);
	});

	test('last night’s dose stays after midnight, until it is missed', () => {
		const doses = [dose('2027-02-10', '22:00'), dose('2027-02-11', '22:00')];
		expect(phases(medicineRecord(), doses, '2027-02-11T00:30')).toEqual(['due', 'later']);
		expect(phases(medicineRecord(), doses, '2027-02-11T10:00')).toEqual(['later']);
	});

	test.each([
		['2027-08-02', 'overdue'],
		['2027-08-10', 'overdue'],
		['2027-11-15', 'question'],
	])('P3: on %s, a missed twice-yearly dose is pinned as %s', (day, phase) => {
		const medicine = withSteps(medicineRecord(), [everyMonths(6, { startDate: '2027-08-01' })]);
		const doses = [dose('2027-08-01', '08:00', { status: 'missed' }), dose('2028-02-01', '08:00')];
		expect(phases(medicine, doses, `${day}T12:00`)).toEqual([phase]);
	});
});

test('a supply falls by the doses taken since the count, and is low a week before its end', () => {
	const counted = (count) =>
		medicineRecord({ supply: { count, countedAt: instantAt('2027-02-09', '12:00') } });
	const doses = [
		dose('2027-02-09', '08:00', { status: 'taken' }),
		dose('2027-02-09', '20:00', { status: 'skipped' }),
		dose('2027-02-10', '08:00', { status: 'taken' }),
		...['11', '13', '20'].map((date) => dose(`2027-02-${date}`, '08:00')),
	];
	expect(supplyOf(counted(4), doses, at('2027-02-10T09:00'))).toEqual({ left: 3, isLow: false });
	expect(supplyOf(counted(3), doses, at('2027-02-10T09:00'))).toEqual({ left: 2, isLow: true });
});

test('the wait after loading doses is a change, and the gap between two courses is a stop', () => {
	const kinds = (...steps) =>
		planChanges(withSteps(medicineRecord(), steps), []).map(({ kind }) => kind);
	const loading = everyDays(14, { endDate: '2027-02-15' });
	expect(kinds(loading, everyMonths(6, { startDate: '2027-08-01' }))).toEqual(['start', 'change']);
	expect(kinds(step({ endDate: '2027-02-05' }), step({ startDate: '2027-03-01' }))).toEqual([
		'start',
		'stop',
		'start',
	]);
});

describe('an imported plan', () => {
	const plain = (instant) => ({
		id: instant,
		medicineId: 'baclofen',
		scheduledAt: instant,
		status: 'taken',
	});

	test.each([{ times: [] }, { scheduleType: 'weekdays' }, { scheduleType: 'intervalDays' }])(
		'with an incomplete schedule (%j) has no doses',
		(fields) => expect([...planSlots(medicineRecord(fields), '2027-02-01')]).toEqual([]),
	);

	test('has its doses matched to the day’s times, and is tracked from the latest', () => {
		const medicine = medicineRecord({ times: ['08:00', '14:00'], trackedFrom: undefined });
		const doseEvents = ['2027-02-04T14:00:00.000Z', '2027-02-04T08:00:00.000Z'].map(plain);
		expect(adoptImported({ medicines: [medicine], doseEvents }, at('2027-02-10'))).toMatchObject({
			medicines: [{ trackedFrom: '2027-02-04T14:00:00.000Z' }],
			doseEvents: [
				{ day: '2027-02-04', slot: '14:00', dose: '10 mg' },
				{ day: '2027-02-04', slot: '08:00', dose: '10 mg' },
			],
		});
	});

	test('keeps a weekly dose on its own day in a distant zone', () => {
		global.setTimeZone('America/Los_Angeles');
		const file = {
			medicines: [medicineRecord(everyDays(7))],
			doseEvents: [plain('2027-02-08T07:00:00.000Z')],
		};
		expect(adoptImported(file, at('2027-02-10')).doseEvents).toMatchObject([{ day: '2027-02-08' }]);
	});
});
