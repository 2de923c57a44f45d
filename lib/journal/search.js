import { fold, nameKey } from '@/lib/text';

/** The fatigue filter's choices, as `[lowest, highest]`. */
export const FATIGUE_BANDS = { low: [0, 3], middle: [4, 6], high: [7, 10] };

export const NO_FILTERS = { tags: [], moods: [], bands: [], from: null, to: null };

export const filterCount = ({ tags, moods, bands, from, to }) =>
	tags.length + moods.length + bands.length + (from ? 1 : 0) + (to ? 1 : 0);

export const queryWords = (query) => fold(query).split(/\s+/).filter(Boolean);

// Records never change in place, so each version of an entry is folded once.
const foldedEntries = new WeakMap();

/** What a search compares. Calling it beforehand takes the cost off the first keystroke. */
export function foldedEntry(entry) {
	if (!foldedEntries.has(entry)) {
		const tags = entry.tags.map(nameKey);
		foldedEntries.set(entry, { tags, text: [fold(entry.text), ...tags].join('\n') });
	}
	return foldedEntries.get(entry);
}

const isInBand = (fatigue, band) =>
	fatigue != null && fatigue >= FATIGUE_BANDS[band][0] && fatigue <= FATIGUE_BANDS[band][1];

const meetsAny = (choices, meets) => choices.length === 0 || choices.some(meets);

/** The entries that hold every word, and meet one choice of each filter that has any. */
export function searchEntries(entries, words, { tags, moods, bands, from, to } = NO_FILTERS) {
	const tagKeys = tags.map(nameKey);
	return entries.filter(
		(entry) =>
			(!from || entry.day >= from) &&
			(!to || entry.day <= to) &&
			meetsAny(moods, (mood) => mood === entry.mood) &&
			meetsAny(bands, (band) => isInBand(entry.fatigue, band)) &&
			meetsAny(tagKeys, (key) => foldedEntry(entry).tags.includes(key)) &&
			words.every((word) => foldedEntry(entry).text.includes(word)),
	);
}
