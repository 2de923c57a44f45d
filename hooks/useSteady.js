import { useCallback, useLayoutEffect, useRef } from 'react';

/** One lasting function that calls the latest `handler`, so that memoised rows are not drawn again. */
export function useSteady(handler) {
	const latest = useRef(handler);
	useLayoutEffect(() => {
		latest.current = handler;
	});
	return useCallback((...values) => latest.current(...values), []);
}
