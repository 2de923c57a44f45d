import { day, instant, listOf, optional, record, requiredText, text, wholeNumber } from './fields';

export const journalEntrySchema = record({
	createdAt: instant,
	day: optional(day),
	text: text(),
	mood: optional(wholeNumber(1, 5)),
	fatigue: optional(wholeNumber(0, 10)),
	tags: listOf(requiredText()),
});
