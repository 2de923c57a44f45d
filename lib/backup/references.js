/** Every field that holds the id, or the ids, of records in `target`. */
export const REFERENCES = [
	{ collection: 'doseEvents', field: 'medicineId', target: 'medicines' },
	{ collection: 'symptomLogs', field: 'symptomTypeId', target: 'symptomTypes' },
	{ collection: 'symptomLogs', field: 'triggerIds', target: 'triggers' },
	{ collection: 'clearDays', field: 'triggerIds', target: 'triggers' },
	{ collection: 'appointments', field: 'doctorId', target: 'doctors' },
	{ collection: 'questions', field: 'appointmentId', target: 'appointments' },
	{ collection: 'habitLogs', field: 'habitId', target: 'habits' },
	{ collection: 'episodes', field: 'episodeTypeId', target: 'episodeTypes' },
	{ collection: 'episodes', field: 'symptomTypeIds', target: 'symptomTypes' },
];

const idsIn = (value) => (Array.isArray(value) ? value : value ? [value] : []);

/** Each reference to a record that is not there, as its REFERENCES entry, `record` and `id`. */
export function* brokenReferences(records) {
	for (const reference of REFERENCES) {
		const known = new Set(records[reference.target].map(({ id }) => id));
		for (const record of records[reference.collection]) {
			for (const id of idsIn(record[reference.field])) {
				if (!known.has(id)) yield { ...reference, record, id };
			}
		}
	}
}

/** The records, with references to `target` following `newIds` (id → id, or undefined to unlink). */
export function repointed(records, target, newIds) {
	const isMoved = (id) => newIds.has(id);
	const follow = (id) => (isMoved(id) ? newIds.get(id) : id);
	const moved = (value) => (Array.isArray(value) ? [...new Set(value.map(follow))] : follow(value));

	const result = { ...records };
	for (const { collection, field } of REFERENCES.filter((one) => one.target === target)) {
		result[collection] = records[collection].map((record) =>
			idsIn(record[field]).some(isMoved) ? { ...record, [field]: moved(record[field]) } : record,
		);
	}
	return result;
}
