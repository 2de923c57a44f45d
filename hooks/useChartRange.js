import { useMemo, useState } from 'react';

import { lastDays } from '@/lib/days';
import { updateDevice } from '@/store/profile';
import { useToday } from './useClock';
import { useDeviceValue } from './useProfile';

/** `{ days, range, chooseDays }` for a RangeControl. The choice is remembered under `name`. */
export function useChartRange(name) {
	const field = `${name}ChartDays`;
	const remembered = useDeviceValue(field);
	// The chart follows the tap, without waiting for the write.
	const [chosen, setChosen] = useState(null);
	const days = chosen ?? remembered ?? 30;
	const today = useToday();
	const range = useMemo(() => lastDays(days, today), [days, today]);

	function chooseDays(count) {
		setChosen(count);
		return updateDevice({ [field]: count });
	}
	return { days, range, chooseDays };
}
