const { expect } = require('@playwright/test');

const { phone } = require('./chromium');
const { control } = require('./control');

// Winter time, which both keep until mid-March.
const OFFSETS = { 'Europe/Rome': '+01:00', 'America/New_York': '-05:00' };

/** A fresh phone in Rome, and what its owner can do. Of controls that share a name, the last is used. */
async function pickUpPhone(browser) {
	// A zone that Playwright sets cannot be changed later, so this phone sets its own.
	const context = await browser.newContext({ ...phone, timezoneId: undefined });
	const page = await context.newPage();
	const device = await context.newCDPSession(page);
	let zone;
	const user = {
		page,
		tap: (name, role) => control(page, name, role).last().tap(),
		fill: (name, text) => control(page, name, 'textbox').last().fill(text),
		sees: (text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
		finds: (name, role) => expect(control(page, name, role)).toBeVisible(),
		async flyTo(timezoneId) {
			zone = timezoneId;
			await device.send('Emulation.setTimezoneOverride', { timezoneId });
		},
		/** Brings the app to the front at a local time in 2027, such as '02-01T08:00'. */
		async returnAt(time) {
			await page.clock.setSystemTime(new Date(`2027-${time}${OFFSETS[zone]}`));
			await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
		},
		async save() {
			await user.tap('Save');
			await expect(page.getByRole('dialog')).toHaveCount(0);
		},
		async pickDay(field, day) {
			await user.tap(new RegExp(`^${field}.*: `));
			await user.tap(new RegExp(` ${day} 2027`));
		},
		async visit(...links) {
			for (const link of links) await user.tap(link, 'link');
		},
		async backToToday() {
			await user.tap('Back');
			await user.visit('Today');
		},
	};
	await user.flyTo('Europe/Rome');
	return user;
}

module.exports = { pickUpPhone };
