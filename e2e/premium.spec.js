const { readFileSync } = require('node:fs');
const { expect } = require('@playwright/test');

const fixtures = require('../testing/premiumRecords');
const { openApp } = require('./support/app');
const { control } = require('./support/control');
const { test } = require('./support/modelServer');
const { KNOWN_TEXT } = require('./support/tinyModel');

const { entitlements, fatigueDays, journalEntry, savedSummary, tenDoses, times } = fixtures;

const cachedModels = (page) =>
	page.evaluate(async () => (await (await caches.open('model')).keys()).length);

test('a link to Patterns leads through the paywall, and the purchase outlasts a restart', async ({
	page,
}) => {
	const records = fatigueDays([...times(4, [7, true]), ...times(4, [6]), ...times(8, [2])]);
	await openApp(page, { url: '/patterns', records });
	await expect(page.getByText(/^Nothing is charged/)).toBeVisible();
	await control(page, /^Lifetime Access/).click();
	await expect(page.getByText('Lift 2.00')).toBeVisible();

	await page.reload();
	await expect(page.getByRole('img', { name: /Heat on 4 days/ })).toBeVisible();
});

test('start-up loads none of Premium', async ({ page }) => {
	const scripts = [];
	page.on(
		'response',
		(response) => response.url().endsWith('.js') && scripts.push(response.text()),
	);
	await openApp(page, { records: { entitlements } });
	const code = (await Promise.all(scripts)).join();
	expect(code).toContain('common.tabs');
	expect(code.match(/currentEntitlements|highWithTrigger:|json_schema|model\.json/)).toBeNull();
});

test('acceptance check 7: offline, the real engine cancels, then writes a summary that saves', async ({
	page,
	context,
}) => {
	// These fill the prompt to its cap, so the engine is still reading when Cancel is pressed.
	const journalEntries = times(30, KNOWN_TEXT.repeat(50)).map((text, ago) =>
		journalEntry(ago, text),
	);
	await openApp(page, { url: '/summary', records: { entitlements, ...tenDoses, journalEntries } });
	await expect(page.getByText('Model not downloaded')).toBeVisible();
	await control(page, /^Download \(1\sMB\)/).click();
	await control(page, 'Generate').waitFor();
	await context.setOffline(true);

	await Promise.all([page.waitForEvent('worker'), control(page, 'Generate').click()]);
	await control(page, 'Cancel').click();
	await expect.poll(() => page.workers().length).toBe(0);
	await expect(page.getByRole('alert')).toHaveCount(0);

	await control(page, 'Generate').click();
	const sheet = page.getByRole('dialog');
	await expect(sheet).toContainText('Not medical advice.', { timeout: 90_000 });
	await expect(sheet).toContainText('Baclofen 10 mg: 60% (6 taken, 2 skipped, 2 missed)');
	await expect(sheet).toContainText('AI note, may be wrong: A steady stretch.');
	await expect(sheet).not.toContainText('987');
	await control(page, 'Save').click();
	await expect(page.getByText('Summary saved')).toBeVisible();

	await context.setOffline(false);
	await page.reload();
	await expect(control(page, 'Generate')).toBeVisible();
	await control(page, /12 Jan 2027 to 10 Feb 2027/).click();
	await expect(sheet).toContainText('60% (6 taken, 2 skipped, 2 missed)');
});

test('a download that fails, is wrong, is cancelled or is killed leaves nothing', async ({
	page,
	modelServer,
}) => {
	const { model, answer } = modelServer;
	const half = model.subarray(0, model.length / 2);
	await openApp(page, { url: '/summary', records: { entitlements } });

	for (const [badAnswer, message] of [
		[(response) => response.writeHead(503).end(), 'The download failed'],
		[(response) => response.end('<html>Sign in</html>'), 'was not the model'],
		[(response) => response.write(half, () => response.destroy()), 'The download failed'],
		[(response) => response.end(Buffer.alloc(model.length)), 'was not the model'],
	]) {
		modelServer.answer = badAnswer;
		// Clicks this quick would count as one double tap.
		await control(page, /^(Download|Try again)/).press('Enter');
		await expect(page.getByRole('alert')).toContainText(message);
		expect(await cachedModels(page)).toBe(0);
	}

	modelServer.answer = (response) => response.write(half);
	for (const interrupt of [() => control(page, 'Cancel').click(), () => page.reload()]) {
		await control(page, /^(Download|Try again)/).click();
		await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');
		await interrupt();
		await expect(control(page, /^Download/)).toBeVisible();
		expect(await cachedModels(page)).toBe(0);
	}

	modelServer.answer = answer;
	await control(page, /^Download/).click();
	await expect(control(page, 'Generate')).toBeVisible();
});

test('a model that the engine cannot load ends in the failure message', async ({
	page,
	modelServer,
}) => {
	modelServer.model.fill(0xff, 4);
	await openApp(page, { url: '/summary', records: { entitlements } });
	await control(page, /^Download/).click();
	await control(page, 'Generate').click();
	await expect(page.getByRole('alert')).toContainText('Summary couldn’t be generated');
});

test('without Premium, a saved summary is shared as text and printed with its text intact', async ({
	page,
}) => {
	await page.addInitScript(() => {
		window.print = () => (window.top.printedText = document.body.textContent);
	});
	await openApp(page, { url: '/summary', records: { healthSummaries: [savedSummary] } });
	await control(page, /1 Jan 2027 to 31 Jan 2027/).click();

	const [download] = await Promise.all([
		page.waitForEvent('download'),
		control(page, 'Share as text').click(),
	]);
	expect(download.suggestedFilename()).toBe('health-summary-2027-01-31.txt');
	expect(readFileSync(await download.path(), 'utf8')).toContain(
		`Not medical advice.\n\n${savedSummary.text}`,
	);

	await control(page, 'Share as PDF').click();
	await expect
		.poll(() => page.evaluate(() => window.printedText))
		.toContain('Vitamin D <img src="/beacon"> & more');
});
