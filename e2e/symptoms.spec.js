const { expect, test } = require('@playwright/test');

const { exampleBackup } = require('../scripts/exampleRecords');
const { openApp } = require('./support/app');
const { control } = require('./support/control');
const { countEffort } = require('./support/effort');

const records = exampleBackup({ days: 120, today: '2027-02-10', seed: 5 });

test('from Today, a usual symptom takes two taps and no keyboard', async ({ page }) => {
	const effort = await countEffort(page);
	await openApp(page, { records });

	await control(page, 'Log Pain').tap();
	await control(page, 'Severity 6', 'radio').tap();
	await expect(page.getByText('Saved: Pain, severity 6.')).toBeVisible();
	expect(effort).toEqual({ taps: 2, textFields: 0 });

	await page.reload();
	await expect(page.getByText(/Logged today: Pain\s6/)).toBeVisible();
});

test('double taps make one log, and it is charted after a reload', async ({ page }) => {
	await openApp(page);
	await control(page, 'Log Fatigue').dblclick();
	await control(page, 'Severity 4', 'radio').dblclick();
	await page.getByRole('link', { name: 'Symptom charts and history' }).tap();
	await expect(control(page, /^Fatigue, severity/)).toHaveCount(1);

	await page.getByRole('link', { name: /^Fatigue/ }).tap();
	await control(page, '7 days', 'radio').tap();
	const chart = page.getByRole('img', { name: /^Fatigue: logged on 1 of 7 days, average 4.0/ });
	await expect(chart).toBeVisible();

	await control(page, 'Log Fatigue').tap();
	await control(page, 'Severity 8', 'radio').tap();
	await control(page, 'Yesterday', 'radio').tap();
	await control(page, 'Save').tap();
	await expect(page.getByText('Saved: Fatigue, severity 8.')).toBeVisible();
	await page.reload();
	await expect(
		page.getByRole('img', { name: /2 of 7 days, average 6.0, highest 8/ }),
	).toBeVisible();
});

test('a tap on the chart selects the day under the finger', async ({ page }) => {
	await openApp(page, { url: `/symptoms/${records.symptomTypes[0].id}`, records });
	await control(page, '7 days', 'radio').tap();
	await expect(page.getByRole('img', { name: /6 of 7 days/ })).toBeVisible();
	const plot = page.getByTestId('plot');
	const { width } = await plot.boundingBox();
	await plot.tap({ position: { x: (width * 2.5) / 7, y: 60 } });
	await expect(page.getByText('Saturday 6 February', { exact: true })).toBeVisible();

	await control(page, 'Next day').tap();
	await page.getByRole('link', { name: 'Open this day in the Journal' }).tap();
	await expect(page).toHaveURL('/day/2027-02-07');
});

test('the chart fades in, unless Reduce Motion is on', async ({ page }) => {
	const fader = page.getByTestId('plot').locator('svg').first().locator('..');
	await openApp(page, { url: `/symptoms/${records.symptomTypes[0].id}`, records });
	await expect(fader).toHaveCSS('animation-duration', '0.18s');
	await page.emulateMedia({ reducedMotion: 'reduce' });
	await page.reload();
	await expect(fader).toHaveCSS('animation-name', 'none');
});
