import {
	day,
	flag,
	instant,
	listOf,
	NAME_LIMIT,
	optional,
	record,
	requiredText,
	rule,
	text,
	time,
	wholeNumber,
} from './fields';
import * as z from './zod';

const content = {
	text: text(),
	mood: optional(wholeNumber(1, 5)),
	fatigue: optional(wholeNumber(0, 10)),
	tags: listOf(requiredText()),
};

export const journalEntrySchema = record({
	createdAt: instant,
	day: optional(day),
	/** What the clock showed where it was written, so that it reads the same after travel. */
	time: optional(time),
	...content,
	/** Made by a tap on Today, where further taps complete it. */
	checkIn: optional(flag),
});

/** False for a wholly empty entry. A fatigue of 0 is content. */
export const hasContent = ({ text: words, mood, fatigue, tags, typedTag = '' }) =>
	mood != null || fatigue != null || tags.length > 0 || /\S/.test(words) || /[^\s,]/.test(typedTag);

/** `typedTag` is a tag that has been typed but not added yet. Saving adds it. */
export const entryFormSchema = z
	.object({ ...content, typedTag: text(NAME_LIMIT), day, time })
	.check(rule('text', 'journal.editor.blank', hasContent));

export const tagFormSchema = z.object({ name: requiredText() });
