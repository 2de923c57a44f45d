// Two phones can each have their own record of one medicine. Both left active, they double its doses.
import { dayOf } from '../days';
import { groupInto, indexById } from '../lists';
import { stoppedMedicine } from '../medicines/revisePlan';
import { isInUse } from '../medicines/steps';
import { nameKey } from '../text';
import { mergeById } from './copies';

export const SIDES = ['device', 'backup'];

/**
 * Each `{ key, device, backup }` name that a merge would leave active twice, with each side's
 * medicines. Two of one name that were already active side by side are meant to be.
 */
export function medicineClashes(stored, imported, now) {
	const inUse = (medicines) => medicines.filter((medicine) => isInUse(medicine, dayOf(now)));
	const onDevice = indexById(inUse(stored));
	const inBackup = indexById(inUse(imported));
	const byName = groupInto(inUse(mergeById(stored, imported)), ({ name }) => nameKey(name));
	return [...byName]
		.map(([key, medicines]) => ({
			key,
			device: medicines.filter(({ id }) => !inBackup.has(id)),
			backup: medicines.filter(({ id }) => !onDevice.has(id)),
		}))
		.filter(({ device, backup }) => device.length && backup.length);
}

function stopped(medicine, now) {
	// Never earlier than the file's copy, or merging it again would start the medicine again.
	const updatedAt = [now.toISOString(), medicine.updatedAt ?? ''].sort()[1];
	return { ...stoppedMedicine(medicine, [], now), updatedAt };
}

/** Both sides' medicines. `choices` maps a clash's key to the side that stays active. */
export function mergeMedicines(stored, imported, { choices, now }) {
	const losers = indexById(
		medicineClashes(stored, imported, now).flatMap(({ key, device, backup }) =>
			choices.get(key) === 'backup' ? device : backup,
		),
	);
	return mergeById(stored, imported).map((medicine) =>
		losers.has(medicine.id) ? stopped(medicine, now) : medicine,
	);
}
