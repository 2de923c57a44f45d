import {
	correctedInstant,
	dayAndTime,
	dayOf,
	HOUR_MS,
	instantAt,
	localDate,
	timeOf,
} from '@/lib/days';

export const MISSED_AFTER_MS = 12 * HOUR_MS;

export const isScheduled = (dose) => Boolean(dose.scheduledAt);

export const dueTime = (dose) => Date.parse(dose.scheduledAt);

export const slotOf = (dose) => dose.slot ?? timeOf(dose.scheduledAt);

/** The `{ day, slot }` of the plan that a scheduled dose fills, even if it was moved. */
export const placeOf = (dose) => dose.movedFrom ?? { day: dose.day, slot: slotOf(dose) };

/** Taken, skipped, or confirmed as missed. */
export const isAnswered = ({ status, actedAt }) =>
	status === 'missed' ? Boolean(actedAt) : status !== 'pending';

/** Pending, and not yet due. */
export const isAhead = (dose, now) => dose.status === 'pending' && dueTime(dose) > now;

/** Moved to a time that is still to come. */
export const isRebooked = (dose, now) => Boolean(dose.movedFrom) && isAhead(dose, now);

/** The day that a dose was taken, or its own day if it was not. */
export const realDayOf = (dose) => dose.takenOn ?? dose.day;

const isPastAnswering = (dose, now) => now - dueTime(dose) >= MISSED_AFTER_MS;

/** A dose's status at `now`, whether or not the stored one has caught up. */
export const statusAt = (dose, now) =>
	dose.status === 'pending' && !dose.offered && isPastAnswering(dose, now) ? 'missed' : dose.status;

export const withStatusAt = (dose, now) => ({ ...dose, status: statusAt(dose, now) });

/** Whether a dose counts as missed at `now`, confirmed or not. */
export const isMissed = (dose, now) => isScheduled(dose) && statusAt(dose, now) === 'missed';

/** Missed only because nobody answered: it may well have been taken. */
export const isNotRecorded = (dose, now) => !isAnswered(dose) && isMissed(dose, now);

/** An offered dose that went unanswered is dropped once its day and its twelve hours are over. */
export const hasLapsed = (dose, now) =>
	Boolean(dose.offered) && !isAnswered(dose) && dose.day < dayOf(now) && isPastAnswering(dose, now);

export const takenAt = (dose) => dose.actedAt ?? dose.scheduledAt;

/** The `{ day, time }` of taking, by the clock of the place where it was taken if that is known. */
export const takenLocally = (dose) =>
	dose.takenTime ? { day: realDayOf(dose), time: dose.takenTime } : dayAndTime(takenAt(dose));

/** The milliseconds of taking that the form's `local` day and time stand for. `dose` is optional. */
export function takingInstant(dose, local) {
	if (dose?.status !== 'taken') return +localDate(local.day, local.time);
	const recorded = takenLocally(dose);
	const isSame = local.day === recorded.day && local.time === recorded.time;
	return isSame ? Date.parse(takenAt(dose)) : correctedInstant(local, recorded, takenAt(dose));
}

export const plannedLocally = (dose) => ({ day: dose.day, time: slotOf(dose) });

/** An unanswered dose, due at another day and time. */
export const pendingAt = (dose, { day, slot }) => ({
	...dose,
	day,
	slot,
	scheduledAt: instantAt(day, slot),
	status: 'pending',
});

/**
 * The dose with this answer, given at the instant `at`, when the clock showed `local`. `pending`
 * takes an answer back.
 */
export function withAnswer(dose, { status, at, local = dayAndTime(at), skipReason, site }) {
	const isTaken = status === 'taken';
	const actedOn = isTaken ? local.day : undefined;
	const day = isScheduled(dose) ? dose.day : actedOn;
	return {
		...dose,
		day,
		status,
		actedAt: status === 'pending' ? undefined : new Date(at).toISOString(),
		takenOn: actedOn === day ? undefined : actedOn,
		takenTime: isTaken ? local.time : undefined,
		skipReason: status === 'skipped' ? skipReason : undefined,
		site: isTaken ? site : undefined,
	};
}
