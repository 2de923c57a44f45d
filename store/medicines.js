import { todayAfterEdit, todayAfterResume } from '@/lib/medicines/changeDay';
import { rebookedDoses } from '@/lib/medicines/moves';
import {
	newMedicine,
	planEdit,
	resumedMedicine,
	stoppedMedicine,
} from '@/lib/medicines/revisePlan';
import { readRecords, transact } from './data';
import { readLatestDosesOf, updateDoses, writeDoses } from './doseUpkeep';

/** `fields` are a medicine's own, with its plan as `steps`. Resolves with the stored medicine. */
export const addMedicine = (fields) =>
	transact(async (transaction) => {
		const medicine = transaction.put('medicines', newMedicine(fields, transaction.now));
		await updateDoses(transaction);
		return medicine;
	});

/**
 * Stores `revise(medicine, doses, transaction)`, which is given the medicine's latest doses.
 * `decideToday` then gives the changes to today's.
 */
const changeMedicine = (id, revise, decideToday) =>
	transact(async (transaction) => {
		const { read, put, now } = transaction;
		// The days so far get their doses from the plan as it was.
		await updateDoses(transaction);
		const stored = (await read('medicines')).find((medicine) => medicine.id === id);
		// As if in use: an edit of a stopped medicine counts from its last dose too.
		const readDoses = (medicine) => readLatestDosesOf(transaction, { ...medicine, active: true });
		const medicine = put('medicines', revise(stored, await readDoses(stored), transaction));
		if (decideToday && medicine.active)
			writeDoses(transaction, decideToday(medicine, await readDoses(medicine), +now));
		await updateDoses(transaction);
		return medicine;
	});

/** Takes the same `fields` as `addMedicine`; `steps` stand for the medicine's `editableSteps`. */
export const editMedicine = (id, fields) =>
	changeMedicine(
		id,
		(medicine, doses, transaction) => {
			const { edited, replaced, kept } = planEdit(medicine, fields, doses, +transaction.now);
			writeDoses(transaction, {
				saved: kept.filter((dose) => !doses.includes(dose)),
				removed: doses.filter((dose) => replaced.includes(dose)),
			});
			return edited;
		},
		todayAfterEdit,
	);

export const stopMedicine = (id) =>
	changeMedicine(id, (medicine, doses, { now }) => stoppedMedicine(medicine, doses, +now));

export const resumeMedicine = (id) =>
	changeMedicine(
		id,
		(medicine, _, transaction) => {
			writeDoses(transaction, { saved: rebookedDoses(medicine, +transaction.now) });
			return resumedMedicine(medicine, transaction.now);
		},
		todayAfterResume,
	);

/** Records how many doses are left as of now. Without a count, the supply is no longer followed. */
export const countSupply = (id, count) =>
	changeMedicine(id, (medicine, _, { now }) => ({
		...medicine,
		supply: count == null ? undefined : { count, countedAt: now.toISOString() },
	}));

/** How many recorded doses would be deleted with a medicine. */
export async function countRecordedDoses(id) {
	const doses = await readRecords('doseEvents');
	return doses.filter((dose) => dose.medicineId === id && dose.status !== 'pending').length;
}

export const deleteMedicine = (id) =>
	transact(async ({ read, remove }) => {
		for (const dose of await read('doseEvents')) {
			if (dose.medicineId === id) remove('doseEvents', dose.id);
		}
		remove('medicines', id);
	});
