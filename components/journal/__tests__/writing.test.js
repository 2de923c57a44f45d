import { act, fireEvent, screen } from '@testing-library/react-native';

import { readRecords, removeRecord } from '@/store/data';
import {
	killApp,
	launchApp,
	press,
	relaunchApp,
	returnAt,
	setAppState,
	type,
	wait,
} from '@/testing/app';
import { disk } from '@/testing/asyncStorage';

const walked = {
	id: 'walked',
	createdAt: '2027-02-09T19:30:00.000Z',
	day: '2027-02-09',
	text: 'Walked to the park',
	mood: 4,
	tags: ['Heat'],
};

const openJournal = (...journalEntries) =>
	launchApp({ url: '/journal', records: { journalEntries } });
const stored = (collection = 'journalEntries') => act(() => readRecords(collection));
const textField = () => screen.getByLabelText('Entry text');

async function write(text) {
	await press('New entry');
	await type('Entry text', text);
}

/** Nothing that the app does from here on reaches the disk, as after a kill. */
async function killAndRelaunch() {
	const values = new Map(disk.values);
	await killApp();
	disk.values = values;
	await relaunchApp({ url: '/journal' });
}

function fillDisk() {
	disk.beforeWrite = () => {
		throw new Error('database or disk is full');
	};
}

describe('the check-in', () => {
	test('one tap is an entry, and further taps complete the same one', async () => {
		await launchApp();
		await press('Mood 2, Low', 'radio');
		const [first] = await stored();
		expect(first).toMatchObject({ day: '2027-02-10', mood: 2, text: '' });
		expect(first.fatigue).toBeUndefined();

		await press('Fatigue 0', 'radio');
		await press('Mood 3, Okay', 'radio');
		await press('Add a few words');
		await type('Entry text', 'Slow start');
		await press('Save');
		expect(await stored()).toMatchObject([
			{ id: first.id, mood: 3, fatigue: 0, text: 'Slow start' },
		]);
	});

	test('a tremor makes one entry, a later check-in another, and Undo takes that back', async () => {
		await launchApp();
		fireEvent.press(screen.getByRole('radio', { name: 'Mood 4, Good' }));
		await press('Mood 5, Great', 'radio');
		expect(await stored()).toMatchObject([{ mood: 5 }]);

		await returnAt('2027-02-10T15:00');
		await press('Mood 1, Awful', 'radio');
		expect(screen.getByRole('link', { name: '2 entries so far' })).toBeOnTheScreen();
		await press('Undo');
		expect(await stored()).toMatchObject([{ mood: 5 }]);
	});
});

describe('the editor', () => {
	test('saves text, mood, fatigue, tags and yesterday’s date, and leaves no draft', async () => {
		await openJournal(walked);
		await write('Rested');
		await press('Mood 5, Great', 'radio');
		await press('Fatigue 7', 'radio');
		await type('New tag', ' heat');
		await press('Add tag');
		expect(screen.getByRole('checkbox', { name: 'Heat' })).toBeChecked();
		await type('New tag', 'typed but not added');
		await press('Yesterday', 'radio');
		await press('Save');

		expect(screen.getByText('Rested')).toBeOnTheScreen();
		expect((await stored())[1]).toMatchObject({
			day: '2027-02-09',
			createdAt: '2027-02-09T08:00:00.000Z',
			mood: 5,
			fatigue: 7,
			tags: ['Heat', 'typed but not added'],
		});
		expect(await stored('drafts')).toEqual([]);
	});

	test('does not save an empty entry, and says what would do', async () => {
		await openJournal();
		await write('  ');
		await press('Save');
		expect(screen.getByRole('alert')).toHaveTextContent(/Write something, or choose a mood/);
		expect(await stored()).toEqual([]);

		await press('Fatigue 0', 'radio');
		expect(screen.queryByRole('alert')).toBeNull();
	});

	test('J5: 12,000 pasted characters stay whole, and saving says how many are over', async () => {
		const pasted = 'word '.repeat(2400);
		await openJournal();
		await write(pasted);
		expect(screen.getByText('12,000 of 10,000 characters')).toBeOnTheScreen();
		await press('Save');
		expect(screen.getByRole('alert')).toHaveTextContent(/2,000 characters over/);
		expect(textField().props.value).toBe(pasted);
		expect(await stored('drafts')).toMatchObject([{ values: { text: pasted } }]);
	});

	test('J2: an entry that is opened and closed at once is unchanged', async () => {
		await openJournal(walked);
		const before = new Map(disk.values);
		await press(/Walked to the park/);
		await press('Close');
		fireEvent.press(screen.getByRole('button', { name: /Walked to the park/ }));
		await killApp();
		expect(disk.values).toEqual(before);
	});

	test('Undo brings back a deleted entry with its unsaved changes', async () => {
		await openJournal(walked);
		await press(/Walked to the park/);
		await type('Entry text', 'Walked, then slept');
		await press('Delete entry');
		expect([await stored(), await stored('drafts')]).toEqual([[], []]);

		await press('Undo');
		expect(await stored()).toMatchObject([walked]);
		await press(/Walked to the park/);
		expect(textField()).toHaveDisplayValue('Walked, then slept');
	});

	test('undoing an edit loses neither version', async () => {
		await openJournal(walked);
		await press(/Walked to the park/);
		await type('Entry text', 'k');
		await press('Save');
		await press('Undo');
		expect(await stored()).toMatchObject([walked]);
		expect(await stored('drafts')).toMatchObject([{ values: { text: 'k' } }]);
	});

	test('a failed save keeps the text, and a second try stores it once', async () => {
		await openJournal();
		await write('Hard day');
		await wait(1000);
		fillDisk();
		await press('Save');
		expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
		expect(textField()).toHaveDisplayValue('Hard day');

		disk.beforeWrite = null;
		await press('Save');
		expect([await stored(), await stored('drafts')]).toMatchObject([[{ text: 'Hard day' }], []]);
	});
});

