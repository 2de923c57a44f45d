import {
	DOSE_STATUSES,
	MOST_INTERVAL_DAYS,
	MOST_INTERVAL_MONTHS,
	MOST_SUPPLY,
} from '@/constants/medicines';
import { day, flag, oneOf, optional, requiredText, rule, time, wholeNumber } from './fields';
import { doseNoteFields, medicineFields, scheduleFields } from './medicines';
import { problem } from './problem';
import { typedNumber } from './typedNumber';
import * as z from './zod';

const isInterval = (step) => step.scheduleType === 'intervalDays';

/** What the chosen schedule does not show is neither checked nor saved. */
const withoutHidden = (step) => ({
	...step,
	times: step.scheduleType === 'asNeeded' ? [] : step.times,
	weekdays: step.scheduleType === 'weekdays' ? step.weekdays : [],
	every: isInterval(step) ? step.every : '',
	fromLastDose: isInterval(step) && step.fromLastDose,
});

const storedStep = ({ every, unit, fromLastDose, ...step }) => ({
	...step,
	intervalDays: unit === 'days' ? every : undefined,
	intervalMonths: unit === 'months' ? every : undefined,
	fromLastDose: fromLastDose || undefined,
});

const checkedStep = (decimalMark) =>
	z
		.object({
			...scheduleFields,
			dose: requiredText(),
			every: typedNumber(optional(wholeNumber(1, MOST_INTERVAL_DAYS)), decimalMark),
			unit: oneOf(['days', 'months']),
			fromLastDose: flag,
		})
		.check(
			rule('every', 'errors.required', (step) => !isInterval(step) || step.every !== undefined),
			z.refine(({ unit, every }) => unit === 'days' || !(every > MOST_INTERVAL_MONTHS), {
				path: ['every'],
				error: problem('errors.tooLarge', { max: MOST_INTERVAL_MONTHS }),
			}),
			rule(
				'weekdays',
				'medicines.errors.noWeekday',
				(step) => step.scheduleType !== 'weekdays' || step.weekdays.length > 0,
			),
			rule(
				'times',
				'medicines.errors.sameTime',
				({ times }) => new Set(times).size === times.length,
			),
			rule('endDate', 'errors.endBeforeStart', (step) => !(step.endDate < step.startDate)),
		);

function checkOrder(steps, context) {
	steps.slice(1).forEach(({ startDate }, index) => {
		if (startDate > (steps[index].endDate ?? steps[index].startDate)) return;
		const message = problem('medicines.errors.overlap');
		context.addIssue({ code: 'custom', path: [index + 1, 'startDate'], message });
	});
}

/** Reads the form's steps into the steps of a plan. */
export const planFormSchema = (decimalMark) =>
	z.pipe(
		z
			.array(z.pipe(z.transform(withoutHidden), checkedStep(decimalMark)))
			.check(z.superRefine(checkOrder)),
		z.transform((steps) => steps.map(storedStep)),
	);

/** `doubtAbout(step)` says why the first step needs a new start date, if it does. */
export function medicineFormSchema(decimalMark, doubtAbout) {
	function checkStart([first], context) {
		const doubt = doubtAbout(first);
		if (!doubt) return;
		const message = problem(`medicines.errors.${doubt}`);
		context.addIssue({ code: 'custom', path: [0, 'startDate'], message });
	}
	const steps = planFormSchema(decimalMark).check(z.superRefine(checkStart));
	return z.object({ ...medicineFields, steps });
}

export const supplyFormSchema = (decimalMark) =>
	z.object({ count: typedNumber(wholeNumber(0, MOST_SUPPLY), decimalMark) });

/** `isFuture(day, time)` says whether a local time is still to come. */
export const doseFormSchema = (isFuture) =>
	z
		.object({ status: oneOf(DOSE_STATUSES), day, time, ...doseNoteFields })
		.check(
			rule(
				'time',
				'errors.inFuture',
				(answer) => answer.status !== 'taken' || !isFuture(answer.day, answer.time),
			),
		);

/** `min` and `max` are the first and last day that the dose can move to; `max` is optional. */
export const moveFormSchema = (isFuture, { min, max }) =>
	z.object({ day, slot: time }).check(
		rule('day', 'doses.move.outside', (place) => place.day >= min && !(place.day > max)),
		rule('slot', 'doses.move.passed', (place) => isFuture(place.day, place.slot)),
	);

export const siteFormSchema = z.object({ site: doseNoteFields.site });
