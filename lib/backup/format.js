// docs/backup-format.md describes the file. Here, `records` is collection → list, the profile included.
import { RECORD_SCHEMAS } from '@/schemas/backup';

export const SCHEMA_VERSION = 1;

/** Thirty years of heavy use come to about a third of this. */
export const SIZE_LIMIT_MB = 200;

export const BACKED_UP = Object.keys(RECORD_SCHEMAS);

/** The collections that a file holds as arrays. */
export const LISTS = BACKED_UP.filter((collection) => collection !== 'profile');

/** What a decoder leaves where the bytes were not UTF-8. An export never holds it unescaped. */
export const UNDECODED = '\ufffd';

/**
 * Why a file is refused. `reason` names a string under `backup.refused`. For `invalid`, `details`
 * is `{ collection, position, record, field, problem }`, as far as they apply.
 */
export class BackupError extends Error {
	constructor(reason, details = {}) {
		super(`Backup refused: ${reason}`);
		Object.assign(this, { reason, details });
	}
}

export const byCollection = (listOf) =>
	Object.fromEntries(BACKED_UP.map((collection) => [collection, listOf(collection)]));

export const countRecords = (records) =>
	LISTS.reduce((count, collection) => count + records[collection].length, 0);
