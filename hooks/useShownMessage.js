import { startTransition, useEffect, useState } from 'react';

import { useMessage } from '@/store/messages';

/** The current message, at low priority: what a tap changed is painted without waiting for it. */
export function useShownMessage() {
	const [shown, setShown] = useState(() => useMessage.getState().message);
	useEffect(() => {
		const follow = ({ message }) => startTransition(() => setShown(message));
		follow(useMessage.getState());
		return useMessage.subscribe(follow);
	}, []);
	return shown;
}
