const { expect, test } = require('@playwright/test');

const { exampleBackup } = require('../scripts/exampleRecords');
const { openApp } = require('./support/app');
const { control } = require('./support/control');

test('a medicine is added, taken and edited, and its history survives a reload', async ({
	page,
}) => {
	await openApp(page, { now: '2027-02-10T07:45+01:00' });
	await control(page, 'Add a medicine').click();
	await control(page, 'Name', 'textbox').fill('Baclofen');
	await control(page, 'Dose', 'textbox').fill('10 mg');
	await expect(page.getByText('Today at 08:00 · 10 mg')).toBeVisible();
	await control(page, 'Save').click();
	await control(page, 'Taken: Baclofen 10 mg, 08:00').click();
	await expect(control(page, 'Undo')).toBeVisible();

	await page.reload();
	await control(page, 'Medicines', 'link').click();
	await control(page, /Baclofen 10 mg/, 'link').click();
	await expect(page.getByText('100%', { exact: true }).last()).toBeVisible();
	await control(page, 'Edit').click();
	await control(page, 'Dose', 'textbox').fill('20 mg');
	await control(page, 'Save').click();
	await expect(page.getByText('20 mg · Tablet')).toBeVisible();
	await expect(page.getByText('10 mg · taken at 07:45')).toBeVisible();

	await control(page, 'Delete this medicine').click();
	await control(page, 'Delete').click();
	await expect(page.getByText('No medicines yet')).toBeVisible();
});

test('after a night spent on another screen, Today opens on its doses', async ({ page }) => {
	const records = exampleBackup({ days: 3, today: '2027-02-10', seed: 1 });
	const showPage = (value) =>
		page.evaluate((state) => {
			Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
			document.dispatchEvent(new Event('visibilitychange'));
		}, value);
	await openApp(page, { now: '2027-02-10T21:00+01:00', records });
	await control(page, 'Symptom charts and history', 'link').click();
	await expect(page).toHaveURL('/symptoms');

	await showPage('hidden');
	await page.clock.setSystemTime(new Date('2027-02-11T08:00+01:00'));
	await showPage('visible');
	await control(page, 'Back').click();
	await expect(page.getByText('Doses', { exact: true })).toBeInViewport();
});

test('a double tap answers one dose and moves no row', async ({ page }) => {
	const records = exampleBackup({ days: 30, today: '2027-02-10', seed: 1 });
	await openApp(page, { now: '2027-02-10T08:05+01:00', records });
	const open = control(page, /^Taken: /);
	await expect(open).toHaveCount(3);
	const { x, y, width, height } = await open.first().boundingBox();
	const lastPlace = await open.last().boundingBox();

	for (let tap = 0; tap < 2; tap++) {
		await page.mouse.click(x + width / 2, y + height / 2);
		await expect(control(page, 'Undo')).toBeVisible();
	}
	await expect(open).toHaveCount(2);
	expect(await open.last().boundingBox()).toEqual(lastPlace);

	// The keyboard passes over the spent buttons too.
	await control(page, /^Edit: /).focus();
	await page.keyboard.press('Tab');
	await expect(control(page, /^Skipped: /).first()).toBeFocused();
});
