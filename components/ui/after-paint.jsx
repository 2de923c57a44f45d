import { View } from 'react-native';

import { useAfterPaint } from '@/hooks/useAfterPaint';

const HIDDEN = { display: 'none' };

/** For what lies below the fold: it is drawn once the top of the screen has been shown. */
export function AfterPaint({ children }) {
	return useAfterPaint() && children;
}

/** For what a daily tap brings up: it is drawn unseen beforehand, so the tap has only to show it. */
export function Standby({ isShown, children }) {
	const isReady = useAfterPaint();
	if (!isShown && !isReady) return null;
	return (
		<View aria-hidden={!isShown} style={isShown ? undefined : HIDDEN}>
			{children}
		</View>
	);
}
