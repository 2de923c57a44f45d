// A draft has the id of its entry, saved or not, so each entry has at most one.
// It is `{ id, values, changed, entryDay }`: the editor's values, the names of those that the
// person changed, and the day under which the entry is stored (absent for a new one).
import { instantAt } from '@/lib/days';
import { sortedBy } from '@/lib/lists';
import { entryTime } from './entries';
import { uniqueTags, withTypedTags } from './tags';

export const blankValues = (day, time) => ({
	text: '',
	mood: null,
	fatigue: null,
	tags: [],
	typedTag: '',
	day,
	time,
});

export const entryValues = (entry) => ({
	...blankValues(entry.day, entryTime(entry)),
	text: entry.text,
	mood: entry.mood ?? null,
	fatigue: entry.fatigue ?? null,
	tags: uniqueTags(entry.tags),
});

const isSame = (a, b) => (Array.isArray(a) ? JSON.stringify(a) === JSON.stringify(b) : a === b);

/** The draft of an editor that shows `values`; null when closing it would lose nothing. */
export function draftOf({ id, entry, values }) {
	const saved = entry ? entryValues(entry) : blankValues(values.day, values.time);
	const changed = Object.keys(saved).filter((name) => !isSame(saved[name], values[name]));
	return changed.length ? { id, values, changed, entryDay: entry?.day } : null;
}

/** A draft's changes laid over its entry as it is now. If the entry is gone, the whole draft. */
export function resumedValues({ values, changed }, entry) {
	if (!entry) return values;
	return {
		...entryValues(entry),
		...Object.fromEntries(changed.map((name) => [name, values[name]])),
	};
}

export const latestFirst = (drafts) =>
	sortedBy(drafts, (draft) => draft.updatedAt, { descending: true });

/** The draft that a new entry resumes: the latest, or with `day` the latest of that day. */
export const newEntryDraft = (drafts, day) =>
	latestFirst(drafts).find((draft) => !draft.entryDay && (!day || draft.values.day === day));

/** The record that the editor's `values` make. Its instant stays unless the date or time changed. */
export function entryFrom({
	id,
	entry,
	values: { typedTag, day, time, ...content },
	knownTags,
	now,
}) {
	const tags = withTypedTags(content.tags, typedTag, knownTags);
	if (entry?.day === day && entryTime(entry) === time) return { ...entry, ...content, tags };
	// Within the present minute the seconds are known, and they keep quick entries in order.
	const minute = instantAt(day, time);
	const createdAt = now.toISOString().startsWith(minute.slice(0, 16)) ? now.toISOString() : minute;
	return { id, ...content, tags, createdAt, day, time };
}
