import {
	day,
	id,
	instant,
	NAME_LIMIT,
	number,
	oneOf,
	optional,
	optionalText,
	record,
	requiredText,
	text,
	TEXT_LIMIT,
	wholeNumber,
} from './fields';

export const doctorSchema = record({
	name: requiredText(),
	specialty: text(NAME_LIMIT),
	contactNote: optionalText(),
});

export const appointmentSchema = record({
	doctorId: optional(id),
	at: instant,
	day: optional(day),
	place: optionalText(NAME_LIMIT),
	/** Minutes before `at`; 0 reminds at the time itself. */
	reminderMin: wholeNumber(0, 60 * 24 * 366),
	outcomeNote: optionalText(),
	status: oneOf(['upcoming', 'done', 'cancelled']),
});

export const questionSchema = record({
	text: requiredText(TEXT_LIMIT),
	appointmentId: optional(id),
	status: oneOf(['open', 'answered']),
	answer: optionalText(),
});

export const labTestSchema = record({
	name: requiredText(),
	date: day,
	value: optional(number()),
	textValue: optionalText(),
	unit: optionalText(NAME_LIMIT),
	refLow: optional(number()),
	refHigh: optional(number()),
});
