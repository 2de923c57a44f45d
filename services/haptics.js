import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

/** A small bump for a recorded action. A phone without a motor rejects, which is no concern. */
export function confirmByTouch() {
	impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
}
