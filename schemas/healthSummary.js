import { day, instant, record, requiredText, text } from './fields';

export const healthSummarySchema = record({
	createdAt: instant,
	rangeStart: day,
	rangeEnd: day,
	text: text(300_000),
	modelVersion: requiredText(),
});
