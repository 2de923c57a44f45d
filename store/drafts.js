import { removeRecord, saveRecord } from './data';

const WRITE_GAP_MS = 400;

// Android could not read back a much longer one, and would report the drafts as damaged.
const LONGEST_DRAFT = 300_000;

/**
 * Keeps one draft stored while it changes: at once, then at most every 400 ms, so that steady
 * typing never puts a write off. `onWritten(isStored)` follows each write.
 */
export function createDraftKeeper(id, onWritten) {
	let latest = null;
	let isBehind = false;
	let isEnding = false;
	let gap = null;
	let writing = Promise.resolve(true);

	async function write(draft) {
		if (draft?.values.text.length > LONGEST_DRAFT) return false;
		return (draft ? saveRecord('drafts', draft) : removeRecord('drafts', id)).then(
			() => true,
			() => false,
		);
	}

	/** Writes what is waiting, or failed before. Resolves whether the draft is stored. */
	function flush() {
		if (!isBehind || isEnding) return writing;
		isBehind = false;
		writing = write(latest).then((isStored) => {
			if (!isStored) isBehind = true;
			onWritten(isStored);
			return isStored;
		});
		return writing;
	}

	return {
		flush,

		/** `draft` is null when there is nothing to keep. */
		keep(draft) {
			latest = draft;
			isBehind = true;
			if (gap) return;
			flush();
			gap = setTimeout(() => {
				gap = null;
				flush();
			}, WRITE_GAP_MS);
		},

		/** Runs an action that clears the draft. No later write brings it back, unless that fails. */
		async endWith(action) {
			isEnding = true;
			try {
				return await action();
			} catch (error) {
				isEnding = false;
				flush();
				throw error;
			}
		},
	};
}
