import { eachDay, lastDays, timeOf } from '@/lib/days';
import { adherenceOf } from '@/lib/medicines/adherence';
import { isNotRecorded } from '@/lib/medicines/doseStatus';
import { planChanges } from '@/lib/medicines/planChanges';
import {
	addPlan,
	answerAt,
	dosesOn,
	everyDays,
	everyMonths,
	openAt,
	startAt,
	step,
	storedDays,
	storedDoses,
} from '@/testing/medicines';
import { answerDoses, correctDose, logAsNeededDose, restoreDoses } from '../doses';
import { editMedicine } from '../medicines';

const adherence = async (range) => adherenceOf(await storedDoses(range), Date.now());

async function takeDaily(from, to) {
	for (const day of eachDay({ from, to })) await answerAt(`${day}T08:00`);
}

describe('editing', () => {
	test('M1: a dose that is still ahead takes its new time the same day', async () => {
		await startAt('2027-02-09T07:00');
		const { id } = await addPlan(step({ times: ['15:00'] }));
		await openAt('2027-02-10T09:00');
		await editMedicine(id, { steps: [step({ times: ['16:30'] })] });
		expect(await dosesOn('2027-02-10')).toMatchObject([
			{ scheduledAt: '2027-02-10T15:30:00.000Z', status: 'pending' },
		]);
	});

	test('M2: a changed time waits until tomorrow once the day’s dose is taken', async () => {
		await startAt('2027-02-01T07:00');
		const { id } = await addPlan(step());
		await takeDaily('2027-02-01', '2027-02-10');
		await openAt('2027-02-10T09:00');
		await editMedicine(id, { steps: [step({ times: ['10:00'] })] });
		await openAt('2027-02-10T23:00');
		expect(await adherence()).toMatchObject({ taken: 10, missed: 0 });
		expect(await storedDoses({ from: '2027-02-10', to: '2027-02-11' })).toMatchObject([
			{ day: '2027-02-10', slot: '08:00' },
			{ day: '2027-02-11', slot: '10:00' },
		]);
	});

	test('an ended plan that is extended later keeps its break', async () => {
		await startAt('2027-02-01T07:00');
		const { id } = await addPlan(step({ endDate: '2027-02-05' }));
		await openAt('2027-03-10T09:00');
		expect(planChanges(await editMedicine(id, { steps: [step()] }), [])).toMatchObject([
			{ kind: 'start', day: '2027-02-01' },
			{ kind: 'stop', day: '2027-02-05' },
			{ kind: 'start', day: '2027-03-10' },
		]);
		expect(await storedDays({ from: '2027-02-05', to: '2027-03-11' })).toEqual([
			'2027-02-05',
			'2027-03-11',
		]);
	});

	test('M3: a new amount leaves the earlier doses as they were', async () => {
		await startAt('2027-02-01T07:00');
		const { id } = await addPlan(step());
		await takeDaily('2027-02-01', '2027-02-05');
		await openAt('2027-02-05T19:00');
		await editMedicine(id, { steps: [step({ dose: '20 mg' })] });
		const amounts = (await storedDoses({ to: '2027-02-06' })).map(({ dose }) => dose);
		expect(amounts).toEqual([...Array(5).fill('10 mg'), '20 mg']);
	});
});

describe('answering', () => {
	test('M4: a dose taken early is still the day’s only dose when its time comes', async () => {
		await startAt('2027-02-10T07:00');
		await addPlan(step());
		await answerAt('2027-02-10T07:50');
		await openAt('2027-02-10T08:00');
		expect(await dosesOn('2027-02-10')).toMatchObject([{ status: 'taken' }]);
	});

	test.each([
		['2027-02-10T19:01', 'pending'],
		['2027-02-11T08:30', 'missed'],
	])('M5: undone at %s, a 20:00 dose is %s with no time of action', async (now, status) => {
		await startAt('2027-02-10T07:00');
		await addPlan(step({ times: ['20:00'] }));
		const before = await answerAt('2027-02-10T19:00');
		await openAt(now);
		await restoreDoses(before);
		const doses = await dosesOn('2027-02-10');
		expect(doses).toMatchObject([{ status }]);
		expect(doses[0].actedAt).toBeUndefined();
	});

	test('M6: answering one dose late leaves the next one pending', async () => {
		await startAt('2027-02-10T07:00');
		await addPlan(step({ times: ['08:00', '12:00'] }));
		await answerAt('2027-02-10T11:00');
		expect(await dosesOn('2027-02-10')).toMatchObject([{ status: 'taken' }, { status: 'pending' }]);
	});

	test('M7: an unanswered dose is missed after exactly twelve hours', async () => {
		await startAt('2027-02-10T07:00');
		await addPlan(step());
		await openAt('2027-02-10T19:59');
		expect(await dosesOn('2027-02-10')).toMatchObject([{ status: 'pending' }]);
		await openAt('2027-02-10T20:00');
		expect(await dosesOn('2027-02-10')).toMatchObject([{ status: 'missed' }]);
	});
});

