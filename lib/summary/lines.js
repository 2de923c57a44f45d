// A fact is one line of text. These keep lines and lists of them within bounds.

const NOTE_LIMIT = 400;

/** Text on one line, so that it cannot pass for a heading or another fact. No-break spaces stay. */
export const oneLine = (text) => text.replace(/[\u0000-\u0020\u0085\u2028\u2029]+/g, ' ').trim();

/** At most `limit` characters and an ellipsis. It never ends on half an emoji. */
export const clipped = (text, limit = NOTE_LIMIT) =>
	text && text.length > limit ? `${text.slice(0, limit).replace(/[\ud800-\udbff]$/, '')}…` : text;

/** The first lines whose total `costOf` is within `budget`. */
export function linesWithin(lines, budget, costOf) {
	let left = budget;
	const end = lines.findIndex((line) => (left -= costOf(line)) < 0);
	return end < 0 ? lines : lines.slice(0, end);
}
