import fc from 'fast-check';

import { fold } from '@/lib/text';
import { excerpt, highlighted } from '../excerpt';
import { NO_FILTERS, queryWords, searchEntries } from '../search';

const entry = (text, fields) => ({ day: '2027-02-10', text, tags: [], ...fields });
const found = (entries, query, filters) =>
	searchEntries(entries, queryWords(query), { ...NO_FILTERS, ...filters }).map(({ text }) => text);
const marks = (text, query) =>
	highlighted(text, queryWords(query))
		.filter((part) => part.isMatch)
		.map((part) => part.text);

describe('searching', () => {
	test.each([
		['fievre', 'Fièvre'],
		['coeur', 'cœur'],
		["l'ete", 'l’été'],
		['CŒUR', 'coeur'],
		['été', 'e\u0301te\u0301'],
	])('J3: %s finds and highlights %s', (query, word) => {
		const text = `Ce matin ${word} encore`;
		expect(found([entry(text), entry('rien')], query)).toEqual([text]);
		expect(marks(text, query)).toEqual([word]);
	});

	test('every word must match, in the text or in a tag', () => {
		const entries = [entry('Long walk', { tags: ['Heat'] }), entry('Short walk')];
		expect(found(entries, ' heat  WALK ')).toEqual(['Long walk']);
		expect(found(entries, 'walkheat')).toEqual([]);
	});

	test.each(['.*', '(5', '[', '\\', '?'])('the punctuation in %s is literal', (query) => {
		expect(found([entry('plain 5'), entry(`a ${query} b`)], query)).toEqual([`a ${query} b`]);
	});

	test('an entry meets one choice of every filter', () => {
		const entries = [
			entry('a', { mood: 1, fatigue: 0, tags: ['Heat'], day: '2027-01-01' }),
			entry('b', { mood: 2, fatigue: 7, tags: ['heatwave'], day: '2027-01-02' }),
			entry('c', { mood: 5, fatigue: null, tags: ['heat'], day: '2027-01-03' }),
		];
		expect(found(entries, '', { moods: [1, 2] })).toEqual(['a', 'b']);
		expect(found(entries, '', { tags: [' HEAT'] })).toEqual(['a', 'c']);
		expect(found(entries, '', { bands: ['low'] })).toEqual(['a']);
		expect(found(entries, '', { from: '2027-01-02', to: '2027-01-02' })).toEqual(['b']);
		expect(found(entries, '', { moods: [1, 2], bands: ['high'] })).toEqual(['b']);
	});
});

describe('excerpts', () => {
	const filler = 'word '.repeat(100);

	test('show the words around a match deep in the text', () => {
		expect(excerpt(`${filler}Fièvre ${filler}`, ['fievre'])).toMatch(
			/^…(word ){3,6}Fièvre( word){10,20}…$/,
		);
	});

	test('show the opening when only a tag matched, and a short text whole', () => {
		expect(excerpt(`First ${filler}`, ['heat'])).toMatch(/^First( word)+…$/);
		expect(excerpt(' One\n\ntwo ')).toBe('One two');
	});

	test('end in one ellipsis when they are cut after a full stop', () => {
		expect(excerpt('Rested. '.repeat(30))).toMatch(/ Rested…$/);
	});

	test('give up at most three dots of a run to the ellipsis', () => {
		expect(excerpt(`${'.'.repeat(200)} more`)).toBe(`${'.'.repeat(197)}…`);
	});

	test('start at the match when no space comes before it', () => {
		expect(excerpt(`${'疲'.repeat(200)}熱`, ['熱'])).toBe('…熱');
	});

	test('overlapping matches are one mark, and half a ligature marks all of it', () => {
		expect(marks('headache', 'head ada')).toEqual(['heada']);
		expect(marks('cœur', 'co')).toEqual(['cœ']);
	});

	test('hold the match and whole emoji, and highlighting changes no text', () => {
		const pieces = fc.constantFrom(
			'a',
			'É',
			'œ',
			'ß',
			'İ',
			'’',
			' ',
			'\n',
			'👩‍⚕️',
			'😀',
			'e\u0301',
			'…',
		);
		const texts = fc.string({ unit: pieces, maxLength: 300, size: 'max' });
		fc.assert(
			fc.property(texts, texts, (before, after) => {
				const text = `${before}Zébu${after}`;
				const shown = excerpt(text, ['zebu']);
				expect(marks(shown, 'zebu').map(fold)).toEqual(['zebu']);
				expect(shown.replaceAll('👩‍⚕️', '').replaceAll('😀', '')).not.toMatch(
					/[\ud800-\udfff\u200d]/,
				);
				expect(highlighted(text, ['ss', 'e']).reduce((all, part) => all + part.text, '')).toBe(
					text,
				);
			}),
			{ seed: 3, numRuns: 200 },
		);
	});
});
