import { dayOf, HOUR_MS } from '../days';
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
 * How a reminder's `covered` doses stand. It `isOutdated` once they are gone, or missed and left
 * behind by Today: it then reads just like the next one, and its Taken could leave that dose due.
 * `onTime` are those that Today only asks about, and so would record at their planned time.
 */
export function standingOf(covered, { medicines, doses, snoozes = {} }, now) {
	const phases = new Map(agendaOf(medicines, doses, now).map(({ dose, phase }) => [dose, phase]));
	const hasJustRung = (dose) => now < snoozes[dose.scheduledAt] + HOUR_MS;
	const isCurrent = (dose) =>
		!isNotRecorded(dose, now) ||
		dose.day === dayOf(now) ||
		phases.get(dose) === 'overdue' ||
		hasJustRung(dose);
	return {
		isOutdated: !covered.length || !covered.every(isCurrent),
		onTime: covered.filter((dose) => phases.get(dose) === 'question'),
	};
}
