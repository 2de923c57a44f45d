import { daysBetween, shiftDay } from '@/lib/days';
import { isScheduled, placeOf, realDayOf } from './doseStatus';
import { daysApart, isInterval, isSameRegimen, isSpacedOut, stepsOf } from './steps';

// The wait between a loading dose and the first regular one is not a break.
const isBreakBetween = (step, next) =>
	daysBetween(step.endDate, next.startDate) > Math.max(daysApart(step), daysApart(next));

// Such a step's first dose can be moved, or taken days late.
const startsWithItsDose = (step) => isInterval(step) && isSpacedOut(step) && !step.anchorDate;

function realStart({ id }, step, doses) {
	const isFirst = (dose) =>
		dose.medicineId === id && isScheduled(dose) && placeOf(dose).day === step.startDate;
	const first = startsWithItsDose(step) && doses.find(isFirst);
	return first ? realDayOf(first) : step.startDate;
}

/** The days whose doses `planChanges` needs, to be right about a range. */
export function daysOfFirstDoses(medicines, { from, to }) {
	const around = (step, intervals) => shiftDay(step.startDate, intervals * daysApart(step));
	const earliest = medicines
		.flatMap((medicine) => stepsOf(medicine).filter(startsWithItsDose))
		.filter((step) => step.startDate <= to && around(step, 1) >= from)
		.map((step) => (step.startDate < from ? step.startDate : around(step, -1)));
	return { from: [from, ...earliest].sort()[0] };
}

/**
 * When a medicine started, changed and stopped, in order: `{ day, kind, dose }`, where `kind` is
 * `start`, `change` or `stop`. A stop falls on the last day of use. Planned days are included.
 */
export function planChanges(medicine, doses) {
	const stoppedOn = medicine.active ? undefined : medicine.stoppedOn;
	const steps = stepsOf(medicine)
		.map((step) => ({ ...step, firstDay: realStart(medicine, step, doses) }))
		.filter(({ firstDay }) => !(stoppedOn < firstDay));
	return steps.flatMap((step, index) => {
		const [previous, next] = [steps[index - 1], steps[index + 1]];
		const { firstDay, dose } = step;
		const change = (kind, day) => ({ day: day > firstDay ? day : firstDay, kind, dose });
		const changes = [];
		if (!previous || isBreakBetween(previous, step)) changes.push(change('start', firstDay));
		else if (!isSameRegimen(previous, step)) changes.push(change('change', firstDay));

		const [lastDay] = [step.endDate, stoppedOn].filter(Boolean).sort();
		if (next ? isBreakBetween(step, next) : lastDay) changes.push(change('stop', lastDay));
		return changes;
	});
}
