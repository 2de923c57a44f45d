import { useState } from 'react';

const repaint = () => new Promise((resolve) => setTimeout(resolve));

/**
 * `track(label, task)` runs `task(onProgress)`, and `progress` is its `{ label, share }` meanwhile.
 * A task that awaits `onProgress(share)` gives the screen time to show it.
 */
export function useProgress() {
	const [progress, setProgress] = useState(null);

	function track(label, task) {
		function onProgress(share) {
			setProgress({ label, share });
			return repaint();
		}
		return onProgress(0)
			.then(() => task(onProgress))
			.finally(() => setProgress(null));
	}

	return { progress, track };
}
