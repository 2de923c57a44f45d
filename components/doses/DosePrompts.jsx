import { useMemo, useState } from 'react';

import { lazyComponent } from '@/components/ui/lazy';
import { useNow, useToday } from '@/hooks/useClock';
import { useLingering } from '@/hooks/useLingering';
import { useDeviceValue } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { DAY_MS } from '@/lib/days';
import { catchUpStart, hasWholeMissedDay, unrecordedEntries } from '@/lib/medicines/catchUp';
import { hasDosesAhead } from '@/lib/medicines/steps';
import { CatchUpCard } from './CatchUpCard';
import { ZoneNotice } from './ZoneNotice';

const CatchUpSheet = lazyComponent(() => import('./CatchUpSheet'));

const ZONE_NOTICE_MS = 2 * DAY_MS;

/** `{ entries, isWholeDayMissed }` for the doses that went unrecorded, or null if none is asked about. */
function useGap(medicines) {
	const now = useNow();
	const today = useToday();
	const start = catchUpStart(useDeviceValue('doseGaps'), today);
	const from = useDeviceValue('catchUpPutOffOn') === today ? undefined : start;
	const doses = useRecords('doseEvents', { from: from ?? today });
	return useMemo(() => {
		const entries = from && doses ? unrecordedEntries(medicines, doses, now) : [];
		if (!entries.length) return null;
		const earlier = doses.filter((dose) => dose.day < today);
		return { entries, isWholeDayMissed: hasWholeMissedDay(earlier, now) };
	}, [medicines, doses, from, today, now]);
}

/** One notice about doses, or its children when there is nothing to say. */
export function DosePrompts({ children }) {
	const now = useNow();
	const today = useToday();
	const medicines = useRecords('medicines');
	const planned = medicines?.filter((medicine) => hasDosesAhead(medicine, today)) ?? [];
	const zoneChangedAt = useDeviceValue('zoneChangedAt');
	const hasTravelled = useLingering(
		(planned.length > 0 && now - Date.parse(zoneChangedAt) < ZONE_NOTICE_MS) || null,
	);
	const gap = useLingering(useGap(medicines));
	const [reviewed, setReviewed] = useState(null);

	const catchUp = gap && <CatchUpCard {...gap} onReview={() => setReviewed(gap.entries)} />;
	return (
		<>
			{hasTravelled ? <ZoneNotice medicines={planned} /> : (catchUp ?? children)}
			{reviewed && <CatchUpSheet entries={reviewed} onClose={() => setReviewed(null)} />}
		</>
	);
}
