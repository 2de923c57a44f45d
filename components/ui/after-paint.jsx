import { startTransition, useEffect, useState } from 'react';

/** For what lies below the fold: it is drawn once the top of the screen has been shown. */
export function AfterPaint({ children }) {
	const [hasPainted, setHasPainted] = useState(false);
	useEffect(() => {
		const frame = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
		return () => cancelAnimationFrame(frame);
	}, []);
	return hasPainted && children;
}
