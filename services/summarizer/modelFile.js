import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { DOWNLOADS } from '../files';
import { checkBody, checkSpace, MAGIC_BYTES } from './download';

// iOS copies Documents to iCloud, so there the model lives in the cache and may be purged.
const folder = () => new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'model');

const nameOf = (source) => `${source.name}.gguf`;

function firstBytesOf(file) {
	const handle = file.open(FileMode.ReadOnly);
	try {
		return handle.readBytes(MAGIC_BYTES);
	} finally {
		handle.close();
	}
}

/** The model as the engine takes it, or null if it is not on the device. */
export async function findModel(source) {
	const file = new File(folder(), nameOf(source));
	return file.exists && file.size === source.bytes ? file.uri : null;
}

/** Removes any model that is no longer used. */
export async function removeLeftovers(source) {
	if (!folder().exists) return;
	for (const file of folder().list()) {
		if (file.name !== nameOf(source) || file.size !== source.bytes) file.delete();
	}
}

export async function fetchModel(source, onBytes, signal) {
	checkSpace(source, Paths.availableDiskSpace);
	folder().create({ idempotent: true });
	// What a killed download leaves in this folder is swept at the next launch.
	const part = new File(Paths.cache, DOWNLOADS, 'model.part');
	part.parentDirectory.create({ idempotent: true });
	try {
		await File.downloadFileAsync(source.url, part, {
			idempotent: true,
			signal,
			onProgress: ({ bytesWritten }) => onBytes(bytesWritten),
		});
		checkBody(source, part.size, firstBytesOf(part));
		await part.move(new File(folder(), nameOf(source)), { overwrite: true });
	} catch (error) {
		if (part.exists) part.delete();
		// Only the space tells whether the disk filled up: iOS words its errors in the user's language.
		checkSpace(source, Paths.availableDiskSpace);
		throw error;
	}
}
