// Plans of a week or more apart, whose doses are moved, taken late and given new intervals.
import fc from 'fast-check';

import { dayOf, daysBetween, HOUR_MS, localDate, shiftDay } from '@/lib/days';
import { agendaOf, canBeMoved } from '@/lib/medicines/agenda';
import { isAhead, isAnswered, placeOf } from '@/lib/medicines/doseStatus';
import { canBeTakenEarly, moveLimits } from '@/lib/medicines/moves';
import { newInterval } from '@/lib/medicines/newInterval';
import { editableSteps, planEdit } from '@/lib/medicines/revisePlan';
import { doseToTake, nextDose, previewDoses } from '@/lib/medicines/upcoming';
import { disk } from '@/testing/asyncStorage';
import {
	addPlan,
	answerAt,
	dosesOn,
	everyDays,
	everyMonths,
	openAt,
	startAt,
	storedDays,
	storedDoses,
} from '@/testing/medicines';
import { closeData, readRecords } from '../data';
import {
	answerDoses,
	correctDose,
	moveDose,
	refreshDoses,
	restoreDoses,
	takeEarly,
} from '../doses';
import { editMedicine, resumeMedicine, stopMedicine } from '../medicines';

const move = async (from, day) => moveDose((await dosesOn(from))[0], { day, slot: '10:00' });

const correctToTaken = async (day, at) =>
	correctDose((await dosesOn(day))[0], { status: 'taken', at: new Date(at) });

/** The form's fields after a change to its first step. */
function formWith(medicine, change) {
	const [first, ...later] = editableSteps(medicine, dayOf(Date.now()));
	return { steps: [{ ...first, ...change }, ...later] };
}

async function edit(change) {
	const [medicine] = await readRecords('medicines');
	return editMedicine(medicine.id, formWith(medicine, change));
}

beforeEach(() => startAt('2027-02-01T07:00'));

describe('moving', () => {
	test('a moved dose is not missed, and its old place stays empty', async () => {
		await addPlan(everyMonths(6, { fromLastDose: true }));
		await openAt('2027-02-03T09:00');
		await move('2027-02-01', '2027-03-05');
		await answerAt('2027-03-05T10:00');
		expect(await storedDays()).toEqual(['2027-03-05', '2027-09-05']);
	});

	test('a rebooked dose goes with a stop, and comes back with a resume before its day', async () => {
		const { id } = await addPlan(everyMonths(6, { fromLastDose: true }));
		await openAt('2027-02-03T09:00');
		await move('2027-02-01', '2027-03-05');
		const booked = await storedDays();
		await stopMedicine(id);
		expect(await storedDays()).toEqual([]);

		await openAt('2027-02-10T09:00');
		await resumeMedicine(id);
		expect(await storedDays()).toEqual(booked);
		expect(await dosesOn('2027-03-05')).toMatchObject([{ slot: '10:00', status: 'pending' }]);
	});

	test('the last dose of a plan can be moved past its end, and outlasts an edit', async () => {
		await addPlan(everyDays(14, { endDate: '2027-02-15' }));
		await openAt('2027-02-16T09:00');
		await move('2027-02-15', '2027-02-19');
		await edit({ dose: '20 mg' });
		expect(await dosesOn('2027-02-19')).toMatchObject([{ status: 'pending', dose: '20 mg' }]);
	});

	test.each([false, true])('Undo puts it back (from the last dose: %s)', async (fromLastDose) => {
		await addPlan(everyDays(28, { fromLastDose }));
		await answerAt('2027-02-01T08:00');
		await restoreDoses(await move('2027-03-01', '2027-02-25'));
		expect(await storedDays({ to: '2027-03-28' })).toEqual(['2027-02-01', '2027-03-01']);
	});

	test('two doses can be moved, the later one first', async () => {
		await addPlan(everyDays(28, { fromLastDose: true }));
		await openAt('2027-02-03T09:00');
		await move('2027-03-01', '2027-03-08');
		await move('2027-02-01', '2027-02-05');
		expect(await storedDays()).toEqual(['2027-02-05', '2027-03-08', '2027-04-05']);
	});

	test('a dose that is moved into the step before adds none to that step', async () => {
		await addPlan(
			everyDays(7, { fromLastDose: true, endDate: '2027-02-15' }),
			everyMonths(1, { startDate: '2027-03-01' }),
		);
		await answerAt('2027-02-09T09:00', { day: '2027-02-08' });
		await move('2027-03-01', '2027-02-11');
		await answerAt('2027-02-11T10:00');
		await openAt('2027-02-16T09:00');
		expect(await dosesOn('2027-02-15')).toEqual([]);
	});

	test('a step’s first dose, brought forward and answered late, stays one dose', async () => {
		await addPlan(everyMonths(1, { startDate: '2027-03-01', fromLastDose: true }));
		await move('2027-03-01', '2027-02-27');
		await answerAt('2027-03-02T09:00', { day: '2027-02-27' });
		expect(await storedDays()).toEqual(['2027-02-27', '2027-04-02']);
		await correctToTaken('2027-02-27', '2027-02-27T10:00');
		expect(await storedDays()).toEqual(['2027-02-27', '2027-03-27']);
	});

	test('a dose that is moved into the next step keeps its own amount', async () => {
		await addPlan(
			everyDays(7, { dose: '7.5 µg', endDate: '2027-02-03' }),
			everyDays(7, {
				dose: '15 µg',
				scheduleType: 'weekdays',
				weekdays: [1],
				startDate: '2027-02-04',
			}),
		);
		await move('2027-02-01', '2027-02-05');
		expect(await dosesOn('2027-02-05')).toMatchObject([{ dose: '7.5 µg' }]);
	});
});

