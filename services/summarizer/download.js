const MAGIC = 'GGUF';

export const MAGIC_BYTES = MAGIC.length;

/** A download failed for a `reason` that retrying alone does not mend: `noSpace` or `wrongFile`. */
export class DownloadError extends Error {
	constructor(reason) {
		super(`The model was not downloaded: ${reason}`);
		this.reason = reason;
	}
}

/** `freeBytes` is null where the device does not say. */
export function checkSpace(source, freeBytes) {
	if (freeBytes !== null && freeBytes < source.bytes) throw new DownloadError('noSpace');
}

/** A hotel's sign-in page also answers 200, so the body is judged by its size and first bytes. */
export function checkBody(source, size, firstBytes) {
	if (size !== source.bytes || String.fromCharCode(...firstBytes) !== MAGIC) {
		throw new DownloadError('wrongFile');
	}
}
