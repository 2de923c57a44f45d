import { entryFormSchema, journalEntrySchema } from '@/schemas/journalEntry';
import { blankValues, draftOf, entryFrom, entryValues, resumedValues } from '../drafts';
import { newCheckIn, openCheckIn } from '../entries';
import { retagged, tagsInUse, withTypedTags } from '../tags';
import { dailyLevels, trendPoints } from '../trends';

const now = new Date('2027-02-10T09:00:42');
const blank = blankValues('2027-02-10', '09:00');
const entry = {
	id: 'a',
	createdAt: '2027-02-09T19:30:15.000Z',
	day: '2027-02-09',
	text: 'Walked',
	mood: 3,
	tags: ['Heat'],
};

describe('the form', () => {
	const accepts = (values) => entryFormSchema.safeParse({ ...blank, ...values }).success;

	test('refuses a wholly empty entry, and takes any one thing', () => {
		expect([{}, { text: ' \n' }, { typedTag: ' , ' }].map(accepts)).toEqual([false, false, false]);
		const single = [{ text: 'a' }, { mood: 1 }, { fatigue: 0 }, { tags: ['a'] }, { typedTag: 'a' }];
		expect(single.filter(accepts)).toEqual(single);
	});

	test('counts an emoji as one character', () => {
		expect(accepts({ text: '😀'.repeat(10_000) })).toBe(true);
		expect(accepts({ text: '😀'.repeat(10_001) })).toBe(false);
	});

	test('makes records that a backup carries unchanged', () => {
		const values = entryFormSchema.parse({ ...blank, text: ' a ', fatigue: 0, typedTag: 'Sun' });
		const written = entryFrom({ id: 'a', values, knownTags: [], now });
		expect(written).toMatchObject({ text: ' a ', tags: ['Sun'], createdAt: now.toISOString() });
		for (const record of [written, { id: 'b', ...newCheckIn(now), mood: 2 }])
			expect(journalEntrySchema.parse(record)).toEqual(record);
	});

	test('an edit abroad keeps the instant and the day, unless the date is changed', () => {
		global.setTimeZone('America/New_York');
		const edited = (changes) =>
			entryFrom({ id: 'a', entry, values: { ...entryValues(entry), ...changes }, now });
		expect(edited({ text: 'Ran' })).toMatchObject({ createdAt: entry.createdAt, day: entry.day });
		expect(edited({ day: '2027-01-31', time: '22:00' })).toMatchObject({
			createdAt: '2027-02-01T03:00:00.000Z',
			day: '2027-01-31',
		});
	});
});

describe('drafts', () => {
	test('there is none while nothing would be lost', () => {
		expect(draftOf({ id: 'a', values: { ...blank, day: '2027-02-01' } })).toBeNull();
		expect(draftOf({ id: 'a', entry, values: entryValues(entry) })).toBeNull();
	});

	test('one resumes over later changes to its entry, or whole if the entry is gone', () => {
		const draft = draftOf({ id: 'a', entry, values: { ...entryValues(entry), text: 'Ran' } });
		expect(resumedValues(draft, { ...entry, mood: 5 })).toMatchObject({ text: 'Ran', mood: 5 });
		expect(resumedValues(draft, undefined)).toMatchObject({ text: 'Ran', mood: 3, day: entry.day });
	});
});

describe('tags', () => {
	test('"Heat" and " heat" are one tag, in the spelling already known', () => {
		expect(withTypedTags(['Heat'], ' heat', [])).toEqual(['Heat']);
		expect(withTypedTags([], ' ete ,, poor   sleep', ['Été'])).toEqual(['Été', 'poor sleep']);
	});

	test('each counts an entry once, and the latest used comes first', () => {
		const later = { ...entry, day: '2027-02-10', tags: ['walk', 'heat', 'HEAT'] };
		expect(tagsInUse([entry, later])).toEqual([
			{ id: 'walk', name: 'walk', count: 1 },
			{ id: 'heat', name: 'heat', count: 2 },
		]);
	});

	test('renaming, merging and removing leave no tag twice', () => {
		expect(retagged(['a', 'HOT'], 'hot', 'Warm')).toEqual(['a', 'Warm']);
		expect(retagged(['heat', 'a', 'hot'], 'hot', 'Heat')).toEqual(['Heat', 'a']);
		expect(retagged(['Hot', 'a', 'hot'], 'hot', null)).toEqual(['a']);
	});
});

test('a check-in stays open for half an hour, and a written entry never is', () => {
	const checkIn = newCheckIn(now);
	expect(openCheckIn([checkIn], +now + 29 * 60_000)).toBe(checkIn);
	expect(openCheckIn([checkIn], +now + 30 * 60_000)).toBeUndefined();
	expect(openCheckIn([{ ...checkIn, checkIn: undefined }], +now)).toBeUndefined();
});

test('a day has its mean mood and highest fatigue; unset is a gap and 0 is not', () => {
	const levels = dailyLevels([
		{ day: '2027-02-03', fatigue: 0 },
		{ day: '2027-02-01', mood: 2, fatigue: 8 },
		{ day: '2027-02-01', mood: 5, fatigue: 3 },
		{ day: '2027-02-02', mood: null, fatigue: null },
	]);
	expect(trendPoints(levels, 'mood')).toEqual([{ day: '2027-02-01', value: 3.5 }]);
	expect(trendPoints(levels, 'fatigue')).toEqual([
		{ day: '2027-02-01', value: 8 },
		{ day: '2027-02-03', value: 0 },
	]);
});
