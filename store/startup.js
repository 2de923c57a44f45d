import { onForeground } from '@/services/appState';
import { sweepCachedFiles } from '@/services/files';
import { deviceLanguage } from '@/services/region';
import { readClock, startClock } from './clock';
import { openData, useData } from './data';
import { applyLanguage } from './language';
import { selectProfile } from './profile';
import { followDeviceZone } from './travel';

function followProfileLanguage() {
	const languageOf = (state) =>
		state.status === 'opening' ? null : (selectProfile(state)?.locale ?? deviceLanguage());
	const follow = (state, before) => {
		const language = languageOf(state);
		if (language && (!before || language !== languageOf(before))) applyLanguage(language);
	};
	follow(useData.getState());
	return useData.subscribe(follow);
}

/** Opens the records and keeps the clock and language current. Returns the function that stops it. */
export function startApp() {
	const stops = [
		startClock(),
		onForeground(readClock),
		followProfileLanguage(),
		followDeviceZone(),
	];
	openData().then(sweepCachedFiles);
	return () => stops.forEach((stop) => stop());
}
