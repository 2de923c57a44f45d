/** The phone's own lock, and what the app has asked of it. */
export const deviceLock = {
	reset() {
		Object.assign(deviceLock, {
			hasScreenLock: true,
			/** Called for each prompt; it returns, or resolves with, whether the owner passed. */
			answer: () => true,
			/** The options of each prompt shown. */
			prompts: [],
			isHiddenFromSwitcher: false,
		});
	},
};

const hide = (isHidden) => async () => void (deviceLock.isHiddenFromSwitcher = isHidden);

export const localAuthentication = {
	SecurityLevel: { NONE: 0 },
	getEnrolledLevelAsync: async () => (deviceLock.hasScreenLock ? 1 : 0),
	async authenticateAsync(options) {
		deviceLock.prompts.push(options);
		return (await deviceLock.answer())
			? { success: true }
			: { success: false, error: 'user_cancel' };
	},
};

export const screenCapture = {
	enableAppSwitcherProtectionAsync: hide(true),
	disableAppSwitcherProtectionAsync: hide(false),
	preventScreenCaptureAsync: hide(true),
	allowScreenCaptureAsync: hide(false),
};
