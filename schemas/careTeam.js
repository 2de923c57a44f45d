import {
	day,
	id,
	instant,
	listOf,
	NAME_LIMIT,
	number,
	oneOf,
	optional,
	optionalText,
	record,
	requiredText,
	rule,
	text,
	TEXT_LIMIT,
	time,
	wholeNumber,
} from './fields';
import { typedNumber } from './typedNumber';
import * as z from './zod';

export const APPOINTMENT_STATUSES = ['upcoming', 'done', 'cancelled'];
export const QUESTION_STATUSES = ['open', 'answered'];

const doctor = { name: requiredText(), specialty: text(NAME_LIMIT), contactNote: optionalText() };

export const doctorSchema = record(doctor);
export const doctorForm = z.object(doctor);

const appointment = {
	doctorId: optional(id),
	place: optionalText(NAME_LIMIT),
	/** Minutes before `at`; 0 reminds at the time itself. */
	reminderMin: wholeNumber(0, 60 * 24 * 366),
	outcomeNote: optionalText(),
	status: oneOf(APPOINTMENT_STATUSES),
};

export const appointmentSchema = record({
	...appointment,
	at: instant,
	day: optional(day),
	time: optional(time),
});
export const appointmentForm = z.object({
	...appointment,
	day,
	time,
	newName: optionalText(NAME_LIMIT),
	questionIds: listOf(id),
});

const question = {
	text: requiredText(TEXT_LIMIT),
	appointmentId: optional(id),
	status: oneOf(QUESTION_STATUSES),
	answer: optionalText(),
};

export const questionSchema = record(question);
export const questionForm = z.object(question);

const labTest = (measure) => ({
	name: requiredText(),
	date: day,
	value: measure,
	textValue: optionalText(),
	unit: optionalText(NAME_LIMIT),
	refLow: measure,
	refHigh: measure,
});

export const labTestSchema = record(labTest(optional(number())));
export const labTestForm = (decimalMark) =>
	z.object(labTest(typedNumber(optional(number()), decimalMark))).check(
		rule('value', 'labs.needsResult', ({ value, textValue }) => value != null || textValue),
		rule(
			'refLow',
			'labs.lowAboveHigh',
			({ refLow, refHigh }) => refLow == null || refHigh == null || refLow <= refHigh,
		),
	);
