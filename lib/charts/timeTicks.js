import { lengthOf, monthOf, shiftDay, weekdayOf } from '../days';

// Finest first. `width` is the room that a label needs, in points at the usual text size.
const STEPS = [
	...[1, 2, 3].map((days) => ({ days, width: 36, longestRange: 7, label: 'weekday' })),
	...[2, 7, 14, 21].map((days) => ({ days, width: 54, longestRange: 62, label: 'date' })),
	{ months: 1, width: 54, longestRange: 120, label: 'date' },
	...[1, 2, 3, 4, 6].map((months) => ({ months, width: 40, longestRange: 1000, label: 'month' })),
	...[1, 2, 5, 10, 20, 50, 100].map((years) => ({ months: years * 12, width: 44, label: 'month' })),
];

const LABELS = {
	weekday: (day, format) => format.shortWeekday(weekdayOf(day)),
	date: (day, format) => format.shortDay(day),
	month: (day, format) =>
		day.slice(5, 7) === '01' ? day.slice(0, 4) : format.shortMonth(monthOf(day)),
};

const monthNumber = (day) => day.slice(0, 4) * 12 + (day.slice(5, 7) - 1);

function tickDays({ days, months }, { from, to }) {
	const ticks = [];
	if (days) {
		for (let day = from; day <= to; day = shiftDay(day, days)) ticks.push(day);
		return ticks;
	}
	const first = Math.ceil(monthNumber(from) / months) * months;
	for (let month = first; month <= monthNumber(to); month += months) {
		ticks.push(`${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}-01`);
	}
	return ticks.filter((day) => day >= from);
}

/** As many `{ day, label, width }` ticks as fit along `width` points without their labels touching. */
export function timeTicks(range, { width, textScale, format }) {
	const length = lengthOf(range);
	const fits = ({ days, months, width: needed, longestRange = Infinity }) =>
		length <= longestRange && ((days ?? months * 30) * width) / length >= needed * textScale;
	const step = STEPS.find(fits) ?? STEPS.at(-1);
	return tickDays(step, range).map((day) => ({
		day,
		label: LABELS[step.label](day, format),
		width: step.width * textScale,
	}));
}
