// A backup need only have the plain fields. This works out the rest, the same way every time.
import { dayOf, shiftDay, timeOf } from '@/lib/days';
import { groupInto } from '@/lib/lists';
import { isScheduled, takenAt } from './doseStatus';
import { pairTimes } from './pairTimes';
import { timesOn } from './slots';
import { nearestStep } from './steps';

/** In another zone, a dose of a spaced-out plan can fall on the day beside its own. */
function dayFor(medicine, dose, now) {
	const day = dayOf(dose.scheduledAt ?? dose.actedAt ?? now);
	if (!isScheduled(dose) || nearestStep(medicine, day).scheduleType === 'daily') return day;
	const beside = shiftDay(day, timeOf(dose.scheduledAt) < '12:00' ? -1 : 1);
	return [day, beside].find((candidate) => timesOn(medicine, candidate).length) ?? day;
}

/** A Map from each dose without a slot to the time of its day's plan that it stands for. */
function matchSlots(medicine, doses) {
	const slots = new Map();
	for (const [day, ofDay] of groupInto(doses.filter(isScheduled), (dose) => dose.day)) {
		const loose = ofDay.filter((dose) => !dose.slot);
		if (!loose.length) continue;
		const free = nearestStep(medicine, day).times.filter((time) =>
			ofDay.every((dose) => dose.slot !== time),
		);
		const times = loose.map((dose) => timeOf(dose.scheduledAt));
		const pairs = pairTimes([...new Set(times)].sort(), free);
		loose.forEach((dose, index) => slots.set(dose, pairs.get(times[index]) ?? times[index]));
	}
	return slots;
}

function completeDoses(medicine, doses, now) {
	const dated = doses.map((dose) =>
		dose.day ? dose : { ...dose, day: dayFor(medicine, dose, now) },
	);
	const slots = matchSlots(medicine, dated);
	return dated.map((dose, index) => {
		const slotted = slots.has(dose) ? { ...dose, slot: slots.get(dose) } : dose;
		// A dose that came with its day was written by the app, and had no amount then.
		const amount = !dose.dose && !doses[index].day && nearestStep(medicine, dose.day).dose;
		return amount ? { ...slotted, dose: amount } : slotted;
	});
}

function trackingStart(doses, now) {
	const importedAt = new Date(now).toISOString();
	const instants = doses.map((dose) => dose.scheduledAt ?? takenAt(dose)).filter(Boolean);
	const last = instants.sort().pop();
	return last < importedAt ? last : importedAt;
}

/**
 * A backup's medicines and doses, in their order, with what the app relies on: each medicine's
 * tracking start, and each dose's day, slot and amount. A complete record comes back as it is.
 */
export function adoptImported({ medicines, doseEvents }, now) {
	const dosesByMedicine = groupInto(doseEvents, (dose) => dose.medicineId);
	const completed = new Map();
	const tracked = medicines.map((medicine) => {
		const doses = dosesByMedicine.get(medicine.id) ?? [];
		completeDoses(medicine, doses, now).forEach((dose, index) => completed.set(doses[index], dose));
		return medicine.trackedFrom
			? medicine
			: { ...medicine, trackedFrom: trackingStart(doses, now) };
	});
	return { medicines: tracked, doseEvents: doseEvents.map((dose) => completed.get(dose) ?? dose) };
}
