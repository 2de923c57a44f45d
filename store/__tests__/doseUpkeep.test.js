import fc from 'fast-check';

import { DAY_MS, dayOf, HOUR_MS, shiftDay } from '@/lib/days';
import { adoptImported } from '@/lib/medicines/importedDoses';
import { isAhead, isAnswered, MISSED_AFTER_MS } from '@/lib/medicines/doseStatus';
import { planChanges } from '@/lib/medicines/planChanges';
import { planEdit } from '@/lib/medicines/revisePlan';
import { previewDoses } from '@/lib/medicines/upcoming';
import { doseEventSchema, medicineSchema } from '@/schemas/medicines';
import { exampleBackup } from '@/scripts/exampleRecords';
import { disk } from '@/testing/asyncStorage';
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
import { closeData, openData, readRecords } from '../data';
import { answerDoses, correctDose, refreshDoses, restoreDoses } from '../doses';
import { editMedicine, resumeMedicine, stopMedicine } from '../medicines';

const slotsOn = async (day) => (await dosesOn(day)).map((dose) => dose.slot);

async function reopen(onRead) {
	await closeData();
	disk.onRead = onRead;
	await openData();
}

describe('changes to a plan', () => {
	test.each([
		['both times change', ['09:00', '21:00'], ['08:00', '21:00']],
		['a time is added', ['08:00', '14:00', '20:00'], ['08:00', '20:00']],
		['the later time is dropped', ['09:00'], ['08:00']],
		['the new time has passed', ['08:00', '08:15'], ['08:00', '20:00']],
	])('today gains no dose when %s', async (_, times, expected) => {
		await startAt('2027-02-10T07:00');
		const { id } = await addPlan(step({ times: ['08:00', '20:00'] }));
		await answerAt('2027-02-10T08:30');
		await editMedicine(id, { steps: [step({ times })] });
		expect(await slotsOn('2027-02-10')).toEqual(expected);
		expect(await slotsOn('2027-02-11')).toEqual(times);
	});

	test('a new amount keeps an interval’s rhythm, and is a dated change', async () => {
		await startAt('2027-02-01T07:00');
		const { id } = await addPlan(everyDays(14));
		await openAt('2027-02-10T09:00');
		const edited = await editMedicine(id, { steps: [everyDays(14, { dose: '20 mg' })] });
		expect(await storedDoses({ from: '2027-02-02' })).toMatchObject([
			{ day: '2027-02-15', dose: '20 mg' },
		]);
		expect(edited).toMatchObject({ dose: '20 mg', intervalDays: 14, startDate: '2027-02-01' });
		expect(planChanges(edited, await storedDoses())).toEqual([
			{ day: '2027-02-01', kind: 'start', dose: '10 mg' },
			{ day: '2027-02-10', kind: 'change', dose: '20 mg' },
		]);
	});

	test('stopping keeps the history, and resuming fills nothing in', async () => {
		await startAt('2027-02-01T07:00');
		const { id } = await addPlan(step({ times: ['08:00', '20:00'] }));
		await answerAt('2027-02-01T08:00');
		await stopMedicine(id);
		await openAt('2027-03-10T12:00');
		const resumed = await resumeMedicine(id);
		expect(await storedDoses({ to: '2027-03-10' })).toMatchObject([
			{ day: '2027-02-01', status: 'taken' },
			{ day: '2027-03-10', slot: '20:00' },
		]);
		expect(planChanges(resumed, []).map(({ kind }) => kind)).toEqual(['start', 'stop', 'start']);
	});

	test('a mistyped amount is mended on the dose that was offered', async () => {
		await startAt('2027-02-10T08:20');
		const { id } = await addPlan(step({ dose: '100 mg' }));
		await editMedicine(id, { steps: [step()] });
		expect(await dosesOn('2027-02-10')).toMatchObject([{ dose: '10 mg', offered: true }]);
	});

	test('Undo brings back an offered dose that lapsed when its answer was taken back', async () => {
		await startAt('2027-02-10T08:20');
		await addPlan(step());
		await answerAt('2027-02-10T08:21');
		await openAt('2027-02-11T09:00');
		await restoreDoses(await correctDose((await dosesOn('2027-02-10'))[0], { status: 'pending' }));
		expect(await dosesOn('2027-02-10')).toMatchObject([{ status: 'taken' }]);
	});

	test('doses missed under a clock set too far ahead are pending again', async () => {
		await startAt('2027-02-10T07:00');
		await addPlan(step());
		await openAt('2027-02-20T07:00');
		await openAt('2027-02-10T07:05');
		expect((await storedDoses()).filter((dose) => dose.status !== 'pending')).toEqual([]);
	});
});

