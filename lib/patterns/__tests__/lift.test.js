import { loggedDays } from '@/lib/symptoms/days';
import { daysAgo, fatigueDays, times } from '@/testing/premiumRecords';
import { findPatterns } from '../lift';
import { timelineOf } from '../timeline';

const logsOf = (days) => fatigueDays(days).symptomLogs;
const patternsOf = (logs, clearDays = []) => findPatterns(loggedDays({ logs, clearDays }));

const MOSTLY_HIGH = logsOf([...times(5, [7, true]), [2, true], ...times(13, [5]), [4]]);

test('S4: heat on 6 of 20 mostly high days gives a lift of 0.93, with its counts', () => {
	const [pair] = patternsOf(MOSTLY_HIGH).pairs;
	expect(pair.lift.toFixed(2)).toBe('0.93');
	expect(pair).toMatchObject({
		highWithTrigger: 5,
		triggerDays: 6,
		highOverall: 18,
		loggedDays: 20,
	});
});

test('S4: forty more days marked "No symptoms" raise that lift to 2.78', () => {
	const clearDays = Array.from({ length: 40 }, (_, index) => ({
		day: daysAgo(21 + index),
		triggerIds: [],
	}));
	expect(patternsOf(MOSTLY_HIGH, clearDays).pairs[0].lift.toFixed(2)).toBe('2.78');
});

test('S5: a symptom that never reached 5 has no lift', () => {
	expect(patternsOf(logsOf(times(14, [4, true])))).toMatchObject({
		hasHighDays: false,
		pairs: [],
		mildSymptomIds: ['fatigue'],
	});
});

test('a lift needs 14 logged days and 3 trigger days, and is early below 10 of those', () => {
	const withHeatOn = (count, total) =>
		patternsOf(logsOf([...times(count, [7, true]), ...times(total - count, [2])]));
	expect(withHeatOn(3, 13)).toMatchObject({ daysNeeded: 1, pairs: [] });
	expect(withHeatOn(2, 14)).toMatchObject({ daysNeeded: 0, pairs: [] });
	expect(withHeatOn(3, 14).pairs).toMatchObject([{ isEarly: true }]);
	expect(withHeatOn(9, 14).pairs).toMatchObject([{ isEarly: true }]);
	expect(withHeatOn(10, 14).pairs).toMatchObject([{ isEarly: false }]);
});

test('a day counts once at its maximum, a trigger on any log counts, and the strongest is first', () => {
	const fatigue = logsOf([...times(3, [8]), ...times(11, [1])]);
	const milder = fatigue.map((log) => ({ ...log, severity: 0, triggerIds: ['stress'] }));
	const pain = logsOf(times(3, [1, true])).map((log) => ({ ...log, symptomTypeId: 'pain' }));
	expect(patternsOf([...fatigue, ...milder, ...pain]).pairs).toMatchObject([
		{ symptomTypeId: 'fatigue', triggerId: 'heat', lift: 14 / 3 },
		{ symptomTypeId: 'fatigue', triggerId: 'stress', lift: 1 },
	]);
});

test('the timeline still shows a trigger that was last logged months ago', () => {
	const logs = logsOf([...times(200, [2]), ...times(4, [7, true]), ...times(200, [2])]);
	const days = loggedDays({ logs, clearDays: [] });
	const { range, marks, highDays } = timelineOf(findPatterns(days).pairs[0], days);
	expect(range).toEqual({ from: daysAgo(260), to: daysAgo(171) });
	expect([marks.length, highDays]).toEqual([4, 4]);
});
