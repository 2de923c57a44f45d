// Drives the medicine actions on the storage double, with no screen.
import { sortedBy } from '@/lib/lists';
import { readRecords } from '@/store/data';
import { answerDoses, refreshDoses } from '@/store/doses';
import { addMedicine } from '@/store/medicines';
import { dailyMedicine } from './dailyMedicine';
import { seedRecords } from './records';

/** A step of a plan: 10 mg daily at 08:00 from 1 February 2027, unless `fields` say otherwise. */
export const step = (fields) => ({
	dose: '10 mg',
	scheduleType: 'daily',
	times: ['08:00'],
	weekdays: [],
	startDate: '2027-02-01',
	...fields,
});

export const everyDays = (intervalDays, fields) =>
	step({ scheduleType: 'intervalDays', intervalDays, ...fields });

export const everyMonths = (intervalMonths, fields) =>
	step({ scheduleType: 'intervalDays', intervalMonths, ...fields });

/** A stored medicine with only the plain fields and a tracking start. */
export const medicineRecord = (fields) =>
	dailyMedicine('baclofen', {
		name: 'Baclofen',
		remindersOn: false,
		trackedFrom: '2027-02-09T23:00:00.000Z',
		...fields,
	});

/** Opens an empty store at a local time, such as '2027-02-10T09:00'. */
export function startAt(now, records) {
	jest.useFakeTimers({ now: new Date(now) });
	return seedRecords(records);
}

/** Moves the clock, and refreshes as the app does when it is opened. */
export function openAt(now) {
	jest.setSystemTime(new Date(now));
	return refreshDoses();
}

export const addPlan = (...steps) =>
	addMedicine({ name: 'Baclofen', form: 'tablet', remindersOn: true, steps });

/** The stored doses of a range of days, in order. */
export const storedDoses = async (range) =>
	sortedBy(await readRecords('doseEvents', range), (dose) => dose.scheduledAt ?? dose.actedAt);

export const storedDays = async (range) => (await storedDoses(range)).map((dose) => dose.day);

export const dosesOn = (day) => storedDoses({ from: day, to: day });

/** At a local time, answers the first dose of a day, by default that same day. */
export async function answerAt(now, { status = 'taken', day = now.slice(0, 10) } = {}) {
	await openAt(now);
	const [dose] = await dosesOn(day);
	return answerDoses([dose], status);
}