describe('adherence', () => {
	test('M8: future and as-needed doses are left out', async () => {
		await startAt('2027-02-01T07:00');
		const medicine = await addPlan(step({ times: ['08:00', '09:00'] }));
		await openAt('2027-02-05T22:00');
		const past = await storedDoses({ to: '2027-02-05' });
		await answerDoses(past.slice(0, 6), 'taken');
		await answerDoses(past.slice(6, 8), 'skipped');
		for (let count = 0; count < 3; count++) await logAsNeededDose(medicine);
		expect(await storedDoses({ from: '2027-02-06' })).toHaveLength(28);
		expect(await adherence()).toMatchObject({ taken: 6, skipped: 2, missed: 2, percent: 60 });
	});

	test('M9: an old start date makes no missed doses', async () => {
		await startAt('2027-03-01T07:00');
		await addPlan(step());
		await takeDaily('2027-03-01', '2027-03-14');
		await openAt('2027-03-14T12:00');
		const added = await addPlan(step({ startDate: '2021-05-01' }));
		for (const now of ['2027-03-14T12:00', '2027-03-14T23:00', '2027-03-15T07:00']) {
			await openAt(now);
			const doses = (await storedDoses()).filter((dose) => dose.medicineId === added.id);
			expect(adherenceOf(doses, Date.now())).toMatchObject({ missed: 0, percent: null });
			expect(await adherence()).toMatchObject({ taken: 14, percent: 100 });
		}
	});

	test('M10: a missed dose of an ended plan is corrected with the time really taken', async () => {
		await startAt('2027-02-01T07:00');
		await addPlan(step({ endDate: '2027-02-10' }));
		await takeDaily('2027-02-01', '2027-02-02');
		await takeDaily('2027-02-04', '2027-02-10');
		await openAt('2027-02-20T10:00');
		const [missed] = await dosesOn('2027-02-03');
		await correctDose(missed, { status: 'taken', at: new Date('2027-02-03T08:15') });
		expect(await adherence(lastDays(30, '2027-02-20'))).toMatchObject({ taken: 10, percent: 100 });
		expect(await dosesOn('2027-02-03')).toMatchObject([{ actedAt: '2027-02-03T07:15:00.000Z' }]);
	});
});

