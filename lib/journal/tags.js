// A tag has no record of its own. Two spellings are one tag when their name keys are equal.
import { sortedBy } from '@/lib/lists';
import { nameKey } from '@/lib/text';
import { newestFirst } from './entries';

export const tidyTag = (tag) => tag.trim().replace(/\s+/g, ' ');

export const includesTag = (tags, tag) => tags.map(nameKey).includes(nameKey(tag));

/** Each tag once, in its first spelling. */
export function uniqueTags(tags) {
	const keys = tags.map(nameKey);
	return tags.filter((_, index) => keys.indexOf(keys[index]) === index);
}

/** `tags` with those in `typed` added. Commas separate them; one that is `known` keeps its spelling. */
export function withTypedTags(tags, typed, known) {
	const spelled = (tag) => known.find((other) => nameKey(other) === nameKey(tag)) ?? tag;
	return uniqueTags([...tags, ...typed.split(',').map(tidyTag).filter(Boolean).map(spelled)]);
}

/** `tags` with `from` renamed, or removed when `to` is null. A tag that is already `to` merges with it. */
export function retagged(tags, from, to) {
	const replaced = to === null ? [from] : [from, to];
	return uniqueTags(tags.map((tag) => (includesTag(replaced, tag) ? to : tag)).filter(Boolean));
}

/** Every tag as `{ id, name, count }`, the latest used first and in its latest spelling. */
export function tagsInUse(entries) {
	const tags = new Map();
	for (const entry of newestFirst(entries)) {
		for (const name of uniqueTags(entry.tags)) {
			const id = nameKey(name);
			if (!tags.has(id)) tags.set(id, { id, name, count: 0 });
			tags.get(id).count++;
		}
	}
	return [...tags.values()];
}

export const alphabetical = (tags) => sortedBy(tags, (tag) => tag.id);
