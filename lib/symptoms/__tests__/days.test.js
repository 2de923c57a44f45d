import fc from 'fast-check';

import { eachDay, instantAt, lastDays, shiftDay } from '../../days';
import { logDays, loggedDays, logsOn, severityPoints } from '../days';
import { periodBefore, severityFigures } from '../figures';

const week = lastDays(7, '2027-03-07');
const log = (day, severity, more) => ({
	symptomTypeId: 'pain',
	day,
	startedAt: instantAt(day, '12:00'),
	severity,
	triggerIds: [],
	...more,
});
const pointsOf = (logs, clearDays = []) =>
	severityPoints(loggedDays({ logs, clearDays }, week), 'pain');

/** A value for each day of the week, with null for a gap. */
const seriesOf = (...records) =>
	eachDay(week).map((day) => pointsOf(...records).find((one) => one.day === day)?.value ?? null);

test('S1: unlogged days are gaps, and the mean is over the logged ones', () => {
	const logs = [log('2027-03-01', 6), log('2027-03-03', 0), log('2027-03-05', 6)];
	expect(seriesOf(logs)).toEqual([6, null, 0, null, 6, null, null]);
	expect(severityFigures(pointsOf(logs))).toEqual({
		logged: 3,
		present: 2,
		high: 2,
		mean: 4,
		highest: 6,
	});
});

test('S2: a day with logs of 3 and 8 plots 8, and holds both', () => {
	const logs = [log('2027-03-01', 8), log('2027-03-01', 3)];
	expect(seriesOf(logs)[0]).toBe(8);
	expect(logsOn(logs, '2027-03-01')).toHaveLength(2);
});

test('S3: 30 hours from 22:00 on 1 March cover 1, 2 and 3 March', () => {
	const days = logDays({ startedAt: instantAt('2027-03-01', '22:00'), durationMin: 30 * 60 });
	expect(days).toEqual({ day: '2027-03-01', lastDay: '2027-03-03' });
	expect(seriesOf([log(days.day, 4, days)])).toEqual([4, 4, 4, null, null, null, null]);
});

test('a log that ends at midnight does not touch the next day', () => {
	const startedAt = instantAt('2027-03-01', '22:00');
	expect(logDays({ startedAt, durationMin: 120 }).lastDay).toBeUndefined();
	expect(logDays({ startedAt, durationMin: 121 }).lastDay).toBe('2027-03-02');
});

test('a day with another symptom, or marked "No symptoms", is 0 and keeps its triggers', () => {
	const logs = [log('2027-03-01', 7, { symptomTypeId: 'fatigue' })];
	const clearDays = [{ day: '2027-03-02', triggerIds: ['heat'] }];
	expect(seriesOf(logs, clearDays)).toEqual([0, 0, null, null, null, null, null]);
	expect(loggedDays({ logs, clearDays }, week)[1].triggerIds).toEqual(new Set(['heat']));
});

test('a log that is still going counts only through its last confirmed day', () => {
	const logs = [log('2027-02-20', 5, { ongoing: true, lastDay: '2027-03-02' })];
	expect(seriesOf(logs)).toEqual([5, 5, null, null, null, null, null]);
	expect(seriesOf([log('2027-02-20', 5, { ongoing: true })]).every((one) => one === null)).toBe(
		true,
	);
});

test('the previous period is as long, and ends the day before', () => {
	expect(periodBefore(week)).toEqual({ from: '2027-02-22', to: '2027-02-28' });
});

test('each day’s value is the highest of the logs that cover it', () => {
	const anyLog = fc
		.tuple(fc.integer({ min: -9, max: 9 }), fc.nat(12), fc.nat(10))
		.map(([start, length, severity]) => {
			const day = shiftDay(week.from, start);
			return log(day, severity, { lastDay: length ? shiftDay(day, length) : undefined });
		});
	fc.assert(
		fc.property(fc.array(anyLog), (logs) => {
			const expected = eachDay(week).map((day) => {
				const covering = logs.filter((one) => one.day <= day && day <= (one.lastDay ?? one.day));
				return covering.length ? Math.max(...covering.map(({ severity }) => severity)) : null;
			});
			expect(seriesOf(logs)).toEqual(expected);
		}),
		{ seed: 5 },
	);
});
