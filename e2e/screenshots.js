// Makes the README's pictures from the production web build: npm run screenshots
const { test } = require('@playwright/test');

const { PLACES, records } = require('../testing/places');
const { openApp } = require('./support/app');
const { settled } = require('./support/goTo');

const PICTURES = {
	today: { place: 'today' },
	chart: { place: 'symptom chart' },
	journal: { place: 'journal', profile: { theme: 'dark' } },
	medicine: { place: 'medicine', profile: { locale: 'fr' } },
};

test.use({ deviceScaleFactor: 2, permissions: ['notifications'] });

for (const [name, { place, profile }] of Object.entries(PICTURES)) {
	test(name, async ({ page }) => {
		const device = [{ id: 'device', lastExportDay: '2027-02-01' }];
		await openApp(page, {
			url: PLACES[place][0],
			now: '2027-02-10T08:05+01:00',
			records: { ...records, device },
			profile,
		});
		await settled(page);
		await page.screenshot({ path: `docs/screenshots/${name}.png` });
	});
}
