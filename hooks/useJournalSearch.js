import { useDeferredValue, useEffect, useMemo } from 'react';

import { newestFirst } from '@/lib/journal/entries';
import { filterCount, foldedEntry, queryWords, searchEntries } from '@/lib/journal/search';
import { useToday } from './useClock';
import { useRecords } from './useRecords';

const FOLDED_AT_ONCE = 150;

/** Folds the entries a few at a time between frames. Returns the function that stops it. */
function foldAhead(entries) {
	let timer;
	function foldFrom(start) {
		entries.slice(start, start + FOLDED_AT_ONCE).forEach(foldedEntry);
		if (start + FOLDED_AT_ONCE < entries.length)
			timer = setTimeout(() => foldFrom(start + FOLDED_AT_ONCE));
	}
	foldFrom(0);
	return () => clearTimeout(timer);
}

/**
 * Searches the whole journal, which is read only once `isWanted`. `entries` and `results` are
 * newest first, and null until then. The results follow a keystroke without holding it up.
 */
export function useJournalSearch({ query, filters, isWanted }) {
	const today = useToday();
	const loaded = useRecords('journalEntries', isWanted ? {} : { from: today });
	const all = useDeferredValue(isWanted ? loaded : null);
	const entries = useMemo(() => all && newestFirst(all), [all]);
	useEffect(() => (entries ? foldAhead(entries) : undefined), [entries]);

	const settledQuery = useDeferredValue(query);
	const words = useMemo(() => queryWords(settledQuery), [settledQuery]);
	const results = useMemo(
		() => entries && searchEntries(entries, words, filters),
		[entries, words, filters],
	);
	return { entries, words, results, isSearching: words.length > 0 || filterCount(filters) > 0 };
}
