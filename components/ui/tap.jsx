import { router } from 'expo-router';
import { createContext, use, useRef } from 'react';
import { Pressable } from 'react-native';

import { DOUBLE_TAP_MS } from '@/constants/touch';
import { cn } from '@/lib/cn';
import { showFailure } from '@/store/messages';

const SAME_SPOT = 20;

/** Disables every control inside it. */
export const DisabledContext = createContext(false);

let lastPress = {};

// The clock may have been set back since.
const isSoonAfter = (time) => Math.abs(Date.now() - time) < DOUBLE_TAP_MS;

/** Whether a press is the echo of the one before it, on whatever control. */
function isEcho(event) {
	const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
	const before = lastPress;
	lastPress = { x, y, at: Date.now() };
	// A key press has no place, or the corner's.
	return x > 0 && isSoonAfter(before.at) && Math.hypot(x - before.x, y - before.y) < SAME_SPOT;
}

/**
 * Every control is one of these. With `href` it is a link. When `onPress` returns a promise, a
 * second tap is ignored until it settles and a tremor's double tap is over, and a failure is shown.
 * Resolving with false says that nothing was done, so the next tap counts at once.
 * `ignoresEcho` is for a control that can appear under the finger between a double tap's halves.
 */
export function Tap({
	href,
	onPress,
	role = href ? 'link' : 'button',
	ignoresEcho,
	disabled,
	className,
	...props
}) {
	const isDisabled = use(DisabledContext) || disabled;
	const guard = useRef({ isBusy: false, pressedAt: 0 });

	function press(event) {
		if (isEcho(event) && ignoresEcho) return;
		if (href) {
			event?.preventDefault();
			onPress?.();
			router.navigate(href);
			return;
		}
		const pressedAt = Date.now();
		if (guard.current.isBusy || isSoonAfter(guard.current.pressedAt)) return;
		const result = onPress();
		if (!result?.then) return;
		guard.current = { isBusy: true, pressedAt };
		result.then(
			(outcome) =>
				(guard.current = { isBusy: false, pressedAt: outcome === false ? 0 : pressedAt }),
			(error) => {
				guard.current = { isBusy: false, pressedAt: 0 };
				showFailure(error);
			},
		);
	}

	return (
		<Pressable
			role={role}
			href={href}
			disabled={isDisabled}
			onPress={press}
			className={cn('min-h-12 min-w-12 active:opacity-60', className)}
			{...props}
		/>
	);
}
