import { readdirSync, readFileSync } from 'node:fs';

import en from '../en';
import fr from '../fr';
import it from '../it';

const SOURCE_FOLDERS = ['app', 'components', 'hooks', 'store', 'services', 'lib', 'schemas'];

const flatten = (strings, prefix = '') =>
	Object.entries(strings).flatMap(([key, value]) =>
		typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
	);

const english = new Map(flatten(en));

// A singular may spell its count out as a word.
const placeholders = (key, text) =>
	[...new Set(text.match(/(?<={{)\w+/g))]
		.filter((name) => name !== 'count' || !key.endsWith('_one'))
		.sort();

describe.each([
	['Italian', it],
	['French', fr],
])('%s', (_, strings) => {
	const translated = new Map(flatten(strings));

	test('has every English key and no other', () => {
		expect([...translated.keys()].sort()).toEqual([...english.keys()].sort());
	});

	test('fills in the same values', () => {
		const differing = [...translated].filter(
			([key, text]) =>
				`${placeholders(key, text)}` !== `${placeholders(key, english.get(key) ?? '')}`,
		);
		expect(differing).toEqual([]);
	});

	test('leaves no sentence in English', () => {
		const hasWords = (text) => text.replace(/{{.*?}}/g, '').match(/\p{L}{2,}/gu)?.length > 1;
		expect(
			[...translated].filter(([key, text]) => text === english.get(key) && hasWords(text)),
		).toEqual([]);
	});
});

test('every key that the code names has a string', () => {
	const named = new RegExp(`['"]((?:${Object.keys(en).join('|')})\\.[\\w.]+)['"]`, 'g');
	const keys = SOURCE_FOLDERS.flatMap((folder) =>
		readdirSync(folder, { recursive: true })
			.filter((file) => /\.jsx?$/.test(file) && !file.includes('__tests__'))
			.flatMap((file) =>
				[...readFileSync(`${folder}/${file}`, 'utf8').matchAll(named)].map(([, key]) => key),
			),
	);
	expect(keys.length).toBeGreaterThan(0);
	// A record type names the group that holds its strings.
	const isGroup = (key) => [...english.keys()].some((other) => other.startsWith(`${key}.`));
	const isKnown = (key) => english.has(key) || english.has(`${key}_other`) || isGroup(key);
	expect(keys.filter((key) => !isKnown(key))).toEqual([]);
});
