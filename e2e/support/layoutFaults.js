/** Runs in the page. Lists the controls that are too small and the text that is cut off. */
function layoutFaults() {
	const TARGET = 48;
	const CALENDAR_DAY = 44;
	const CONTROLS = 'a, button, input, textarea, [role=radio], [role=checkbox], [role=switch]';
	const scope =
		document.querySelector('[role=alertdialog]') ??
		document.querySelector('[aria-modal=true]') ??
		document.body;
	const isShown = (element) =>
		element.checkVisibility() && element.getBoundingClientRect().width > 1;
	const nameOf = (element) =>
		(element.getAttribute('aria-label') ?? element.textContent).slice(0, 50);
	const faults = [];

	for (const control of [...scope.querySelectorAll(CONTROLS)].filter(isShown)) {
		const { width, height } = control.getBoundingClientRect();
		const least = / \d{4}(,|$)/.test(nameOf(control)) ? CALENDAR_DAY : TARGET;
		if (Math.min(width, height) < least - 0.5) faults.push(`small: ${nameOf(control)}`);
	}

	// Word by word, since a space may hang past the end of a line.
	function wordBoxes(node) {
		const range = document.createRange();
		return [...node.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
			range.setStart(node, index);
			range.setEnd(node, index + word.length);
			return range.getBoundingClientRect();
		});
	}

	function isCut(word, element) {
		if (word.left < -1 || word.right > innerWidth + 1) return true;
		for (let box = element; box; box = box.parentElement) {
			const { overflowX, overflowY } = getComputedStyle(box);
			if (overflowX === 'visible' && !box.matches(CONTROLS)) continue;
			const frame = box.getBoundingClientRect();
			if (word.left < frame.left - 1 || word.right > frame.right + 1) return true;
			if (overflowY === 'auto' || overflowY === 'scroll') return false;
			if (word.top < frame.top - 2 || word.bottom > frame.bottom + 2) return true;
		}
		return false;
	}

	const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
	while (texts.nextNode()) {
		const element = texts.currentNode.parentElement;
		// A preview is cut on purpose, and opens to its whole text.
		if (!isShown(element) || element.closest('[style*=line-clamp], textarea')) continue;
		if (wordBoxes(texts.currentNode).some((word) => isCut(word, element)))
			faults.push(`cut: ${nameOf(element)}`);
	}
	return faults;
}

module.exports = { layoutFaults };