describe('storage', () => {
	test('with years of doses, a launch and a tap read no old month and write little', async () => {
		const { medicines, doseEvents } = exampleBackup({ days: 1100, today: '2027-02-10', seed: 1 });
		await startAt('2027-02-10T08:00', { medicines, doseEvents });
		const months = new Set();
		await reopen((key, value) => {
			if (key.includes('doseEvents')) months.add(key.split('/')[3]);
			return value;
		});
		await refreshDoses();
		disk.bytesWritten = 0;
		const before = await answerAt('2027-02-10T08:00');
		expect(before).toHaveLength(1);
		expect(disk.bytesWritten).toBeLessThan(100_000);
		expect([...months].sort()).toEqual(['2027-01', '2027-02']);
	});

	test('a plan that ended during a long absence is completed, then left unread', async () => {
		await startAt('2027-02-01T07:00');
		await addPlan(step({ endDate: '2027-02-28' }));
		jest.setSystemTime(new Date('2027-09-01T09:00'));
		await reopen(null);
		await refreshDoses();
		expect((await storedDoses()).map((dose) => dose.status)).toEqual(Array(28).fill('missed'));

		const onRead = jest.fn((_, value) => value);
		await reopen(onRead);
		await refreshDoses();
		expect(onRead.mock.calls.filter(([key]) => key.includes('doseEvents'))).toEqual([]);
	});

	test('an answer catches up its own medicine, and the next refresh the others', async () => {
		await startAt('2027-02-01T07:00');
		const [answered, other] = [await addPlan(step()), await addPlan(step())];
		const ofMedicine = async ({ id }) =>
			(await storedDoses({ to: '2027-03-31' })).filter((dose) => dose.medicineId === id);
		const tenth = (await ofMedicine(answered))[9];
		jest.setSystemTime(new Date('2027-04-01T09:00'));

		await answerDoses([tenth], 'taken');
		const statuses = (await ofMedicine(answered)).map((dose) => dose.status);
		expect(statuses).toEqual(Array(59).fill('missed').fill('taken', 9, 10));
		await refreshDoses();
		expect((await ofMedicine(other)).map((dose) => dose.status)).toEqual(Array(59).fill('missed'));
	});

	test('answering today’s dose first still marks the days before it', async () => {
		await startAt('2027-02-01T07:00');
		await addPlan(step());
		const tenth = (await storedDoses())[9];
		jest.setSystemTime(new Date('2027-02-10T08:05'));
		await answerDoses([tenth], 'taken');
		const statuses = (await storedDoses({ to: '2027-02-10' })).map((dose) => dose.status);
		expect(statuses).toEqual([...Array(9).fill('missed'), 'taken']);
	});

	test.each([
		['doseEvents/2027-02', { to: '2027-02-28' }, 0],
		['medicines', { from: '2027-02-24' }, 0],
	])('nothing is generated where %s is damaged', async (place, range, count) => {
		await startAt('2027-02-10T07:00');
		await addPlan(step());
		await reopen((key, value) => (key.includes(place) ? value.slice(0, 20) : value));
		await openAt('2027-02-20T07:00');
		expect(await storedDoses(range)).toHaveLength(count);
	});
});

