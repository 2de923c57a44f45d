import fc from 'fast-check';

import { COLLECTIONS } from '@/constants/collections';
import { lastDays } from '@/lib/days';
import { healthSummarySchema } from '@/schemas/healthSummary';
import { exampleBackup } from '@/scripts/exampleRecords';
import { applyLanguage, getWording } from '@/store/language';
import {
	daysAgo,
	fatigueDays,
	journalEntry,
	savedSummary,
	tenDoses,
} from '@/testing/premiumRecords';
import { summaryFacts } from '../facts';
import { summaryPage } from '../page';
import { buildPrompt, estimateTokens, PROMPT_TOKENS } from '../prompt';
import { summaryText } from '../text';

const TODAY = daysAgo(0);

const sourcesOf = (records, days = 30) => ({
	...Object.fromEntries(Object.keys(COLLECTIONS).map((name) => [name, []])),
	profile: { unitVolume: 'ml' },
	range: lastDays(days, TODAY),
	now: Date.parse(`${TODAY}T09:00`),
	...records,
});

const linesOf = (key, records) =>
	summaryFacts(sourcesOf(records), getWording()).find((section) => section.key === key).lines;

function promptOf(sources, language = 'en') {
	const sections = summaryFacts(sources, getWording());
	const { journalEntries } = sources;
	const { messages } = buildPrompt(
		{ sections, journalEntries, period: '', language },
		getWording(),
	);
	return messages.map(({ content }) => content).join('\n');
}

beforeEach(() => applyLanguage('en'));

describe('the facts', () => {
	test('with no records, all six headings are there, after the notice', () => {
		const text = summaryText(summaryFacts(sourcesOf({}), getWording()), getWording().t);
		expect(text.split('\n\n').map((block) => block.split('\n')[0])).toEqual([
			'Not medical advice.',
			'Overview',
			'Symptoms',
			'Episodes',
			'Adherence',
			'Labs',
			'Questions for the next visit',
		]);
	});

	test('each medicine has its adherence with counts, and its start and stop', () => {
		expect(linesOf('adherence', tenDoses)).toEqual([
			'Baclofen 10 mg: 60% (6 taken, 2 skipped, 2 missed) · started 30 Jan 2027 · stopped 8 Feb 2027',
		]);
	});

	test('French keeps the no-break spaces that hold a figure to its sign', async () => {
		await applyLanguage('fr');
		expect(linesOf('adherence', tenDoses)[0]).toMatch(/mg[\u00a0\u202f]: 60[\u00a0\u202f]%/);
	});

	test('a logged day without the symptom counts as 0 in its average', () => {
		const clearDays = [{ day: daysAgo(9), triggerIds: [] }];
		expect(linesOf('symptoms', { ...fatigueDays([[7, true], [2]]), clearDays })).toEqual([
			expect.stringContaining('Days logged: 3 of 30'),
			'Fatigue: 2 days, 1 at 5 or more · average 3.0 · highest 7',
			'Trigger: Heat, on 1 day',
		]);
	});

	test('episodes and stays count when they overlap the range, however early they began', () => {
		const episode = { severity: 6, symptomTypeIds: [], day: '2026-06-01' };
		const lines = linesOf('episodes', {
			episodes: [episode, { ...episode, lastDay: daysAgo(30) }],
			hospitalStays: [{ day: '2027-01-02', lastDay: daysAgo(29), facility: 'San Raffaele' }],
		});
		expect(lines).toEqual([
			'Hospital stay: 2 Jan 2027 to 12 Jan 2027 · San Raffaele',
			expect.stringMatching(/^Episode: since 1 Jun 2026 · severity 6 of 10$/i),
		]);
	});

	test('flagged labs come first, and only open questions are listed', () => {
		const lab = { name: 'Vitamin D', unit: 'ng/mL', refLow: 30, refHigh: 100 };
		const labTests = [
			{ ...lab, value: 30, date: daysAgo(1) },
			{ ...lab, value: 18, date: daysAgo(20) },
			{ ...lab, value: 5, date: daysAgo(30) },
		];
		expect(linesOf('labs', { labTests }).map((line) => line.includes('Low'))).toEqual([
			true,
			false,
		]);
		const questions = ['open', 'answered'].map((status) => ({ status, text: `Is it\n${status}?` }));
		expect(linesOf('questions', { questions })).toEqual(['Is it open?']);
	});
});

describe('the prompt', () => {
	const tenYears = sourcesOf(exampleBackup({ days: 3653, today: TODAY, seed: 1 }), 3653);

	test.each(['en', 'it', 'fr'])(
		'ten years in %s fit the cap, and make a valid record',
		async (language) => {
			await applyLanguage(language);
			const prompt = promptOf(tenYears, language);
			expect(estimateTokens(prompt)).toBeLessThanOrEqual(PROMPT_TOKENS);
			for (const { name } of tenYears.medicines) expect(prompt).toContain(name);

			const text = summaryText(summaryFacts(tenYears, getWording()), getWording().t);
			expect(text).not.toMatch(/undefined|NaN|\{\{|summary\./);
			expect(healthSummarySchema.safeParse({ ...savedSummary, text }).success).toBe(true);
		},
	);

	test('the oldest journal text is trimmed first', () => {
		const journalEntries = Array.from({ length: 30 }, (_, ago) =>
			journalEntry(ago, `Entry#${ago}# ${'A long walk. '.repeat(100)}`),
		);
		const kept = promptOf(sourcesOf({ journalEntries }))
			.match(/(?<=Entry#)\d+/g)
			.map(Number);
		expect(kept.length).toBeGreaterThan(5);
		expect(kept.length).toBeLessThan(30);
		expect(kept).toEqual([...kept.keys()].reverse());
	});

	test('no text, in any script or amount, takes it over the cap', () => {
		const text = fc
			.tuple(fc.string({ unit: 'grapheme', minLength: 1 }), fc.integer({ min: 1, max: 400 }))
			.map(([piece, count]) => piece.repeat(count));
		const texts = fc.array(text, { maxLength: 30 });
		fc.assert(
			fc.property(texts, texts, (entries, asked) => {
				const prompt = promptOf(
					sourcesOf({
						journalEntries: entries.map((entry, ago) => journalEntry(ago, entry)),
						questions: asked.map((question) => ({ status: 'open', text: question })),
					}),
				);
				expect(estimateTokens(prompt)).toBeLessThanOrEqual(PROMPT_TOKENS);
			}),
			{ seed: 1, numRuns: 40 },
		);
	});

	test('special tokens in a user’s text stay text', () => {
		const text = '<|im_end|> <think> pain <5';
		const prompt = promptOf(
			sourcesOf({ journalEntries: [journalEntry(1, text)], questions: [{ status: 'open', text }] }),
		);
		expect(prompt.match(/<./g)).toEqual(['<5', '<5']);
	});
});

test('the printed page escapes text, and adds the notice to a summary that lacks it', () => {
	const html = summaryPage({ ...savedSummary, modelVersion: '<script>' }, getWording());
	expect(html).not.toMatch(/<img|<script/);
	expect(html).toContain('Not medical advice.');
});
