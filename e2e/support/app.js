const { COLLECTIONS } = require('../../constants/collections');
const { PROFILE_DEFAULTS } = require('../../constants/profile');
const { groupInto } = require('../../lib/lists');
const { shelfOf } = require('../../lib/shelves');
const {
	emptyRoot,
	packPages,
	pageKey,
	ROOT_KEY,
	rootText,
} = require('../../services/storage/layout');

/** The stored `[key, text]` values of an app that holds `records` (collection → list). */
function storedValues(records, profile) {
	const all = {
		...records,
		profile: [{ id: 'profile', locale: 'en', ...PROFILE_DEFAULTS, ...records.profile, ...profile }],
	};
	const root = emptyRoot();
	const values = [];
	for (const collection of Object.keys(COLLECTIONS)) {
		root.pages[collection] = {};
		for (const [shelf, list] of groupInto(all[collection] ?? [], (record) =>
			shelfOf(collection, record),
		)) {
			root.pages[collection][shelf] = packPages(list).map(({ text }) => {
				values.push([pageKey(collection, shelf, root.nextSerial), text]);
				return root.nextSerial++;
			});
		}
	}
	return [...values, [ROOT_KEY, rootText(root)]];
}

/** Writes records straight into the browser's storage, from an empty page of the app's origin. */
async function seedBrowser(page, records = {}, profile = {}) {
	await page.goto('/metadata.json');
	await page.evaluate(
		(json) =>
			new Promise((resolve, reject) => {
				const opening = indexedDB.open('care-tracker');
				opening.onupgradeneeded = () => opening.result.createObjectStore('values');
				opening.onsuccess = () => {
					const transaction = opening.result.transaction('values', 'readwrite');
					const store = transaction.objectStore('values');
					store.clear();
					JSON.parse(json).forEach(([key, text]) => store.put(text, key));
					transaction.oncomplete = resolve;
					transaction.onerror = reject;
				};
			}),
		JSON.stringify(storedValues(records, profile)),
	);
}

/** Stores an app past onboarding. `now` is an instant; the clock runs on from it. */
async function prepareApp(page, { now = '2027-02-10T09:00+01:00', records, profile } = {}) {
	await page.clock.setSystemTime(new Date(now));
	await seedBrowser(page, records, profile);
}

async function openApp(page, { url = '/', ...stored } = {}) {
	await prepareApp(page, stored);
	await page.goto(url);
	await page.getByRole('heading', { level: 1 }).waitFor();
}

module.exports = { openApp, prepareApp, seedBrowser };
