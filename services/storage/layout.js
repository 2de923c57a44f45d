// How records are laid out in the key-value store. docs/storage.md explains the protocol.
const FORMAT_VERSION = 1;
export const ROOT_KEY = 'care/root';

const PAGE_PREFIX = 'care/page/';

// Small pages keep a tap's write small, and far below the 2 MB that Android can read back.
const PAGE_CHARACTERS = 32_000;

// iOS does not replace a value atomically when it shrinks to 1,024 characters or fewer.
const ROOT_MIN_CHARACTERS = 1025;

/** `reason` is `unreadable`, `unparsable`, `missing`, `newer` (a later format) or `unwritable`. */
export class StorageError extends Error {
	constructor(reason, cause) {
		super(`Storage is ${reason}`, { cause });
		this.reason = reason;
	}
}

export const pageKey = (collection, shelf, serial) =>
	`${PAGE_PREFIX}${collection}/${shelf}/${serial}`;

/** The `collection`, `shelf` and `serial` that a page's key was made from. */
export function placeOfPage(key) {
	const [collection, shelf, serial] = key.slice(PAGE_PREFIX.length).split('/');
	return { collection, shelf, serial: Number(serial) };
}

export const isPageKey = (key) => key.startsWith(PAGE_PREFIX);

/** `pages` is collection → shelf → serials. `kept` lists damaged values that stay untouched. */
export const emptyRoot = () => ({ format: FORMAT_VERSION, nextSerial: 1, pages: {}, kept: [] });

export const rootText = (root) => JSON.stringify(root).padEnd(ROOT_MIN_CHARACTERS);

/** Whether the root lists a page, as current or as damaged and kept. */
export function isInRoot(root, key) {
	const { collection, shelf, serial } = placeOfPage(key);
	return root.pages[collection]?.[shelf]?.includes(serial) || root.kept.includes(key);
}

function parseJson(text) {
	if (text === null) throw new StorageError('missing');
	try {
		return JSON.parse(text);
	} catch (error) {
		throw new StorageError('unparsable', error);
	}
}

export function parseRoot(text) {
	const root = parseJson(text);
	if (root?.format > FORMAT_VERSION) throw new StorageError('newer');
	if (
		root?.format !== FORMAT_VERSION ||
		!root.pages ||
		!root.nextSerial ||
		!Array.isArray(root.kept)
	) {
		throw new StorageError('unparsable');
	}
	return root;
}

export function parsePage(text) {
	const records = parseJson(text);
	if (!Array.isArray(records) || !records.every((record) => record?.id))
		throw new StorageError('unparsable');
	return records;
}

/** Splits records into pages under the size cap, each with the text to store. */
export function packPages(records) {
	const pages = [];
	let room = 0;
	for (const record of records) {
		const text = JSON.stringify(record);
		if (text.length > room) {
			pages.push({ records: [], texts: [] });
			room = PAGE_CHARACTERS;
		}
		const page = pages[pages.length - 1];
		page.records.push(record);
		page.texts.push(text);
		room -= text.length + 1;
	}
	return pages.map((page) => ({ records: page.records, text: `[${page.texts.join(',')}]` }));
}