describe.each([false, true])('an edit (from the last dose: %s)', (fromLastDose) => {
	const comingDays = async () =>
		(await storedDays({ from: '2027-02-02', to: '2027-03-25' })).map((day) => day.slice(5));

	test.each([
		['a new amount', { dose: '20 mg' }, ['03-04']],
		['a new time', { times: ['18:00'] }, ['03-04']],
		['a later end', { endDate: '2027-03-10' }, ['03-04']],
		['a new interval', { intervalDays: 42 }, ['03-15']],
		['a start on its day', { startDate: '2027-03-04' }, ['03-04']],
		['a start just before it', { startDate: '2027-03-02' }, ['03-02']],
		['an end before it', { endDate: '2027-03-02' }, ['03-01']],
	])('with %s leaves one dose where one was moved', async (_, change, expected) => {
		await addPlan(everyDays(28, { fromLastDose }));
		await answerAt('2027-02-01T08:00');
		await openAt('2027-02-20T09:00');
		await move('2027-03-01', '2027-03-04');
		await edit(change);
		expect(await comingDays()).toEqual(expected);
	});

	test('while stopped replaces a moved dose too', async () => {
		const { id } = await addPlan(everyDays(28, { fromLastDose }));
		await openAt('2027-02-20T09:00');
		await move('2027-03-01', '2027-03-04');
		await stopMedicine(id);
		await edit({ startDate: '2027-03-06' });
		await resumeMedicine(id);
		expect(await comingDays()).toEqual(['03-06']);
	});

	test('of the interval while stopped counts from the last dose', async () => {
		const { id } = await addPlan(everyMonths(6, { fromLastDose }));
		await answerAt('2027-08-01T08:00');
		await openAt('2027-10-01T09:00');
		await stopMedicine(id);
		await openAt('2027-10-20T09:00');
		await edit({ intervalMonths: 9 });
		await resumeMedicine(id);
		expect(await storedDays({ from: '2027-08-02' })).toEqual(['2028-05-01']);
	});

	test('to half the interval keeps the day that a dose was brought forward from', async () => {
		await addPlan(everyMonths(12, { fromLastDose }));
		await answerAt('2027-02-01T08:00');
		await move('2028-02-01', '2027-08-01');
		await answerAt('2027-08-01T10:00');
		await edit({ intervalMonths: 6 });
		expect(await storedDays()).toContain('2028-02-01');
	});

	test.each([
		[42, '2027-04-12'],
		[30, '2027-03-31'],
	])('to every %i days counts from the latest dose', async (intervalDays, next) => {
		await addPlan(everyDays(28, { fromLastDose }));
		await answerAt('2027-03-01T08:00');
		await openAt('2027-03-02T09:00');
		expect(await edit({ intervalDays })).toMatchObject({ startDate: '2027-02-01' });
		expect(await storedDays({ from: '2027-03-02' })).toEqual([next]);
	});
});

describe('counted from the last dose', () => {
	beforeEach(() => addPlan(everyDays(14, { fromLastDose: true })));

	test.each(['2027-02-15T07:00', '2027-02-15T08:05', '2027-02-16T09:00'])(
		'a correction at %s moves the dose of 15 February, and Undo moves it back',
		async (now) => {
			await openAt(now);
			await edit({});
			const before = await correctToTaken('2027-02-01', '2027-02-10T08:00');
			expect(await storedDays({ to: '2027-02-28' })).toEqual(['2027-02-01', '2027-02-24']);
			await restoreDoses(before);
			expect(await storedDays({ to: '2027-02-28' })).toEqual(['2027-02-01', '2027-02-15']);
		},
	);

	test('a correction moves nothing once a later dose is answered', async () => {
		await answerAt('2027-02-15T08:00');
		await correctToTaken('2027-02-01', '2027-02-03T08:00');
		expect(await storedDays()).toEqual(['2027-02-01', '2027-02-15', '2027-03-01']);
	});

	test('going back to a fixed rhythm does not bring the next dose forward', async () => {
		await answerAt('2027-02-06T09:00', { day: '2027-02-01' });
		await edit({ fromLastDose: undefined });
		expect(await storedDays()).toEqual(['2027-02-01', '2027-02-20']);
	});
});

