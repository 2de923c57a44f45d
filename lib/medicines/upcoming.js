import { dayOf, HOUR_MS } from '@/lib/days';
import { indexById, sortedBy } from '@/lib/lists';
import { agendaOf, isToTakeNow, takenDoses } from './agenda';
import { todayAfterEdit } from './changeDay';
import { dueTime, isAhead, placeOf, takenAt } from './doseStatus';
import { newDose, plannedAmount } from './reconcile';
import { planSlots, slotFinder, timesOn } from './slots';

const PREVIEWED = 3;

/** The first dose that is not yet due. */
export const nextDose = (doses, now) =>
	sortedBy(
		doses.filter((dose) => isAhead(dose, now)),
		dueTime,
	)[0];

/** The `{ dose, phase }` to take next: one that is `due` or `overdue`, or else the `nextDose`. */
export const doseToTake = (medicine, doses, now) =>
	agendaOf([medicine], doses, now).find(isToTakeNow) ?? { dose: nextDose(doses, now) };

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
		.map((dose) => ({ ...dose, dose: plannedAmount(medicine, dose) }));
}

/** Whether an edit starts a `step` today and leaves the day without a dose, as it cannot add one. */
export function startsWithoutDose(medicine, step, doses, now) {
	const today = dayOf(now);
	const isTodays = (dose) => [dose.day, placeOf(dose).day, dose.takenOn].includes(today);
	if (step.startDate !== today || medicine.plannedFrom <= today || doses.some(isTodays))
		return false;
	return timesOn(medicine, today, doses, now).length > 0;
}

/** `{ next, hours }`: the next dose to be taken, and the real time since the last one taken. */
export function gapToNextDose(medicine, doses, now) {
	const questions = agendaOf([medicine], doses, now).filter(({ phase }) => phase === 'question');
	const toTake = doses.filter((dose) => !questions.some((entry) => entry.dose === dose));
	const [last] = takenDoses(doses);
	const lastTime = last && Date.parse(takenAt(last));
	const next = last && nextDose(toTake, lastTime);
	return next ? { next, hours: Math.round((dueTime(next) - lastTime) / HOUR_MS) } : null;
}
