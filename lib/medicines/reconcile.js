// Brings one medicine's doses in line with its plan and the clock. Answered doses never change.
import { DAY_MS, dayOf, instantAt, shiftDay } from '@/lib/days';
import { sortedBy } from '@/lib/lists';
import {
	dueTime,
	hasLapsed,
	isAhead,
	isAnswered,
	pendingAt,
	placeOf,
	statusAt,
	withStatusAt,
} from './doseStatus';
import { planSlots, slotFinder } from './slots';
import { stepBehind, stepOn } from './steps';

export const AHEAD_MS = 14 * DAY_MS;

const latest = (...days) => days.filter(Boolean).sort().pop();

/** The latest dose that was settled before today. Every dose before its day already exists. */
function lastSettled(doses, now) {
	const today = dayOf(now);
	// One that was brought forward may lie in an earlier step, which still needs its own last dose.
	const settled = doses.filter(
		({ status, day, movedFrom }) => status !== 'pending' && day < today && !(movedFrom?.day > day),
	);
	return sortedBy(settled, (dose) => dose.scheduledAt).pop();
}

/** Whether `doses`, all of a medicine's since the day `from`, are enough to reconcile it. */
export function reachesFarEnough(medicine, doses, from, now) {
	const trackedOn = medicine.trackedFrom && dayOf(medicine.trackedFrom);
	const needed = medicine.active
		? (lastSettled(doses, now)?.day ?? trackedOn ?? medicine.startDate)
		: (medicine.stoppedOn ?? dayOf(now));
	// The evening before may still have been pending then.
	return from < shiftDay(needed, -1);
}

/** The amount that the plan now gives a dose. A moved one keeps to the step that planned it. */
export function plannedAmount(medicine, dose) {
	const step = dose.movedFrom
		? stepBehind(medicine, dose.movedFrom.day)
		: stepOn(medicine, dose.day);
	return step ? step.dose || undefined : dose.dose;
}

/** An unanswered dose follows the wall clock and the time, and until it is due the plan's amount. */
function current(medicine, dose, now) {
	// A missed dose in the future was missed under a clock that was set wrong.
	if (isAnswered(dose) || (dose.status === 'missed' && dueTime(dose) <= now)) return dose;
	const next = { ...dose, status: 'pending' };
	if (dose.slot) next.scheduledAt = instantAt(dose.day, dose.slot);
	next.status = statusAt(next, now);
	if (isAhead(next, now) || dose.offered) next.dose = plannedAmount(medicine, dose);
	return ['status', 'scheduledAt', 'dose'].every((key) => next[key] === dose[key]) ? dose : next;
}

export const newDose = (medicine, place) =>
	pendingAt({ medicineId: medicine.id, dose: place.step.dose || undefined }, place);

/** The doses that the plan lacks, and the future ones that it no longer has. */
function compareWithPlan(medicine, doses, settled, now) {
	const trackedFrom = medicine.trackedFrom
		? Date.parse(medicine.trackedFrom)
		: Math.min(now, ...(settled ? [settled] : doses).map(dueTime));
	const from = latest(medicine.plannedFrom ?? dayOf(trackedFrom), settled?.day);
	const replaceable = doses.filter((dose) => isAhead(dose, now) && placeOf(dose).day >= from);
	const through = latest(dayOf(now + AHEAD_MS), ...replaceable.map((dose) => placeOf(dose).day));
	const unwanted = new Set(replaceable);
	const doseAt = slotFinder(doses);
	const added = [];
	let hasNext = false;

	for (const place of planSlots(medicine, from, doses, now)) {
		if (hasNext && place.day > through) break;
		const stored = doseAt(place);
		const dose = stored ?? newDose(medicine, place);
		if (stored) unwanted.delete(stored);
		else if (!hasNext || dueTime(dose) < now + AHEAD_MS) {
			if (dueTime(dose) < trackedFrom) dose.offered = true;
			if (!hasLapsed(dose, now)) added.push(withStatusAt(dose, now));
		}
		hasNext ||= isAhead(dose, now) && !dose.movedFrom;
	}
	return { added, unwanted };
}

/**
 * The `{ saved, removed }` doses that bring a medicine up to `now` (milliseconds). `doses` are its
 * scheduled ones, as far back as `reachesFarEnough` asks. `isClosed` says that none is lacking.
 */
export function reconcile(medicine, doses, now, { isClosed = false } = {}) {
	const stored = new Set(doses);
	const updated = doses.map((dose) => current(medicine, dose, now));
	const kept = updated.filter((dose) => !hasLapsed(dose, now));
	const { added, unwanted } =
		medicine.active && !isClosed
			? compareWithPlan(medicine, kept, lastSettled(doses, now), now)
			: { added: [], unwanted: new Set(kept.filter((dose) => isAhead(dose, now))) };
	// Only a stop or an edit takes away what the user has rebooked.
	const isDropped = (dose) => unwanted.has(dose) && !(medicine.active && dose.movedFrom);

	return {
		saved: [...kept.filter((dose) => !stored.has(dose) && !isDropped(dose)), ...added],
		removed: updated.filter((dose) => isDropped(dose) || hasLapsed(dose, now)),
	};
}
