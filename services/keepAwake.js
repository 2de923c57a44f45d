import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let serial = 0;

/**
 * Keeps the screen on until the promise `work` settles, since a timeout would send the app to the
 * background and stop it. The work goes on even if the system refuses.
 */
export function keepingAwake(work) {
	const tag = `work-${++serial}`;
	Promise.allSettled([activateKeepAwakeAsync(tag), work])
		.then(() => deactivateKeepAwake(tag))
		.catch(() => {});
	return work;
}
