// A plan is a list of dated steps. A medicine without `steps` is its own single step.
import { shiftDay } from '@/lib/days';
import { sortedBy } from '@/lib/lists';

const DAYS_A_MONTH = 30;
const stepsOfMedicines = new WeakMap();

const specFields = ({ dose, scheduleType, times, weekdays, intervalDays, startDate, endDate }) => ({
	dose,
	scheduleType,
	times,
	weekdays,
	intervalDays,
	startDate,
	endDate,
});

function tidied(steps) {
	return sortedBy(steps, (step) => step.startDate).map((step, index, all) => {
		const nextStart = all[index + 1]?.startDate;
		const runsIntoNext = nextStart && !(step.endDate && step.endDate < nextStart);
		return {
			...step,
			times: [...new Set(step.times)].sort(),
			endDate: runsIntoNext ? shiftDay(nextStart, -1) : (step.endDate ?? undefined),
		};
	});
}

/** The steps in order, each ending before the next begins. There is always at least one. */
export function stepsOf(medicine) {
	if (!stepsOfMedicines.has(medicine)) {
		const steps = medicine.steps?.length ? medicine.steps : [specFields(medicine)];
		stepsOfMedicines.set(medicine, tidied(steps));
	}
	return stepsOfMedicines.get(medicine);
}

/** The medicine with this plan. `steps` is stored only if the plain fields cannot say it all. */
export function withSteps(medicine, untidySteps) {
	const steps = tidied(untidySteps);
	const last = steps[steps.length - 1];
	const isPlain =
		steps.length === 1 && !last.intervalMonths && !last.fromLastDose && !last.anchorDate;
	return {
		...medicine,
		...specFields(last),
		intervalDays: isInterval(last) ? daysApart(last) : undefined,
		startDate: steps[0].startDate,
		steps: isPlain ? undefined : steps,
	};
}

export const endsBefore = (step, day) => Boolean(step.endDate) && step.endDate < day;

/** The step in force on a day; undefined before the plan, in a gap and after its end. */
export const stepOn = (medicine, day) =>
	stepsOf(medicine).find((step) => step.startDate <= day && !endsBefore(step, day));

/** The step that best describes a medicine on a day: the one in force, the next, or the last. */
export function nearestStep(medicine, day) {
	const steps = stepsOf(medicine);
	return steps.find((step) => !endsBefore(step, day)) ?? steps[steps.length - 1];
}

/** The day that a step's intervals are counted from. */
export const anchorOf = (step) => step.anchorDate ?? step.startDate;

/** The step that planned a day's doses, or the one that has carried it on since an edit or a pause. */
export const stepBehind = (medicine, day) =>
	stepsOf(medicine).findLast((step) => anchorOf(step) <= day) ?? nearestStep(medicine, day);

export const isAsNeeded = (step) => step?.scheduleType === 'asNeeded';

export const isInterval = (step) => step?.scheduleType === 'intervalDays';

/** Whether the medicine is neither stopped nor past the end of its plan. */
export const isInUse = (medicine, today) =>
	medicine.active && !endsBefore(nearestStep(medicine, today), today);

/** Whether its plan can make a dose today or later. */
export const hasDosesAhead = (medicine, today) =>
	medicine.active &&
	stepsOf(medicine).some((step) => !isAsNeeded(step) && !endsBefore(step, today));

/** Roughly how many days lie between a step's dose days. */
export function daysApart({ scheduleType, weekdays, intervalDays, intervalMonths }) {
	if (scheduleType === 'weekdays') return Math.ceil(7 / (new Set(weekdays).size || 1));
	if (scheduleType !== 'intervalDays') return 1;
	return intervalMonths ? intervalMonths * DAYS_A_MONTH : (intervalDays ?? 1);
}

/** Doses a week or more apart can be overdue, and can be moved. */
export const isSpacedOut = (step) => Boolean(step) && daysApart(step) >= 7;

const rhythmOf = (step) =>
	JSON.stringify([
		step.scheduleType,
		step.scheduleType === 'weekdays' && [...step.weekdays].sort(),
		daysApart(step),
		Boolean(step.intervalMonths),
		Boolean(step.fromLastDose),
	]);

/** Whether two steps space their dose days in the same way. */
export const isSameRhythm = (one, other) => rhythmOf(one) === rhythmOf(other);

/** Whether two steps give the same amount on the same schedule, whatever their dates. */
export const isSameRegimen = (one, other) =>
	isSameRhythm(one, other) &&
	one.dose === other.dose &&
	(isAsNeeded(one) || `${one.times}` === `${other.times}`);
