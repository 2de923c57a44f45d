import { HANDS, MODES } from '@/constants/steadiness';
import {
	day,
	instant,
	number,
	oneOf,
	optional,
	optionalText,
	record,
	time,
	wholeNumber,
} from './fields';
import * as z from './zod';

const described = { hand: oneOf(HANDS), note: optionalText() };

export const steadinessSessionSchema = record({
	...described,
	at: instant,
	day: optional(day),
	time: optional(time),
	mode: oneOf(MODES),
	score: number(0, 100),
	sampleCount: wholeNumber(0, 1_000_000),
});

export const steadinessSessionForm = z.object(described);
