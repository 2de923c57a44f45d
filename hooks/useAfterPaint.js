import { startTransition, useEffect, useState } from 'react';

/** Whether `condition` holds and the screen has been painted since it began to. */
export function useAfterPaint(condition = true) {
	const [hasPainted, setHasPainted] = useState(false);
	if (hasPainted && !condition) setHasPainted(false);
	useEffect(() => {
		if (!condition) return;
		const frame = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
		return () => cancelAnimationFrame(frame);
	}, [condition]);
	return condition && hasPainted;
}
