// The share sheet and the document picker, over expo-file-system's own in-memory files.
import { Directory, File, Paths } from 'expo-file-system';

export const files = {
	reset() {
		Object.assign(files, {
			/** `{ name, mimeType, text }` of each file handed to the share sheet. */
			shared: [],
			/** The text of the file that the user will pick; null cancels. */
			toPick: null,
			/** Awaited while the picker is open. */
			whilePicking: null,
		});
	},

	/** The names of the files in the cache's folders. */
	cached: () =>
		Paths.cache
			.list()
			.flatMap((entry) => (entry instanceof Directory ? entry.list() : entry))
			.map(({ name }) => name),
};

export async function shareAsync(uri, { mimeType }) {
	const file = new File(uri);
	files.shared.push({ name: file.name, mimeType, text: file.exists ? await file.text() : null });
}

export async function getDocumentAsync({ copyToCacheDirectory }) {
	await files.whilePicking?.();
	if (files.toPick === null) return { canceled: true, assets: null };
	// Without the option, iOS hands over its own copy, which is in no folder that the app sweeps.
	const copy = new File(
		Paths.cache,
		copyToCacheDirectory ? 'DocumentPicker' : 'Inbox',
		'picked.json',
	);
	copy.create({ intermediates: true, overwrite: true });
	copy.write(files.toPick);
	return { canceled: false, assets: [{ uri: copy.uri }] };
}
