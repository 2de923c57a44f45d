import { act, fireEvent, screen } from '@testing-library/react-native';

import { instantAt } from '@/lib/days';
import { readRecords } from '@/store/data';
import { updateProfile } from '@/store/profile';
import { launchApp, press, relaunchApp, returnAt, type } from '@/testing/app';

const now = '2027-03-07T09:00';
const symptomTypes = [
	{ id: 'pain', name: 'Pain', archived: false },
	{ id: 'nausea', name: 'Nausée', archived: false },
];
const triggers = [{ id: 'heat', name: 'Heat' }];
const log = (day, severity, more) => ({
	id: `${day}-${severity}`,
	symptomTypeId: 'pain',
	day,
	startedAt: instantAt(day, '08:00'),
	severity,
	triggerIds: [],
	...more,
});
const launch = (url, symptomLogs = [], more = {}) =>
	launchApp({ url, now, records: { symptomTypes, triggers, symptomLogs, ...more } });

const storedLogs = () => readRecords('symptomLogs');
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const expectControl = (name, role = 'button') =>
	expect(screen.getByRole(role, { name })).toBeOnTheScreen();

describe('Today', () => {
	test('a starter becomes a record when it is logged, and another number corrects the log', async () => {
		await launchApp({ now });
		await press('Log Fatigue');
		expect(await readRecords('symptomTypes')).toEqual([]);

		await press('Severity 5', 'radio');
		await press('Severity 6', 'radio');
		const [fatigue] = await readRecords('symptomTypes');
		expect(await storedLogs()).toMatchObject([{ symptomTypeId: fatigue.id, severity: 6 }]);
		expectText(/Logged today: Fatigue\s6/);

		await press('Undo');
		expect(await storedLogs()).toEqual([]);
	});

	test('the most used symptom is first, and logging it again later makes a second log', async () => {
		await launch('/', [log('2027-03-01', 2)]);
		expect(screen.getAllByRole('button', { name: /^Log / })[0]).toHaveAccessibleName('Log Pain');
		await press('Log Pain');
		await press('Severity 3', 'radio');

		await returnAt('2027-03-07T15:00');
		await press('Log Pain');
		await press('Severity 8', 'radio');
		expect((await storedLogs()).map(({ severity }) => severity)).toEqual([2, 3, 8]);
	});

	test('"No symptoms today" takes one tap, can carry triggers, and charts as 0', async () => {
		await launch('/');
		await press('No symptoms today');
		await press('Add triggers');
		await press('Heat', 'checkbox');
		expect(await readRecords('clearDays')).toMatchObject([
			{ day: '2027-03-07', triggerIds: ['heat'] },
		]);

		await relaunchApp({ url: '/symptoms/pain' });
		expectControl(/logged on 1 of 30 days, average 0.0.*1 day with triggers/, 'img');

		await relaunchApp({ url: '/day/2027-03-07' });
		await press(/Remove the mark/);
		expect(await readRecords('clearDays')).toEqual([]);
	});

	test('a log from an earlier month that is still going is confirmed, then ended, in one tap each', async () => {
		await launch('/', [log('2026-12-30', 5, { ongoing: true })]);
		await press('Still going: Pain');
		await press('It has ended: Pain');
		expectText('Ended');
		const [ended] = await storedLogs();
		expect(ended).toMatchObject({ lastDay: '2027-03-07', durationMin: 67 * 1440 + 60 });
		expect(ended.ongoing).toBeUndefined();

		await press('Undo');
		expectControl('It has ended: Pain');
	});

	test('"No symptoms today" ends what was still going, and Undo brings both back', async () => {
		await launch('/', [log('2027-03-05', 5, { ongoing: true })]);
		await press('No symptoms today');
		expect((await storedLogs())[0].ongoing).toBeUndefined();
		await press('Undo');
		expect(await storedLogs()).toMatchObject([{ ongoing: true }]);
		expect(await readRecords('clearDays')).toEqual([]);
	});
});

describe('the form', () => {
	test('shows what is missing, then saves every field', async () => {
		await launch('/symptoms');
		await press('Log a symptom');
		await press('Save');
		expect(screen.getAllByRole('alert')).toHaveLength(2);

		await press('Numbness', 'radio');
		await press('Severity 7', 'radio');
		await press('Yesterday', 'radio');
		await press('3 hours', 'radio');
		await press('Poor sleep', 'checkbox');
		await press('Left', 'radio');
		await press('Usual', 'radio');
		expect(screen.queryByText(/contact your care team/)).toBeNull();
		await press('Worse', 'radio');
		expectText(/more than 24 hours or comes with fever.*emergency services/);
		await type('Note (optional)', 'Up to the knee');
		await press('Save');

		expectControl(
			'Numbness, severity 7. Yesterday, 09:00. 3 hours · Worse · Left. Triggers: Poor sleep. Up to the knee',
		);
	});

	test('an edit and a deletion can each be undone', async () => {
		await launch('/symptoms', [log('2027-03-01', 6)]);
		await press(/^Pain, severity 6/);
		await press('Severity 2', 'radio');
		await press('Save');
		expectControl(/^Pain, severity 2/);
		await press('Undo');

		await press(/^Pain, severity 6/);
		await press('Delete');
		expectText('No symptoms logged');
		await press('Undo');
		expect(await storedLogs()).toMatchObject([log('2027-03-01', 6)]);
	});

	test('names are unique whatever their case and accents, and archived ones are not offered', async () => {
		await launch('/symptoms');
		await press('Log a symptom');
		await press('More…: Symptom');
		await press('Add a symptom');
		await type('Name of the new symptom', ' NAUSEE ');
		await press('Add');
		expect(screen.getByRole('radio', { name: 'Nausée' })).toBeChecked();
		expect(await readRecords('symptomTypes')).toHaveLength(2);

		await press('Edit symptoms');
		await press('Rename: Pain');
		await type('Name', 'nausee');
		await press('Save name');
		expectControl('That name is already in use.', 'alert');
		await press('Cancel');
		await press('Archive: Pain');
		await press('Done');
		expect(screen.queryByRole('radio', { name: 'Pain' })).toBeNull();
	});
});

