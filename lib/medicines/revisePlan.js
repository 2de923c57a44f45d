// Edits, stops and restarts. What a plan said about past days stays as it was.
import { dayOf, shiftDay } from '@/lib/days';
import { isAhead } from './doseStatus';
import { newDose } from './reconcile';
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

function revisedSteps(medicine, entered, today) {
	const steps = stepsOf(medicine);
	const running = nearestStep(medicine, today);
	const wasFollowed =
		running.startDate < today && !(medicine.trackedFrom && dayOf(medicine.trackedFrom) >= today);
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

/** The medicine with the form's fields, and with its `editableSteps` replaced by `steps`. */
export function editedMedicine(medicine, { steps, ...fields }, now) {
	const today = dayOf(now);
	return withSteps(
		{ ...medicine, ...fields, plannedFrom: shiftDay(today, 1) },
		revisedSteps(medicine, steps, today),
	);
}

/** The plan cannot make a moved dose again, so those among `doses` are noted for a restart. */
export function stoppedMedicine(medicine, now, doses = []) {
	const rebooked = doses
		.filter((dose) => dose.medicineId === medicine.id && dose.movedFrom && isAhead(dose, +now))
		.map(({ day, slot, movedFrom }) => ({ day, slot, movedFrom }));
	return {
		...medicine,
		active: false,
		stoppedOn: dayOf(now),
		rebooked: rebooked.length ? rebooked : undefined,
	};
}

/** The moved doses that a stop took away and whose time is still to come. */
export const rebookedDoses = (medicine, now) =>
	(medicine.rebooked ?? [])
		.map(({ movedFrom, ...place }) => ({
			...newDose(medicine, { ...place, step: nearestStep(medicine, movedFrom.day) }),
			movedFrom,
		}))
		.filter((dose) => isAhead(dose, +now));

/** The medicine in use again, with the days since it was stopped as a gap in its plan. */
export function resumedMedicine({ stoppedOn, rebooked, ...medicine }, now) {
	const today = dayOf(now);
	const resumed = { ...medicine, active: true, plannedFrom: shiftDay(today, 1) };
	const steps = stepsOf(medicine);
	const ahead = since(steps, today);
	const hasGap = stoppedOn < shiftDay(today, -1) && ahead.length > 0;
	return hasGap ? withSteps(resumed, [...until(steps, stoppedOn), ...ahead]) : resumed;
}
