import { day, instant, number, oneOf, optional, optionalText, record, wholeNumber } from './fields';

export const steadinessSessionSchema = record({
	at: instant,
	day: optional(day),
	mode: oneOf(['hold', 'spiral']),
	hand: oneOf(['left', 'right']),
	score: number(0, 100),
	sampleCount: wholeNumber(0, 1_000_000),
	note: optionalText(),
});
