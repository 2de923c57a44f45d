// The log form's values, their checks, and the record that they make.
import { number, rule } from '@/schemas/fields';
import { problem } from '@/schemas/problem';
import { symptomLogSchema } from '@/schemas/symptoms';
import { typedNumber } from '@/schemas/typedNumber';
import * as z from '@/schemas/zod';
import { dayOf } from '../days';
import {
	durationOf,
	isSameStart,
	quickStarts,
	startInstant,
	startOf,
	timingOf,
	UNIT_MINUTES,
} from './timing';

// Keeps any amount, in any unit, within what a record may hold.
const LARGEST_AMOUNT = 36_600;

/** The starting values for a stored `log`, or for a new one of `symptomTypeId`. */
export const logFormValues = ({ log, symptomTypeId = null }, now) => ({
	symptomTypeId: log?.symptomTypeId ?? symptomTypeId,
	severity: log?.severity ?? null,
	start: log ? startOf(log) : quickStarts(now)[0],
	duration: durationOf(log),
	triggerIds: log?.triggerIds ?? [],
	side: log?.side ?? null,
	course: log?.course ?? null,
	note: log?.note ?? '',
});

const startSchema = (stored, now) =>
	z.object({ choice: z.string(), day: z.string(), time: z.string() }).check(
		z.refine((start) => isSameStart(start, stored) || startInstant(start, stored, now) <= now, {
			error: problem('errors.inFuture'),
		}),
	);

/** Gives minutes, `'ongoing'` or undefined. */
const durationSchema = (stored, decimalMark) =>
	z.transform(({ choice, amount, unit }, context) => {
		if (choice !== 'other') return choice ?? undefined;
		const before = durationOf(stored);
		if (before.choice === choice && before.amount === amount && before.unit === unit) {
			return stored.durationMin;
		}
		const { data, error } = typedNumber(number(0, LARGEST_AMOUNT), decimalMark).safeParse(amount);
		if (!error) return Math.round(data * UNIT_MINUTES[unit]);
		context.issues.push({ code: 'custom', message: error.issues[0].message, input: amount });
		return undefined;
	});

export function logFormSchema({ log: stored, now, decimalMark }) {
	const { symptomTypeId, severity, triggerIds, side, course, note } = symptomLogSchema.shape;
	// A day that has not come yet must not count as logged.
	function endsByToday(values) {
		const { lastDay } = timingOf(values, stored, now);
		return !lastDay || lastDay === stored?.lastDay || lastDay <= dayOf(now);
	}
	return z
		.object({
			symptomTypeId,
			severity,
			start: startSchema(stored, now),
			duration: durationSchema(stored, decimalMark),
			triggerIds,
			side,
			course,
			note,
		})
		.check(rule('duration', 'symptoms.form.endsLater', endsByToday));
}

/** The record that checked values make, on top of the `stored` one when editing. */
export const logFromForm = ({ start, duration, ...fields }, stored, now) => ({
	...stored,
	...fields,
	...timingOf({ start, duration }, stored, now),
});
