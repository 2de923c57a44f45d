import { dayOf, shiftDay } from '@/lib/days';
import { groupInto, indexById, sortedBy } from '@/lib/lists';
import { nameKey } from '@/lib/text';
import { agendaOf } from './agenda';
import { isMissed, isNotRecorded, isScheduled, slotOf } from './doseStatus';

// A gap that nobody can fill in should not be asked about for ever.
const ASKED_FOR_DAYS = 7;

/** A gap is `{ from, foundOn }`. A reminder can wake the app, so `foundOn` waits for its user. */
export const isUnseen = (gap) => !gap.foundOn;

const stillAsked = (gaps = [], today) =>
	gaps.filter((gap) => isUnseen(gap) || gap.foundOn > shiftDay(today, -ASKED_FOR_DAYS));

/** The remembered gaps, with the doses that were just missed in the one that is still unseen. */
export function withGap(gaps, missed, today) {
	const asked = stillAsked(gaps, today);
	const [from] = [
		...asked.filter(isUnseen).map((gap) => gap.from),
		...missed.map((dose) => dose.day),
	].sort();
	return [...asked.filter((gap) => !isUnseen(gap)), { from }];
}

export const seenGaps = (gaps, today) => gaps?.map((gap) => ({ foundOn: today, ...gap }));

/** The first day that Today still asks about, if any. */
export const catchUpStart = (gaps, today) =>
	stillAsked(gaps, today)
		.map(({ from }) => from)
		.sort()[0];

/** Whether some medicine has a day on which every one of its doses was missed. */
function hasWholeMissedDay(doses, now) {
	const days = groupInto(doses.filter(isScheduled), (dose) => dose.medicineId + dose.day);
	return [...days.values()].some((ofDay) => ofDay.every((dose) => isMissed(dose, now)));
}

/**
 * The doses of earlier days that nobody answered, as `{ dose, medicine }`, or null without any.
 * `leftOut` are those from the same days on that Today asks about one by one, such as an overdue
 * injection: it may still be taken, so no answer for the whole gap can cover it.
 */
export function gapOf(medicines, doses, now) {
	const today = dayOf(now);
	const earlier = doses.filter((dose) => dose.day < today);
	const shown = agendaOf(medicines, doses, now).filter(({ dose }) => dose.day < today);
	const byId = indexById(medicines);
	const unrecorded = earlier
		.filter((dose) => isNotRecorded(dose, now) && !shown.some((entry) => entry.dose === dose))
		.map((dose) => ({ dose, medicine: byId.get(dose.medicineId) }))
		.filter(({ medicine }) => medicine);
	if (!unrecorded.length) return null;

	const entries = sortedBy(
		unrecorded,
		({ dose, medicine }) => dose.day + slotOf(dose) + nameKey(medicine.name),
	);
	return {
		entries,
		leftOut: shown.filter(({ dose }) => dose.day >= entries[0].dose.day),
		isWholeDayMissed: hasWholeMissedDay(earlier, now),
		reachesYesterday: entries.at(-1).dose.day === shiftDay(today, -1),
	};
}
