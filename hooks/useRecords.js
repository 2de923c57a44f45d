import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { COMMON_SHELF, recordsInRange, shelvesInRange } from '@/lib/shelves';
import { loadRecords, useData } from '@/store/data';

// Every subscriber is asked again at each change, and most collections have not changed.
const selections = new WeakMap();

function shelvesOf(all, from, to) {
	if (!selections.has(all)) selections.set(all, {});
	return (selections.get(all)[`${from} ${to}`] ??= shelvesInRange(Object.keys(all), {
		from,
		to,
	}).map((shelf) => all[shelf]));
}

/**
 * The records that touch `{ from, to }` (days, inclusive, either optional), unsorted.
 * Null while they load, which is never the case for what is read at launch.
 */
export function useRecords(collection, { from, to } = {}) {
	const shelves = useData(useShallow((state) => shelvesOf(state.shelves[collection], from, to)));
	const isLoading = shelves.includes(null);
	useEffect(() => {
		if (isLoading) loadRecords(collection, { from, to });
	}, [collection, from, to, isLoading]);

	return useMemo(
		() => (isLoading ? null : recordsInRange(collection, [].concat(...shelves), { from, to })),
		[collection, from, to, isLoading, shelves],
	);
}

/**
 * The latest months of a growing collection, for a list that reaches further back as it scrolls.
 * `records` is unsorted, and null only until the first months are loaded.
 */
export function useHistory(collection, { to, monthsAtOnce = 2 } = {}) {
	const [monthCount, setMonthCount] = useState(monthsAtOnce);
	const from = useData(({ shelves }) => {
		const stored = Object.keys(shelves[collection]).filter((shelf) => shelf !== COMMON_SHELF);
		const months = shelvesInRange(stored, { to });
		return months.length > monthCount ? `${months[months.length - monthCount]}-01` : undefined;
	});
	const loaded = useRecords(collection, { from, to });
	const [shown, setShown] = useState(loaded);
	if (loaded && loaded !== shown) setShown(loaded);

	return {
		records: loaded ?? shown,
		isComplete: loaded !== null && from === undefined,
		// Doubling reaches the oldest of decades in a few steps.
		loadOlder: () => loaded && from && setMonthCount(monthCount * 2),
	};
}
