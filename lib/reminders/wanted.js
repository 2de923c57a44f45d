// Everything that deserves a reminder, before any limit. One whose time has passed is still
// wanted while it is relevant: it may be on show, or be an inexact alarm that is yet to ring.
import { dayOf, eachDay, HOUR_MS, localDate, MINUTE_MS, shiftDay } from '../days';
import { groupInto, indexById } from '../lists';
import { isAnswered, MISSED_AFTER_MS } from '../medicines/doseStatus';

const JOURNAL_DAYS_AHEAD = 14;
const APPOINTMENT_SHOWN_FOR_MS = HOUR_MS;

// The time is part of the id, so that a reminder that moves never leaves its old alarm behind.
const reminder = (kind, subject, fireAt, details) => ({
	id: `${kind}-${subject}-${fireAt}`,
	kind,
	fireAt,
	...details,
});

export const isReminded = ({ active, remindersOn }) => active && remindersOn;

/** Those of `snoozes` (a dose's `scheduledAt` → when to remind again) that still matter. */
export const currentSnoozes = (snoozes, now) =>
	Object.fromEntries(
		Object.entries(snoozes ?? {}).filter(([, until]) => until > now - MISSED_AFTER_MS),
	);

/** The first day whose doses can have a reminder. */
export const firstRemindedDay = (snoozes, now) =>
	shiftDay(dayOf(Math.min(now, ...Object.keys(currentSnoozes(snoozes, now)).map(Date.parse))), -1);

/** One for each time at which doses are waiting, whatever their medicines. */
export function doseReminders({ medicines, doses, snoozes }, now) {
	const reminded = indexById(medicines.filter(isReminded));
	const snoozedUntil = currentSnoozes(snoozes, now);
	const waiting = doses.filter(
		(dose) =>
			reminded.has(dose.medicineId) &&
			(snoozedUntil[dose.scheduledAt] ? !isAnswered(dose) : dose.status === 'pending'),
	);
	return [...groupInto(waiting, (dose) => dose.scheduledAt)].map(([at, group]) =>
		reminder('dose', at, snoozedUntil[at] ?? Date.parse(at), {
			at,
			isSnoozed: at in snoozedUntil,
			doses: group.map((dose) => ({ ...dose, name: reminded.get(dose.medicineId).name })),
		}),
	);
}

export function appointmentReminders({ appointments, doctors }, now) {
	const earliest = new Date(now - APPOINTMENT_SHOWN_FOR_MS).toISOString();
	return appointments
		.filter(({ status, at }) => status === 'upcoming' && at > earliest)
		.map(({ id, at, reminderMin, doctorId, place }) =>
			reminder('appointment', id, Date.parse(at) - reminderMin * MINUTE_MS, {
				at,
				place,
				doctor: doctors.find((doctor) => doctor.id === doctorId)?.name,
			}),
		);
}

export function journalReminders({ journalTime, journalEntries }, now) {
	if (!journalTime) return [];
	const today = dayOf(now);
	const written = new Set(journalEntries.map(({ day }) => day));
	return eachDay({ from: today, to: shiftDay(today, JOURNAL_DAYS_AHEAD - 1) })
		.filter((day) => !written.has(day))
		.map((day) => reminder('journal', day, localDate(day, journalTime).getTime()));
}
