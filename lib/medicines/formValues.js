// The starting values of the forms. The medicine form holds an interval as text and a unit.
import { clockTime, dayAndTime, localDate, shiftDay } from '@/lib/days';
import { isAnswered, plannedLocally, takenLocally } from './doseStatus';
import { editableSteps } from './revisePlan';

const FIRST_TIME = '08:00';
const USUAL_TIMES = [FIRST_TIME, '20:00', '14:00'];
const FIRST_STEP_DAYS = 7;

const stepValues = (step) => ({
	dose: step.dose,
	scheduleType: step.scheduleType,
	times: step.times.length ? step.times : [FIRST_TIME],
	weekdays: step.weekdays,
	every: String(step.intervalMonths ?? step.intervalDays ?? ''),
	unit: step.intervalMonths ? 'months' : 'days',
	fromLastDose: Boolean(step.fromLastDose),
	startDate: step.startDate,
	endDate: step.endDate ?? null,
});

export function medicineValues(medicine, today) {
	const blank = { dose: '', scheduleType: 'daily', times: [], weekdays: [], startDate: today };
	return {
		name: medicine?.name ?? '',
		form: medicine?.form ?? 'tablet',
		instruction: medicine?.instruction ?? '',
		remindersOn: medicine?.remindersOn ?? true,
		steps: (medicine ? editableSteps(medicine, today) : [blank]).map(stepValues),
	};
}

/** The end of a step that another is to follow: its own, or a week on. */
export const endOfStep = ({ startDate, endDate }, today) =>
	endDate ?? shiftDay(startDate > today ? startDate : today, FIRST_STEP_DAYS - 1);

/** A time to start from for one more dose a day. */
export function anotherTime(times) {
	const hours = Array.from({ length: 24 }, (_, index) => clockTime((index + 9) % 24, 0));
	return [...USUAL_TIMES, ...hours].find((time) => !times.includes(time)) ?? FIRST_TIME;
}

/** The time recorded, or the planned one if that has passed. */
function likelyTaking(dose, now) {
	if (dose?.status === 'taken') return takenLocally(dose);
	const planned = dose?.scheduledAt && plannedLocally(dose);
	return planned && localDate(planned.day, planned.time) < now ? planned : dayAndTime(now);
}

export function doseValues(dose, now) {
	return {
		status: !dose ? 'taken' : isAnswered(dose) ? dose.status : 'pending',
		...likelyTaking(dose, now),
		skipReason: dose?.skipReason ?? '',
		site: dose?.site ?? null,
	};
}
