/** Call it before the app opens. Its `{ taps, textFields }` counts on across reloads. */
async function countEffort(page) {
	const effort = { taps: 0, textFields: 0 };
	await page.exposeFunction('count', (kind) => effort[kind]++);
	await page.addInitScript(() => {
		addEventListener('touchend', () => window.count('taps'), true);
		addEventListener('focusin', ({ target }) => {
			if (target.matches('input, textarea')) window.count('textFields');
		});
	});
	return effort;
}

module.exports = { countEffort };
