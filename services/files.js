// Files leave and arrive through the cache, which no cloud backup covers.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { inSystemDialog } from './systemDialog';

const OUTBOX = 'Outbox';

// The others are where expo-print, expo-document-picker and the model's download leave their files.
const CACHE_FOLDERS = [OUTBOX, 'Print', 'DocumentPicker', 'Download'];

/** The share sheet does not say whether the file was saved or the sheet dismissed. */
export const SHARING_CAN_BE_CANCELLED = true;

export const shareFile = (uri, mimeType) => inSystemDialog(() => shareAsync(uri, { mimeType }));

/** The file stays until the next sweep, since the receiving app may read it later. */
export async function shareTextFile({ name, text, mimeType }) {
	const file = new File(Paths.cache, OUTBOX, name);
	file.create({ intermediates: true, overwrite: true });
	file.write(text);
	await shareFile(file.uri, mimeType);
}

/** The `{ size, readText() }` of a file of any type that the user picks, or null. */
export async function pickFile() {
	const { canceled, assets } = await inSystemDialog(getDocumentAsync);
	if (canceled) return null;
	const file = new File(assets[0].uri);
	return { size: file.size, readText: () => file.text() };
}

/** Removes every export, PDF, picked copy and unfinished download. */
export function sweepCachedFiles() {
	for (const name of CACHE_FOLDERS) {
		const folder = new Directory(Paths.cache, name);
		if (folder.exists) folder.delete();
	}
}
