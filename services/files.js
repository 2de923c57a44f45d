// Files leave and arrive through the cache, which no cloud backup covers.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { inSystemDialog } from './systemDialog';

const OUTBOX = 'Outbox';
const PICKED = 'DocumentPicker';
// expo-print's own.
const PRINTED = 'Print';

export const DOWNLOADS = 'Download';

let hasSwept = false;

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
	// iOS has already put a copy in the app's temporary folder, which is moved to where it gets swept.
	const copyToCacheDirectory = Platform.OS !== 'ios';
	const { canceled, assets } = await inSystemDialog(() =>
		getDocumentAsync({ copyToCacheDirectory }),
	);
	if (canceled) return null;
	const file = new File(assets[0].uri);
	if (!copyToCacheDirectory) {
		const folder = new Directory(Paths.cache, PICKED);
		folder.create({ idempotent: true });
		await file.move(folder, { overwrite: true });
	}
	return { size: file.size, readText: () => file.text() };
}

/**
 * Removes every export, PDF and picked copy. The first sweep of a process also removes the download
 * that a kill cut short; by a later one, a download may be under way.
 */
export function sweepCachedFiles() {
	for (const name of [OUTBOX, PICKED, PRINTED, ...(hasSwept ? [] : [DOWNLOADS])]) {
		const folder = new Directory(Paths.cache, name);
		if (folder.exists) folder.delete();
	}
	hasSwept = true;
}
