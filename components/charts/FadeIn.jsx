import Animated, { FadeIn as Fade } from 'react-native-reanimated';

import { useReduceMotion } from '@/hooks/useReduceMotion';

const ENTRANCE = Fade.duration(180);

/** Fades its children in when it mounts, unless Reduce Motion is on. */
export function FadeIn({ children }) {
	return (
		<Animated.View entering={useReduceMotion() ? undefined : ENTRANCE}>{children}</Animated.View>
	);
}
