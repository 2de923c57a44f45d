// Generates records from their schemas, so that a field added later is covered without a change here.
import fc from 'fast-check';

import { BACKED_UP } from '@/lib/backup/format';
import { REFERENCES } from '@/lib/backup/references';
import { clockTime, shiftDay } from '@/lib/days';
import { RECORD_SCHEMAS } from '@/schemas/backup';
import { day, id, instant, time } from '@/schemas/fields';

const AWKWARD = ['"', '\\', '\n', '\u0000', '\u2028', '\ufffd', '\ud83d', '{{count}}', '__proto__'];

const text = fc.string({
	unit: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 2 }), fc.constantFrom(...AWKWARD)),
});

const KNOWN = new Map([
	[id, fc.uuid()],
	[day, fc.nat(60).map((count) => shiftDay('2027-01-01', count))],
	[time, fc.tuple(fc.nat(23), fc.nat(59)).map((parts) => clockTime(...parts))],
	[instant, fc.nat(60 * 86_400).map((s) => new Date(Date.UTC(2027, 0, 1, 0, 0, s)).toISOString())],
]);

function numberFor({ checks, format }) {
	const [min, max] = checks.map((check) => check._zod.def.value);
	const whole = fc.integer({ min, max: Math.min(max, min + 2000) });
	// Adding 0 turns -0, which JSON cannot hold, into 0.
	return format ? whole : fc.double({ min, max, noNaN: true }).map((value) => value + 0);
}

function arbitraryFor(schema) {
	if (KNOWN.has(schema)) return KNOWN.get(schema);
	const { def } = schema;
	const makers = {
		object: () =>
			fc.record(
				Object.fromEntries(
					Object.entries(def.shape).map(([key, field]) => [key, arbitraryFor(field)]),
				),
			),
		pipe: () => arbitraryFor(def.out),
		optional: () => fc.option(arbitraryFor(def.innerType), { nil: undefined, freq: 3 }),
		nullable: () => arbitraryFor(def.innerType),
		array: () => fc.array(arbitraryFor(def.element), { maxLength: 3 }),
		enum: () => fc.constantFrom(...Object.values(def.entries)),
		boolean: () => fc.boolean(),
		number: () => numberFor(def),
		string: () => text,
	};
	return makers[def.type]()
		.map((value) => schema.safeParse(value))
		.filter(({ success }) => success)
		.map(({ data }) => data);
}

function linked(records) {
	const result = { ...records };
	for (const { collection, field, target } of REFERENCES) {
		const idAt = (index) => records[target][index % records[target].length].id;
		result[collection] = result[collection].map((record, index) => ({
			...record,
			[field]: Array.isArray(record[field])
				? record[field].map((_, offset) => idAt(index + offset))
				: record[field] && idAt(index),
		}));
	}
	return result;
}

const listFor = (collection) =>
	fc.uniqueArray(arbitraryFor(RECORD_SCHEMAS[collection]), {
		selector: (record) => record.id,
		minLength: 1,
		maxLength: collection === 'profile' ? 1 : 4,
	});

/** collection → list, for every collection of a backup, with references that hold. */
export const arbitraryRecords = fc
	.record(Object.fromEntries(BACKED_UP.map((collection) => [collection, listFor(collection)])))
	.map(linked);
