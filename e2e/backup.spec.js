const { readFile } = require('node:fs/promises');

const { expect, test } = require('@playwright/test');

const { exampleBackup } = require('../scripts/exampleRecords');
const fullBackup = require('../testing/fixtures/backup-v1-full.json');
const { openApp } = require('./support/app');
const { control } = require('./support/control');

const heading = (page, name) => page.getByRole('heading', { name, level: 1 });

async function exported(page, label = 'Export backup') {
	const [download] = await Promise.all([
		page.waitForEvent('download'),
		control(page, label).click(),
	]);
	return readFile(await download.path());
}

async function pick(page, buffer) {
	const [chooser] = await Promise.all([
		page.waitForEvent('filechooser'),
		control(page, 'Import backup').click(),
	]);
	await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

async function importAs(page, buffer, choice) {
	await pick(page, buffer);
	await control(page, choice).click();
	await expect(page.getByText('Backup imported')).toBeVisible();
}

/** The file's lines, which are its records, without the time of the export. */
const linesOf = (buffer) =>
	buffer
		.toString()
		.split('\n')
		.filter((line) => !line.startsWith('"exportedAt"'))
		.map((line) => line.replace(/,$/, ''))
		.map((line) =>
			/^("profile":)?{.*}$/.test(line) ? JSON.parse(line.replace('"profile":', '')) : line,
		);

test('acceptance check 10: export, Delete all and import bring back every field', async ({
	page,
}) => {
	await openApp(page, { url: '/more', records: fullBackup });
	await page.getByRole('link', { name: 'Settings' }).click();
	await expect(page.getByRole('switch', { name: 'App lock' })).toHaveCount(0);
	const before = await exported(page);
	expect(JSON.parse(before).labTests).toEqual(fullBackup.labTests);
	await expect(page.getByText('Last export: 10 Feb 2027')).toBeVisible();

	await control(page, 'Delete all data').click();
	await page.getByLabel('Type DELETE to confirm').fill('delete');
	await control(page, 'Delete everything').click();
	await control(page, 'Get started').click();
	await expect(heading(page, 'Today')).toBeVisible();

	await page.goto('/settings');
	expect(JSON.parse(await exported(page)).medicines).toEqual([]);
	await importAs(page, before, 'Replace');
	await page.reload();
	expect(linesOf(await exported(page))).toEqual(linesOf(before));
});

test('a cut-off file changes nothing, and the whole one then merges, twice', async ({ page }) => {
	const backup = exampleBackup({ days: 365, today: '2027-02-10' });
	const file = Buffer.from(`\ufeff${JSON.stringify(backup, null, 2).replaceAll('\n', '\r\n')}`);
	await openApp(page, { url: '/settings' });
	await pick(page, file.subarray(0, 5000));
	await expect(page.getByRole('alert')).toContainText('cut off');

	await importAs(page, file, 'Merge');
	const once = await exported(page);
	expect(JSON.parse(once).journalEntries).toEqual(backup.journalEntries);
	await importAs(page, file, 'Merge');
	await page.reload();
	expect(linesOf(await exported(page))).toEqual(linesOf(once));
});

test('acceptance check 11: switching to Italian applies at once, and lasts', async ({ page }) => {
	await openApp(page, { url: '/settings' });
	await page.getByRole('radio', { name: 'Italiano' }).click();
	await expect(heading(page, 'Impostazioni')).toBeVisible();
	await expect(page.locator('html')).toHaveAttribute('lang', 'it');
	await page.goto('/');
	await expect(heading(page, 'Oggi')).toBeVisible();
});

test('with a damaged root, what can be read exports, and importing it mends the app', async ({
	page,
}) => {
	await openApp(page, { records: fullBackup });
	await page.goto('/metadata.json');
	await page.evaluate(
		() =>
			new Promise((resolve) => {
				indexedDB.open('care-tracker').onsuccess = ({ target }) => {
					const transaction = target.result.transaction('values', 'readwrite');
					transaction.objectStore('values').put('{"format":1,"pa', 'care/root');
					transaction.oncomplete = resolve;
				};
			}),
	);
	await page.goto('/');
	await expect(page.getByRole('alert')).toContainText('index of your records is damaged');
	const file = await exported(page, 'Export what can be read');
	expect(JSON.parse(file).journalEntries).toHaveLength(fullBackup.journalEntries.length);
	await importAs(page, file, 'Merge');
	await expect(heading(page, 'Today')).toBeVisible();
});
