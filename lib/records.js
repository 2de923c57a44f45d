import { sortedBy } from './lists';
import { nameKey } from './text';

/** Stands in a form's link field for a record that saving will create. */
export const NEW_LINK = 'link:new';

export const byName = (records) => sortedBy(records, ({ name }) => nameKey(name));

/** The record that goes by this name, whatever its case, accents and spacing. */
export const namedAs = (records, name) =>
	records.find((record) => nameKey(record.name) === nameKey(name));

/** The parts that are filled in, on one line. */
export const joined = (...parts) => parts.filter(Boolean).join(' · ');
