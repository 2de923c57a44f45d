// Which days symptom logs cover, and what each logged day held.
import { dayFromNumber, dayNumber, dayOf, MINUTE_MS } from '../days';
import { sortedBy } from '../lists';

/** A day at this severity or more counts as a bad one. */
export const HIGH_SEVERITY = 5;

/**
 * A log's `{ day, lastDay }` in the device's zone. `lastDay` is undefined when it is `day`.
 * A log that ends on the stroke of midnight does not touch the next day.
 */
export function logDays({ startedAt, durationMin }) {
	const day = dayOf(startedAt);
	const lastDay = durationMin ? dayOf(Date.parse(startedAt) + durationMin * MINUTE_MS - 1) : day;
	return { day, lastDay: lastDay > day ? lastDay : undefined };
}

/** The last day that a log counts for. One that is still going counts as far as it was confirmed. */
export const lastDayOf = (log) => log.lastDay ?? log.day;

export const touches = (log, { from, to }) => log.day <= to && lastDayOf(log) >= from;

/**
 * The logged days of a range (either end optional), oldest first: those with a symptom log or a
 * "No symptoms" mark. Each is `{ day, maxima, triggerIds }`: a Map from symptom type to its highest
 * severity, and a Set. A log's severity counts on every day that it covers, and so do its triggers.
 */
export function loggedDays({ logs, clearDays }, { from = '', to = '9999' } = {}) {
	const days = new Map();
	function note(day, triggerIds) {
		if (!days.has(day)) days.set(day, { day, maxima: new Map(), triggerIds: new Set() });
		const entry = days.get(day);
		for (const id of triggerIds) entry.triggerIds.add(id);
		return entry;
	}
	function noteLog(day, { symptomTypeId, severity, triggerIds }) {
		const { maxima } = note(day, triggerIds);
		maxima.set(symptomTypeId, Math.max(severity, maxima.get(symptomTypeId) ?? 0));
	}

	for (const log of logs) {
		if (!touches(log, { from, to })) continue;
		if (!log.lastDay) {
			noteLog(log.day, log);
			continue;
		}
		const last = dayNumber(log.lastDay < to ? log.lastDay : to);
		for (let number = dayNumber(log.day > from ? log.day : from); number <= last; number++) {
			noteLog(dayFromNumber(number), log);
		}
	}
	for (const mark of clearDays) if (touches(mark, { from, to })) note(mark.day, mark.triggerIds);
	return sortedBy([...days.values()], ({ day }) => day);
}

/** One symptom's `{ day, value }` on each logged day: its highest severity, or 0 without it. */
export const severityPoints = (days, symptomTypeId) =>
	days.map(({ day, maxima }) => ({ day, value: maxima.get(symptomTypeId) ?? 0 }));

/** The logs that cover `day`, in the order that they started. */
export const logsOn = (logs, day) =>
	sortedBy(
		logs.filter((log) => touches(log, { from: day, to: day })),
		({ startedAt }) => startedAt,
	);

/** Symptom type → the log of it that started last. */
export function latestLogs(logs) {
	const latest = new Map();
	for (const log of logs) {
		const other = latest.get(log.symptomTypeId);
		if (!other || log.startedAt > other.startedAt) latest.set(log.symptomTypeId, log);
	}
	return latest;
}
