import { agendaOf } from '../medicines/agenda';
import { isNotRecorded } from '../medicines/doseStatus';

// A reminder names its doses by day, slot and medicine: a change of plan may replace their ids.
const keyOf = ({ day, slot, medicineId }) => `${day} ${slot} ${medicineId}`;

export const subjectOf = (doses) => doses.map(keyOf).sort();

/** The range of days that holds a subject's doses and those after them. */
export const subjectDays = (subject) => ({ from: subject[0].slice(0, 10) });

export const subjectDoses = (subject, doses) =>
	doses.filter((dose) => subject.includes(keyOf(dose)));

/**
 * Whether a reminder's `covered` doses are gone, or missed and no longer on Today. Yesterday's
 * reminder reads just like today's, so its Taken could leave the dose just taken still due.
 */
export function isOutdated(covered, { medicines, doses }, now) {
	const onToday = agendaOf(medicines, doses, now).map(({ dose }) => dose);
	const isLeftBehind = (dose) => isNotRecorded(dose, now) && !onToday.includes(dose);
	return !covered.length || covered.some(isLeftBehind);
}
