// Android leaves the app to show a share sheet, a picker or the passcode screen. The app lock needs
// to tell that from the user leaving.
let openCount = 0;

export const isSystemDialogOpen = () => openCount > 0;

/** Runs `show`, which resolves when the system's dialog has closed. */
export async function inSystemDialog(show) {
	openCount++;
	try {
		return await show();
	} finally {
		openCount--;
	}
}
