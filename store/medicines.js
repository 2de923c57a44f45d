import { dayOf } from '@/lib/days';
import { todayAfterEdit, todayAfterResume } from '@/lib/medicines/changeDay';
import {
	editedMedicine,
	newMedicine,
	rebookedDoses,
	resumedMedicine,
	stoppedMedicine,
} from '@/lib/medicines/revisePlan';
import { readRecords, transact } from './data';
import { readLatestDoses, updateDoses, writeDoses } from './doseUpkeep';

/** `fields` are a medicine's own, with its plan as `steps`. Resolves with the stored medicine. */
export const addMedicine = (fields) =>
	transact(async (transaction) => {
		const medicine = transaction.put('medicines', newMedicine(fields, transaction.now));
		await updateDoses(transaction);
		return medicine;
	});

/** Stores `revise(medicine, now, transaction)`, with `decideToday` giving the changes to today's doses. */
const changeMedicine = (id, revise, decideToday) =>
	transact(async (transaction) => {
		const { read, put, now } = transaction;
		// The days so far get their doses from the plan as it was.
		await updateDoses(transaction);
		const stored = (await read('medicines')).find((medicine) => medicine.id === id);
		const medicine = put('medicines', await revise(stored, now, transaction));
		if (decideToday && medicine.active) {
			const doses = (await readLatestDoses(transaction, [medicine])).get(id) ?? [];
			writeDoses(transaction, decideToday(medicine, doses, +now));
		}
		await updateDoses(transaction);
		return medicine;
	});

/** Takes the same `fields` as `addMedicine`; `steps` stand for the medicine's `editableSteps`. */
export const editMedicine = (id, fields) =>
	changeMedicine(id, (medicine, now) => editedMedicine(medicine, fields, now), todayAfterEdit);

export const stopMedicine = (id) =>
	changeMedicine(id, async (medicine, now, { read }) =>
		stoppedMedicine(medicine, now, await read('doseEvents', { from: dayOf(now) })),
	);

export const resumeMedicine = (id) =>
	changeMedicine(
		id,
		(medicine, now, transaction) => {
			writeDoses(transaction, { saved: rebookedDoses(medicine, now) });
			return resumedMedicine(medicine, now);
		},
		todayAfterResume,
	);

/** Records how many doses are left as of now. Without a count, the supply is no longer followed. */
export const countSupply = (id, count) =>
	changeMedicine(id, (medicine, now) => ({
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
