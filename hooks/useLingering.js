import { useEffect, useState } from 'react';

import { DOUBLE_TAP_MS } from '@/constants/touch';

/**
 * `content`, and for a moment after it becomes null, what it last was. A card that was answered
 * stays that long, so that a tremor's second tap cannot land on what moves up into its place.
 * `content` must keep its identity between renders.
 */
export function useLingering(content) {
	const [last, setLast] = useState(content);
	if (content && content !== last) setLast(content);
	useEffect(() => {
		if (content || !last) return;
		const timer = setTimeout(() => setLast(null), DOUBLE_TAP_MS);
		return () => clearTimeout(timer);
	}, [content, last]);
	return content ?? last;
}
