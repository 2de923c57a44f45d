// The starting values of the forms. The medicine form holds an interval as text and a unit.
import { clockTime, dayAndTime, dayOf, localDate, shiftDay } from '@/lib/days';
import { isAnswered, plannedLocally, takenLocally } from './doseStatus';
import { editableSteps } from './revisePlan';
import { planSlots } from './slots';
import { isInterval } from './steps';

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

/**
 * `{ endDate, next }`: the last step's end and a step to follow it. One without an end gets a week,
 * and an interval of the form's `draft` runs out first, or the next step's dose would come early.
 */
export function followingStep(last, draft, now) {
	const today = dayOf(now);
	const weekOn = shiftDay(last.startDate > today ? last.startDate : today, FIRST_STEP_DAYS);
	const [due] = draft && isInterval(last) ? planSlots(draft.edited, weekOn, draft.kept, now) : [];
	const endDate = last.endDate ?? shiftDay(due?.day ?? weekOn, -1);
	return { endDate, next: { ...last, startDate: shiftDay(endDate, 1), endDate: null } };
}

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
