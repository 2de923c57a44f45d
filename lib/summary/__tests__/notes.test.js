import { withNotes } from '../notes';

const sections = [
	{ key: 'overview', lines: ['Journal: 12 entries'] },
	{ key: 'adherence', lines: ['Baclofen: 60% (6 taken) · average 4.0'] },
	{ key: 'labs', lines: ['Vitamin D · 31.5'] },
];
const schema = { required: ['overview', 'adherence'] };

const read = (reply, language = 'en') => withNotes(sections, reply, { schema, language });
const kept = (adherence, language) =>
	read(JSON.stringify({ overview: '', adherence }), language)[1].note;

test.each([
	['a number from the facts stays', 'You took 60% of doses.', 'You took 60% of doses.'],
	['an invented number goes', 'A calm month. You took 70%. Well kept!', 'A calm month. Well kept!'],
	['part of a known number goes', 'You missed 0 doses.', ''],
	['another section’s number goes', 'You took 12 doses.', ''],
	['a decimal is one number', 'It was 4.6 on average. It was 4,0.', 'It was 4,0.'],
	['a number in words goes', 'You missed three doses.', ''],
	['a sentence that was cut short goes', 'A calm month. You took most of', 'A calm month.'],
	['line breaks cannot start a heading', 'Calm.\n\nLabs are here.', 'Calm. Labs are here.'],
])('%s', (_, note, expected) => expect(kept(note)).toBe(expected));

test('numbers in Italian and French words go, but not words that look like them', () => {
	expect(kept('Ti sei riposato. Hai saltato sei dosi.', 'it')).toBe('Ti sei riposato.');
	expect(kept('Un mois calme. Vous avez oublié deux prises.', 'fr')).toBe('Un mois calme.');
});

test('talk of doctors and medicines in Italian is not taken for a number', () => {
	expect(kept('Hai visto i medici.', 'it')).toBe('Hai visto i medici.');
	expect(kept('Hai preso dodici dosi.', 'it')).toBe('');
});

test('the overview may use any section’s numbers, and labs get no note', () => {
	const notes = { overview: 'Vitamin D was 31.5.', adherence: '', labs: 'All fine.' };
	const [overview, , labs] = read(`\`\`\`json\n${JSON.stringify(notes)}\n\`\`\``);
	expect([overview.note, labs.note]).toEqual(['Vitamin D was 31.5.', undefined]);
});

test('a period with no records gets no note', () => {
	const empty = [{ key: 'overview', lines: [] }];
	const options = { schema: { required: ['overview'] }, language: 'en' };
	expect(withNotes(empty, '{"overview": "You slept well."}', options)).toEqual(empty);
});

test.each([
	'',
	'Sorry',
	'{"overview": "Cut',
	'{"overview": ""}',
	'{"overview": 1, "adherence": 2}',
])('the reply %j is refused', (reply) => expect(() => read(reply)).toThrow());
