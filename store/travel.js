import { onForeground } from '@/services/appState';
import { adoptDeviceZone, deviceZone } from '@/services/timeZone';
import { whenSaved } from './data';
import { useOverlays } from './overlays';

/** Moves the app to the device's zone once nothing typed or unsaved would be lost. Returns the stop. */
export function followDeviceZone() {
	let zone = deviceZone();

	async function adoptIfChanged() {
		if (useOverlays.getState().openSheets > 0 || deviceZone() === zone) return;
		zone = deviceZone();
		await whenSaved();
		await adoptDeviceZone();
	}

	const stops = [onForeground(adoptIfChanged), useOverlays.subscribe(adoptIfChanged)];
	return () => stops.forEach((stop) => stop());
}
