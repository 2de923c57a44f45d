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
	rule,
	TEXT_LIMIT,
} from './fields';
import { problem } from './problem';
import { severity } from './symptoms';
import * as z from './zod';

const isInOrder = (start, end) => !start || !end || start <= end;

/** A stored span keeps its instants under the names `start` and `end`, and its local days. */
const spanSchema = (fields, start, end) =>
	record({
		...fields,
		[start]: instant,
		day: optional(day),
		[end]: optional(instant),
		lastDay: optional(day),
	}).check(rule(end, 'errors.endBeforeStart', (span) => isInOrder(span[start], span[end])));

const spanForm = (fields) =>
	z.object({ ...fields, day, lastDay: optional(day) }).check(
		z.refine((span) => isInOrder(span.day, span.lastDay), {
			path: ['lastDay'],
			error: problem('errors.endBeforeStart'),
			// Also while other fields are wrong, so that one Save shows every error.
			when: () => true,
		}),
	);

const episodeType = { name: requiredText() };

export const episodeTypeSchema = record(episodeType);
export const episodeTypeForm = (isTaken) =>
	z.object(episodeType).check(rule('name', 'errors.nameTaken', ({ name }) => !isTaken(name)));

const episode = {
	episodeTypeId: optional(id),
	symptomTypeIds: listOf(id),
	severity,
	treatmentNote: optionalText(),
};

export const episodeSchema = spanSchema(episode, 'startedAt', 'endedAt');
export const episodeForm = spanForm({ ...episode, newName: optionalText(NAME_LIMIT) });

const stay = {
	facility: optionalText(NAME_LIMIT),
	reason: requiredText(TEXT_LIMIT),
	note: optionalText(),
};

export const hospitalStaySchema = spanSchema(stay, 'admittedAt', 'dischargedAt');
export const hospitalStayForm = spanForm(stay);
