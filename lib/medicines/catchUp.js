import { dayOf, shiftDay } from '@/lib/days';
import { groupInto, indexById, sortedBy } from '@/lib/lists';
import { agendaOf } from './agenda';
import { isMissed, isNotRecorded, isScheduled } from './doseStatus';

// A gap that nobody can fill in should not be asked about for ever.
const ASKED_FOR_DAYS = 7;

const stillAsked = (gaps = [], today) =>
	gaps.filter(({ foundOn }) => foundOn > shiftDay(today, -ASKED_FOR_DAYS));

/** The remembered gaps, `{ from, foundOn }`, with one more for doses that were just missed. */
export function withGap(gaps, missed, today) {
	const [from] = missed.map((dose) => dose.day).sort();
	return [...stillAsked(gaps, today), { from, foundOn: today }];
}

/** The first day that Today still asks about, if any. */
export const catchUpStart = (gaps, today) =>
	stillAsked(gaps, today)
		.map(({ from }) => from)
		.sort()[0];

/** Whether some medicine has a day on which every one of its doses was missed. */
export function hasWholeMissedDay(doses, now) {
	const days = groupInto(doses.filter(isScheduled), (dose) => dose.medicineId + dose.day);
	return [...days.values()].some((ofDay) => ofDay.every((dose) => isMissed(dose, now)));
}

/** The `{ dose, medicine }` of earlier days that nobody answered and that Today does not show. */
export function unrecordedEntries(medicines, doses, now) {
	const shown = new Set(agendaOf(medicines, doses, now).map(({ dose }) => dose));
	const byId = indexById(medicines);
	const today = dayOf(now);
	return sortedBy(
		doses.filter((dose) => dose.day < today && isNotRecorded(dose, now) && !shown.has(dose)),
		(dose) => dose.scheduledAt,
	)
		.map((dose) => ({ dose, medicine: byId.get(dose.medicineId) }))
		.filter(({ medicine }) => medicine);
}
