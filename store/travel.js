import { onForeground } from '@/services/appState';
import { adoptDeviceZone, deviceZone } from '@/services/timeZone';
import { whenSaved } from './data';
import { useOverlays } from './overlays';

// Read as the JavaScript starts: a reminder can start it hours before any screen opens.
let zone = deviceZone();

async function adoptIfChanged() {
	if (useOverlays.getState().openSheets > 0 || deviceZone() === zone) return;
	zone = deviceZone();
	await whenSaved();
	await adoptDeviceZone();
}

/** Moves the app to the device's zone once nothing typed or unsaved would be lost. Returns the stop. */
export function followDeviceZone() {
	const stops = [onForeground(adoptIfChanged), useOverlays.subscribe(adoptIfChanged)];
	adoptIfChanged();
	return () => stops.forEach((stop) => stop());
}
