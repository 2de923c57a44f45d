import { readProblem } from '@/schemas/problem';
import { symptomLogSchema } from '@/schemas/symptoms';
import { logFormSchema, logFormValues, logFromForm } from '../logForm';
import { confirmedLog, endedLog, quickStarts } from '../timing';

const now = Date.parse('2027-03-07T09:00+01:00');
const exact = (day, time) => ({ choice: 'exact', day, time });
const typed = (amount, unit) => ({ choice: 'other', amount, unit });
const STILL_GOING = { choice: 'ongoing' };

/** The saved record, or field → the key of its error. */
function submit(changes, log) {
	const values = { ...logFormValues({ log, symptomTypeId: 'pain' }, now), severity: 4, ...changes };
	const { data, error } = logFormSchema({ log, now, decimalMark: '.' }).safeParse(values);
	if (error) {
		return Object.fromEntries(
			error.issues.map(({ path, message }) => [path, readProblem(message)[0]]),
		);
	}
	return symptomLogSchema.parse({ id: 'log', ...logFromForm(data, log, now) });
}

test('a symptom and a severity are enough, and 0 is a severity', () => {
	expect(submit({ severity: 0 })).toEqual({
		id: 'log',
		symptomTypeId: 'pain',
		severity: 0,
		startedAt: '2027-03-07T08:00:00.000Z',
		time: '09:00',
		day: '2027-03-07',
		triggerIds: [],
	});
	expect(submit({ symptomTypeId: null, severity: null })).toEqual({
		symptomTypeId: 'errors.required',
		severity: 'errors.required',
	});
});

test('a log can neither start in the future nor end after today', () => {
	expect(submit({ start: exact('2027-03-07', '09:01') })).toEqual({ start: 'errors.inFuture' });
	expect(submit({ duration: typed('2', 'days') })).toEqual({ duration: 'symptoms.form.endsLater' });
});

test('"This morning" is not offered before the morning', () => {
	const starts = quickStarts(Date.parse('2027-03-07T00:30+01:00'));
	expect(starts.map(({ choice }) => choice)).toEqual(['now', 'hourAgo', 'yesterday']);
	expect(starts[1]).toMatchObject({ day: '2027-03-06', time: '23:30' });
});

test('a typed duration takes a comma, and says what is wrong with it', () => {
	expect(submit({ duration: typed('1,5', 'hours') }).durationMin).toBe(90);
	expect(submit({ duration: typed('', 'hours') })).toEqual({ duration: 'errors.required' });
	expect(submit({ duration: typed('a bit', 'hours') })).toEqual({ duration: 'errors.notNumber' });
	expect(submit({ duration: typed('-1', 'hours') })).toEqual({ duration: 'errors.tooSmall' });
});

test('editing a log in another time zone leaves its time and its days alone', () => {
	const log = submit({ start: exact('2027-03-02', '00:30'), duration: typed('25', 'hours') });
	global.setTimeZone('America/New_York');
	expect(submit({ note: 'Left hand' }, log)).toEqual({ ...log, note: 'Left hand' });
	expect(log).toMatchObject({ day: '2027-03-02', lastDay: '2027-03-03' });
});

test('shortening a log gives back the days that it covered', () => {
	const log = submit({ start: exact('2027-03-01', '22:00'), duration: typed('30', 'hours') });
	expect(submit({ duration: { choice: 15 } }, log).lastDay).toBeUndefined();
	expect(submit({ duration: { choice: null } }, log).lastDay).toBeUndefined();
});

describe('still going', () => {
	const going = submit({ start: exact('2027-03-03', '09:00'), duration: STILL_GOING });
	const unconfirmed = { ...going, lastDay: '2027-03-04' };

	test('choosing it confirms today, but editing something else does not', () => {
		expect(going).toMatchObject({ ongoing: true, lastDay: '2027-03-07' });
		expect(submit({ severity: 8 }, unconfirmed).lastDay).toBe('2027-03-04');
		expect(confirmedLog(unconfirmed, '2027-03-07')).toEqual(going);
	});

	test('ending it on a confirmed day records how long it lasted', () => {
		expect(endedLog(going, now)).toEqual({ ...going, ongoing: undefined, durationMin: 4 * 1440 });
	});

	test('clearing it in the form keeps the days that were confirmed', () => {
		const ended = submit({ duration: { choice: null } }, unconfirmed);
		expect(ended).toEqual({ ...unconfirmed, ongoing: undefined });
	});

	test('ending it later adds no days and invents no duration, also after an edit', () => {
		const ended = endedLog(unconfirmed, now);
		expect(ended).toEqual({ ...unconfirmed, ongoing: undefined });
		expect(submit({}, ended)).toEqual(ended);
		expect(submit({ start: exact('2027-03-02', '07:00') }, ended).lastDay).toBe('2027-03-04');
	});
});
