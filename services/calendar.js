import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/**
 * Opens the system's form for a new `{ title, location, startDate, endDate }` event, and resolves
 * with false if that is not allowed. Whether the user saved it is not known.
 */
export async function offerToCalendar(event) {
	// From iOS 17, and on Android, the form needs no access to the calendar.
	const needsAccess = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
	if (needsAccess && !(await requestCalendarPermissionsAsync()).granted) return false;
	await createEventInCalendarAsync(event);
	return true;
}
