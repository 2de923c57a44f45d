// What the model wrote, less every sentence that cannot be trusted.
import { fold } from '@/lib/text';
import { oneLine } from './lines';

// A number in words cannot be checked against the facts. "One" is also an article, so it passes.
const NUMBER_WORDS = {
	en: /\b(zero|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(thir|four|fif|six|seven|eigh|nine)teen|(twen|thir|for|fif|six|seven|eigh|nine)ty|hundreds?|thousands?|dozens?|twice|half)\b/,
	it: /\b(zero|due|tre|quattro|cinque|sei (giorn|volt|dos|settiman|mes|episod|or)[aei]|sette|otto|nove|dieci|(un|do|tre|quattor|quin|se)dici|dicia\w+|diciotto|vent(i|uno|otto)\w*|(tre|quara|cinqua|sessa|setta|otta|nova)nt\w+|\w*cento|mille|\w+mila|meta)\b/,
	fr: /\b(zero|deux|trois|quatre|cinq|six|sept|huit|neuf|dix|onze|douze|treize|quatorze|quinze|seize|vingts?|trente|quarante|cinquante|soixante|cents?|mille|moitie)\b/,
};

/** Each number by its value, so that 4, 4.0 and 4,0 are the same one. */
const numbersIn = (text) =>
	(text.normalize('NFKC').match(/\d+([.,]\d+)*/g) ?? []).map((digits) =>
		digits.replace(/,/g, '.').replace(/\.0$/, ''),
	);

/** Whole sentences only: the length limit can cut the last one short. */
const sentencesIn = (text) => text.match(/\S.*?[.!?…]+["”»)]?(?= |$)/g) ?? [];

function trusted(note, facts, language) {
	const known = new Set(facts.flatMap(numbersIn));
	return sentencesIn(oneLine(note))
		.filter(
			(sentence) =>
				numbersIn(sentence).every((number) => known.has(number)) &&
				!NUMBER_WORDS[language].test(fold(sentence)),
		)
		.join(' ');
}

/**
 * The sections, each with the `note` that the reply has for it. A note may use the numbers of its
 * own section, and the overview those of any. Throws if the reply does not fit `schema`.
 */
export function withNotes(sections, reply, { schema, language }) {
	// The chat template may let the model wrap its JSON in a code fence.
	const notes = JSON.parse(reply.slice(reply.indexOf('{'), reply.lastIndexOf('}') + 1));
	return sections.map((section) => {
		if (!schema.required.includes(section.key)) return section;
		const facts = (section.key === 'overview' ? sections : [section]).flatMap(({ lines }) => lines);
		const note = trusted(notes[section.key], facts, language);
		// With no facts at all, whatever the model wrote is made up.
		return facts.length ? { ...section, note } : section;
	});
}