test.each([
	[false, '2027-03-01'],
	[true, '2027-03-01'],
	[true, '2027-03-03'],
])(
	'a dose that was not taken early after all is due as before (%s, %s)',
	async (fromLastDose, day) => {
		await addPlan(everyDays(28, { fromLastDose }));
		await answerAt('2027-02-01T08:00');
		if (day !== '2027-03-01') await move('2027-03-01', day);
		await openAt('2027-02-20T09:00');
		const [dose] = await dosesOn(day);
		await takeEarly(dose);
		await openAt('2027-02-22T09:00');
		await correctDose((await dosesOn('2027-02-20'))[0], { status: 'pending' });
		expect(await storedDoses({ from: '2027-02-02', to: '2027-03-28' })).toEqual([
			{ ...dose, updatedAt: expect.any(String) },
		]);
	},
);

test('an early dose makes no room for another just before the next step', async () => {
	const from = (startDate) => everyDays(14, { startDate, fromLastDose: true });
	await addPlan(from('2027-02-01'), from('2027-02-15'), from('2027-03-01'));
	await answerAt('2027-02-01T08:00');
	await openAt('2027-02-14T09:00');
	await takeEarly((await dosesOn('2027-02-15'))[0]);
	await openAt('2027-02-28T09:00');
	expect(await storedDays()).toEqual(['2027-02-01', '2027-02-14', '2027-03-01']);
});

test('an overdue dose outlasts a change to counting from the last, and a correction', async () => {
	await addPlan(everyDays(14));
	await openAt('2027-02-17T07:00');
	await edit({ fromLastDose: true });
	await correctToTaken('2027-02-01', '2027-02-03T08:00');
	expect(await storedDays()).toEqual(['2027-02-01', '2027-02-15', '2027-03-01']);
});

test('Undo brings back a dose that a correction pushed past the end of its plan', async () => {
	await addPlan(everyDays(14, { fromLastDose: true, endDate: '2027-02-15' }));
	await openAt('2027-02-16T09:00');
	await edit({});
	const before = await correctToTaken('2027-02-01', '2027-02-03T08:00');
	expect(await storedDays()).toEqual(['2027-02-01']);
	await restoreDoses(before);
	expect(await storedDays()).toEqual(['2027-02-01', '2027-02-15']);
});

test('an old dose whose answer is taken back is stored as missed', async () => {
	await addPlan(everyDays(7));
	await answerAt('2027-02-01T08:00');
	await answerAt('2027-04-05T08:00');
	await correctDose((await dosesOn('2027-02-01'))[0], { status: 'pending' });
	expect(await dosesOn('2027-02-01')).toMatchObject([{ status: 'missed' }]);
});

describe('a stop and a restart add no dose to a day', () => {
	const pause = ({ id }) => stopMedicine(id).then(() => resumeMedicine(id));

	test('on which one was taken late and the interval changed', async () => {
		const medicine = await addPlan(everyDays(14, { times: ['20:00'] }));
		await answerAt('2027-02-04T09:00', { day: '2027-02-01' });
		await edit({ intervalDays: 21 });
		await pause(medicine);
		expect(await storedDays()).toEqual(['2027-02-01', '2027-02-25']);
	});

	test('that one was moved to', async () => {
		const medicine = await addPlan(everyDays(14, { times: ['20:00'] }));
		await openAt('2027-02-08T09:00');
		await move('2027-02-01', '2027-02-08');
		await answerAt('2027-02-08T11:00');
		await edit({ intervalDays: 21 });
		await pause(medicine);
		expect(await storedDays()).toEqual(['2027-02-08', '2027-03-01']);
	});
});

