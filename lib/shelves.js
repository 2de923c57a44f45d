// A collection is split into shelves: one for each month, and one that every range reads.
import { COLLECTIONS } from '@/constants/collections';
import { monthOf } from './days';

export const COMMON_SHELF = 'all';

/** Records that outlast their month go on the common shelf, so that later months find them. */
export function shelfOf(collection, record) {
	const { dayField } = COLLECTIONS[collection];
	if (!dayField || record.ongoing) return COMMON_SHELF;
	const month = monthOf(record[dayField]);
	return record.lastDay && monthOf(record.lastDay) !== month ? COMMON_SHELF : month;
}

/** Those of `shelves` that can hold records of the range, oldest first. */
export function shelvesInRange(shelves, { from, to } = {}) {
	const months = shelves.filter(
		(shelf) =>
			shelf !== COMMON_SHELF && (!from || shelf >= monthOf(from)) && (!to || shelf <= monthOf(to)),
	);
	return [...shelves.filter((shelf) => shelf === COMMON_SHELF), ...months.sort()];
}

/** The records that touch the range. Either end may be left open; an ongoing record has no end. */
export function recordsInRange(collection, records, { from, to } = {}) {
	const { dayField } = COLLECTIONS[collection];
	if (!dayField || (!from && !to)) return records;
	return records.filter(
		(record) =>
			(!to || record[dayField] <= to) &&
			(!from || record.ongoing || (record.lastDay ?? record[dayField]) >= from),
	);
}
