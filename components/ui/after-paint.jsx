import { startTransition, useEffect, useState } from 'react';
import { View } from 'react-native';

const HIDDEN = { display: 'none' };

function useHasPainted() {
	const [hasPainted, setHasPainted] = useState(false);
	useEffect(() => {
		const frame = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
		return () => cancelAnimationFrame(frame);
	}, []);
	return hasPainted;
}

/** For what lies below the fold: it is drawn once the top of the screen has been shown. */
export function AfterPaint({ children }) {
	return useHasPainted() && children;
}

/** For what a daily tap brings up: it is drawn unseen beforehand, so the tap has only to show it. */
export function Standby({ isShown, isExpected = true, children }) {
	const hasPainted = useHasPainted();
	if (!isShown && !(isExpected && hasPainted)) return null;
	return (
		<View aria-hidden={!isShown} style={isShown ? undefined : HIDDEN}>
			{children}
		</View>
	);
}
