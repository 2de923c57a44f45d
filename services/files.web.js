import { getDocumentAsync } from 'expo-document-picker';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

/** A browser downloads the file without a question. */
export const SHARING_CAN_BE_CANCELLED = false;

export async function shareTextFile({ name, text, mimeType }) {
	const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
	Object.assign(document.createElement('a'), { href: url, download: name }).click();
	setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_STARTS_WITHIN_MS);
}

export async function pickFile() {
	const { canceled, assets } = await getDocumentAsync({ base64: false });
	if (canceled) return null;
	const [{ file, uri }] = assets;
	URL.revokeObjectURL(uri);
	return { size: file.size, readText: () => file.text() };
}

/** A browser keeps no copies. */
export function sweepCachedFiles() {}
