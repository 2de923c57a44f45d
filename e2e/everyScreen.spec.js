const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('@playwright/test');

const { PLACES, records, STATES } = require('../testing/places');
const { prepareApp } = require('./support/app');
const { goTo, settled } = require('./support/goTo');
const { layoutFaults } = require('./support/layoutFaults');

async function axeFaults(page) {
	const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
	return violations.flatMap(({ id, nodes }) =>
		nodes.map(({ html }) => `${id}: ${html.replace(/ class=".*?"/g, '').slice(0, 160)}`),
	);
}

/** Set SCREENSHOTS to a folder to keep a picture of each place. */
const keepPicture = (page, name) =>
	process.env.SCREENSHOTS && page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });

for (const [name, place] of Object.entries(PLACES)) {
	test(`${name}: accessible in both themes, unclipped in each language, and private`, async ({
		page,
		baseURL,
	}) => {
		const faults = [];
		const note = (where, found) => faults.push(...found.map((fault) => `${where}: ${fault}`));
		page.on('pageerror', (error) => note('page', [error.message]));
		page.on('request', (request) => {
			const { origin } = new URL(request.url());
			if (origin !== baseURL) note('request', [request.url()]);
		});

		for (const language of ['en', 'it', 'fr']) {
			await page.setViewportSize({ width: 360, height: 740 });
			const state = { records, profile: { locale: language }, ...STATES[name] };
			if (state.records) await prepareApp(page, state);
			await goTo(page, place, language);
			for (const colorScheme of language === 'en' ? ['dark', 'light'] : []) {
				await page.emulateMedia({ colorScheme });
				await page.evaluate(() => new Promise(requestAnimationFrame));
				note(colorScheme, await axeFaults(page));
				await keepPicture(page, `${colorScheme}/${name}`);
			}
			note(language, await page.evaluate(layoutFaults));

			await page.addStyleTag({ content: 'html { font-size: 200% }' });
			await settled(page);
			note(`${language} at 200%`, await page.evaluate(layoutFaults, { mayBreakWords: true }));
			await keepPicture(page, `${language}-large/${name}`);
		}
		expect(faults).toEqual([]);
	});
}
