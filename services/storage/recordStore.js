import { groupInto } from '@/lib/lists';
import { shelfOf, shelvesInRange } from '@/lib/shelves';
import { emptyRoot, packPages, pageKey } from './layout';
import { commitPages, readPages, readRoot, removeStalePages } from './pages';

/** The pages of a shelf after a change. Those that changed come back with `text` and no serial. */
function editPages(pages, { arriving, leavingIds }) {
	const unplaced = new Map(arriving.map((record) => [record.id, record]));
	const isTouched = ({ id }) => unplaced.has(id) || leavingIds.has(id);
	const edited = pages.map((page) => {
		if (!page.records.some(isTouched)) return page;
		const staying = page.records.filter(({ id }) => !leavingIds.has(id));
		const records = staying.map((record) => unplaced.get(record.id) ?? record);
		records.forEach(({ id }) => unplaced.delete(id));
		return { records };
	});
	if (unplaced.size) {
		const last = edited.length && !edited[edited.length - 1].damage ? edited.pop().records : [];
		edited.push({ records: [...last, ...unplaced.values()] });
	}
	return edited.flatMap((page) => (page.serial ? page : packPages(page.records)));
}

/** The stored records, read shelf by shelf as they are asked for. Calls must not overlap. */
export class RecordStore {
	/** collection → shelf → pages, for the shelves read so far. */
	loaded = {};
	/** collection → record id → shelf, for the same shelves. */
	homes = {};
	staleKeys = [];
	touched = new Set();

	static async open() {
		return new RecordStore(await readRoot());
	}

	constructor(root) {
		this.isFirstCommit = root === null;
		this.root = root ?? emptyRoot();
		this.nextSerial = this.root.nextSerial;
	}

	shelves(collection) {
		return Object.keys(this.root.pages[collection] ?? {});
	}

	/** A shelf's pages; undefined until it is loaded. */
	pages(collection, shelf) {
		return this.loaded[collection]?.[shelf];
	}

	/** Every damaged page met so far, as `{ collection, shelf, key, reason }`. */
	damage(collections = Object.keys(this.loaded)) {
		return collections.flatMap((collection) =>
			Object.entries(this.loaded[collection] ?? {}).flatMap(([shelf, pages]) =>
				pages
					.filter((page) => page.damage)
					.map((page) => ({
						collection,
						shelf,
						key: pageKey(collection, shelf, page.serial),
						reason: page.damage,
					})),
			),
		);
	}

	/** The collections that were loaded from or changed since the last call. */
	takeTouched() {
		const collections = [...this.touched];
		this.touched.clear();
		return collections;
	}

	/** Loads the shelves that each `[collection, range]` needs. */
	load(requests) {
		return this.loadShelves(
			requests.flatMap(([collection, range]) =>
				shelvesInRange(this.shelves(collection), range).map((shelf) => ({ collection, shelf })),
			),
		);
	}

	async loadShelves(places) {
		const distinct = new Map(places.map((place) => [`${place.collection}/${place.shelf}`, place]));
		const wanted = [...distinct.values()]
			.filter(({ collection, shelf }) => !this.pages(collection, shelf))
			.map((place) => ({
				...place,
				serials: this.root.pages[place.collection]?.[place.shelf] ?? [],
			}));
		const read = await readPages(
			wanted.flatMap(({ collection, shelf, serials }) =>
				serials.map((serial) => pageKey(collection, shelf, serial)),
			),
		);
		let next = 0;
		for (const { collection, shelf, serials } of wanted) {
			this.remember(
				collection,
				shelf,
				serials.map((serial) => ({ ...read[next++], serial })),
			);
		}
	}

	remember(collection, shelf, pages) {
		this.touched.add(collection);
		(this.loaded[collection] ??= {})[shelf] = pages;
		const homes = (this.homes[collection] ??= new Map());
		for (const page of pages) for (const { id } of page.records) homes.set(id, shelf);
	}

	/** shelf → its pages once `edits` (id → record, or null to remove) are applied. */
	async editedShelves(collection, { edits, replacesAll }) {
		const arriving = groupInto([...edits.values()].filter(Boolean), (record) =>
			shelfOf(collection, record),
		);
		if (replacesAll)
			return new Map([...arriving].map(([shelf, records]) => [shelf, packPages(records)]));

		await this.loadShelves([...arriving.keys()].map((shelf) => ({ collection, shelf })));
		const homeOf = (id) => this.homes[collection]?.get(id);
		const isLeaving = (id) =>
			homeOf(id) && (!edits.get(id) || shelfOf(collection, edits.get(id)) !== homeOf(id));
		const leaving = groupInto([...edits.keys()].filter(isLeaving), homeOf);
		return new Map(
			[...new Set([...arriving.keys(), ...leaving.keys()])].map((shelf) => [
				shelf,
				editPages(this.pages(collection, shelf), {
					arriving: arriving.get(shelf) ?? [],
					leavingIds: new Set(leaving.get(shelf)),
				}),
			]),
		);
	}

	/**
	 * Applies `changes` (collection → `{ edits, replacesAll }`) wholly or not at all.
	 * Damaged pages outlive a replacement, unless `dropsDamaged` is set.
	 */
	async commit(changes, { onProgress, dropsDamaged } = {}) {
		const root = { ...this.root, pages: { ...this.root.pages } };
		const entries = [];
		const updates = [];
		const oldKeys = dropsDamaged ? [...root.kept] : [];
		for (const [collection, change] of changes) {
			const before = root.pages[collection] ?? {};
			const after = change.replacesAll ? {} : { ...before };
			const shelves = await this.editedShelves(collection, change);
			for (const [shelf, pages] of shelves) {
				for (const page of pages.filter(({ serial }) => !serial)) {
					page.serial = this.nextSerial++;
					entries.push([pageKey(collection, shelf, page.serial), page.text]);
					delete page.text;
				}
				if (pages.length) after[shelf] = pages.map(({ serial }) => serial);
				else delete after[shelf];
			}
			for (const shelf of change.replacesAll ? Object.keys(before) : shelves.keys()) {
				oldKeys.push(...(before[shelf] ?? []).map((serial) => pageKey(collection, shelf, serial)));
			}
			if (change.replacesAll)
				root.kept = [...root.kept, ...this.damage([collection]).map(({ key }) => key)];
			root.pages[collection] = after;
			updates.push({ collection, shelves, replacesAll: change.replacesAll });
		}
		root.nextSerial = this.nextSerial;
		if (dropsDamaged) root.kept = [];

		await commitPages(entries, root, { isFirstCommit: this.isFirstCommit, onProgress });

		Object.assign(this, { root, isFirstCommit: false, staleKeys: [...this.staleKeys, ...oldKeys] });
		for (const { collection, shelves, replacesAll } of updates) {
			this.touched.add(collection);
			if (replacesAll) {
				delete this.loaded[collection];
				delete this.homes[collection];
			}
			for (const [shelf, pages] of shelves) this.remember(collection, shelf, pages);
		}
	}

	/** Removes the pages that commits have replaced. */
	async tidy() {
		if (!this.staleKeys.length) return;
		await removeStalePages(this.root, this.staleKeys);
		this.staleKeys = [];
	}

	/** Also removes what an interrupted commit left behind. */
	sweep() {
		return removeStalePages(this.root);
	}
}