describe('the Symptoms screen', () => {
	test('a starter follows the language until it is renamed', async () => {
		const starters = ['pain', 'numbness'].map((id) => ({
			id,
			name: id,
			starter: id,
			archived: false,
		}));
		await launch('/symptoms', [], { symptomTypes: starters });
		await press('Edit symptoms and triggers');
		await press('Rename: Pain');
		await type('Name', 'Back pain');
		await press('Save name');
		await press('Close');

		await act(() => updateProfile({ locale: 'it' }));
		await relaunchApp({ url: '/symptoms' });
		expectControl(/^Intorpidimento/, 'link');
		expectControl(/^Back pain/, 'link');
	});

	test('a type’s last log and its history are found however long ago they were', async () => {
		const months = ['2026-11', '2026-12', '2027-01', '2027-02', '2027-03'];
		const old = log('2019-05-04', 9, { symptomTypeId: 'nausea' });
		await launch('/symptoms', [old, ...months.map((month) => log(`${month}-01`, 2))]);
		await press(/^Nausée\. 4 May 2019 · 9\/10/, 'link');
		expectControl(/^Nausée, severity 9\. 4 May 2019/);
	});
});

describe('the chart', () => {
	const logs = [log('2027-03-01', 6), log('2027-03-03', 0), log('2027-03-05', 6)];

	test('acceptance check 12: the chart is one image, announced by its visible summary', async () => {
		await launch('/symptoms/pain', [...logs, log('2027-02-25', 3)]);
		await press('7 days', 'radio');
		const summary =
			'Pain: logged on 3 of 7 days, average 4.0, highest 6. Present on 2 days. 2 days at 5 or more. ' +
			'Average up 1.0 from the previous period (1 day logged).';
		expect(screen.getByRole('img')).toHaveAccessibleName(summary);
		expectText(summary);
	});

	test('the range is remembered, and 12 months go by weeks and say so', async () => {
		await launch('/symptoms/pain', logs);
		await press('12 months', 'radio');
		await relaunchApp({ url: '/symptoms/pain' });
		expectControl(/3 of 365 days.*average of a week’s logged days/, 'img');
		expectText('Logged on 3 of 7 days, average 4.0, highest 6');
		await press('Previous week');
		expectText('Nothing logged in these 7 days');
	});

	test('S2: a tapped day shows both of its logs, its overlays by name, and its page', async () => {
		const day = '2027-03-01';
		const plan = { dose: '10 mg', form: 'tablet', scheduleType: 'daily', times: ['08:00'] };
		const scheduledAt = instantAt(day, '08:00');
		await launch('/symptoms/pain', [log(day, 3), log(day, 8, { triggerIds: ['heat'] }), logs[2]], {
			medicines: [
				{
					...plan,
					id: 'm',
					name: 'Tablet',
					weekdays: [],
					startDate: day,
					endDate: day,
					active: true,
				},
			],
			doseEvents: [{ id: 'd', medicineId: 'm', day, slot: '08:00', scheduledAt, status: 'missed' }],
			episodes: [{ id: 'e', day: '2027-01-02', symptomTypeIds: [], severity: 5 }],
		});
		await press('7 days', 'radio');
		expectControl(/1 day with triggers, 1 missed dose, 2 medicine changes, 1 episode\.$/, 'img');

		const plot = screen.getByTestId('plot', { includeHiddenElements: true });
		fireEvent(plot, 'responderRelease', { nativeEvent: { locationX: 5 } });
		expectText('Highest severity 8');
		expectText('Triggers: Heat');
		expectText(/Missed doses: Tablet Started: Tablet 10 mg .* During an episode/);
		expectControl(/^Pain, severity 3/);
		expectControl(/^Pain, severity 8/);

		await press('Overlays');
		await press('Missed doses (1)', 'checkbox');
		expect(screen.getByRole('img')).not.toHaveAccessibleName(/missed dose/);

		await press('Open this day in the Journal', 'link');
		expect(screen.getAllByRole('button', { name: /^Pain, severity/ })).toHaveLength(2);
	});

	test('the same data is there as a list, where a gap is not a zero', async () => {
		await launch('/symptoms/pain', [log('2027-03-07', 0)]);
		await press('Chart as a list', 'radio');
		expectControl('Sun 7 Mar 2027. Severity 0', 'link');
		await press('Previous day');
		expect(screen.getAllByText('Not logged').length).toBeGreaterThan(0);
	});

	test('a link to a symptom that does not exist opens the list', async () => {
		await launch('/symptoms/unknown');
		expectControl('Symptoms', 'heading');
	});
});
