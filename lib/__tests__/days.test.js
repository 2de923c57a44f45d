import {
	dayOf,
	daysBetween,
	eachDay,
	instantAt,
	lastDays,
	monthRange,
	shiftDayByMonths,
} from '../days';

test.each(['America/Los_Angeles', 'Europe/Rome', 'Pacific/Kiritimati'])(
	'a day stays that day in %s',
	(zone) => {
		global.setTimeZone(zone);
		const year = eachDay(lastDays(365, '2027-12-31'));
		expect(year[0]).toBe('2027-01-01');
		expect(year.map((day) => dayOf(instantAt(day, '00:30')))).toEqual(year);
	},
);

test('a clock change neither adds nor drops a day', () => {
	expect(daysBetween('2027-03-27', '2027-03-29')).toBe(2);
	expect(daysBetween('2027-10-30', '2027-11-01')).toBe(2);
});

test('a shorter month ends on its last day', () => {
	expect(shiftDayByMonths('2027-01-31', 1)).toBe('2027-02-28');
	expect(monthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});
