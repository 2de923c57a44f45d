// Edits, stops and restarts. What a plan said about past days stays as it was.
import { dayOf, shiftDay } from '@/lib/days';
import { isRebooked } from './doseStatus';
import { freesOldDay, givesWay, noteOfMoves, rebookedDoses } from './moves';
import { isAddedToday, newInterval } from './newInterval';
import { endsBefore, isSameRegimen, nearestStep, stepsOf, withSteps } from './steps';

/** The steps that an edit may change, as they were entered: those not yet over, or the last. */
export function editableSteps(medicine, today) {
	const steps = stepsOf(medicine);
	return steps
		.slice(steps.indexOf(nearestStep(medicine, today)))
		.map(({ anchorDate, ...step }) => ({ ...step, startDate: anchorDate ?? step.startDate }));
}

const until = (steps, lastDay) =>
	steps
		.filter((step) => step.startDate <= lastDay)
		.map((step) => (endsBefore(step, lastDay) ? step : { ...step, endDate: lastDay }));

/** What is left of the steps from a day on. One that is cut short keeps its rhythm. */
const since = (steps, firstDay) =>
	steps
		.filter((step) => !endsBefore(step, firstDay))
		.map((step) =>
			step.startDate >= firstDay
				? step
				: { ...step, startDate: firstDay, anchorDate: step.anchorDate ?? step.startDate },
		);

function revisedSteps(medicine, [first, ...later], doses, now) {
	const today = dayOf(now);
	const steps = stepsOf(medicine);
	const running = nearestStep(medicine, today);
	const { anchor } = newInterval(medicine, first, doses, now);
	const entered = [{ ...first, startDate: anchor ?? first.startDate }, ...later];
	const wasFollowed = running.startDate < today && (anchor || !isAddedToday(medicine, now));
	// A plan that had ended starts again today, so that the break stays in its history.
	const isReplaced =
		!isSameRegimen(running, entered[0]) ||
		entered[0].startDate >= today ||
		endsBefore(running, shiftDay(today, -1));
	const ahead = since(entered, today);
	if (wasFollowed && isReplaced && ahead.length)
		return [...until(steps, shiftDay(today, -1)), ...ahead];

	const earlier = steps.slice(0, steps.indexOf(running));
	if (!earlier.length) return entered;
	// A step that began late, after an edit or a pause, does not reach back over that pause.
	const firstDay = running.anchorDate
		? running.startDate
		: shiftDay(earlier[earlier.length - 1].endDate, 1);
	return [...earlier, ...since(entered, firstDay)];
}

/** A medicine that is tracked from `now`, whatever its start date. */
export const newMedicine = ({ steps, ...fields }, now) =>
	withSteps(
		{ ...fields, active: true, trackedFrom: new Date(now).toISOString(), plannedFrom: dayOf(now) },
		steps,
	);

/**
 * `edited` is the medicine with the form's fields, and with its `editableSteps` replaced by `steps`.
 * `replaced` are the moved doses that give way to it, and `kept` is what becomes of the rest of its
 * latest scheduled `doses`.
 */
export function planEdit(medicine, { steps, ...fields }, doses, now) {
	const edited = withSteps(
		{ ...medicine, ...fields, plannedFrom: shiftDay(dayOf(now), 1) },
		revisedSteps(medicine, steps, doses, now),
	);
	const noted = rebookedDoses(medicine, now);
	const replaced = [...doses, ...noted].filter(
		(dose) => isRebooked(dose, now) && givesWay(dose, { medicine, edited, doses }, now),
	);
	const rebooked = noteOfMoves(noted.filter((dose) => !replaced.includes(dose)));
	const kept = doses
		.filter((dose) => !replaced.includes(dose))
		.map((dose) =>
			freesOldDay(dose, { medicine, edited }, now) ? { ...dose, movedFrom: undefined } : dose,
		);
	return { edited: { ...edited, rebooked }, replaced, kept };
}

/** Those of its `doses` that were moved are noted for a restart. */
export const stoppedMedicine = (medicine, doses, now) => ({
	...medicine,
	active: false,
	stoppedOn: dayOf(now),
	rebooked: noteOfMoves(doses.filter((dose) => isRebooked(dose, now))),
});

/** The medicine in use again, with the days since it was stopped as a gap in its plan. */
export function resumedMedicine({ stoppedOn, rebooked, ...medicine }, now) {
	const today = dayOf(now);
	const resumed = { ...medicine, active: true, plannedFrom: shiftDay(today, 1) };
	const steps = stepsOf(medicine);
	const ahead = since(steps, today);
	const hasGap = stoppedOn < shiftDay(today, -1) && ahead.length > 0;
	return hasGap ? withSteps(resumed, [...until(steps, stoppedOn), ...ahead]) : resumed;
}
