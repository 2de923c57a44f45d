import {
	day,
	flag,
	id,
	instant,
	listOf,
	oneOf,
	optional,
	optionalText,
	record,
	requiredText,
	time,
	wholeNumber,
} from './fields';

export const SIDES = ['left', 'right', 'both'];
export const COURSES = ['usual', 'worse', 'new'];

export const severity = wholeNumber(0, 10);

/** The name of a symptom type or a trigger. */
export const listName = requiredText();

export const symptomTypeSchema = record({
	name: listName,
	archived: flag,
	/** The suggestion it came from. Until it is renamed, its name follows the app's language. */
	starter: optional(id),
});

export const triggerSchema = record({
	name: listName,
	archived: optional(flag),
	starter: optional(id),
});

export const symptomLogSchema = record({
	symptomTypeId: id,
	severity,
	startedAt: instant,
	day: optional(day),
	time: optional(time),
	/** The last day that it covers, when that is not `day`. While ongoing, the last one confirmed. */
	lastDay: optional(day),
	ongoing: optional(flag),
	durationMin: optional(wholeNumber(0, 60 * 24 * 366 * 100)),
	triggerIds: listOf(id),
	side: optional(oneOf(SIDES)),
	course: optional(oneOf(COURSES)),
	note: optionalText(),
});

/** "No symptoms today". */
export const clearDaySchema = record({ day, triggerIds: listOf(id) });
