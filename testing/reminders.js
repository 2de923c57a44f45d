// Stands in for services/reminders in every test. Its clock is Jest's.
import { BUTTON_SETS } from '@/constants/reminders';

const ARMED_LIMIT = 64;

let held;
let handleEvent;

const inTimeOrder = (reminders) => reminders.sort((a, b) => a.fireAt - b.fireAt);
const emit = (action, { kind, subject }) => handleEvent?.({ action, kind, subject });
const isAllowed = () => ['granted', 'muted'].includes(notifications.status);

/** The phone's side of reminders: what it holds, and what its user does. */
export const notifications = {
	reset() {
		held = new Map();
		Object.assign(notifications, {
			status: 'granted',
			isExact: true,
			/** How the user answers the system's question. */
			answer: 'granted',
			labels: null,
			/** The system settings that were opened: `notifications` or `alarms`. */
			openedSettings: [],
			scheduleCount: 0,
			/** Called with each id before it is armed; throw to fail it. */
			beforeSchedule: null,
		});
	},

	/** `{ id, fireAt, title, body, kind, buttons }` for each that is yet to fire, soonest first. */
	armed: () => inTimeOrder([...held.values()].filter(({ fireAt }) => fireAt > Date.now())),

	/** The same, for those that have fired and are still on show. */
	shown: () => inTimeOrder([...held.values()].filter(({ fireAt }) => fireAt <= Date.now())),

	/** Moves the clock to a local time. With `tellsApp`, each reminder wakes the app, as on Android. */
	async advanceTo(time, { tellsApp = false } = {}) {
		const end = new Date(time).getTime();
		let next;
		while (tellsApp && (next = notifications.armed()[0])?.fireAt <= end) {
			jest.setSystemTime(next.fireAt);
			await emit('delivered', next);
		}
		jest.setSystemTime(end);
	},

	/** Taps a reminder that is on show, or one of its buttons. */
	async press(reminder, action = 'open') {
		if (!notifications.shown().includes(reminder)) throw new Error('That is not on show');
		if (action !== 'open' && !BUTTON_SETS[reminder.buttons]?.includes(action))
			throw new Error(`That has no ${action} button`);
		held.delete(reminder.id);
		await emit(action, reminder);
	},
};

export const capabilities = { worksWhenClosed: true, opensSettings: true };

export async function permission() {
	return { status: notifications.status, isExact: notifications.isExact };
}

export const requestPermission = async () => (notifications.status = notifications.answer);
export const openSettings = async () => void notifications.openedSettings.push('notifications');
export const openAlarmSettings = async () => void notifications.openedSettings.push('alarms');
export const setLabels = async (labels) => void (notifications.labels = labels);

export async function schedule(id, fireAt, title, body, options) {
	if (!isAllowed() || fireAt <= Date.now()) return false;
	notifications.beforeSchedule?.(id);
	notifications.scheduleCount++;
	held.set(id, { id, fireAt, title, body, ...options });
	// Like iOS, it keeps the soonest and drops the rest without a word.
	for (const dropped of notifications.armed().slice(ARMED_LIMIT)) held.delete(dropped.id);
	return true;
}

export const cancel = async (id) => void held.delete(id);
export const cancelAll = async () => held.clear();
export const heldIds = async () => [...held.keys()];

export function onReminderEvent(handle) {
	handleEvent = handle;
}
