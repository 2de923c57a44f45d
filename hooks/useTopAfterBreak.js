import { useEffect, useRef } from 'react';

import { MINUTE_MS } from '@/lib/days';
import { onForeground, onLeavingForeground } from '@/services/appState';

const BREAK_MS = 5 * MINUTE_MS;

/** A ref for a scroll view, which goes back to its top when the app returns from a break. */
export function useTopAfterBreak() {
	const scroller = useRef(null);
	useEffect(() => {
		let leftAt = null;
		const stops = [
			// An iPhone is inactive again on its way back.
			onLeavingForeground(() => (leftAt ??= Date.now())),
			onForeground(() => {
				if (leftAt && Date.now() - leftAt >= BREAK_MS)
					scroller.current.scrollTo({ y: 0, animated: false });
				leftAt = null;
			}),
		];
		return () => stops.forEach((stop) => stop());
	}, []);
	return scroller;
}
