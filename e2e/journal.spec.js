const { expect, test } = require('@playwright/test');

const { exampleBackup } = require('../scripts/exampleRecords');
const { openApp } = require('./support/app');
const { control } = require('./support/control');

test('a check-in grows into an entry that is found after a reload, and its deletion is undone', async ({
	page,
}) => {
	await openApp(page);
	await control(page, 'Mood 2, Low', 'radio').click();
	await control(page, 'Fatigue 7', 'radio').click();
	await control(page, 'Add a few words').click();
	await page.getByLabel('Entry text').fill('Un peu de Fièvre, le cœur lourd');
	await page.getByLabel('New tag').fill('Heat');
	await control(page, 'Save').click();
	await expect(page.getByText('Entry saved')).toBeVisible();

	await page.goto('/journal');
	await page.getByLabel('Search journal').fill('coeur heat');
	await expect(page.getByText('1 entry found')).toBeVisible();
	const entry = control(page, /Low.*Fatigue 7.*Fièvre/);
	await entry.click();
	await control(page, 'Delete entry').click();
	await expect(page.getByText('No entry matches')).toBeVisible();
	await control(page, 'Undo').click();
	await expect(entry).toBeVisible();
});

test('J1: a draft survives a reload with the editor open', async ({ page }) => {
	const text = 'Fifty characters, which ten times make five 100s. '.repeat(10);
	await openApp(page, { url: '/journal' });
	await control(page, 'New entry').click();
	await page.getByLabel('Entry text').fill(text);
	await control(page, 'Mood 2, Low', 'radio').click();
	await control(page, 'Yesterday', 'radio').click();
	// The list behind the sheet shows a draft only once it is stored.
	await expect(page.getByRole('main', { includeHidden: true })).toContainText('9 Feb 2027');

	await page.reload();
	await control(page, 'New entry').click();
	await expect(page.getByLabel('Entry text')).toHaveValue(text);
	await expect(control(page, 'Mood 2, Low', 'radio')).toBeChecked();
	await control(page, 'Save').click();
	await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
	await expect(control(page, /^Draft/)).toHaveCount(0);
});

test('going back in the browser keeps the open editor’s words', async ({ page }) => {
	await openApp(page, { url: '/journal/calendar' });
	await control(page, / 2 February 2027/).click();
	await control(page, 'Add an entry to this day').click();
	await page.getByLabel('Entry text').pressSequentially('That Tuesday');
	await page.goBack();
	await control(page, / 2 February 2027/).click();
	await expect(control(page, /^Draft.*That Tuesday/)).toBeVisible();
});

test('scrolling reaches the first entry, months back', async ({ page }) => {
	const records = exampleBackup({ days: 80, today: '2027-02-10', seed: 1 });
	records.journalEntries[0].text = 'The very first entry';
	await openApp(page, { url: '/journal', records });
	await page.mouse.move(150, 500);
	await expect(async () => {
		await page.mouse.wheel(0, 2000);
		expect(await page.getByText('The very first entry').isVisible()).toBe(true);
	}).toPass({ intervals: [100] });
});

test('ten years are searched, filtered, charted and opened by day', async ({ page }) => {
	const records = exampleBackup({ days: 3650, today: '2027-02-10', seed: 1 });
	records.journalEntries[0].text += ' Première note de l’été.';
	await openApp(page, { url: '/journal', records });
	await page.getByLabel('Search journal').fill("premiere l'ete");
	await expect(page.getByText('1 entry found')).toBeVisible();
	await expect(page.getByText('Première', { exact: true })).toBeVisible();
	await control(page, 'Clear search').click();

	const great = records.journalEntries.filter(({ mood }) => mood === 5).length;
	await control(page, 'Filters').click();
	await page.getByRole('checkbox', { name: 'Mood 5, Great' }).click();
	await control(page, `Show ${great} entries`).click();
	expect(await control(page, /^Great/).count()).toBeLessThan(40);
	await control(page, 'Clear filters').click();

	await page.getByRole('link', { name: 'Trends' }).click();
	await control(page, '12 months', 'radio').click();
	await expect(page.getByRole('img', { name: /^Fatigue was 7 .* of 365 days/ })).toBeVisible();
	await control(page, 'Back').click();

	await page.getByRole('link', { name: 'Calendar' }).click();
	await control(page, /choose another month/).click();
	await control(page, 'Previous year').click();
	await control(page, 'March 2026', 'radio').click();
	await control(page, / 3 March 2026, 1 entry, Mood/).click();
	await control(page, 'Previous day').click();
	await expect(page).toHaveURL(/\/day\/2026-03-02$/);
	const { text } = records.journalEntries.find(({ day }) => day === '2026-03-02');
	await expect(page.getByText(text)).toBeVisible();
});
