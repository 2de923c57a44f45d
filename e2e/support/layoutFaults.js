/** Runs in the page. Lists controls that are too small, text that is cut off and broken words. */
function layoutFaults({ mayBreakWords = false } = {}) {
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

	const rangesOf = (node, pattern) =>
		[...node.data.matchAll(pattern)].map(({ 0: word, index }) => {
			const range = document.createRange();
			range.setStart(node, index);
			range.setEnd(node, index + word.length);
			return range;
		});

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
		// Word by word, since a space may hang past the end of a line.
		const words = rangesOf(texts.currentNode, /\S+/g);
		if (words.some((word) => isCut(word.getBoundingClientRect(), element)))
			faults.push(`cut: ${nameOf(element)}`);
		for (const word of mayBreakWords ? [] : rangesOf(texts.currentNode, /\p{L}+/gu))
			if (word.getClientRects().length > 1) faults.push(`broken: ${word}`);
	}
	return faults;
}

module.exports = { layoutFaults };
