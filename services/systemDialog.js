import { Platform } from 'react-native';

let openCount = 0;

/**
 * Android leaves the app for a share sheet, a picker, a permission or the passcode, which the app lock
 * needs to tell from the user leaving. iOS shows them inside the app, so there it is always the user.
 */
export const isAwayForDialog = () => Platform.OS === 'android' && openCount > 0;

/** Runs `show`, which resolves when the system's dialog has closed. */
export async function inSystemDialog(show) {
	openCount++;
	try {
		return await show();
	} finally {
		openCount--;
	}
}
