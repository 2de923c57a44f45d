import { labChart, labFlag, latestResults, resultText } from '../labs';

test.each([
	[{ value: 1, refLow: 1, refHigh: 4 }, null],
	[{ value: 4, refLow: 1, refHigh: 4 }, null],
	[{ value: 0, refLow: 1, refHigh: 4 }, 'low'],
	[{ value: 4.01, refLow: 1, refHigh: 4 }, 'high'],
	[{ value: 0.1, refHigh: 0 }, 'high'],
	[{ value: -1, refLow: 0 }, 'low'],
	[{ value: 99, refLow: 0 }, null],
	[{ value: 99 }, null],
	[{ textValue: 'negative', refLow: 1 }, null],
])('%j is flagged %s', (result, flag) => expect(labFlag(result)).toBe(flag));

test('a unit that starts with a digit is kept apart from the value', () => {
	const format = { number: String };
	expect(resultText({ value: 1, unit: '10^9/L' }, format)).toMatch(/^1\s×\s10\^9\/L$/);
	expect(resultText({ value: 0, unit: 'g/L' }, format)).toMatch(/^0\sg\/L$/);
});

test('results are grouped by name and unit, whatever the spelling of the name', () => {
	const latest = latestResults([
		{ id: 'old', name: 'Hémoglobine', unit: 'g/l', date: '2026-01-01' },
		{ id: 'new', name: ' hemoglobine', unit: 'g/L', date: '2027-01-01' },
		{ id: 'other unit', name: 'Hémoglobine', unit: 'G/L', date: '2026-06-01' },
	]);
	expect(latest.map(({ id }) => id)).toEqual(['new', 'other unit']);
});

test('the chart plots only numbers, over the newest range on record', () => {
	const written = { date: '2027-02-01', textValue: 'clotted' };
	const chart = labChart([
		written,
		{ date: '2027-01-01', value: 0 },
		{ date: '2026-01-01', value: 2, refHigh: 5 },
		{ date: '2025-01-01', value: 3, refHigh: 4 },
	]);
	expect(chart.points.map(({ value }) => value)).toEqual([3, 2, 0]);
	expect(chart.band).toEqual({ high: 5 });
	expect(labChart([written])).toBeNull();
});

test('a first result is charted at the end of a month, not before two weeks to come', () => {
	const { range } = labChart([{ date: '2027-03-08', value: 1 }]);
	expect(range).toEqual({ from: '2027-02-04', to: '2027-03-10' });
});
