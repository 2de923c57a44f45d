import fc from 'fast-check';

import { eachDay, lastDays } from '../../days';
import { createFormat } from '../../format';
import { lanePath, seriesPaths, timeAxis, valueAxis } from '../geometry';
import { aggregate, periodAround, unitOf } from '../periods';
import { scaleAround, SCALES } from '../scales';
import { timeTicks } from '../timeTicks';

const SEEDED = { seed: 5, numRuns: 200 };
const format = createFormat({ locale: 'en-GB', uses24HourClock: true, firstWeekday: 1 });
const week = lastDays(7, '2027-03-07');
const year = lastDays(365, '2027-03-07');
const x = timeAxis(week, 70);
const y = valueAxis(SCALES.zeroToTen, 116);
const point = (date, value) => ({ day: `2027-03-0${date}`, value });

describe('geometry', () => {
	test('points are placed by their date, and a missing day breaks a line', () => {
		const points = [point(1, 10), point(2, 5), point(7, 0)];
		expect(seriesPaths({ points }, x, y).stroke).toBe('M5 8L15 58M65 108');
		expect(seriesPaths({ points, kind: 'joined' }, x, y).stroke).toBe('M5 8L15 58L65 108');
	});

	test('a zero bar is a dot, where a gap is nothing', () => {
		const draw = (points) => seriesPaths({ points, kind: 'bars' }, x, y).fill;
		expect(draw([point(1, 5)])).toBe('M1.4 58H8.6V108H1.4Z');
		expect(draw([point(1, 0)])).toMatch(/^M1.4 108A/);
		expect(draw([])).toBe('');
	});

	test('a span that starts before the range is cut at its edge', () => {
		const marks = [{ day: '2026-01-01', lastDay: '2027-03-02' }];
		expect(lanePath({ marks, shape: 'bar' }, x, 8)).toBe('M0 5H20V11H0Z');
	});

	test('a tap finds the day under it, and the nearest day from outside the plot', () => {
		const axis = timeAxis(year, 300);
		expect(eachDay(year).map((day) => axis.dayAt(axis.middle({ day })))).toEqual(eachDay(year));
		expect([axis.dayAt(-5), axis.dayAt(305)]).toEqual([year.from, year.to]);
	});
});

describe('long ranges', () => {
	test('90 days stay daily, a year is weekly and ten years are monthly', () => {
		const units = [90, 365, 3650].map((count) => unitOf(lastDays(count, '2027-03-07')));
		expect(units).toEqual(['day', 'week', 'month']);
	});

	test('weeks start on the region’s first weekday and are cut to the range', () => {
		expect(periodAround('2027-03-03', year, 1)).toEqual({ from: '2027-03-01', to: '2027-03-07' });
		expect(periodAround('2027-03-07', year, 0)).toEqual({ from: '2027-03-07', to: '2027-03-07' });
	});

	test('a week averages the days that it has, and a week with none stays a gap', () => {
		const points = [{ day: '2027-02-16', value: 1 }, point(1, 6), point(3, 0), point(5, 6)];
		expect(aggregate(points, year, 1)).toEqual([
			{ day: '2027-02-15', lastDay: '2027-02-21', value: 1, highest: 1, count: 1 },
			{ day: '2027-03-01', lastDay: '2027-03-07', value: 4, highest: 6, count: 3 },
		]);
	});
});

describe('axes', () => {
	test('a free scale holds every value in a few rising ticks', () => {
		const value = fc.integer({ min: -1e9, max: 1e9 }).map((thousandths) => thousandths / 1000);
		fc.assert(
			fc.property(fc.array(value, { minLength: 1 }), (values) => {
				const scale = scaleAround(values);
				expect(scale[0]).toBeLessThanOrEqual(Math.min(...values));
				expect(scale.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
				expect(scale.length).toBeLessThanOrEqual(7);
				expect(scale.slice(1).every((tick, index) => tick > scale[index])).toBe(true);
			}),
			SEEDED,
		);
	});

	test('any range has a date on its axis, and dates never touch, at any text size', () => {
		const sizes = [fc.integer({ min: 1, max: 12_000 }), fc.integer({ min: 240, max: 520 })];
		const lengths = fc.oneof(sizes[0], fc.integer({ min: 1, max: 400 }));
		fc.assert(
			fc.property(lengths, sizes[1], fc.constantFrom(1, 1.5, 2), (length, width, textScale) => {
				const range = lastDays(length, '2027-03-07');
				const axis = timeAxis(range, width);
				const ticks = timeTicks(range, { width, textScale, format });
				expect(ticks.length).toBeGreaterThan(0);
				ticks.slice(1).forEach((tick, index) => {
					expect(axis.middle(tick) - axis.middle(ticks[index])).toBeGreaterThan(tick.width * 0.9);
				});
			}),
			SEEDED,
		);
	});

	test('a year is labelled by month, with the year in place of January', () => {
		const labels = timeTicks(year, { width: 300, textScale: 1, format }).map(({ label }) => label);
		expect(labels).toEqual(['May', 'Jul', 'Sept', 'Nov', '2027', 'Mar']);
	});
});
