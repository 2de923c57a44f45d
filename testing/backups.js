import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { byCollection } from '@/lib/backup/format';
import { sortedBy } from '@/lib/lists';
import { readEverything } from '@/store/everything';

export const fixtureText = (name) => readFileSync(join(__dirname, 'fixtures', name), 'utf8');

/** A backup with only the fields that every version 1 file has. */
export const minimalBackup = () => JSON.parse(fixtureText('backup-v1-minimal.json'));

/** What the picker gives for a file with this text, or this object as JSON. */
export function pickedFile(content) {
	const text = typeof content === 'string' ? content : JSON.stringify(content);
	return { size: Buffer.byteLength(text), readText: async () => text };
}

/** A backup's or a store's collections as they are stored, in an order that can be compared. */
export const comparable = (records) =>
	byCollection((collection) =>
		sortedBy(JSON.parse(JSON.stringify([records[collection] ?? []].flat())), ({ id }) => id),
	);

export const storedRecords = async () => comparable(await readEverything());
