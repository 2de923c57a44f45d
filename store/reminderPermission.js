import { create } from 'zustand';

import { onForeground } from '@/services/appState';
import * as reminders from '@/services/reminders';
import { updateDevice } from './profile';

/** What the system allows, as `services/reminders` reports it. `status` is null until it is read. */
export const usePermission = create(() => ({ status: null, isExact: true }));

export async function readPermission() {
	const permission = await reminders.permission();
	usePermission.setState(permission);
	return permission;
}

/** For what only shows the permission: if it cannot be read, the last reading stands. */
export const refreshPermission = () => readPermission().catch(() => {});

/** Reads it now and on each return from the system's settings. Returns the function that stops it. */
export function followPermission() {
	refreshPermission();
	return onForeground(refreshPermission);
}

/** Shows the system's question. A refusal is remembered, because Android does not report it later. */
export async function askForPermission() {
	const answer = await reminders.requestPermission();
	await readPermission();
	if (answer === 'denied') await updateDevice({ hasRefusedReminders: true });
}
