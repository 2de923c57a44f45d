import { dayOf, HOUR_MS, shiftDay } from '@/lib/days';
import { indexById, sortedBy } from '@/lib/lists';
import { takenDoses } from './agenda';
import { todayAfterEdit } from './changeDay';
import { dueTime, isAhead, isScheduled, placeOf, takenAt } from './doseStatus';
import { newDose } from './reconcile';
import { planSlots, slotFinder } from './slots';
import { stepOn } from './steps';

const PREVIEWED = 3;

/** The first dose that is not yet due. */
export const nextDose = (doses, now) =>
	sortedBy(
		doses.filter((dose) => isAhead(dose, now)),
		dueTime,
	)[0];

/** The next three doses that a new or edited medicine will have, given its scheduled `doses`. */
export function previewDoses(medicine, doses, now) {
	const { saved, removed } = todayAfterEdit(medicine, doses, now);
	const kept = [...indexById([...doses, ...saved]).values()].filter(
		(dose) => !removed.includes(dose),
	);
	const doseAt = slotFinder(kept);
	const planned = [];
	for (const place of planSlots(medicine, medicine.plannedFrom, kept, now)) {
		const dose = doseAt(place) ?? newDose(medicine, place);
		if (isAhead(dose, now) && !dose.movedFrom) planned.push(dose);
		if (planned.length === PREVIEWED) break;
	}
	const decided = kept.filter(
		(dose) => isAhead(dose, now) && (dose.movedFrom || dose.day < medicine.plannedFrom),
	);
	return sortedBy([...decided, ...planned], dueTime)
		.slice(0, PREVIEWED)
		.map((dose) => ({ ...dose, dose: stepOn(medicine, dose.day)?.dose ?? dose.dose }));
}

/**
 * The `{ min, max }` days that a dose can move to: from today on, and strictly between the doses
 * before and after it, wherever those were moved to or taken. `doses` are the medicine's latest.
 */
export function moveLimits(medicine, dose, doses, now) {
	const { day } = placeOf(dose);
	const [next] = planSlots(medicine, shiftDay(day, 1), [{ ...dose, status: 'missed' }], now);
	const daysWhere = (isOnThatSide) =>
		doses
			.filter((other) => isScheduled(other) && isOnThatSide(placeOf(other).day))
			.map((other) => other.takenOn ?? other.day);
	const before = [shiftDay(dayOf(now), -1), ...daysWhere((other) => other < day)].sort().pop();
	const [after] = [...(next ? [next.day] : []), ...daysWhere((other) => other > day)].sort();
	return { min: shiftDay(before, 1), max: after && shiftDay(after, -1) };
}

/** `{ next, hours }`: a medicine's next pending dose, and the real time since the last one taken. */
export function gapToNextDose(doses) {
	const [last] = takenDoses(doses);
	const lastTime = last && Date.parse(takenAt(last));
	const next = last && nextDose(doses, lastTime);
	return next ? { next, hours: Math.round((dueTime(next) - lastTime) / HOUR_MS) } : null;
}
