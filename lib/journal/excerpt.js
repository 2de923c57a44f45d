import { sortedBy } from '@/lib/lists';
import { fold } from '@/lib/text';

const LEAD_IN = 30;
const LENGTH = 110;
// Bounded, since a held key can type a run of dots that an open pattern takes seconds over.
const LAST_STOPS = /[.,…]{0,3}$/;

/** For each position in the folded text, and its end, the position in `text` that it came from. */
function originsOf(text) {
	const origins = [];
	let position = 0;
	for (const character of text) {
		const length = character < '\x80' ? 1 : fold(character).length;
		for (let count = 0; count < length; count++) origins.push(position);
		position += character.length;
	}
	origins.push(position);
	return origins;
}

/** Where the folded `words` are in `text`, as `[start, end]` in the order that they start. */
function matchesIn(text, words) {
	if (!words.length) return [];
	const folded = fold(text);
	const origins = originsOf(text);
	const matches = [];
	for (const word of words) {
		for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
			// A match that ends inside a ligature takes all of it.
			let end = at + word.length;
			while (origins[end] === origins[end - 1]) end++;
			matches.push([origins[at], origins[end]]);
		}
	}
	return sortedBy(matches, ([start]) => start);
}

/** `text` in parts of `{ text, isMatch }`, where matches are the folded `words`. */
export function highlighted(text, words) {
	const parts = [];
	let position = 0;
	function takeUpTo(end, isMatch) {
		if (end <= position) return;
		const before = parts[parts.length - 1]?.isMatch === isMatch ? parts.pop().text : '';
		parts.push({ text: before + text.slice(position, end), isMatch });
		position = end;
	}
	for (const [start, end] of matchesIn(text, words)) {
		takeUpTo(start, false);
		takeUpTo(end, true);
	}
	takeUpTo(text.length, false);
	return parts;
}

/** A few lines around the first match, or the opening ones. Cutting between words splits no emoji. */
export function excerpt(text, words = []) {
	const line = text.trim().replace(/\s+/g, ' ');
	const [[matchStart, matchEnd] = [0, 0]] = matchesIn(line, words);
	const nextWord = line.indexOf(' ', matchStart - LEAD_IN) + 1 || matchStart;
	const start = matchStart <= LEAD_IN ? 0 : Math.min(nextWord, matchStart);
	const end = line.indexOf(' ', Math.max(start + LENGTH, matchEnd));
	const shown = end < 0 ? line.slice(start) : line.slice(start, end).replace(LAST_STOPS, '…');
	return start > 0 ? `…${shown}` : shown;
}
