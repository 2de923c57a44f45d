import fc from 'fast-check';

import { instantAt, shiftDay } from '../days';
import { spanInstants, spansInRange } from '../spans';

test('a span touches a range with either end, and an ongoing one has no end', () => {
	const spans = [
		{ id: 'before', day: '2027-01-01', lastDay: '2027-01-31' },
		{ id: 'ends on first', day: '2027-01-01', lastDay: '2027-02-01' },
		{ id: 'ongoing', day: '2020-01-01' },
		{ id: 'starts on last', day: '2027-02-10' },
		{ id: 'after', day: '2027-02-11' },
	];
	const found = spansInRange(spans, { from: '2027-02-01', to: '2027-02-10' });
	expect(found.map(({ id }) => id)).toEqual(['ends on first', 'ongoing', 'starts on last']);
});

test('an edited span never ends before it starts, and a day left alone keeps its instant', () => {
	const days = fc
		.tuple(fc.nat(3), fc.nat(3))
		.map((offsets) => offsets.sort().map((offset) => shiftDay('2027-02-07', offset)));
	const times = fc.constantFrom(['00:10', '08:00'], ['15:00', '23:30']);
	const now = new Date('2027-02-10T09:00');
	fc.assert(
		fc.property(days, times, days, ([first, last], [from, to], [day, lastDay]) => {
			const stored = {
				day: first,
				lastDay: last,
				start: instantAt(first, from),
				end: instantAt(last, to),
			};
			const { start, end } = spanInstants({ day, lastDay }, stored, now);
			expect(start <= end).toBe(true);
			if (day === first) expect(start).toBe(stored.start);
			if (lastDay === last) expect(end).toBe(stored.end);
		}),
		{ seed: 1 },
	);
});
