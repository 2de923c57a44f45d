import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { lazyComponent } from '@/components/ui/lazy';
import { useNow, useToday } from '@/hooks/useClock';
import { useLingering } from '@/hooks/useLingering';
import { useDeviceValue } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { DAY_MS } from '@/lib/days';
import { catchUpStart, gapOf, isUnseen } from '@/lib/medicines/catchUp';
import { hasDosesAhead } from '@/lib/medicines/steps';
import { isInForeground, onForeground } from '@/services/appState';
import { noteGapsSeen } from '@/store/doses';
import { CatchUpCard } from './CatchUpCard';
import { ZoneNotice } from './ZoneNotice';

const CatchUpSheet = lazyComponent(() => import('./CatchUpSheet'));

const ZONE_NOTICE_MS = 2 * DAY_MS;

/** The `gapOf` the doses that went unrecorded, or null if none is asked about. */
function useGap(medicines) {
	const now = useNow();
	const today = useToday();
	const gaps = useDeviceValue('doseGaps');
	useFocusEffect(
		useCallback(() => {
			if (!gaps?.some(isUnseen)) return;
			// A failed write only keeps the card for longer.
			const note = () => noteGapsSeen().catch(() => {});
			if (isInForeground()) note();
			return onForeground(note);
		}, [gaps]),
	);
	const start = catchUpStart(gaps, today);
	const from = useDeviceValue('catchUpPutOffOn') === today ? undefined : start;
	const doses = useRecords('doseEvents', { from: from ?? today });
	return useMemo(
		() => (from && doses ? gapOf(medicines, doses, now) : null),
		[medicines, doses, from, now],
	);
}

/** One notice about doses, or its children when there is nothing to say. */
export function DosePrompts({ children }) {
	const now = useNow();
	const today = useToday();
	const medicines = useRecords('medicines');
	const planned = medicines.filter((medicine) => hasDosesAhead(medicine, today));
	const zoneChangedAt = useDeviceValue('zoneChangedAt');
	const hasTravelled = useLingering(
		(planned.length > 0 && now - Date.parse(zoneChangedAt) < ZONE_NOTICE_MS) || null,
	);
	const gap = useLingering(useGap(medicines));
	const [reviewed, setReviewed] = useState(null);

	// The zone notice counts hours from the last dose recorded, so an open yesterday is asked first.
	const showsZone = hasTravelled && !gap?.reachesYesterday;
	const catchUp = gap && (
		<CatchUpCard
			key={`${today} ${gap.entries.length}`}
			gap={gap}
			onReview={() => setReviewed(gap.entries)}
		/>
	);
	return (
		<>
			{showsZone ? <ZoneNotice medicines={planned} /> : (catchUp ?? children)}
			{reviewed && <CatchUpSheet entries={reviewed} onClose={() => setReviewed(null)} />}
		</>
	);
}
