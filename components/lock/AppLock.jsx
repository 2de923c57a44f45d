import { useEffect } from 'react';

import { useData } from '@/store/data';
import { guardApp, leaveUnlocked, resetLock, selectLockIsOn } from '@/store/lock';

/** Runs the lock while it is on. Each Layer does the hiding, since a sheet is a window of its own. */
export function AppLock({ children }) {
	const isOn = useData(selectLockIsOn);
	const isKnown = useData(({ status }) => status === 'ready' || status === 'failed');

	useEffect(() => {
		if (isOn) return guardApp();
		if (isKnown) leaveUnlocked();
	}, [isOn, isKnown]);
	useEffect(() => resetLock, []);

	return children;
}
