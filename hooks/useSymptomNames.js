import { useState } from 'react';

import { lastDays } from '@/lib/days';
import { byUse, countUses, nameIn, unusedStarters } from '@/lib/symptoms/names';
import { useToday } from './useClock';
import { useRecords } from './useRecords';
import { useWording } from './useWording';

/** The logs of the last 30 days, which are in memory from launch. Null while they load. */
export const useRecentLogs = () => useRecords('symptomLogs', lastDays(30, useToday()));

/** id → shown name, for `symptomTypes` or `triggers`. */
export function useNames(collection) {
	const { t } = useWording();
	return new Map(
		useRecords(collection).map((record) => [record.id, nameIn(collection, record, t)]),
	);
}

/**
 * What can be chosen, as `{ id, name }`: the most used first, then the starters. Archived records
 * are left out, unless they are in `keptIds`. The order holds until `orderKey` changes, so that
 * nothing moves under the finger; meanwhile what is added goes last.
 */
export function useNameChoices(collection, { keptIds = [], orderKey }) {
	const { t } = useWording();
	const records = useRecords(collection);
	const uses = countUses(useRecentLogs() ?? []);
	const choices = [
		...byUse(collection, records, uses, t),
		...unusedStarters(collection, records, t),
	];

	const [held, hold] = useState({ orderKey, choices });
	if (held.orderKey !== orderKey) hold({ orderKey, choices });
	const placeOf = ({ id, starter }) => {
		const place = held.choices.findIndex(
			(one) => one.id === id || (starter && one.starter === starter),
		);
		return place < 0 ? held.choices.length : place;
	};
	return choices
		.filter(({ id, archived }) => !archived || keptIds.includes(id))
		.sort((a, b) => placeOf(a) - placeOf(b));
}
