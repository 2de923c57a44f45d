import { mergeMedicines } from './clashes';
import { mergeById } from './copies';
import { byCollection } from './format';
import { mergeDoses } from './mergeDoses';
import { withStandIns } from './standIns';
import { unite, UNITED } from './unite';

/** The device's records and a file's as one set. Merging the same file again changes nothing. */
export function mergeRecords(stored, imported, { choices, now, t }) {
	const special = {
		// A profile made on another phone has another id, and this phone's stays.
		profile: mergeById(stored.profile, imported.profile).slice(0, 1),
		medicines: mergeMedicines(stored.medicines, imported.medicines, { choices, now }),
		doseEvents: mergeDoses(stored, imported),
	};
	const united = UNITED.reduce(
		(merged, collection) => unite(merged, collection, { held: stored[collection], t }),
		byCollection(
			(collection) => special[collection] ?? mergeById(stored[collection], imported[collection]),
		),
	);
	// Damage on the device may have taken records that the file does not have either.
	return withStandIns(united, { now, t });
}
