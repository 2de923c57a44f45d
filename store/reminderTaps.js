// A tap on a reminder can come before there is a router, so its route waits here until there is.
import { router } from 'expo-router';

import { REMINDER_ROUTES } from '@/constants/reminders';
import { useOverlays } from './overlays';

let waitingRoute = null;
let hasRouter = false;

function showWaitingRoute() {
	if (!hasRouter || !waitingRoute) return;
	// A form that is being filled in comes first.
	if (!useOverlays.getState().openSheets) router.navigate(waitingRoute);
	waitingRoute = null;
}

export function openReminder(kind) {
	waitingRoute = REMINDER_ROUTES[kind];
	showWaitingRoute();
}

/** Call it once the routes are shown. Returns the function that stops it. */
export function followTappedReminders() {
	hasRouter = true;
	showWaitingRoute();
	return () => (hasRouter = false);
}
