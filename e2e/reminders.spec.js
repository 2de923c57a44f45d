const { expect, test } = require('@playwright/test');

const { dailyMedicine } = require('../testing/dailyMedicine');
const { openApp } = require('./support/app');
const { control } = require('./support/control');

const BACLOFEN = dailyMedicine('Baclofen', { startDate: '2027-02-10' });

/** Headless Chromium has no notification centre and no permission prompt, so this plays both. */
function playNotifications(page, permission) {
	return page.addInitScript((initial) => {
		window.onShow = [];
		window.Notification = class {
			static permission = initial;
			static requestPermission = async () => (Notification.permission = 'granted');
			constructor(title, { body }) {
				window.onShow.push(Object.assign(this, { title, body }));
			}
			close() {
				window.onShow = window.onShow.filter((other) => other !== this);
			}
		};
	}, permission);
}

const titlesOnShow = (page) => page.evaluate(() => window.onShow.map(({ title }) => title));

test('a reminder comes at the dose’s time, leads to Today, and goes once the dose is taken', async ({
	page,
}) => {
	await playNotifications(page, 'default');
	const medicines = [{ ...BACLOFEN, times: ['08:00', '09:00'] }];
	await openApp(page, { now: '2027-02-10T07:30+01:00', records: { medicines } });
	await control(page, 'Reminders are off: Turn on').click();
	await page.getByRole('link', { name: 'Medicines', exact: true }).click();
	await expect(page.getByText('reminders come only while this tab is open')).toBeVisible();
	await page.clock.runFor(1000);
	expect(await titlesOnShow(page)).toEqual([]);

	await page.clock.fastForward('30:00');
	await expect.poll(() => titlesOnShow(page)).toEqual(['Dose at 08:00']);
	await page.evaluate(() => window.onShow[0].onclick());
	await control(page, 'Taken: Baclofen 10 mg, 08:00').click();

	await page.clock.fastForward('01:00:00');
	await expect.poll(() => titlesOnShow(page)).toEqual(['Dose at 09:00']);
	await control(page, 'Taken: Baclofen 10 mg, 09:00').click();
	await expect.poll(() => titlesOnShow(page)).toEqual([]);
});

test('a reminder six months off does not come early', async ({ page }) => {
	await playNotifications(page, 'granted');
	const appointments = [
		{ id: 'visit', at: '2027-08-10T08:30:00.000Z', reminderMin: 60, status: 'upcoming' },
	];
	await openApp(page, { records: { appointments } });
	await page.clock.runFor('05:00');
	expect(await titlesOnShow(page)).toEqual([]);

	await page.clock.setSystemTime(new Date('2027-08-10T07:30:00Z'));
	await page.clock.runFor('01:00');
	await expect.poll(() => titlesOnShow(page)).toEqual(['Appointment']);
});

test('when the browser blocks notifications Today says so, until that is hidden', async ({
	page,
}) => {
	await playNotifications(page, 'denied');
	await openApp(page, { records: { medicines: [BACLOFEN] } });
	const advice = page.getByText('Allow notifications in your browser’s settings.');
	await expect(advice).toBeVisible();
	await control(page, 'Hide for a month').click();
	await expect(advice).toBeHidden();

	await page.reload();
	await page.getByRole('heading', { name: 'Today', exact: true }).waitFor();
	await expect(advice).toBeHidden();
});
