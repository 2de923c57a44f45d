// On the day of a change the plan makes no doses by itself: these rules decide that day's.
import { dayOf } from '@/lib/days';
import { dueTime, isAhead, pendingAt, placeOf, slotOf } from './doseStatus';
import { pairTimes } from './pairTimes';
import { newDose } from './reconcile';
import { timesOn } from './slots';
import { anchorOf, isInterval, stepOn } from './steps';

/**
 * Today's `{ saved, removed }` doses after an edit, which never adds one. A dose takes its new
 * time only while both times are still ahead; otherwise the change waits until tomorrow.
 */
export function todayAfterEdit(medicine, doses, now) {
	const today = dayOf(now);
	const times = timesOn(medicine, today, doses, now);
	const ofToday = doses.filter((dose) => dose.day === today && !dose.movedFrom);
	const displaced = ofToday.filter((dose) => !times.includes(slotOf(dose)));
	const freeTimes = times.filter((time) => ofToday.every((dose) => slotOf(dose) !== time));
	const newTimes = pairTimes(displaced.map(slotOf).sort(), freeTimes);

	const open = displaced.filter((dose) => isAhead(dose, now));
	const retimed = (dose) => {
		const slot = newTimes.get(slotOf(dose));
		return slot ? [pendingAt(dose, { day: today, slot })] : [];
	};
	return {
		saved: open.flatMap(retimed).filter((dose) => isAhead(dose, now)),
		removed: open.filter((dose) => !newTimes.has(slotOf(dose))),
	};
}

/** Today's doses after a restart: those still ahead, and never more than the plan has in a day. */
export function todayAfterResume(medicine, doses, now) {
	const today = dayOf(now);
	const step = stepOn(medicine, today);
	// An edit may have started a new interval from a dose that was taken late today.
	const startsInterval = isInterval(step) && anchorOf(step) === today;
	const isTodays = (dose) =>
		[placeOf(dose).day, dose.day, startsInterval && dose.takenOn].includes(today);
	const existing = doses.filter(isTodays).map(slotOf);
	const times = timesOn(medicine, today, doses, now);
	const covered = new Set(pairTimes(existing.sort(), times).values());
	const saved = times
		.filter((slot) => !covered.has(slot))
		.map((slot) => newDose(medicine, { day: today, slot, step }))
		.filter((dose) => dueTime(dose) > now);
	return { saved, removed: [] };
}
