// Cache Storage keeps a body only once all of it has arrived, so nothing partial is ever left.
import { checkBody, checkSpace, DownloadError, MAGIC_BYTES } from './download';

const openCache = () => caches.open('model');

const keyOf = ({ name, bytes }) => new Request(`/model/${encodeURIComponent(name)}/${bytes}`);

export async function findModel(source) {
	const response = await (await openCache()).match(keyOf(source));
	return response ? response.blob() : null;
}

export async function removeLeftovers(source) {
	const cache = await openCache();
	for (const key of await cache.keys()) {
		if (key.url !== keyOf(source).url) await cache.delete(key);
	}
}

export async function fetchModel(source, onBytes, signal) {
	const { quota, usage } = await navigator.storage.estimate();
	checkSpace(source, quota - usage);
	const response = await fetch(source.url, {
		signal,
		cache: 'no-store',
		credentials: 'omit',
		referrerPolicy: 'no-referrer',
	});
	if (!response.ok) throw new Error(`The model's address answered ${response.status}`);

	let size = 0;
	const firstBytes = [];
	// The cache reports any error in its stream as a network error, so ours is kept here.
	let refusal;
	function check() {
		try {
			checkBody(source, size, firstBytes);
		} catch (error) {
			throw (refusal = error);
		}
	}
	const checking = new TransformStream({
		transform(chunk, output) {
			firstBytes.push(...chunk.subarray(0, MAGIC_BYTES - firstBytes.length));
			size += chunk.length;
			if (size > source.bytes) check();
			onBytes(size);
			output.enqueue(chunk);
		},
		flush: check,
	});

	try {
		await (await openCache()).put(keyOf(source), new Response(response.body.pipeThrough(checking)));
	} catch (error) {
		throw refusal ?? (error.name === 'QuotaExceededError' ? new DownloadError('noSpace') : error);
	}
}
