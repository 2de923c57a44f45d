import { indexById } from '../lists';
import { isAnswered, isScheduled, placeOf } from '../medicines/doseStatus';
import { laterCopy, mergeById } from './copies';

const WEIGHTS = { pending: 0, missed: 1, taken: 2, skipped: 2 };

const weightOf = (dose) => WEIGHTS[dose.status] + (isAnswered(dose) ? 0.5 : 0);

/** An answer beats missed, and missed beats pending. */
function weightier(ours, theirs) {
	const lead = weightOf(ours) - weightOf(theirs);
	return lead === 0 ? laterCopy(ours, theirs) : lead > 0 ? ours : theirs;
}

const wentUnanswered = (dose) => dose.status === 'missed' && !isAnswered(dose);

/**
 * Two copies of one dose. A phone marks a dose missed by itself, always later than the answer that
 * it did not see, so there the later copy is not the better one.
 */
function betterCopy(ours, theirs) {
	const copies = [ours, theirs];
	return theirs.updatedAt && copies.some(wentUnanswered) && copies.some(isAnswered)
		? copies.find(isAnswered)
		: laterCopy(ours, theirs);
}

/** medicine id → the last day on which `side` knows what the plan held. */
function daysCovered({ doseEvents }) {
	const lastDays = new Map();
	for (const { medicineId, day } of doseEvents) {
		if (!(lastDays.get(medicineId) > day)) lastDays.set(medicineId, day);
	}
	return lastDays;
}

/**
 * One side's doses, less the unanswered ones that it made from a plan that the other side had
 * already changed or stopped. Kept, they would count as missed.
 */
function stillPlanned(side, other) {
	const ownCopies = indexById(side.medicines);
	const changed = indexById(
		other.medicines.filter((medicine) => {
			const own = ownCopies.get(medicine.id);
			return own && laterCopy(own, medicine) === medicine;
		}),
	);
	const known = indexById(other.doseEvents);
	const lastDays = daysCovered(other);
	return side.doseEvents.filter((dose) => {
		const medicine = changed.get(dose.medicineId);
		const isOutdated =
			medicine &&
			dose.scheduledAt > medicine.updatedAt &&
			(!medicine.active || dose.day <= lastDays.get(medicine.id));
		return !isOutdated || isAnswered(dose) || known.has(dose.id);
	});
}

function slotKey(dose) {
	if (!isScheduled(dose)) return dose.id;
	const { day, slot } = placeOf(dose);
	return `${day} ${slot} ${dose.medicineId}`;
}

/** Both sides' doses, with one for each slot. */
export function mergeDoses(stored, imported) {
	const doses = mergeById(
		stillPlanned(stored, imported),
		stillPlanned(imported, stored),
		betterCopy,
	);
	const bySlot = new Map();
	for (const dose of doses) {
		const key = slotKey(dose);
		bySlot.set(key, bySlot.has(key) ? weightier(bySlot.get(key), dose) : dose);
	}
	return [...bySlot.values()];
}
