import { sortedBy } from '@/lib/lists';
import { listKeys } from './keyValue';
import { emptyRoot, isPageKey, placeOfPage } from './layout';
import { readPages } from './pages';

/**
 * What the pages hold when the root that lists them is lost: `records` (collection → list), and a
 * `root` to commit from, which reuses no key and keeps the damaged pages. Nothing is written.
 */
export async function salvagePages() {
	const found = (await listKeys()).filter(isPageKey).map((key) => ({ key, ...placeOfPage(key) }));
	// An interrupted clean-up can leave two copies of a record. The later page has the later one.
	const places = sortedBy(found, ({ serial }) => serial);
	const pages = await readPages(places.map(({ key }) => key));

	const root = emptyRoot();
	const latest = {};
	places.forEach(({ key, collection, serial }, index) => {
		root.nextSerial = serial + 1;
		if (pages[index].damage) root.kept.push(key);
		for (const record of pages[index].records) {
			(latest[collection] ??= new Map()).set(record.id, record);
		}
	});
	const lists = Object.entries(latest).map(([collection, byId]) => [
		collection,
		[...byId.values()],
	]);
	return { root, records: Object.fromEntries(lists) };
}
