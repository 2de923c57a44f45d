import { entryFrom } from '@/lib/journal/drafts';
import { includesTag, retagged } from '@/lib/journal/tags';
import { hasContent } from '@/schemas/journalEntry';
import { transact } from './data';

/** The undo of a change: it stores these entries and drafts again. */
const restoring = (entries, drafts) => () =>
	transact(({ put }) => {
		entries.forEach((entry) => put('journalEntries', entry));
		drafts.forEach((draft) => put('drafts', draft));
	});

/**
 * Stores the editor's `values` and clears their draft, both or neither. An edit resolves with its
 * undo, which brings back the earlier entry and keeps the edit as `draft`.
 */
export const saveEntry = ({ id, entry, draft, values, knownTags }) =>
	transact(({ put, remove, now }) => {
		remove('drafts', id);
		put('journalEntries', entryFrom({ id, entry, values, knownTags, now }));
		return entry && draft && restoring([entry], [draft]);
	});

/** Resolves with the undo, which also brings back `draft`, the entry's unsaved changes. */
export const deleteEntry = (entry, draft) =>
	transact(({ remove }) => {
		remove('journalEntries', entry.id);
		remove('drafts', entry.id);
		return restoring([entry], draft ? [draft] : []);
	});

/**
 * Renames a tag in every entry and draft, or removes it when `to` is null. An entry that held
 * nothing else goes with it. Resolves with the undo.
 */
export const changeTag = (from, to) =>
	transact(async ({ read, put, remove }) => {
		const withNewTags = (item) => ({ ...item, tags: retagged(item.tags, from, to) });
		const isAffected = ({ tags }) => includesTag(tags, from);
		const entries = (await read('journalEntries')).filter(isAffected);
		const drafts = (await read('drafts')).filter((draft) => isAffected(draft.values));

		for (const entry of entries.map(withNewTags)) {
			if (hasContent(entry)) put('journalEntries', entry);
			else remove('journalEntries', entry.id);
		}
		for (const draft of drafts) {
			const values = withNewTags(draft.values);
			if (hasContent(values)) put('drafts', { ...draft, values });
			else remove('drafts', draft.id);
		}
		return restoring(entries, drafts);
	});
