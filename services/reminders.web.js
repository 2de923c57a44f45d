// Reminders in a browser: they come while the tab is open, and have no buttons.
import { MINUTE_MS } from '@/lib/days';
import { MISSED_AFTER_MS } from '@/lib/medicines/doseStatus';

const STATUSES = { granted: 'granted', default: 'unasked' };

const armed = new Map();
const shown = new Map();
let handleEvent;
let timer;

// Safari on an iPhone has no Notification at all.
const status = () => STATUSES[globalThis.Notification?.permission] ?? 'denied';

function show(id, { title, body, kind }) {
	const notification = new Notification(title, { body, tag: id });
	notification.onclick = () => {
		window.focus();
		cancel(id);
		handleEvent({ action: 'open', kind });
	};
	shown.set(id, notification);
	handleEvent({ action: 'delivered', kind });
}

// One long timer would overflow after 24 days, and would stand still during sleep.
function watchClock() {
	clearTimeout(timer);
	const next = Math.min(...[...armed.values()].map(({ fireAt }) => fireAt));
	if (armed.size) timer = setTimeout(showDue, Math.min(next - Date.now(), MINUTE_MS));
}

function showDue() {
	const now = Date.now();
	const due = [...armed].filter(([, { fireAt }]) => fireAt <= now);
	due.forEach(([id]) => armed.delete(id));
	watchClock();
	// What came due while the computer slept may be too old to be of use.
	for (const [id, reminder] of due) if (now - reminder.fireAt < MISSED_AFTER_MS) show(id, reminder);
}

export const capabilities = { worksWhenClosed: false, opensSettings: false };

export const permission = async () => ({ status: status(), isExact: true });

export const requestPermission = async () =>
	STATUSES[await Notification.requestPermission()] ?? 'denied';

export async function setLabels() {}

export async function schedule(id, fireAt, title, body, { kind = 'dose' } = {}) {
	if (status() !== 'granted' || fireAt <= Date.now()) return false;
	armed.set(id, { fireAt, title, body, kind });
	watchClock();
	return true;
}

export async function cancel(id) {
	armed.delete(id);
	shown.get(id)?.close();
	shown.delete(id);
}

export const heldIds = async () => [...armed.keys(), ...shown.keys()];

export async function cancelAll() {
	(await heldIds()).forEach(cancel);
}

export function onReminderEvent(handle) {
	handleEvent = handle;
}
