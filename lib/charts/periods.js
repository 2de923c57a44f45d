import { dayFromNumber, dayNumber, lengthOf, monthOf, monthRange, weekdayOf } from '../days';
import { groupInto } from '../lists';

/** The ranges on offer, in days. */
export const CHART_RANGES = [7, 30, 90, 365];

/** What one mark stands for in a range: a `day`, a `week` or a `month`. */
export function unitOf(range) {
	const length = lengthOf(range);
	if (length <= 100) return 'day';
	return length <= 550 ? 'week' : 'month';
}

function calendarPeriod(day, unit, firstWeekday) {
	if (unit === 'day') return { from: day, to: day };
	if (unit === 'month') return monthRange(monthOf(day));
	const first = dayNumber(day) - ((weekdayOf(day) - firstWeekday + 7) % 7);
	return { from: dayFromNumber(first), to: dayFromNumber(first + 6) };
}

/** The day, week or month (by `unitOf`) that holds `day`, cut to the range. */
export function periodAround(day, range, firstWeekday = 1) {
	const { from, to } = calendarPeriod(day, unitOf(range), firstWeekday);
	return { from: from < range.from ? range.from : from, to: to > range.to ? range.to : to };
}

export const meanOf = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/**
 * Daily `{ day, value }` points, oldest first, as one point for each period of `unitOf(range)`:
 * `{ day, lastDay, value, highest, count }`, where `value` is the mean. Empty periods stay gaps.
 */
export function aggregate(points, range, firstWeekday) {
	let period;
	const periods = groupInto(points, ({ day }) => {
		if (!period || day > period.to) period = periodAround(day, range, firstWeekday);
		return period;
	});
	return [...periods].map(([{ from, to }, members]) => {
		const values = members.map(({ value }) => value);
		return {
			day: from,
			lastDay: to,
			value: meanOf(values),
			highest: Math.max(...values),
			count: values.length,
		};
	});
}