describe('any spaced-out plan, whatever its user does', () => {
	const plans = fc
		.tuple(fc.boolean(), fc.nat(3))
		.map(([fromLastDose, index]) =>
			[
				[everyDays(7)],
				[everyMonths(1)],
				[everyDays(14, { endDate: '2027-03-01' })],
				[everyDays(7, { endDate: '2027-02-15' }), everyMonths(1, { startDate: '2027-03-01' })],
			][index].map((step) => ({ ...step, fromLastDose })),
		);
	const pick = (choices, number) => choices[number % choices.length];
	const summary = ({ day, slot, status, dose } = {}) => ({ day, slot, status, dose });

	/** Each does what a screen would allow, and resolves with what its Undo needs, if it has one. */
	const ACTIONS = {
		wait: ({ now }, number) => openAt(now + (1 + number) * HOUR_MS),
		take: ({ open }, number) => open.length > 0 && answerDoses([pick(open, number)], 'taken'),
		correct({ doses, now }, number) {
			const dose = pick(
				doses.filter((other) => !isAhead(other, now)),
				number,
			);
			const at = dose && Math.min(now, +localDate(shiftDay(dose.day, number % 4)));
			return (
				dose && correctDose(dose, number % 5 ? { status: 'taken', at } : { status: 'pending' })
			);
		},
		move({ medicine, doses, open, now }, number) {
			const dose = pick([...open, nextDose(doses, now)], number);
			if (!dose || !canBeMoved(medicine, dose, doses, dayOf(now))) return;
			const { min, max = shiftDay(min, 9) } = moveLimits(medicine, dose, doses, now);
			if (min > max) return;
			return moveDose(dose, {
				day: shiftDay(min, number % (daysBetween(min, max) + 1)),
				slot: '23:59',
			});
		},
		early({ medicine, doses, now }) {
			const { dose } = doseToTake(medicine, doses, now);
			const isMovable = dose && canBeMoved(medicine, dose, doses, dayOf(now));
			return isMovable && canBeTakenEarly(medicine, dose, doses, now) && takeEarly(dose);
		},
		async edit({ medicine, doses, now }, number) {
			const changes = [
				{},
				{ dose: `${number} mg` },
				{ times: ['20:00'] },
				{ intervalDays: 7 + (number % 30), intervalMonths: undefined },
			];
			const change = pick(changes, number);
			const form = formWith(medicine, change);
			if (newInterval(medicine, form.steps[0], doses, now).doubt) return;
			const { edited, replaced, kept } = planEdit(medicine, form, doses, now);
			const [previewed] = previewDoses(edited, kept, now);
			await edit(change);
			expect(summary(nextDose(await storedDoses(), now))).toEqual(summary(previewed));
			if (!change.intervalDays) expect(replaced).toEqual([]);
		},
		pause: ({ medicine: { id } }) => stopMedicine(id).then(() => resumeMedicine(id)),
	};

	async function readState() {
		const [[medicine], doses, now] = [
			await readRecords('medicines'),
			await storedDoses(),
			Date.now(),
		];
		const agenda = agendaOf([medicine], doses, now);
		return {
			medicine,
			doses,
			now,
			open: agenda.map(({ dose }) => dose).filter((dose) => !isAnswered(dose)),
			dueCount: agenda.filter(({ phase }) => phase.endsWith('due')).length,
			moved: doses.filter((dose) => dose.movedFrom && !dose.earlyFor).map((dose) => dose.movedFrom),
			upToNext: [...doses.filter((dose) => !isAhead(dose, now)), nextDose(doses, now)].map(summary),
		};
	}

	test('no day or place has two doses, no moved dose is lost, and Undo and a pause change nothing', async () => {
		const actions = fc.tuple(
			fc.constantFrom('wait', ...Object.keys(ACTIONS)),
			fc.nat(240),
			fc.boolean(),
		);
		const history = fc.array(actions, { minLength: 6, maxLength: 14 });
		const property = fc.asyncProperty(plans, history, async (steps, happenings) => {
			await closeData();
			disk.reset();
			await startAt('2027-02-01T07:00');
			await addPlan(...steps);
			for (const [name, number, undoes] of happenings) {
				const before = await readState();
				const earlier = await ACTIONS[name](before, number);
				const after = await readState();
				for (const places of [after.doses, after.doses.map(placeOf)])
					expect(new Set(places.map(({ day }) => day)).size).toBe(places.length);
				expect(after.dueCount).toBeLessThanOrEqual(1);
				if (!['edit', 'early'].includes(name))
					expect(after.moved).toEqual(expect.arrayContaining(before.moved));
				if (!after.medicine.endDate) expect(nextDose(after.doses, after.now)).toBeDefined();

				const isUndone = undoes && Array.isArray(earlier);
				if (isUndone) await restoreDoses(earlier);
				// An edit never adds a dose to today, though a restart may.
				const isPlainPause = name === 'pause' && before.medicine.plannedFrom <= dayOf(before.now);
				if (isUndone || isPlainPause) expect((await readState()).upToNext).toEqual(before.upToNext);
				disk.bytesWritten = 0;
				await refreshDoses();
				expect(disk.bytesWritten).toBe(0);
			}
		});
		await fc.assert(property, { seed: 4, numRuns: 150 });
	});
});
