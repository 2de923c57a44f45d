// A dose on another day than its plan's. It keeps its place in the plan.
import { dayOf, timeOf } from '@/lib/days';
import { isAnswered, pendingAt, placeOf, slotOf, withAnswer } from './doseStatus';

export const movedTo = (dose, place) => ({
	...pendingAt(dose, place),
	offered: undefined,
	movedFrom: placeOf(dose),
});

/** A later day's dose, moved to `now` and taken. */
export function takenEarly(dose, now) {
	const moved = movedTo(dose, { day: dayOf(now), slot: timeOf(now) });
	const earlyFor = { day: dose.day, slot: slotOf(dose) };
	return withAnswer({ ...moved, earlyFor }, { status: 'taken', at: now });
}

/** A dose that was not taken early after all is due when it was before, or it would be overdue. */
export function putBackUnlessAnswered(dose) {
	if (!dose.earlyFor || isAnswered(dose)) return dose;
	const { earlyFor, movedFrom, ...rest } = dose;
	// A shorter interval has since given its old day to another dose.
	if (!movedFrom) return rest;
	const wasMoved = earlyFor.day + earlyFor.slot !== movedFrom.day + movedFrom.slot;
	return pendingAt(wasMoved ? { ...rest, movedFrom } : rest, earlyFor);
}
