const { nameOf, PICKED_FILE, STEP_ROLES } = require('../../testing/places');
const { control } = require('./control');

/** Resolves once the page has stopped changing. */
const settled = (page) =>
	page.evaluate(
		() =>
			new Promise((resolve) => {
				let timer = setTimeout(resolve, 300);
				new MutationObserver(() => {
					clearTimeout(timer);
					timer = setTimeout(resolve, 300);
				}).observe(document.body, { subtree: true, childList: true });
			}),
	);

/** Opens one of the `PLACES`. */
async function goTo(page, [url, ...steps], language) {
	page.once('filechooser', (chooser) => chooser.setFiles(PICKED_FILE));
	await page.goto(url);
	await page.getByRole('heading', { level: 1 }).waitFor();
	for (const step of steps) {
		const found = STEP_ROLES.map((role) => control(page, nameOf(step, language), role))
			.reduce((any, other) => any.or(other))
			.first();
		await (step.shows ? found.waitFor() : found.click());
	}
	await settled(page);
}

module.exports = { goTo, settled };
