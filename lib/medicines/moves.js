// Where a dose can be moved to, and what becomes of a moved dose when its plan changes.
import { dayOf, daysBetween, shiftDay } from '@/lib/days';
import { isAhead, isRebooked, isScheduled, placeOf, realDayOf } from './doseStatus';
import { newDose } from './reconcile';
import { afterIntervals, planSlots } from './slots';
import { daysApart, isAsNeeded, isInterval, stepBehind, stepOn } from './steps';

/** The day one interval before `day`. A dose that early would have its next one on `day` itself. */
function intervalBefore(medicine, day) {
	const step = stepBehind(medicine, day);
	return isInterval(step) ? afterIntervals(step, day, -1) : '';
}

/**
 * The `{ min, max }` days that a dose can move to: from today on, less than an interval early, and
 * strictly between the doses before and after it, wherever those were moved to or taken. `doses` are
 * the medicine's latest.
 */
export function moveLimits(medicine, dose, doses, now) {
	const { day } = placeOf(dose);
	const [next] = planSlots(medicine, shiftDay(day, 1), [{ ...dose, status: 'missed' }], now);
	const daysWhere = (isOnThatSide) =>
		doses.filter((other) => isScheduled(other) && isOnThatSide(placeOf(other).day)).map(realDayOf);
	const before = [
		shiftDay(dayOf(now), -1),
		intervalBefore(medicine, day),
		...daysWhere((other) => other < day),
	]
		.sort()
		.pop();
	const [after] = [...(next ? [next.day] : []), ...daysWhere((other) => other > day)].sort();
	return { min: shiftDay(before, 1), max: after && shiftDay(after, -1) };
}

/** Whether a movable dose of a later day is near enough for today's taking to stand for it. */
export function canBeTakenEarly(medicine, dose, doses, now) {
	const daysEarly = daysBetween(dayOf(now), dose.day);
	const isNear = daysEarly > 0 && daysEarly < daysApart(stepBehind(medicine, dose.day)) / 2;
	return isNear && moveLimits(medicine, dose, doses, now).min === dayOf(now);
}

/** A stopped medicine's `rebooked` field: the plan could not make these `doses` again. */
export const noteOfMoves = (doses) =>
	doses.length ? doses.map(({ day, slot, movedFrom }) => ({ day, slot, movedFrom })) : undefined;

/** The moved doses that a stop took away and whose time is still to come. */
export const rebookedDoses = (medicine, now) =>
	(medicine.rebooked ?? [])
		.map(({ movedFrom, ...place }) => ({
			...newDose(medicine, { ...place, step: stepBehind(medicine, movedFrom.day) }),
			movedFrom,
		}))
		.filter((dose) => isAhead(dose, now));

/**
 * Whether a moved dose gives way to the `edited` plan, which has other dose days up to it or no
 * longer runs on its day. Kept beside those days, it would be one dose too many.
 */
export function givesWay(dose, { medicine, edited, doses }, now) {
	const unmoved = doses.filter((other) => !isRebooked(other, now));
	function daysUpToIt(plan) {
		const days = new Set();
		for (const { day } of planSlots(plan, shiftDay(dayOf(now), 1), unmoved, now)) {
			if (day > dose.day && day > dose.movedFrom.day) break;
			days.add(day);
		}
		return [...days].join();
	}
	function runsThen(plan) {
		const step = stepOn(plan, dose.day);
		return Boolean(step) && !isAsNeeded(step);
	}
	return daysUpToIt(medicine) !== daysUpToIt(edited) || (runsThen(medicine) && !runsThen(edited));
}

/** Whether the `edited` plan's shorter interval needs the day that a past dose was moved from. */
export function freesOldDay(dose, { medicine, edited }, now) {
	if (!dose.movedFrom || isAhead(dose, now)) return false;
	const isIntervalEarly = (plan) => realDayOf(dose) <= intervalBefore(plan, dose.movedFrom.day);
	return isIntervalEarly(edited) && !isIntervalEarly(medicine);
}
