import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { MINUTE_MS } from '@/lib/days';
import { onForeground, onLeavingForeground } from '@/services/appState';

const BREAK_MS = 5 * MINUTE_MS;

/** A ref for a screen's scroll view, which is at its top when it is next seen after a break. */
export function useTopAfterBreak() {
	const navigation = useNavigation();
	const scroller = useRef(null);
	const hadBreak = useRef(false);

	// A covered screen cannot be scrolled, so it waits for its focus.
	const scrollIfDue = useCallback(() => {
		if (!hadBreak.current || !navigation.isFocused()) return;
		hadBreak.current = false;
		scroller.current.scrollTo({ y: 0, animated: false });
	}, [navigation]);
	useFocusEffect(scrollIfDue);

	useEffect(() => {
		let leftAt = null;
		const stops = [
			// An iPhone is inactive again on its way back.
			onLeavingForeground(() => (leftAt ??= Date.now())),
			onForeground(() => {
				if (leftAt && Date.now() - leftAt >= BREAK_MS) hadBreak.current = true;
				leftAt = null;
				scrollIfDue();
			}),
		];
		return () => stops.forEach((stop) => stop());
	}, [scrollIfDue]);
	return scroller;
}
