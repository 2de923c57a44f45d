// A CSS animation: loading reanimated in a browser would take longer than drawing the chart.
import { StyleSheet, View } from 'react-native';

import { useReduceMotion } from '@/hooks/useReduceMotion';

const styles = StyleSheet.create({
	entrance: { animationDuration: '180ms', animationKeyframes: [{ from: { opacity: 0.2 } }] },
});

export function FadeIn({ children }) {
	return <View style={!useReduceMotion() && styles.entrance}>{children}</View>;
}
