import { exportedAtSchema } from '@/schemas/backup';
import { problem } from '@/schemas/problem';
import { checkEachRecord } from './check';
import { BackupError, byCollection, countRecords, SCHEMA_VERSION, UNDECODED } from './format';
import { brokenReferences } from './references';

const invalid = (details) => new BackupError('invalid', details);

function parseJson(text) {
	// Trimming also removes a byte-order mark.
	const json = text.trim();
	if (!json) throw new BackupError('empty');
	const looksLikeOne = /^\ufffd*[{]/.test(json) || json.includes('"schemaVersion"');
	if (!looksLikeOne) throw new BackupError('foreign');
	let file;
	try {
		file = JSON.parse(json);
	} catch {
		throw new BackupError(json.startsWith(UNDECODED) ? 'encoding' : 'cutOff');
	}
	if (json.includes(UNDECODED)) throw new BackupError('encoding');
	return file;
}

function listIn(file, collection) {
	const value = file[collection];
	if (value == null) return [];
	if (collection === 'profile') return [value];
	if (!Array.isArray(value)) throw invalid({ collection, problem: problem('errors.notList') });
	return value;
}

function listsIn(file) {
	const { schemaVersion } = file;
	if (Number.isInteger(schemaVersion) && schemaVersion > SCHEMA_VERSION)
		throw new BackupError('newer');
	if (schemaVersion == null) throw new BackupError('foreign');
	if (schemaVersion !== SCHEMA_VERSION) {
		const values = SCHEMA_VERSION;
		throw invalid({ field: 'schemaVersion', problem: problem('errors.notOneOf', { values }) });
	}
	const lists = byCollection((collection) => listIn(file, collection));
	// Other apps write a schemaVersion too, and replacing with such a file would empty this one.
	if (!lists.profile.length && !countRecords(lists)) throw new BackupError('foreign');
	return lists;
}

async function checkRecords(lists, onProgress) {
	const records = byCollection(() => []);
	const ids = byCollection(() => new Set());
	function accept(place, { data, error }) {
		if (error) {
			const [{ path, message }] = error.issues;
			throw invalid({ ...place, field: path.join('.'), problem: message });
		}
		if (ids[place.collection].has(data.id))
			throw invalid({ ...place, field: 'id', problem: problem('backup.refused.repeatedId') });
		ids[place.collection].add(data.id);
		records[place.collection].push(data);
	}
	await checkEachRecord(lists, accept, onProgress);
	return records;
}

function checkReferences(records) {
	const [broken] = brokenReferences(records);
	if (!broken) return;
	const { collection, record, field, id } = broken;
	throw invalid({
		collection,
		position: records[collection].indexOf(record) + 1,
		record,
		field,
		problem: problem('backup.refused.unknownId', { id }),
	});
}

/** The `{ exportedAt, records }` of a backup's text. Rejects with a BackupError at the first fault. */
export async function readBackup(text, onProgress) {
	const file = parseJson(text);
	const lists = listsIn(file);
	const { data: exportedAt, error } = exportedAtSchema.safeParse(file.exportedAt);
	if (error) throw invalid({ field: 'exportedAt', problem: error.issues[0].message });
	const records = await checkRecords(lists, onProgress);
	checkReferences(records);
	return { exportedAt, records };
}
