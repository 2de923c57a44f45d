import { daysBetween, shiftDay, shiftDayByMonths, weekdayOf } from '@/lib/days';
import { sortedBy } from '@/lib/lists';
import { dueTime, isAhead, placeOf, realDayOf } from './doseStatus';
import { anchorOf, daysApart, endsBefore, isAsNeeded, isInterval, stepsOf } from './steps';

export const afterIntervals = ({ intervalDays, intervalMonths }, day, count) =>
	intervalMonths
		? shiftDayByMonths(day, count * intervalMonths)
		: shiftDay(day, count * intervalDays);

function* calendarDays(step, from) {
	for (let day = from; ; day = shiftDay(day, 1)) {
		if (step.scheduleType === 'daily' || step.weekdays.includes(weekdayOf(day))) yield day;
	}
}

// Each is counted from the anchor, so that the 31st comes back after a short month.
function* daysFromAnchor(step, from) {
	const longest = step.intervalMonths ? 31 * step.intervalMonths : step.intervalDays;
	const passed = Math.max(0, Math.floor(daysBetween(anchorOf(step), from) / longest));
	for (let count = passed; ; count++) yield afterIntervals(step, anchorOf(step), count);
}

/** Whether a dose has slipped to within half an interval of the `next` step's first. */
const crowds = (day, step, next) =>
	isInterval(next) &&
	!next.anchorDate &&
	daysBetween(day, next.startDate) < Math.min(daysApart(step), daysApart(next)) / 2;

function* daysFromLastDose(step, next, doses, now) {
	const own = sortedBy(
		doses.filter(
			(dose) => placeOf(dose).day >= anchorOf(step) && !endsBefore(step, placeOf(dose).day),
		),
		dueTime,
	);
	const fixed = own.slice(
		0,
		own.findLastIndex((dose) => dose.movedFrom || !isAhead(dose, now)) + 1,
	);
	const last = fixed.at(-1);
	yield* last ? new Set(fixed.map((dose) => placeOf(dose).day)) : [anchorOf(step)];

	let day = last ? realDayOf(last) : anchorOf(step);
	for (;;) {
		day = afterIntervals(step, day, 1);
		if (crowds(day, step, next)) return;
		if (!last || day > last.day) yield day;
	}
}

/** A step's dose days, beyond its end. An imported step that lacks what it needs has none. */
function daysOf(step, next, from, doses, now) {
	if (isAsNeeded(step) || !step.times.length) return [];
	if (step.scheduleType === 'weekdays' && !step.weekdays.length) return [];
	if (!isInterval(step)) return calendarDays(step, from);
	if (!step.intervalDays && !step.intervalMonths) return [];
	return step.fromLastDose ? daysFromLastDose(step, next, doses, now) : daysFromAnchor(step, from);
}

/**
 * The plan's `{ day, slot, step }` places from a day on, in order and perhaps without end.
 * `doses` are the medicine's latest scheduled ones, for steps that count from the last dose.
 */
export function* planSlots(medicine, from, doses = [], now = 0) {
	const steps = stepsOf(medicine);
	for (const [index, step] of steps.entries()) {
		if (endsBefore(step, from)) continue;
		const first = from > step.startDate ? from : step.startDate;
		for (const day of daysOf(step, steps[index + 1], first, doses, now)) {
			if (endsBefore(step, day)) break;
			if (day >= first) for (const slot of step.times) yield { day, slot, step };
		}
	}
}

/** The plan's places on the days after a dose, as if it were the latest. */
export function* slotsAfter(medicine, dose) {
	for (const place of planSlots(medicine, shiftDay(dose.day, 1), [{ ...dose, status: 'missed' }]))
		if (place.day !== dose.movedFrom?.day) yield place;
}

/** The plan's clock times on one day. */
export function timesOn(medicine, day, doses, now) {
	const [first] = planSlots(medicine, day, doses, now);
	return first?.day === day ? first.step.times : [];
}

/** A function from a place in the plan to the dose that fills it. An answered dose comes first. */
export function slotFinder(doses) {
	const bySlot = new Map();
	const movedByDay = new Map();
	const rank = (dose) => (dose.status !== 'pending' ? 2 : dose.movedFrom ? 1 : 0);
	for (const dose of sortedBy(doses, rank)) {
		const { day, slot } = placeOf(dose);
		bySlot.set(day + slot, dose);
		if (!dose.movedFrom) continue;
		movedByDay.set(day, dose).set(dose.day, dose);
		bySlot.set(dose.day + dose.slot, dose);
	}
	// A moved dose stands for the only dose of its old day and of its new one, whatever the time.
	return ({ day, slot, step }) =>
		(step.times.length === 1 && movedByDay.get(day)) || bySlot.get(day + slot);
}
