// `wording` is `{ t, format, today }`.
import { dayOf, daysBetween, timeOf } from '@/lib/days';
import { joined } from '@/lib/records';
import { isNotRecorded, isScheduled, slotOf, statusAt, takenAt, takenLocally } from './doseStatus';
import { isAsNeeded, nearestStep } from './steps';

const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** "yesterday at 22:00", or a date where the day has no name. */
export function whenText(day, time, { t, format, today }) {
	const near = NEAR_DAYS[daysBetween(today, day)];
	const date = day.slice(0, 4) === today.slice(0, 4) ? format.shortDay(day) : format.day(day);
	return t(`doses.when.${near ?? 'dated'}`, { date, time: format.time(time) });
}

const instantText = (instant, wording) => whenText(dayOf(instant), timeOf(instant), wording);

/** By its date, for a message that may still be on show tomorrow. */
export const datedText = ({ day, slot }, { t, format }) =>
	t('doses.when.dated', { date: format.day(day), time: format.time(slot) });

export const dueText = (dose, wording) => whenText(dose.day, slotOf(dose), wording);

/** "Baclofen 10 mg" */
export const doseTitle = (medicine, amount) => [medicine.name, amount].filter(Boolean).join(' ');

/** The clock time that a dose is listed under. */
export const listedTime = (dose) => (isScheduled(dose) ? slotOf(dose) : takenLocally(dose).time);

/** A dose's status at `now`, with `notRecorded` told apart from `missed`. */
export const shownStatus = (dose, now) =>
	isNotRecorded(dose, now) ? 'notRecorded' : statusAt(dose, now);

export const lastTakenText = ([last], wording) =>
	last
		? wording.t('doses.lastTaken', { when: instantText(takenAt(last), wording) })
		: wording.t('doses.noneTaken');

/** Each has its day, since an injection without a site may have come after it. */
export function lastSitesText(doses, { t, format }) {
	const site = (dose) =>
		joined(t(`doses.sites.${dose.site}`), format.shortDay(takenLocally(dose).day));
	return t('doses.lastSites', { sites: doses.map(site).join('\n') });
}

/** "6 taken · 2 skipped · 2 missed" over "(1 not recorded)". A brief one leaves out the zeros. */
export function countsText(counts, { t }, { isBrief = false } = {}) {
	const counted = (status) => t(`doses.counts.${status}`, { count: counts[status] });
	const text = ['taken', 'skipped', 'missed']
		.filter((status) => !isBrief || counts[status])
		.map(counted)
		.join(' · ');
	return counts.notRecorded ? `${text}\n(${counted('notRecorded')})` : text;
}

export const percentText = ({ percent }, { t }) =>
	percent === null ? '—' : t('medicines.percent', { percent });

function rhythmText({ scheduleType, weekdays, intervalDays, intervalMonths }, { t, format }) {
	if (scheduleType === 'weekdays') {
		const chosen = format.weekdays.filter((weekday) => weekdays.includes(weekday));
		return chosen.map(format.shortWeekday).join(', ');
	}
	if (scheduleType === 'daily') return t('medicines.schedules.daily');
	return intervalMonths
		? t('medicines.everyMonths', { count: intervalMonths })
		: t('medicines.everyDays', { count: intervalDays ?? 0 });
}

/** "Every day · 08:00, 20:00" */
export function scheduleText(step, wording) {
	const { t, format } = wording;
	if (isAsNeeded(step)) return t('medicines.schedules.asNeeded');
	const rhythm = rhythmText(step, wording);
	return [
		step.fromLastDose ? t('medicines.countedFromLast', { rhythm }) : rhythm,
		step.times.map(format.time).join(', '),
	].join(' · ');
}

export const datesText = ({ startDate, endDate }, { t, format }) =>
	endDate
		? `${format.day(startDate)} – ${format.day(endDate)}`
		: t('medicines.from', { date: format.day(startDate) });

/** How a medicine that is no longer in use came to its end. */
export function endText(medicine, { t, format, today }) {
	const { active, stoppedOn } = medicine;
	const { endDate } = nearestStep(medicine, today);
	if (active) return t('medicines.endedOn', { date: format.day(endDate) });
	return stoppedOn
		? t('medicines.stoppedOn', { date: format.day(stoppedOn) })
		: t('medicines.isStopped');
}
