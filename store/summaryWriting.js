import { COLLECTIONS } from '@/constants/collections';
import { daysOfFirstDoses } from '@/lib/medicines/planChanges';
import { summaryFacts } from '@/lib/summary/facts';
import { withNotes } from '@/lib/summary/notes';
import { buildPrompt, NOTE_CHARACTERS } from '@/lib/summary/prompt';
import { periodText, summaryText } from '@/lib/summary/text';
import { summarizer } from '@/services/summarizer';
import { readModelSource } from '@/services/summarizer/modelSource';
import { transact } from './data';
import { getWording, useLanguage } from './language';
import { getDevice, getProfile, updateDevice } from './profile';

const SOURCES = Object.keys(COLLECTIONS).filter(
	(name) => !COLLECTIONS[name].deviceOnly && !['profile', 'healthSummaries'].includes(name),
);

const readSources = (range) =>
	transact(async ({ read, now }) => {
		const records = { range, now: now.getTime(), profile: getProfile() };
		for (const collection of SOURCES) records[collection] = await read(collection, range);
		records.firstDoses = await read('doseEvents', daysOfFirstDoses(records.medicines, range));
		return records;
	});

let runsUnderWay = 0;

/** Low memory usually kills the process, so a marker on the device outlives each run that dies. */
async function withMarker(run) {
	runsUnderWay++;
	try {
		await updateDevice({ isWritingSummary: true });
		return await run();
	} finally {
		// A marker that cannot be cleared must not cost the user a finished summary.
		if (--runsUnderWay === 0) await clearMarker().catch(() => {});
	}
}

const clearMarker = () => updateDevice({ isWritingSummary: undefined });

/** Whether the app was killed while it wrote a summary. It says so once. */
export async function wasKilledWhileWriting() {
	if (runsUnderWay || !getDevice().isWritingSummary) return false;
	await clearMarker();
	return true;
}

/**
 * A summary of `range` that is not saved yet. `onProgress` gets the share of the notes that is
 * written, once writing starts. Rejects on a cancel or any failure, and changes no record.
 */
export async function writeSummary(range, signal, onProgress) {
	const wording = getWording();
	const { language } = useLanguage.getState();
	const dates = { rangeStart: range.from, rangeEnd: range.to };
	const records = await readSources(range);
	const sections = summaryFacts(records, wording);
	const period = periodText(dates, wording);
	const { journalEntries } = records;
	const prompt = buildPrompt({ sections, journalEntries, period, language }, wording);

	const longestReply = prompt.schema.required.length * NOTE_CHARACTERS;
	let written = 0;
	const reply = await withMarker(() =>
		summarizer.generate(prompt, signal, (piece) => {
			written += piece.length;
			if (written) onProgress(written / longestReply);
		}),
	);
	const noted = withNotes(sections, reply, { schema: prompt.schema, language });
	return {
		...dates,
		createdAt: new Date().toISOString(),
		text: summaryText(noted, wording.t),
		modelVersion: (await readModelSource()).name,
	};
}
