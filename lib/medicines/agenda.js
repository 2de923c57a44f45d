// What Today says about each dose. At most one dose of a medicine is ever due or overdue.
import { DAY_MS, dayOf, daysBetween, HOUR_MS, shiftDay } from '@/lib/days';
import { groupInto, sortedBy } from '@/lib/lists';
import { byName } from '@/lib/records';
import { dueTime, isAnswered, isMissed, isScheduled, placeOf, slotOf, takenAt } from './doseStatus';
import {
	daysApart,
	endsBefore,
	isAsNeeded,
	isSpacedOut,
	nearestStep,
	stepOn,
	stepsOf,
} from './steps';

const DUE_EARLY_MS = HOUR_MS;
export const RECENT_DAYS = 31;
const SITES_SHOWN = 3;
const AS_NEEDED_SITE_DAYS = 366;

/** How many days back a medicine's overdue dose, last one taken or last sites may lie. */
function reachOf(medicine, today) {
	if (!medicine.active) return 0;
	const isInjection = medicine.form === 'injection';
	if (isInjection && isAsNeeded(stepOn(medicine, today))) return AS_NEEDED_SITE_DAYS;
	const intervals = isInjection ? SITES_SHOWN : 1;
	const reaches = stepsOf(medicine).map((step, index, steps) => {
		if (!isSpacedOut(step) || step.startDate > today) return 0;
		const reach = intervals * daysApart(step);
		const daysOver = endsBefore(step, today) ? daysBetween(step.endDate, today) : 0;
		// Its last dose stays the latest for as long as the next step has not begun.
		if (steps[index + 1]?.startDate > today) return reach + daysOver;
		return daysOver <= reach ? reach : 0;
	});
	return Math.max(...reaches);
}

/** Those of `medicines` whose latest doses may be older than the recent days. */
export const reachingBack = (medicines, today) =>
	medicines.filter((medicine) => reachOf(medicine, today) > 0);

/** The first day whose doses Today can need. */
export const lookBackFrom = (medicines, today) =>
	shiftDay(
		today,
		-RECENT_DAYS - Math.max(0, ...medicines.map((medicine) => reachOf(medicine, today))),
	);

const canWait = (medicine, dose) =>
	medicine.active && !isAnswered(dose) && isSpacedOut(nearestStep(medicine, placeOf(dose).day));

/** A spaced-out dose can be moved until the day of the next among the medicine's `doses`. */
export const canBeMoved = (medicine, dose, doses, today) =>
	canWait(medicine, dose) && !doses.some(({ day }) => day > dose.day && day <= today);

export const isToTakeNow = ({ phase }) => phase === 'due' || phase === 'overdue';

/** An unanswered dose's phase, or null if Today does not show it. */
function phaseOf(medicine, [previous, dose, next], now, today) {
	const at = dueTime(dose);
	if (at > now) {
		const isNearer = !previous || now >= (dueTime(previous) + at) / 2;
		if (isNearer && at - now <= DUE_EARLY_MS) return 'due';
		return dose.day <= today ? 'later' : null;
	}

	const step = nearestStep(medicine, placeOf(dose).day);
	const nextAt = next ? dueTime(next) : at + daysApart(step) * DAY_MS;
	const isOvertaken = Boolean(next) && isAnswered(next);
	const isStale = isOvertaken || now >= (at + nextAt) / 2 || dose.offered || !medicine.active;
	if (!isMissed(dose, now)) return isStale ? 'question' : 'due';
	if (canWait(medicine, dose) && now < nextAt && !isOvertaken)
		return isStale ? 'question' : 'overdue';
	return dose.day === today ? 'question' : null;
}

/** A medicine's taken doses, latest first. */
export const takenDoses = (doses) =>
	sortedBy(
		doses.filter((dose) => dose.status === 'taken'),
		takenAt,
		{ descending: true },
	);

/** The latest of `taken` that have a site. */
export const lastSites = (taken) => taken.filter((dose) => dose.site).slice(0, SITES_SHOWN);

export const countInLastDay = (taken, now) =>
	taken.filter((dose) => now - Date.parse(takenAt(dose)) < DAY_MS).length;

/**
 * Today's `{ dose, medicine, phase, taken, isMovable }` entries in order of time. `phase` is `due`,
 * `overdue`, `question`, `later` or `answered`, and `taken` is the medicine's `takenDoses`. `held`
 * maps a dose that was just answered to the phase that it had, so that its row stays where it is.
 */
export function agendaOf(medicines, doses, now, held = new Map()) {
	const today = dayOf(now);
	const byMedicine = groupInto(doses, (dose) => dose.medicineId);
	const tomorrow = shiftDay(today, 1);
	const entries = [];
	for (const medicine of byName(medicines)) {
		const own = byMedicine.get(medicine.id) ?? [];
		const taken = takenDoses(own);
		const scheduled = sortedBy(own.filter(isScheduled), (dose) => dose.scheduledAt);
		scheduled.forEach((dose, index) => {
			if (dose.day > tomorrow) return;
			const phase = isAnswered(dose)
				? (held.get(dose.id) ?? (dose.day === today && 'answered'))
				: phaseOf(medicine, [scheduled[index - 1], dose, scheduled[index + 1]], now, today);
			if (!phase) return;
			const isMovable = canBeMoved(medicine, dose, scheduled, today);
			entries.push({ dose, medicine, phase, taken, isMovable });
		});
	}
	return sortedBy(entries, ({ dose }) => dose.day + slotOf(dose));
}

/** Entries as `{ id, day, slot, phase, entries }` groups, each of which one tap can answer. */
const groupByTime = (entries) =>
	[...groupInto(entries, ({ dose, phase }) => `${dose.day} ${slotOf(dose)} ${phase}`)].map(
		([id, group]) => {
			const [{ dose, phase }] = group;
			return { id, day: dose.day, slot: slotOf(dose), phase, entries: group };
		},
	);

// With this few doses, folding any away would save no room.
const FEW_DOSES = 3;

/** The groups that Today shows at once, and those that it folds away as later or as answered. */
export function arrangeAgenda(entries) {
	const groups = groupByTime(entries);
	if (entries.length <= FEW_DOSES) return { shown: groups, later: [], answered: [] };
	const [later, answered] = ['later', 'answered'].map((phase) =>
		groups.filter((group) => group.phase === phase),
	);
	const shown = groups.filter((group) => !later.includes(group) && !answered.includes(group));
	return shown.length
		? { shown, later, answered }
		: { shown: later.slice(0, 1), later: later.slice(1), answered };
}
