import { RECORD_SCHEMAS } from '@/schemas/backup';
import { BACKED_UP, countRecords } from './format';

const RECORDS_PER_STEP = 2000;

/**
 * Calls `visit({ collection, position, record }, result)` with what its schema makes of each record.
 * It awaits `onProgress(share)` now and then, which lets a screen repaint.
 */
export async function checkEachRecord(records, visit, onProgress) {
	const total = countRecords(records);
	let done = 0;
	for (const collection of BACKED_UP) {
		const schema = RECORD_SCHEMAS[collection];
		let position = 0;
		for (const record of records[collection]) {
			visit({ collection, position: ++position, record }, schema.safeParse(record));
			if (++done % RECORDS_PER_STEP === 0) await onProgress?.(done / total);
		}
	}
}
