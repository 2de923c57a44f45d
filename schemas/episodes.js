import {
	day,
	id,
	instant,
	listOf,
	NAME_LIMIT,
	optional,
	optionalText,
	record,
	requiredText,
	TEXT_LIMIT,
} from './fields';
import { severity } from './symptoms';

export const episodeTypeSchema = record({ name: requiredText() });

export const episodeSchema = record({
	episodeTypeId: optional(id),
	startedAt: instant,
	day: optional(day),
	endedAt: optional(instant),
	lastDay: optional(day),
	symptomTypeIds: listOf(id),
	severity,
	treatmentNote: optionalText(),
});

export const hospitalStaySchema = record({
	admittedAt: instant,
	day: optional(day),
	dischargedAt: optional(instant),
	lastDay: optional(day),
	facility: optionalText(NAME_LIMIT),
	reason: requiredText(TEXT_LIMIT),
	note: optionalText(),
});
