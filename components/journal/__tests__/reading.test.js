import { act, screen } from '@testing-library/react-native';

import { instantAt } from '@/lib/days';
import { readRecords } from '@/store/data';
import { launchApp, press, relaunchApp, type, wait } from '@/testing/app';

const entry = (day, text, fields) => ({
	id: `${day} ${text}`,
	createdAt: instantAt(day, '20:00'),
	day,
	text,
	tags: [],
	...fields,
});

const journalEntries = [
	entry('2019-07-02', 'Fièvre toute la nuit', { mood: 1, fatigue: 9, tags: ['hot'] }),
	entry('2027-01-20', 'Quiet day', { mood: 4, tags: ['Heat', 'hot'] }),
	entry('2027-02-08', '', { tags: ['hot'] }),
	entry('2027-02-09', 'Legs heavy after the walk', { mood: 2, fatigue: 7, tags: ['Heat'] }),
];

const open = (url, records = { journalEntries }) => launchApp({ url, records });
const stored = (collection = 'journalEntries') => act(() => readRecords(collection));
const storedTags = async () => (await stored()).map(({ tags }) => tags.join());
const dayHeadings = () =>
	screen
		.getAllByRole('link', { name: /whole day/ })
		.map((link) => link.props.accessibilityLabel.split(',')[0]);

test('the list is newest first by day, and reaches older months when asked', async () => {
	await open('/journal');
	expect(dayHeadings()).toEqual(['Yesterday', 'Monday 8 February', 'Wednesday 20 January']);
	await press('Show older entries');
	expect(screen.getByText('Fièvre toute la nuit')).toBeOnTheScreen();
});

test('J4: written on 10 June at 00:30 in Rome, it is still there in New York', async () => {
	await launchApp({ now: '2027-06-10T00:30' });
	await press('Mood 3, Okay', 'radio');
	global.setTimeZone('America/New_York');
	await relaunchApp({ url: '/journal', now: '2027-06-15T12:00' });
	expect(dayHeadings()).toEqual(['Thursday 10 June']);
	expect(screen.getByText('00:30')).toBeOnTheScreen();
});

test('search covers every year, with a count and the match marked', async () => {
	await open('/journal');
	await type('Search journal', 'fievre');
	await wait();
	expect(screen.getByText('1 entry found')).toBeOnTheScreen();
	expect(screen.getByText('Fièvre')).toBeOnTheScreen();

	await type('Search journal', 'fievre walk');
	expect(screen.getByText('No entry matches')).toBeOnTheScreen();
	await press('Clear search');
	expect(screen.getByText('Quiet day')).toBeOnTheScreen();
});

test('filters narrow the list until they are cleared', async () => {
	await open('/journal');
	await press('Filters');
	await press('Fatigue 7–10', 'checkbox');
	expect(screen.getByRole('button', { name: 'Show 2 entries' })).toBeOnTheScreen();
	await press('Heat', 'checkbox');
	await press('Show 1 entry');
	expect(screen.getByText('Fatigue 7–10 · Heat')).toBeOnTheScreen();
	expect(dayHeadings()).toEqual(['Yesterday']);

	await press('Clear filters');
	expect(dayHeadings()).toHaveLength(3);
});

test('the calendar speaks each day’s mood and leads to a page that steps by day', async () => {
	await open('/journal/calendar');
	await press(/ 9 February 2027, 1 entry, Mood 2, Low$/);
	expect(screen.getByText('Legs heavy after the walk')).toBeOnTheScreen();

	await press('Next day');
	expect(screen.getByRole('heading', { name: '10 Feb 2027' })).toBeOnTheScreen();
	expect(screen.getByText('Nothing written on this day.')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('a day with nothing written still shows its other records', async () => {
	const startedAt = instantAt('2020-03-03', '10:00');
	await open('/day/2020-03-03', {
		symptomTypes: [{ id: 'pain', name: 'Knee pain', archived: false }],
		symptomLogs: [
			{ symptomTypeId: 'pain', severity: 6, startedAt, day: '2020-03-03', triggerIds: [] },
		],
	});
	expect(await screen.findByText(/Knee pain/)).toBeOnTheScreen();
	// The page is headed by its date, so the row gives only the time.
	expect(
		screen.getByRole('button', { name: /^Knee pain, severity 6\. \d+:\d\d/ }),
	).toBeOnTheScreen();
});

test('an address that is no day leads to the Journal', async () => {
	await open('/day/2027-02-31');
	expect(await screen.findByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
});

test('an entry starts a question for the care team', async () => {
	await open('/day/2027-02-09');
	await press(/^Ask the care team/);
	await press('Save');
	expect(await stored('questions')).toMatchObject([{ text: 'Legs heavy after the walk' }]);
});

test('trends are named by their facts, over the chosen period', async () => {
	const fatigues = { '02-04': 7, '02-05': 0, '02-07': 9, '02-09': 3, '02-10': 6, '01-20': 10 };
	await open('/journal/trends', {
		journalEntries: Object.entries(fatigues).map(([date, fatigue]) =>
			entry(`2027-${date}`, '', { fatigue }),
		),
	});
	await press('7 days', 'radio');
	const name = 'Fatigue was 7 or more on 2 of 5 logged days. Average 5.0, from 5 of 7 days.';
	expect(screen.getByRole('img', { name })).toBeOnTheScreen();
	expect(screen.getByText(/No mood was logged/)).toBeOnTheScreen();
});

describe('tags', () => {
	test('a rename reaches every entry and every draft', async () => {
		await open('/journal');
		await press('New entry');
		await press('hot', 'checkbox');
		await relaunchApp({ url: '/journal/tags' });
		await press(/^hot/);
		await type('Name', 'Summer');
		await press('Save');
		expect(await storedTags()).toEqual(['Summer', 'Heat,Summer', 'Summer', 'Heat']);
		expect(await stored('drafts')).toMatchObject([{ values: { tags: ['Summer'] } }]);
	});

	test('giving a tag another’s name merges them, after asking', async () => {
		await open('/journal/tags');
		await press(/^hot/);
		await type('Name', ' heat');
		await press('Save');
		expect(screen.getByText('3 entries will be tagged “Heat” instead.')).toBeOnTheScreen();
		await press('Merge');
		expect(await storedTags()).toEqual(['Heat', 'Heat', 'Heat', 'Heat']);
	});

	test('removing one says which entries go with it, and can be undone', async () => {
		await open('/journal/tags');
		await press(/^hot/);
		await press('Remove tag');
		expect(screen.getByText(/off 3 entries. 1 entry holds nothing else/)).toBeOnTheScreen();
		await press('Remove');
		expect(await storedTags()).toEqual(['', 'Heat', 'Heat']);

		await press('Undo');
		expect((await storedTags()).sort()).toEqual(['Heat', 'Heat,hot', 'hot', 'hot']);
	});
});
