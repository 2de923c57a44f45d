import { useMemo } from 'react';

import { dayOf, shiftDay } from '@/lib/days';
import { lookBackFrom, reachingBack, RECENT_DAYS } from '@/lib/medicines/agenda';
import { isAhead } from '@/lib/medicines/doseStatus';
import { isCountCurrent, supplyOf } from '@/lib/medicines/supply';
import { useNow, useToday } from './useClock';
import { useHistory, useRecords } from './useRecords';

/** The recent and coming doses. A spaced-out plan's older months join them once they have loaded. */
export function useLatestDoses(medicines) {
	const today = useToday();
	const from = shiftDay(today, -RECENT_DAYS);
	const recent = useRecords('doseEvents', { from });
	const earlier = useRecords('doseEvents', {
		from: lookBackFrom(medicines, today),
		to: shiftDay(from, -1),
	});
	// Without the daily medicines' older doses, which each tap would otherwise go through.
	const needed = useMemo(() => {
		const ids = reachingBack(medicines, today).map(({ id }) => id);
		return earlier?.filter((dose) => ids.includes(dose.medicineId)) ?? [];
	}, [earlier, medicines, today]);
	return recent && [...needed, ...recent];
}

/** The same for one medicine, or none for one that is not saved yet. */
export function useLatestDosesOf(medicine) {
	const doses = useLatestDoses(medicine ? [medicine] : []) ?? [];
	return doses.filter((dose) => dose.medicineId === medicine?.id);
}

/** One medicine's doses in a range of days; null while they load. */
export function useDosesOf({ id }, range) {
	const doses = useRecords('doseEvents', range);
	return useMemo(() => doses?.filter((dose) => dose.medicineId === id) ?? null, [doses, id]);
}

/** A medicine's `{ left, isLow }`; null while it loads and without a current count. */
export function useSupply(medicine) {
	const now = useNow();
	const today = useToday();
	const isCounted = isCountCurrent(medicine, today);
	// A dose that was overdue at the count may have been taken since.
	const from = isCounted ? lookBackFrom([medicine], dayOf(medicine.supply.countedAt)) : today;
	const doses = useDosesOf(medicine, { from });
	return isCounted && doses ? supplyOf(medicine, doses, now) : null;
}

/**
 * One medicine's doses so far, from the latest months. It reaches further back only when
 * asked: filling a screen with a twice-yearly medicine would read every month there is.
 */
export function useDoseHistory({ id }) {
	const now = useNow();
	const isPast = (dose) => dose.medicineId === id && !isAhead(dose, now);
	const { records, ...history } = useHistory('doseEvents', { to: useToday() });
	return { ...history, doses: records?.filter(isPast) ?? null };
}
