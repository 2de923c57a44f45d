import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
	allowScreenCaptureAsync,
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { inSystemDialog } from './systemDialog';

const FULL_BLUR = 1;

export const CAN_LOCK = true;

/** Asks for a face, a fingerprint or the passcode: `passed`, `refused` or `noScreenLock`. */
export async function askForOwner(promptMessage) {
	if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noScreenLock';
	const { success } = await inSystemDialog(() =>
		authenticateAsync({ promptMessage, requireConfirmation: false }),
	);
	return success ? 'passed' : 'refused';
}

/** Returns the function that undoes it. Android can only do this by refusing screenshots too. */
export function hideFromAppSwitcher() {
	if (Platform.OS === 'ios') {
		enableAppSwitcherProtectionAsync(FULL_BLUR);
		return () => void disableAppSwitcherProtectionAsync();
	}
	preventScreenCaptureAsync();
	return () => void allowScreenCaptureAsync();
}
