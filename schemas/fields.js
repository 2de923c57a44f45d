// The kinds of value that records are made of. Forms and backups are checked by the same ones.
import { problem } from './problem';
import { isRealDay } from './realDay';
import * as z from './zod';

export const NAME_LIMIT = 200;
export const TEXT_LIMIT = 10_000;

const INSTANT =
	/^(\d{4}-\d\d-\d\d)[T ]((?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?)(?:Z|([+-]\d\d)(?::?(\d\d))?)$/;

const missingOr = (key, values) => ({
	error: ({ input }) =>
		input == null || input === '' ? problem('errors.required') : problem(key, values),
});

/** Counts an emoji made of a surrogate pair as one character. */
export const characterCount = (text) =>
	text.length - (text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0);

const atMost = (limit) =>
	z.refine((value) => value.length <= limit || characterCount(value) <= limit, {
		error: ({ input }) =>
			problem('errors.tooLong', { count: characterCount(input) - limit, limit }),
	});

const anyText = z.string(missingOr('errors.notText'));
const filled = z.minLength(1, problem('errors.required'));

/** Text kept exactly as written; it may be empty. */
export const text = (limit = TEXT_LIMIT) => anyText.check(atMost(limit));

export const requiredText = (limit = NAME_LIMIT) => anyText.check(z.trim(), filled, atMost(limit));

/** Absent and null both become undefined, which storage leaves out. */
export const optional = (schema) =>
	z.pipe(
		z.transform((value) => (value === null || value === '' ? undefined : value)),
		z.nullish(schema),
	);

export const optionalText = (limit = TEXT_LIMIT) =>
	optional(anyText.check(z.trim(), atMost(limit)));

export const id = anyText.check(filled, atMost(NAME_LIMIT));

export const flag = z.boolean(missingOr('errors.notYesOrNo'));

export const oneOf = (values) =>
	z.enum(values, missingOr('errors.notOneOf', { values: values.join(', ') }));

export const listOf = (schema) => z.array(schema, missingOr('errors.notList'));

const between = (min, max) => [
	z.minimum(min, problem('errors.tooSmall', { min })),
	z.maximum(max, problem('errors.tooLarge', { max })),
];

export const number = (min = -1e12, max = 1e12) =>
	z.number(missingOr('errors.notNumber')).check(...between(min, max));

export const wholeNumber = (min, max) =>
	z.int(missingOr('errors.notWhole')).check(...between(min, max));

export const day = z
	.string(missingOr('errors.notDay'))
	.check(z.refine(isRealDay, missingOr('errors.notDay')));

export const time = z
	.string(missingOr('errors.notTime'))
	.check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, missingOr('errors.notTime')));

/** NaN unless it is real. It is respelled first, since engines differ on `+0100` and on a space. */
function millisecondsOf(value) {
	const [, date, clock, hours = '+00', minutes = '00'] = INSTANT.exec(value) ?? [];
	return isRealDay(date) ? Date.parse(`${date}T${clock}${hours}:${minutes}`) : NaN;
}

const isRealInstant = (value) => !Number.isNaN(millisecondsOf(value));

/** Read with any offset and kept in UTC, so that instants compare as text. */
export const instant = z.pipe(
	z
		.string(missingOr('errors.notInstant'))
		.check(z.refine(isRealInstant, missingOr('errors.notInstant'))),
	z.transform((value) =>
		value[10] === 'T' && value[23] === 'Z' ? value : new Date(millisecondsOf(value)).toISOString(),
	),
);

/** A stored record: these fields, an id and the time of its last change. Unknown keys are dropped. */
export const record = (fields) =>
	z.object({ id, ...fields, updatedAt: optional(instant) }, missingOr('errors.notRecord'));

/** A check across fields: when `holds(value)` is false, `field` shows the string under `key`. */
export const rule = (field, key, holds) => z.refine(holds, { path: [field], error: problem(key) });
