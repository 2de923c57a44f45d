import { dayAndTime, dayOf, daysBetween, instantAt, timeOf } from '../days';
import { capitalised } from '../format';
import { sortedBy } from '../lists';

export const hasPassed = ({ at }, now) => Date.parse(at) < now;

export const isAhead = (appointment, now) =>
	appointment.status === 'upcoming' && !hasPassed(appointment, now);

export const needsOutcome = (appointment, now) =>
	appointment.status === 'upcoming' && hasPassed(appointment, now);

/** Those still ahead, soonest first. */
export const comingAppointments = (appointments, now) =>
	sortedBy(
		appointments.filter((appointment) => isAhead(appointment, now)),
		({ at }) => at,
	);

/** The one that Today shows. It stays for the rest of its day, unless another is to come that day. */
export function currentAppointment(appointments, now) {
	const isToday = ({ at }) => dayOf(at) === dayOf(now);
	const [next] = comingAppointments(appointments, now);
	if (next && isToday(next)) return next;
	const begun = appointments.filter((one) => needsOutcome(one, now) && isToday(one));
	return sortedBy(begun, ({ at }) => at).at(-1) ?? next;
}

export function appointmentSections(appointments, now) {
	const others = appointments.filter((appointment) => !isAhead(appointment, now));
	return [
		{ name: 'ahead', records: comingAppointments(appointments, now) },
		{ name: 'behind', records: sortedBy(others, ({ at }) => at, { descending: true }) },
	];
}

/** Its `{ day, time }`. An open one is read by the clock here; a closed one keeps what is stored. */
export const dayAndTimeOf = ({ at, day, time, status }) =>
	status === 'upcoming' ? dayAndTime(at) : { day, time: time ?? timeOf(at) };

/** The `{ at, day, time }` to store for a chosen day and time: the old ones, if neither was changed. */
export function scheduleOf({ day, time }, stored) {
	const shown = stored && dayAndTimeOf(stored);
	if (shown?.day === day && shown.time === time)
		return { at: stored.at, day: stored.day, time: stored.time };
	return { at: instantAt(day, time), day, time };
}

/** Noting how a past appointment went closes it. */
export const settledStatus = (appointment, now) =>
	needsOutcome(appointment, now) && appointment.outcomeNote ? 'done' : appointment.status;

export function whenText(appointment, format) {
	const { day, time } = dayAndTimeOf(appointment);
	return `${format.day(day)}, ${format.time(time)}`;
}

const NEAR_DAYS = ['common.today', 'common.tomorrow'];
const DAYS_WITHOUT_YEAR = 180;

/** When one is, from today on, the way that a person would say it. */
export function nearWhenText(appointment, today, { t, format }) {
	const { day, time } = dayAndTimeOf(appointment);
	const daysAway = daysBetween(today, day);
	const written = daysAway < DAYS_WITHOUT_YEAR ? format.longDay(day) : format.fullDay(day);
	const name = NEAR_DAYS[daysAway] ? t(NEAR_DAYS[daysAway]) : capitalised(written);
	return `${name}, ${format.time(time)}`;
}

const LEAD_TIMES = [0, 60, 180, 24 * 60, 7 * 24 * 60];
const LEAD_UNITS = { days: 24 * 60, hours: 60, minutes: 1 };

/** The lead times on offer in minutes, with one that a backup may have brought. */
export const leadTimes = (stored = 0) =>
	[...new Set([...LEAD_TIMES, stored])].sort((a, b) => a - b);

export function leadTimeText(minutes, t) {
	if (minutes === 0) return t('care.lead.none');
	const [unit, length] = Object.entries(LEAD_UNITS).find(([, size]) => minutes % size === 0);
	return t(`care.lead.${unit}`, { count: minutes / length });
}
