// A day is a `yyyy-MM-dd` string, a month `yyyy-MM` and a clock time `HH:mm`. They compare as text.
import { addMonths } from 'date-fns/addMonths';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const pad = (number, width = 2) => String(number).padStart(width, '0');

/** The local day of an instant (a Date, ISO text or milliseconds). */
export function dayOf(instant) {
	const date = new Date(instant);
	return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

export const clockTime = (hour, minute) => `${pad(hour)}:${pad(minute)}`;

/** The local clock time of an instant. */
export function timeOf(instant) {
	const date = new Date(instant);
	return clockTime(date.getHours(), date.getMinutes());
}

export const dayAndTime = (instant) => ({ day: dayOf(instant), time: timeOf(instant) });

/** When the local clock shows this time on this day. A skipped time moves on; a repeated one is the first. */
export function localDate(day, time = '12:00') {
	return new Date(
		+day.slice(0, 4),
		day.slice(5, 7) - 1,
		+day.slice(8),
		+time.slice(0, 2),
		+time.slice(3),
	);
}

export const instantAt = (day, time) => localDate(day, time).toISOString();

/**
 * The milliseconds of a `{ day, time }` that corrects `recorded`, which is what the clock showed at
 * `instant`. It is read by that same clock, even from another zone.
 */
export function correctedInstant({ day, time }, recorded, instant) {
	const zoneShift = Math.floor(
		(new Date(instant) - localDate(recorded.day, recorded.time)) / MINUTE_MS,
	);
	return +localDate(day, time) + zoneShift * MINUTE_MS;
}

/** Days since 1970, for arithmetic that no clock change can touch. */
export const dayNumber = (day) =>
	Date.UTC(+day.slice(0, 4), day.slice(5, 7) - 1, +day.slice(8)) / DAY_MS;

export const dayFromNumber = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);

export const shiftDay = (day, count) => dayFromNumber(dayNumber(day) + count);

/** The same date some months on, or the last day of a shorter month. */
export const shiftDayByMonths = (day, count) => dayOf(addMonths(localDate(day), count));

export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);

/** How many days a range has, with both of its ends. */
export const lengthOf = ({ from, to }) => daysBetween(from, to) + 1;

/** 0 is Sunday. */
export const weekdayOf = (day) => new Date(dayNumber(day) * DAY_MS).getUTCDay();

export const monthOf = (day) => day.slice(0, 7);

export const shiftMonth = (month, count) => monthOf(shiftDayByMonths(`${month}-01`, count));

export const monthRange = (month) => ({
	from: `${month}-01`,
	to: shiftDay(`${shiftMonth(month, 1)}-01`, -1),
});

/** A period of `count` days: `today` and the days before it. Both ends are inclusive. */
export const lastDays = (count, today) => ({ from: shiftDay(today, 1 - count), to: today });

export function eachDay({ from, to }) {
	const first = dayNumber(from);
	return Array.from({ length: lengthOf({ from, to }) }, (_, index) => dayFromNumber(first + index));
}
