const NON_ASCII = /[\u0080-\uffff]/g;
const PLAIN_FORMS = { œ: 'oe', æ: 'ae', ß: 'ss', '’': "'", '‘': "'", ʼ: "'", '´': "'" };
const foldedCharacters = new Map(Object.entries(PLAIN_FORMS));

function foldCharacter(character) {
	if (!foldedCharacters.has(character)) {
		foldedCharacters.set(
			character,
			character
				.normalize('NFKD')
				.replace(/[\u0300-\u036f]/g, '')
				.toLowerCase(),
		);
	}
	return foldedCharacters.get(character);
}

/** Text without case, accents, ligatures or apostrophe styles, for matching. */
export const fold = (text) => text.toLowerCase().replace(NON_ASCII, foldCharacter);

/** Two names are the same name when their keys are equal. */
export const nameKey = (name) => fold(name).trim().replace(/\s+/g, ' ');

export const longestWordLength = (text) =>
	Math.max(...text.split(/\s/).map(({ length }) => length));
