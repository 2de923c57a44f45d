import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

export const deviceZone = () => getCalendars()[0].timeZone;

/** Hermes keeps the zone that it started in, so only a fresh start reads the new one. */
export const adoptDeviceZone = () => reloadAppAsync('The time zone changed');
