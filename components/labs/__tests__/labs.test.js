import { screen } from '@testing-library/react-native';

import { labTestForm } from '@/schemas/careTeam';
import { readRecords } from '@/store/data';
import { launchApp, press, type } from '@/testing/app';

test.each(['.', ','])(
	'D6: with the decimal mark "%s", a value takes a comma or a point',
	(mark) => {
		const read = (value) =>
			labTestForm(mark).safeParse({ name: 'Iron', date: '2027-02-10', value }).data?.value;
		const typed = ['2,5', '2.5', ',5', '.5', '0', '2,5,1'];
		expect(typed.map(read)).toEqual([2.5, 2.5, 0.5, 0.5, 0, undefined]);
	},
);

test('D6: a wrong value or range is an inline error, and 0 is a result that can be flagged', async () => {
	await launchApp({ url: '/labs' });
	await press('Add lab result');
	await type('Test name', 'Lymphocytes');
	await press('Save');
	expect(screen.getByRole('alert')).toHaveTextContent(/Enter a value/);
	await type('Value', '2,5,1');
	expect(screen.getByRole('alert')).toHaveTextContent(/Enter a number/);
	await type('Value', '0');
	await type('Low limit', '1');
	await type('High limit', ',5');
	expect(screen.getByRole('alert')).toHaveTextContent(/cannot be above the high limit/);
	await type('High limit', '4');
	await press('Save');
	expect(await readRecords('labTests')).toMatchObject([{ value: 0, refLow: 1, refHigh: 4 }]);

	await press(/Lymphocytes/, 'link');
	expect(
		screen.getByRole('img', { name: /latest 0 .* below the range.*1 to 4/ }),
	).toBeOnTheScreen();
});

test('a value can give way to words, and a series outlives the result that opened it', async () => {
	const result = (id, date, value) => ({ id, name: 'JC virus', date, value });
	const labTests = [result('old', '2026-01-05', 0.2), result('new', '2027-01-05', 0.3)];
	await launchApp({ url: '/labs/new', records: { labTests } });
	await press(/5 Jan 2027/);
	await press('Delete result');
	await press('Delete');
	await press(/5 Jan 2026/);
	await type('Value', '');
	await type('Result in words', 'negative');
	await press('Save');
	expect(screen.getByText('negative')).toBeOnTheScreen();
	expect((await readRecords('labTests')).map(({ value }) => value)).toEqual([undefined]);
});
