import { screen } from '@testing-library/react-native';

import { episodeSchema } from '@/schemas/episodes';
import { readRecords } from '@/store/data';
import { launchApp, press, relaunchApp, type } from '@/testing/app';

const stay = {
	id: 'stay',
	reason: 'Steroids',
	admittedAt: '2027-02-01T23:30:00.000Z',
	day: '2027-02-02',
};

async function pickDay(field, day) {
	await press(new RegExp(`^${field}: `));
	await press(new RegExp(` ${day} February 2027`));
}

test('acceptance check 9: an end before the start blocks saving, and the same day is fine', async () => {
	await launchApp({ url: '/episodes' });
	await press('Add episode');
	await pickDay('End', 8);
	await press('Save');
	expect(screen.getByText('The end cannot be before the start.')).toBeOnTheScreen();
	await press('Severity 0', 'radio');
	await press('Save');
	expect(await readRecords('episodes')).toEqual([]);

	await pickDay('Start', 8);
	expect(screen.queryByRole('alert')).toBeNull();
	await press('Numbness', 'checkbox');
	await press('New type', 'radio');
	await type('Name of the new type', 'Relapse');
	await press('Save');
	const [saved] = await readRecords('episodes');
	expect(episodeSchema.parse(saved)).toEqual(saved);
	expect(screen.getByRole('button', { name: /Relapse/ })).toHaveTextContent(
		/8 Feb 2027Severity 0 of 10 · Numbness/,
	);

	await press('Types', 'radio');
	await press('Add episode type');
	await type('Name', ' relapse');
	await press('Save');
	expect(screen.getByRole('alert')).toHaveTextContent(/already in use/);
	await press('Close');
	await press('Discard');
	await press(/Relapse/);
	await press('Delete type');
	await press('Delete');
	expect((await readRecords('episodes')).map((one) => one.episodeTypeId)).toEqual([undefined]);
});

test('a stay with no end is ongoing on its days, and ending it abroad keeps its start', async () => {
	await launchApp({ url: '/day/2027-02-01', records: { hospitalStays: [stay] } });
	expect(screen.queryByText('Steroids')).toBeNull();

	global.setTimeZone('America/New_York');
	await relaunchApp({ url: '/day/2027-02-05' });
	await press(/Ongoing/);
	await pickDay('Discharged', 6);
	await press('Save');
	expect(await readRecords('hospitalStays')).toMatchObject([{ ...stay, lastDay: '2027-02-06' }]);
	expect(screen.getByText('2 Feb 2027 to 6 Feb 2027')).toBeOnTheScreen();
});