describe('clocks and calendars', () => {
	test('M11: an interval keeps its clock time when summer time begins', async () => {
		await startAt('2027-03-25T12:00');
		await addPlan(everyDays(2, { startDate: '2027-03-26' }));
		expect((await storedDoses({ to: '2027-03-30' })).map((dose) => dose.scheduledAt)).toEqual([
			'2027-03-26T07:00:00.000Z',
			'2027-03-28T06:00:00.000Z',
			'2027-03-30T06:00:00.000Z',
		]);
	});

	test('M12: a time that the clock skips or repeats still has one dose', async () => {
		await startAt('2027-03-25T12:00');
		await addPlan(step({ times: ['02:30'] }));
		expect((await dosesOn('2027-03-28')).map((dose) => timeOf(dose.scheduledAt))).toEqual([
			'03:30',
		]);
		await openAt('2027-10-30T12:00');
		expect(await dosesOn('2027-10-31')).toMatchObject([
			{ scheduledAt: '2027-10-31T00:30:00.000Z' },
		]);
	});

	test('M13: after travel each day has one dose, at the local time', async () => {
		await startAt('2027-06-10T07:00');
		await addPlan(step());
		await answerAt('2027-06-10T08:00');
		global.setTimeZone('America/New_York');
		await openAt('2027-06-10T07:00');
		expect(await storedDoses({ to: '2027-06-11' })).toMatchObject([
			{ day: '2027-06-10', status: 'taken', scheduledAt: '2027-06-10T06:00:00.000Z' },
			{ day: '2027-06-11', status: 'pending', scheduledAt: '2027-06-11T12:00:00.000Z' },
		]);
	});

	test('M14: the next dose exists however far off it is', async () => {
		await startAt('2027-01-15T07:00');
		await addPlan(everyDays(168, { startDate: '2027-01-15' }));
		await openAt('2027-01-16T09:00');
		expect(await storedDays()).toEqual(['2027-01-15', '2027-07-02']);
		await openAt('2027-07-03T09:00');
		expect(await storedDays()).toEqual(['2027-01-15', '2027-07-02', '2027-12-17']);
	});

	test('M15: a monthly dose on the 31st falls on the last day of a shorter month', async () => {
		await startAt('2027-01-31T07:00');
		await addPlan(everyMonths(1, { startDate: '2027-01-31' }));
		for (const month of ['02', '03', '04']) await openAt(`2027-${month}-01T09:00`);
		expect(await storedDays()).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
	});

	test.each([
		['the plan', false, '2027-02-15'],
		['the last dose', true, '2027-02-17'],
	])('M16: after a late dose, the next is counted from %s', async (_, fromLastDose, next) => {
		await startAt('2027-02-01T07:00');
		await addPlan(everyDays(14, { fromLastDose }));
		await answerAt('2027-02-03T09:00', { day: '2027-02-01' });
		expect(await storedDays()).toEqual(['2027-02-01', next]);
	});

	test('M17: five times a day make 70 doses, and 14 days stay ready', async () => {
		await startAt('2027-02-01T00:00');
		await addPlan(step({ times: ['06:00', '10:00', '14:00', '18:00', '22:00'] }));
		expect(await storedDoses()).toHaveLength(70);
		await openAt('2027-02-08T00:00');
		expect(await storedDoses({ from: '2027-02-08' })).toHaveLength(70);
	});

	test('M18: after a month away, every dose of the gap exists as not recorded', async () => {
		await startAt('2027-03-01T07:00');
		await addPlan(step());
		await answerAt('2027-03-01T08:00');
		await openAt('2027-04-01T09:00');
		const gap = (await storedDoses()).filter((dose) => isNotRecorded(dose, Date.now()));
		expect(gap.map(({ day, status }) => [day, status])).toEqual(
			eachDay({ from: '2027-03-02', to: '2027-03-31' }).map((day) => [day, 'missed']),
		);
		expect(await dosesOn('2027-04-01')).toMatchObject([{ status: 'pending' }]);
	});
});

describe('real plans', () => {
	beforeEach(() => startAt('2027-02-01T07:00'));

	test('P1: a titration changes the amount after its seventh day', async () => {
		const times = ['08:00', '20:00'];
		await addPlan(
			step({ dose: '120 mg', times, endDate: '2027-02-07' }),
			step({ dose: '240 mg', times, startDate: '2027-02-08' }),
		);
		const doses = await storedDoses({ from: '2027-02-07', to: '2027-02-08' });
		expect(doses.map(({ dose }) => dose)).toEqual(['120 mg', '120 mg', '240 mg', '240 mg']);
	});

	test('P2: weekly loading doses give way to monthly ones', async () => {
		await addPlan(
			everyDays(7, { endDate: '2027-02-15' }),
			everyMonths(1, { startDate: '2027-03-01' }),
		);
		await openAt('2027-04-02T09:00');
		expect((await storedDays()).map((day) => day.slice(5))).toEqual(
			'02-01 02-08 02-15 03-01 04-01 05-01'.split(' '),
		);
	});

	test('P3: an infusion given late moves the next one', async () => {
		await addPlan(
			everyDays(14, { dose: '300 mg', endDate: '2027-02-15' }),
			everyMonths(6, { dose: '600 mg', startDate: '2027-08-01', fromLastDose: true }),
		);
		await openAt('2027-08-09T09:00');
		expect(await storedDays()).toEqual(['2027-02-01', '2027-02-15', '2027-08-01', '2028-02-01']);
		await answerAt('2027-08-10T11:00', { day: '2027-08-01' });
		expect(await storedDoses({ from: '2027-08-02' })).toMatchObject([
			{ day: '2028-02-10', dose: '600 mg' },
		]);
	});

	test('P4: two courses have no doses between or after them', async () => {
		const courses = ['03', '04'].map((month) => ({
			from: `2027-${month}-01`,
			to: `2027-${month}-05`,
		}));
		await addPlan(...courses.map(({ from, to }) => step({ startDate: from, endDate: to })));
		await openAt('2027-03-10T09:00');
		await openAt('2027-06-01T09:00');
		expect(await storedDays()).toEqual(courses.flatMap(eachDay));
	});

	test('P5: Monday, Wednesday and Friday', async () => {
		await addPlan(step({ scheduleType: 'weekdays', weekdays: [1, 3, 5] }));
		expect((await storedDays({ to: '2027-02-08' })).map((day) => +day.slice(8))).toEqual([
			1, 3, 5, 8,
		]);
	});
});
