const { readFileSync } = require('node:fs');
const { expect, test } = require('@playwright/test');

const { openApp } = require('./support/app');
const { control } = require('./support/control');

const press = (page, name, role) => control(page, name, role).click();
const fill = (page, name, text) => control(page, name, 'textbox').fill(text);

async function save(page) {
	await press(page, 'Save');
	await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function pickDay(page, field, day) {
	await press(page, new RegExp(`^${field}: `));
	await press(page, new RegExp(` ${day} February 2027`));
}

test('a visit is prepared, handed to the calendar and outlives its doctor', async ({ page }) => {
	await openApp(page, { url: '/care' });
	await press(page, 'Doctors', 'radio');
	await press(page, 'Add doctor');
	await fill(page, 'Name', 'Dr Rossi');
	await save(page);
	await press(page, 'Questions', 'radio');
	await press(page, 'Add question');
	await fill(page, 'Your question', 'Can I swim?');
	await save(page);

	await press(page, 'Appointments', 'radio');
	await press(page, 'Add appointment');
	await pickDay(page, 'Date', 11);
	await press(page, 'Dr Rossi', 'radio');
	await press(page, 'Can I swim?', 'checkbox');
	const downloading = page.waitForEvent('download');
	await press(page, 'Add to calendar');
	const file = readFileSync(await (await downloading).path(), 'utf8');
	expect(file).toContain('DTSTART:20270211T080000Z');
	await save(page);

	await press(page, 'Doctors', 'radio');
	await press(page, /Dr Rossi/);
	await press(page, 'Delete doctor');
	await expect(page.getByText(/Their appointment is kept/)).toBeVisible();
	await press(page, 'Delete');
	await expect(page.getByText('No doctors yet')).toBeVisible();
	await page.goto('/');
	await expect(control(page, /Tomorrow, 09:00/)).toBeVisible();
});

test('lab results are flagged, then charted with their range', async ({ page }) => {
	await openApp(page, { url: '/care' });
	await press(page, /Lab tests/, 'link');
	await press(page, 'Add lab result');
	await fill(page, 'Test name', 'Lymphocytes');
	await pickDay(page, 'Date', 1);
	await fill(page, 'Value', ',8');
	await fill(page, 'Low limit', '1');
	await fill(page, 'High limit', '4');
	await save(page);
	await press(page, /Lymphocytes.*Low/, 'link');
	await press(page, 'Add lab result');
	await fill(page, 'Value', '1.5');
	await save(page);
	await page.reload();
	await expect(control(page, /latest 1.5 .* 2 results .* 1 to 4/, 'img')).toBeVisible();
});

test('acceptance check 9: an episode cannot end before it starts', async ({ page }) => {
	await openApp(page);
	await press(page, 'Quick add');
	await press(page, 'Episode');
	await pickDay(page, 'End', 8);
	await press(page, 'Severity 6', 'radio');
	await press(page, 'Save');
	await expect(page.getByRole('alert')).toHaveText(/The end cannot be before the start/);
	await pickDay(page, 'Start', 8);
	await expect(page.getByRole('alert')).toHaveCount(0);
	await save(page);

	await page.goto('/episodes');
	await press(page, 'Hospital stays', 'radio');
	await press(page, 'Add hospital stay');
	await fill(page, 'Reason', 'Steroids');
	await pickDay(page, 'Admitted', 7);
	await save(page);
	await page.goto('/day/2027-02-08');
	await expect(control(page, /Severity 6 of 10/)).toBeVisible();
	await expect(control(page, /Steroids.*Ongoing/)).toBeVisible();
});

test('water and a habit are recorded on Today, and a double tap counts once', async ({ page }) => {
	await openApp(page, { url: '/habits' });
	await press(page, 'Add habit');
	await fill(page, 'Name', 'Stretching');
	await save(page);
	await page.goto('/');
	await control(page, '+250 ml of water').dblclick();
	await press(page, /^Stretching/, 'checkbox');
	await expect(control(page, /^Stretching/, 'checkbox')).toBeChecked();
	await page.reload();
	await expect(page.getByText('250 ml', { exact: true })).toBeVisible();
	await expect(control(page, /^Stretching/, 'checkbox')).toBeChecked();
});

async function centreOf(page, pad) {
	const { x, y, width, height } = await control(page, pad, 'group').boundingBox();
	return { x: x + width / 2, y: y + height / 2 };
}

test('acceptance check 6: a one-second touch is rejected and a still finger saves', async ({
	page,
}) => {
	await openApp(page, { url: '/steadiness' });
	await press(page, /Hold still/, 'link');
	const { x, y } = await centreOf(page, 'Target');
	const device = await page.context().newCDPSession(page);
	const touch = (type, ...touchPoints) =>
		device.send('Input.dispatchTouchEvent', { type, touchPoints });

	await touch('touchStart', { x, y });
	await page.waitForTimeout(1000);
	await touch('touchEnd');
	await expect(page.getByRole('alert')).toHaveText(/Keep your finger on the target\./);

	await touch('touchStart', { x: x + 3, y: y + 4 });
	await expect(page.getByRole('dialog')).toContainText('Score 80 of 100', { timeout: 20_000 });
	await touch('touchEnd');
	await press(page, 'Left hand', 'radio');
	await save(page);
	await expect(control(page, /Left hand: 1 session, latest 80/, 'img')).toBeVisible();
});

test('a spiral traced with the pointer scores close to 100', async ({ page }) => {
	await openApp(page, { url: '/steadiness/spiral' });
	const { x, y } = await centreOf(page, 'Spiral to trace');
	await page.mouse.move(x, y);
	await page.mouse.down();
	for (let step = 1; step <= 100; step++) {
		const share = Math.sqrt(step / 100);
		const angle = share * 6 * Math.PI;
		await page.mouse.move(x + 126 * share * Math.cos(angle), y + 126 * share * Math.sin(angle));
		await page.waitForTimeout(40);
	}
	await page.mouse.up();
	await expect(page.getByRole('dialog')).toContainText(/Score (9\d|100) of 100/);
	await save(page);
	await expect(control(page, /^Spiral\. Right hand: 1 session/, 'img')).toBeVisible();
});
