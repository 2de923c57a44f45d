// The commit protocol: new pages under fresh keys, then the root, then the old pages go.
import { listKeys, readValues, removeValues, writeValues } from './keyValue';
import {
	emptyRoot,
	isInRoot,
	isPageKey,
	parsePage,
	parseRoot,
	ROOT_KEY,
	rootText,
	StorageError,
} from './layout';

const PAGES_PER_BATCH = 128;

function* batches(items) {
	for (let start = 0; start < items.length; start += PAGES_PER_BATCH) {
		yield items.slice(start, start + PAGES_PER_BATCH);
	}
}

/** The stored root, or null on a fresh install. Pages without a root are not a fresh install. */
export async function readRoot() {
	let text;
	try {
		[text] = await readValues([ROOT_KEY]);
		if (text === null && !(await listKeys()).some((key) => key === ROOT_KEY || isPageKey(key)))
			return null;
	} catch (error) {
		throw new StorageError('unreadable', error);
	}
	return parseRoot(text);
}

function pageFrom(text) {
	try {
		return { records: parsePage(text) };
	} catch (error) {
		return { records: [], damage: error.reason };
	}
}

async function readBatch(keys) {
	try {
		return (await readValues(keys)).map(pageFrom);
	} catch {
		if (keys.length === 1) return [{ records: [], damage: 'unreadable' }];
		// One bad value fails a whole batch, so find out which it is.
		return (await Promise.all(keys.map((key) => readBatch([key])))).flat();
	}
}

/** Each key's `{ records }`, with `damage` set to the reason where it could not be read. */
export async function readPages(keys) {
	const pages = [];
	for (const batch of batches(keys)) pages.push(...(await readBatch(batch)));
	return pages;
}

/** Writes `[key, text]` pages, then the root. Until the root is written, nothing has changed. */
export async function commitPages(entries, root, { isFirstCommit, onProgress }) {
	try {
		// A kill during the first commit must not leave pages without a root.
		if (isFirstCommit) await writeValues([[ROOT_KEY, rootText(emptyRoot())]]);
		let written = 0;
		for (const batch of batches(entries)) {
			await writeValues(batch);
			written += batch.length;
			onProgress?.(written / entries.length);
		}
		await writeValues([[ROOT_KEY, rootText(root)]]);
	} catch (error) {
		throw new StorageError('unwritable', error);
	}
}

/** Removes the pages that the root no longer lists: those among `keys`, or all of them. */
export async function removeStalePages(root, keys) {
	const stale = (keys ?? (await listKeys())).filter(
		(key) => isPageKey(key) && !isInRoot(root, key),
	);
	if (stale.length) await removeValues(stale);
}
