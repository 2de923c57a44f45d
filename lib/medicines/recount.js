// In a plan that counts from the last dose, a dose's real day decides the days of those after it.
import { sortedBy } from '@/lib/lists';
import { dueTime, isAnswered, placeOf, withStatusAt } from './doseStatus';
import { newDose } from './reconcile';
import { slotsAfter } from './slots';
import { anchorOf, stepBehind, stepOn } from './steps';

/**
 * Once a dose has changed its real day from `before` to `after`, those `following` it are `saved`
 * on their new days or `removed`, even if already due. An answered or moved one holds them all.
 */
export function recount(medicine, doses, { before, after }, now) {
	const countsFromIt = (step) => step.fromLastDose && anchorOf(step) <= placeOf(after).day;
	const stepOf = ({ day }) => stepOn(medicine, day) ?? stepBehind(medicine, day);
	const later = sortedBy(doses, dueTime).filter(
		(dose) => dose.id !== after.id && dose.day > before.day && countsFromIt(stepOf(placeOf(dose))),
	);
	const following = later.some((dose) => isAnswered(dose) || dose.movedFrom) ? [] : later;

	const saved = [];
	let places = slotsAfter(medicine, after);
	for (const dose of following) {
		const { value: place } = places.next();
		if (!place || !countsFromIt(place.step)) break;
		saved.push(withStatusAt({ ...dose, ...newDose(medicine, place) }, now));
		// The next step, if there is one, counts from this dose.
		if (place.slot === place.step.times.at(-1)) places = slotsAfter(medicine, saved.at(-1));
	}
	return { following, saved, removed: following.slice(saved.length) };
}
