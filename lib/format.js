import { dayNumber, DAY_MS, dayOf, shiftDay, timeOf } from './days';

const A_SUNDAY = dayNumber('2023-01-01');

/** Dates, clock times and numbers as a language and region write them. */
export function createFormat({ locale, uses24HourClock, firstWeekday }) {
	// Making an Intl formatter is slow, so each is made on first use. Days and clock times are
	// formatted as UTC, which keeps them the same in every zone.
	function dateWriter(options) {
		let formatter;
		return (milliseconds) =>
			(formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' })).format(
				milliseconds,
			);
	}
	function dayWriter(options) {
		const write = dateWriter(options);
		return (day) => write(dayNumber(day) * DAY_MS);
	}
	function monthWriter(options) {
		const write = dayWriter(options);
		return (month) => write(`${month}-01`);
	}
	function weekdayWriter(weekday) {
		const write = dateWriter({ weekday });
		return (index) => write((A_SUNDAY + index) * DAY_MS);
	}

	const numberFormatters = {};
	/** With `digits`, exactly that many decimals; without, as many as it has. */
	function number(value, digits) {
		numberFormatters[digits] ??= new Intl.NumberFormat(locale, {
			minimumFractionDigits: digits ?? 0,
			maximumFractionDigits: digits ?? 10,
		});
		return numberFormatters[digits].format(value);
	}

	const write12Hour = dateWriter({ hour: 'numeric', minute: '2-digit', hour12: true });
	const time = (clock) =>
		uses24HourClock ? clock : write12Hour(Date.UTC(2023, 0, 1, ...clock.split(':')));
	const day = dayWriter({ day: 'numeric', month: 'short', year: 'numeric' });
	const decimalMark = () => number(1.5)[1];

	return {
		locale,
		uses24HourClock,
		firstWeekday,
		/** The weekdays, 0 for Sunday, in the order that a week is shown. */
		weekdays: Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7),
		/** 6 Jan 2027 */
		day,
		/** 6 Jan */
		shortDay: dayWriter({ day: 'numeric', month: 'short' }),
		/** Wednesday 6 January */
		longDay: dayWriter({ weekday: 'long', day: 'numeric', month: 'long' }),
		/** Wednesday 6 January 2027 */
		fullDay: dayWriter({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
		/** January 2027 */
		month: monthWriter({ month: 'long', year: 'numeric' }),
		/** Jan */
		shortMonth: monthWriter({ month: 'short' }),
		weekday: weekdayWriter('long'),
		shortWeekday: weekdayWriter('short'),
		narrowWeekday: weekdayWriter('narrow'),
		/** An `HH:mm` clock time. */
		time,
		/** The clock time of an instant, here. */
		timeAt: (instant) => time(timeOf(instant)),
		dayAndTime: (instant) => `${day(dayOf(instant))}, ${time(timeOf(instant))}`,
		number,
		decimalMark,
		/** A stored number as a field's starting text. */
		typed: (value) =>
			value == null
				? ''
				: value
						.toLocaleString('en', { useGrouping: false, maximumFractionDigits: 20 })
						.replace('.', decimalMark()),
	};
}

/** "Today", "Yesterday", or the date as `write` gives it. */
export function dayText(day, today, { t, format }, write = format.day) {
	if (day === today) return t('common.today');
	return day === shiftDay(today, -1) ? t('common.yesterday') : write(day);
}

/** French and Italian write weekdays and months in lower case, which looks wrong in a heading. */
export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);
