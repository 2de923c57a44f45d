import { dayOf, daysBetween } from '@/lib/days';
import { isScheduled, placeOf, realDayOf } from './doseStatus';
import { daysApart, isInterval, isSameRegimen, isSpacedOut, stepsOf } from './steps';

// The wait between a loading dose and the first regular one is not a break.
const isBreakBetween = (step, next) =>
	daysBetween(step.endDate, next.startDate) > Math.max(daysApart(step), daysApart(next));

/**
 * The day that a step really began: a spaced-out one's first dose may have been moved or taken late.
 * Undefined if that dose was tracked and lies outside `doses`.
 */
function realStart({ id, trackedFrom }, step, doses) {
	if (!isInterval(step) || !isSpacedOut(step) || step.anchorDate) return step.startDate;
	const first = doses.find(
		(dose) => dose.medicineId === id && isScheduled(dose) && placeOf(dose).day === step.startDate,
	);
	if (first) return realDayOf(first);
	return trackedFrom && dayOf(trackedFrom) < step.startDate ? undefined : step.startDate;
}

/**
 * When a medicine started, changed and stopped, in order: `{ day, kind, dose }`, where `kind` is
 * `start`, `change` or `stop`. A stop falls on the last day of use. Planned days are included.
 * `doses` are those of the days that the caller shows.
 */
export function planChanges(medicine, doses) {
	const stoppedOn = medicine.active ? undefined : medicine.stoppedOn;
	const steps = stepsOf(medicine).filter((step) => !(stoppedOn < step.startDate));
	return steps.flatMap((step, index) => {
		const [previous, next] = [steps[index - 1], steps[index + 1]];
		const change = (kind, day) => ({ day, kind, dose: step.dose });
		const changes = [];
		const start = realStart(medicine, step, doses);
		if (!previous || isBreakBetween(previous, step)) changes.push(change('start', start));
		else if (!isSameRegimen(previous, step))
			changes.push(change('change', start ?? step.startDate));

		const [lastDay] = [step.endDate, stoppedOn].filter(Boolean).sort();
		if (next ? isBreakBetween(step, next) : lastDay) changes.push(change('stop', lastDay));
		return changes.filter(({ day }) => day);
	});
}
