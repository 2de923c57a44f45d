import { sortedBy } from '../lists';
import { AHEAD_MS } from '../medicines/reconcile';
import { appointmentReminders, doseReminders, journalReminders } from './wanted';

/** iOS drops what is over 64 without a word, and Android's documented limit is 50. */
export const REMINDER_LIMIT = 48;
const APPOINTMENTS_KEPT_ROOM_FOR = 6;

const inTimeOrder = (reminders) => sortedBy(reminders, ({ fireAt }) => fireAt);

/** The snoozes, and the reminder for each medicine's next dose. */
function essentialReminders(doseTimes) {
	const covered = new Set();
	return doseTimes.filter(({ doses, isSnoozed }) => {
		if (isSnoozed) return true;
		const before = covered.size;
		doses.forEach(({ medicineId }) => covered.add(medicineId));
		return covered.size > before;
	});
}

/**
 * The last dose reminder before some dose goes without one: because the limit left it out, or
 * because only each medicine's next dose exists beyond the days that are generated.
 */
function lastOfUnbrokenRun(doseTimes, chosen, now) {
	const planned = doseTimes.filter(({ isSnoozed }) => !isSnoozed);
	const firstBreak = planned.findIndex(
		(reminder) => !chosen.has(reminder) || reminder.fireAt >= now + AHEAD_MS,
	);
	return firstBreak === -1 ? planned.at(-1) : planned[Math.max(firstBreak - 1, 0)];
}

/**
 * Decides what the device should hold at `now` (milliseconds).
 * `records` is `{ medicines, doses, snoozes, appointments, doctors, journalTime, journalEntries }`.
 * - `upcoming`: what to arm, in time order. Those marked `asksToOpen` may be a medicine's last.
 * - `dueIds`: reminders whose time has come, to be left as they are.
 * - `reach`: the time up to which no dose lacks a reminder, or null if there are none.
 */
export function planReminders(records, now) {
	const wanted = inTimeOrder([
		...doseReminders(records, now),
		...appointmentReminders(records, now),
		...journalReminders(records, now),
	]);
	const future = wanted.filter(({ fireAt }) => fireAt > now);
	const ofKind = (kind) => future.filter((reminder) => reminder.kind === kind);
	const doseTimes = ofKind('dose');

	const byPriority = new Set([
		...essentialReminders(doseTimes),
		...ofKind('appointment').slice(0, APPOINTMENTS_KEPT_ROOM_FOR),
		...future,
	]);
	const chosen = new Set([...byPriority].slice(0, REMINDER_LIMIT));
	const last = lastOfUnbrokenRun(doseTimes, chosen, now);
	const asksToOpen = ({ kind, fireAt }) => kind === 'dose' && fireAt >= last?.fireAt;

	return {
		upcoming: future
			.filter((reminder) => chosen.has(reminder))
			.map((reminder) => ({ ...reminder, asksToOpen: asksToOpen(reminder) })),
		dueIds: wanted.filter(({ fireAt }) => fireAt <= now).map(({ id }) => id),
		reach: last?.fireAt ?? null,
	};
}