describe('drafts', () => {
	test('J1: 500 characters and mood 2 survive being backgrounded at once and killed', async () => {
		const text = 'x'.repeat(500);
		await openJournal();
		await write('x');
		fireEvent.changeText(textField(), text);
		fireEvent.press(screen.getByRole('radio', { name: 'Mood 2, Low' }));
		await setAppState('background');
		await killAndRelaunch();

		await press('New entry');
		expect(textField()).toHaveDisplayValue(text);
		expect(screen.getByRole('radio', { name: 'Mood 2, Low' })).toBeChecked();
	});

	test('typing without a pause is stored as it goes', async () => {
		await openJournal();
		await press('New entry');
		for (let length = 1; length <= 40; length++) await type('Entry text', 'x'.repeat(length));
		await killAndRelaunch();
		expect((await stored('drafts'))[0].values.text.length).toBeGreaterThan(30);
	});

	test('Close keeps a draft that Today resumes, and only a confirmed Discard drops it', async () => {
		await openJournal();
		await write('Half a thought');
		await press('Close');
		expect(screen.getByText('Kept as a draft')).toBeOnTheScreen();

		await relaunchApp();
		await press('Continue your draft');
		await press('Discard draft');
		await press('Keep editing');
		expect(textField()).toHaveDisplayValue('Half a thought');
		await press('Discard draft');
		await press('Discard');
		expect([await stored(), await stored('drafts')]).toEqual([[], []]);
	});

	test('an entry added to another day leaves an existing draft alone', async () => {
		await openJournal();
		await write('About today');
		await relaunchApp({ url: '/day/2027-01-05' });
		await press('Add an entry to this day');
		expect(textField()).toHaveDisplayValue('');
		await type('Entry text', 'About that Tuesday');
		await press('Save');

		expect(await stored()).toMatchObject([{ day: '2027-01-05', text: 'About that Tuesday' }]);
		expect(await stored('drafts')).toMatchObject([{ values: { text: 'About today' } }]);
	});

	test('the draft of an old entry resumes from the list and moves that entry, not a copy', async () => {
		const recent = ['2027-01-09', '2027-02-09'].map((day) => ({
			...walked,
			id: day,
			day,
			text: '',
		}));
		await launchApp({
			url: '/day/2020-03-03',
			records: { journalEntries: [{ ...walked, day: '2020-03-03' }, ...recent] },
		});
		await press(/^Edit: entry/);
		await press('Today', 'radio');
		await relaunchApp({ url: '/journal' });
		await press(/Draft of an edit/);
		await press('Save');
		expect((await stored()).filter(({ id }) => id === 'walked')).toMatchObject([
			{ day: '2027-02-10' },
		]);
	});

	test('a draft outlives its entry, and saving it writes the entry again', async () => {
		await openJournal(walked);
		await press(/Walked to the park/);
		await type('Entry text', 'Walked further');
		await press('Close');
		await act(() => removeRecord('journalEntries', walked.id));
		await press(/Draft of an edit/);
		await press('Save');
		expect(await stored()).toMatchObject([{ text: 'Walked further', mood: 4, day: walked.day }]);
	});

	test('a draft that cannot be written says so, and Close asks before losing it', async () => {
		await openJournal();
		fillDisk();
		await write('No room');
		expect(screen.getByRole('alert')).toHaveTextContent(/draft couldn’t be stored/);
		await press('Close');
		await press('Keep editing');

		disk.beforeWrite = null;
		await press('Close');
		expect(await stored('drafts')).toMatchObject([{ values: { text: 'No room' } }]);
	});
});