describe('any plan, edited and carried across zones', () => {
	const zones = ['Europe/Rome', 'America/Los_Angeles', 'Pacific/Auckland', 'Australia/Lord_Howe'];
	const times = fc.subarray(['00:00', '02:30', '08:00', '14:00', '23:45'], { minLength: 1 });
	const fields = { times, dose: fc.constantFrom('1 mg', '2 mg') };
	const counted = fc.record({ ...fields, fromLastDose: fc.boolean() });
	const steps = fc.oneof(
		fc.record(fields).map(step),
		fc
			.record({ ...fields, weekdays: fc.subarray([0, 1, 3, 5], { minLength: 1 }) })
			.map((chosen) => step({ ...chosen, scheduleType: 'weekdays' })),
		fc.tuple(fc.integer({ min: 1, max: 30 }), counted).map((chosen) => everyDays(...chosen)),
		counted.map((chosen) => everyMonths(1, { ...chosen, startDate: '2026-12-31' })),
	);
	const events = fc.oneof(
		fc.record({ hours: fc.integer({ min: 1, max: 30 }) }),
		fc.record({ hours: fc.integer({ min: 24, max: 1200 }) }),
		fc.record({ zone: fc.constantFrom(...zones) }),
		fc.record({ answer: fc.constantFrom('taken', 'skipped') }),
		fc.record({ edit: steps }),
		fc.constant({ pauses: true }),
	);

	async function edit(medicine, edited) {
		const [today, now] = [dayOf(Date.now()), Date.now()];
		const before = await storedDoses();
		const fields = { steps: [edited] };
		const preview = previewDoses(planEdit(medicine, fields, before, now).edited, before, now);
		await editMedicine(medicine.id, fields);
		const countToday = (doses) => doses.filter((dose) => dose.day === today).length;
		const after = await storedDoses();
		expect(countToday(after)).toBeLessThanOrEqual(countToday(before));
		const next = after.find((dose) => isAhead(dose, now));
		if (medicine.active) expect(next.scheduledAt).toBe(preview[0].scheduledAt);
	}

	async function apply(event) {
		const [medicine] = await readRecords('medicines');
		if (event.hours) jest.setSystemTime(Date.now() + event.hours * HOUR_MS);
		if (event.zone) global.setTimeZone(event.zone);
		if (event.edit) await edit(medicine, event.edit);
		if (event.pauses) await (medicine.active ? stopMedicine : resumeMedicine)(medicine.id);
		if (event.answer) {
			const open = (await storedDoses({ to: dayOf(Date.now()) })).filter((d) => !isAnswered(d));
			await answerDoses(open.slice(-1), event.answer);
		}
		await refreshDoses();
	}

	test('a second refresh writes nothing, answers never change and no slot has two doses', async () => {
		const history = fc.array(events, { minLength: 4, maxLength: 12 });
		const property = fc.asyncProperty(steps, history, async (first, happenings) => {
			await closeData();
			disk.reset();
			global.setTimeZone();
			await startAt('2027-03-20T09:00');
			await addPlan(first);
			let answered = [];
			for (const event of happenings) {
				await apply(event);
				disk.bytesWritten = 0;
				await refreshDoses();
				expect(disk.bytesWritten).toBe(0);

				const doses = await storedDoses();
				const pending = doses.filter((dose) => dose.status === 'pending' && !dose.offered);
				const dueTimes = pending.map((dose) => Date.parse(dose.scheduledAt));
				const [{ active }] = await readRecords('medicines');
				expect(new Set(doses.map((dose) => dose.day + dose.slot)).size).toBe(doses.length);
				expect(doses).toEqual(expect.arrayContaining(answered));
				expect(dueTimes.every((time) => time > Date.now() - MISSED_AFTER_MS)).toBe(true);
				expect(dueTimes.some((time) => time > Date.now())).toBe(active);
				answered = doses.filter(isAnswered);
			}

			const stored = { medicines: await readRecords('medicines'), doseEvents: await storedDoses() };
			const imported = {
				medicines: stored.medicines.map((record) => medicineSchema.parse(record)),
				doseEvents: stored.doseEvents.map((record) => doseEventSchema.parse(record)),
			};
			expect(adoptImported(imported, Date.now() + DAY_MS)).toEqual(stored);
		});
		await fc.assert(property, { seed: 4, numRuns: 60 });
	});

	test('a daily plan has exactly one dose on every day, wherever and whenever it is opened', async () => {
		const trip = fc.array(fc.tuple(fc.constantFrom(...zones), fc.integer({ min: 1, max: 900 })));
		const property = fc.asyncProperty(trip, async (stays) => {
			await closeData();
			disk.reset();
			global.setTimeZone();
			await startAt('2027-03-20T00:00');
			await addPlan(step({ times: ['23:45'] }));
			for (const [zone, hours] of stays) {
				global.setTimeZone(zone);
				await openAt(Date.now() + hours * HOUR_MS);
			}
			const all = await storedDays();
			expect(all).toEqual(all.map((_, index) => shiftDay('2027-03-20', index)));
		});
		await fc.assert(property, { seed: 4, numRuns: 20 });
	});
});
