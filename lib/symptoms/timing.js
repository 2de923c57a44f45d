// When a log starts and ends: the form's quick choices, and "still going".
import {
	correctedInstant,
	dayAndTime,
	dayOf,
	HOUR_MS,
	instantAt,
	localDate,
	MINUTE_MS,
	shiftDay,
	timeOf,
} from '../days';
import { lastDayOf, logDays } from './days';

const MORNING = '08:00';

export const QUICK_DURATIONS = [15, 60, 180];
export const UNIT_MINUTES = { minutes: 1, hours: 60, days: 24 * 60 };

/** The starts that take one tap, as `{ choice, day, time }`. None is in the future. */
export function quickStarts(now) {
	const { day, time } = dayAndTime(now);
	return [
		{ choice: 'now', day, time },
		{ choice: 'hourAgo', ...dayAndTime(now - HOUR_MS) },
		time > MORNING && { choice: 'morning', day, time: MORNING },
		{ choice: 'yesterday', day: shiftDay(day, -1), time },
	].filter(Boolean);
}

export const startTime = (log) => log.time ?? timeOf(log.startedAt);

/** The form's `start` for a stored log. */
export const startOf = (log) => ({ choice: 'exact', day: log.day, time: startTime(log) });

export function isSameStart(start, log) {
	const stored = log && startOf(log);
	return start.choice !== 'now' && start.day === stored?.day && start.time === stored.time;
}

/** The milliseconds that the form's `start` stands for, over the `stored` log if there is one. */
export function startInstant(start, stored, now) {
	if (start.choice === 'now') return now;
	if (isSameStart(start, stored)) return Date.parse(stored.startedAt);
	return start.choice === 'exact' && stored?.time
		? correctedInstant(start, stored, stored.startedAt)
		: +localDate(start.day, start.time);
}

/** The form's `duration` for a log, in the largest unit that keeps it whole. */
export function durationOf({ ongoing, durationMin } = {}) {
	const blank = { choice: null, amount: '', unit: 'hours' };
	if (ongoing) return { ...blank, choice: 'ongoing' };
	if (durationMin == null) return blank;
	if (QUICK_DURATIONS.includes(durationMin)) return { ...blank, choice: durationMin };
	const unit = ['days', 'hours', 'minutes'].find((one) => durationMin % UNIT_MINUTES[one] === 0);
	return { choice: 'other', amount: String(durationMin / UNIT_MINUTES[unit]), unit };
}

const coveringThrough = (day, lastDay) => ({ day, lastDay: lastDay > day ? lastDay : undefined });

/**
 * A log's `startedAt`, `day`, `time`, `lastDay`, `durationMin` and `ongoing`. `duration` is minutes,
 * `'ongoing'` or undefined. What an edit leaves alone stays as `stored`, even in another zone.
 */
export function timingOf({ start, duration }, stored, now) {
	const ongoing = duration === 'ongoing' || undefined;
	const durationMin = ongoing ? undefined : duration;
	const keepsStart = isSameStart(start, stored);
	const startedAt = new Date(startInstant(start, stored, now)).toISOString();
	const { day, time } = start.choice === 'now' ? dayAndTime(now) : start;
	// The days that it covers follow the clock that its start was read by.
	const days = logDays({ startedAt: instantAt(day, time), durationMin });

	const keepsDuration =
		stored &&
		Boolean(stored.ongoing) === Boolean(ongoing) &&
		(stored.durationMin ?? undefined) === durationMin;
	let { lastDay } = days;
	if (keepsDuration && (keepsStart || durationMin === undefined))
		lastDay = ongoing ? lastDayOf(stored) : stored.lastDay;
	else if (ongoing) lastDay = dayOf(now);
	// Clearing "still going" ends the log, which keeps the days that were confirmed.
	else if (stored?.ongoing && durationMin === undefined) lastDay = stored.lastDay;
	return {
		startedAt,
		time: keepsStart ? stored.time : time,
		durationMin,
		ongoing,
		...coveringThrough(day, lastDay),
	};
}

export const isConfirmedOn = (log, day) => lastDayOf(log) >= day;

/** An ongoing log that is confirmed to be going on still, on `today`. */
export const confirmedLog = (log, today) =>
	isConfirmedOn(log, today) ? log : { ...log, lastDay: today };

/** An ongoing log, ended. Unless it was confirmed today, the hour of its end is not known. */
export function endedLog(log, now) {
	const minutes = Math.max(0, Math.floor((now - Date.parse(log.startedAt)) / MINUTE_MS));
	const durationMin = isConfirmedOn(log, dayOf(now)) ? minutes : undefined;
	return { ...log, ongoing: undefined, durationMin };
}
