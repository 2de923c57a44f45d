import { checkEachRecord } from './check';
import { laterCopy } from './copies';
import { byCollection, countRecords, LISTS, SCHEMA_VERSION, UNDECODED } from './format';
import { withStandIns } from './standIns';

/** One record a line, so that a person can read the file and a cut-off one shows where it ends. */
const listText = (name, items) =>
	`"${name}":[${items.map((item) => `\n${JSON.stringify(item)}`).join(',')}\n]`;

async function sortOut(stored, onProgress) {
	const byId = byCollection(() => new Map());
	const unreadable = [];
	function file({ collection, record }, { error }) {
		const twin = byId[collection].get(record.id);
		if (error) unreadable.push({ collection, record });
		else byId[collection].set(record.id, twin ? laterCopy(twin, record) : record);
	}
	await checkEachRecord(stored, file, onProgress);
	return { sound: byCollection((collection) => [...byId[collection].values()]), unreadable };
}

/**
 * The `text` of a backup that will import, whatever state the stored records are in. One that fails
 * its schema is set aside under `unreadable`, where it cannot have the whole file refused.
 */
export async function writeBackup(stored, { now, t, onProgress }) {
	const { sound, unreadable } = await sortOut(stored, onProgress);
	const records = withStandIns(sound, { now, t });
	const parts = [
		`"schemaVersion":${SCHEMA_VERSION}`,
		`"exportedAt":"${now.toISOString()}"`,
		`"profile":${JSON.stringify(records.profile.at(-1) ?? null)}`,
		...LISTS.map((collection) => listText(collection, records[collection])),
		...(unreadable.length ? [listText('unreadable', unreadable)] : []),
	];
	return {
		text: `{\n${parts.join(',\n')}\n}\n`.replaceAll(UNDECODED, '\\ufffd'),
		isEmpty: !records.profile.length && !countRecords(records),
		unreadableCount: unreadable.length,
	};
}
