import { useEffect, useRef, useState } from 'react';

import { SAMPLE_EVERY_MS } from '@/constants/steadiness';
import { onLeavingForeground } from '@/services/appState';

/**
 * Samples one touch on a timer, because a still finger sends no events and a moving one sends many.
 * Spread `handlers` on the pad. `attempt` is `{ samples, elapsedMs }` while the finger is down, and
 * `onEnd` gets it when the finger lifts, the touch is taken away or `longestMs` have passed.
 */
export function useTouchSamples({ longestMs, onStart, onEnd }) {
	const [attempt, setAttempt] = useState(null);
	const touch = useRef(null);
	useEffect(() => () => touch.current?.stop(), []);

	function start({ nativeEvent: { pageX, pageY, locationX, locationY, identifier } }) {
		const startedAt = performance.now();
		let position = { x: locationX, y: locationY };
		let latest = { samples: [], elapsedMs: 0 };

		function sample() {
			latest = { samples: [...latest.samples, position], elapsedMs: performance.now() - startedAt };
			if (latest.elapsedMs >= longestMs) end();
			else setAttempt(latest);
		}
		function move(moved) {
			// Only page coordinates keep their origin when the finger leaves the pad.
			position = { x: locationX + moved.pageX - pageX, y: locationY + moved.pageY - pageY };
		}
		function stop() {
			clearInterval(timer);
			stopListening();
			touch.current = null;
		}
		function end() {
			stop();
			setAttempt(null);
			onEnd(latest);
		}

		touch.current?.stop();
		const timer = setInterval(sample, SAMPLE_EVERY_MS);
		const stopListening = onLeavingForeground(end);
		touch.current = { identifier, move, stop, end };
		setAttempt(latest);
		onStart();
		// Keeps Android's scroll view from taking the touch.
		return true;
	}

	const finish = () => touch.current?.end();
	// A second finger or a knuckle is not the one being measured.
	const ownTouch = ({ nativeEvent }) =>
		nativeEvent.changedTouches.find(({ identifier }) => identifier === touch.current?.identifier);

	return {
		attempt,
		handlers: {
			onStartShouldSetResponder: () => true,
			onResponderTerminationRequest: () => false,
			onResponderGrant: start,
			onResponderMove: (event) => ownTouch(event) && touch.current.move(ownTouch(event)),
			onResponderEnd: (event) => ownTouch(event) && finish(),
			onResponderTerminate: finish,
		},
	};
}
