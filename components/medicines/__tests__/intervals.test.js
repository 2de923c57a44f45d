import { button, launchApp, press, relaunchApp, shown, type } from '@/testing/app';
import { everyDays, everyMonths, medicineRecord, storedDays } from '@/testing/medicines';

/** Opens the form at `now`, for a plan of every 42 days whose dose of 10 February was taken. */
async function editAt(now, plan) {
	const medicine = medicineRecord(everyDays(42, { startDate: '2027-02-10', ...plan }));
	await launchApp({ records: { medicines: [medicine] } });
	if (!plan) await press(/^Taken: /);
	await relaunchApp({ url: '/medicines/baclofen', now });
	await press('Edit');
}

async function startOn(date) {
	await press(/^Start date/);
	await press('Next month');
	await press(date);
}

test.each([
	['is still open', '2027-03-24T09:00', undefined, /^The last dose is not recorded as taken/],
	[
		'came before tracking',
		'2027-03-01T09:00',
		{ startDate: '2027-02-01' },
		/^The last dose is not/,
	],
	[
		'is longer ago than that',
		'2027-03-12T09:00',
		undefined,
		/^The new interval has already run out/,
	],
])('a new interval asks for its first day when the last dose %s', async (_, now, plan, error) => {
	await editAt(now, plan);
	const before = await storedDays();
	await type('Repeat every', '28');
	await press('Save');
	shown(error);
	expect(await storedDays()).toEqual(before);

	await startOn(/ 26 March/);
	await press('Save');
	expect(await storedDays({ from: '2027-03-25' })).toEqual(['2027-03-26']);
});

test('a stopped medicine’s new interval counts from a dose of over a month ago', async () => {
	await editAt('2027-03-20T09:00');
	for (const name of ['Close', /^Stop/, 'Stop', 'Edit']) await press(name);
	await type('Repeat every', '56');
	for (const name of ['Save', /^Resume/]) await press(name);
	expect(await storedDays()).toEqual(['2027-02-10', '2027-04-07']);
});

test('a step that follows an interval starts when that interval is over', async () => {
	await editAt('2027-02-12T09:00');
	for (const name of ['Dose changes and instructions', 'Then change to…', 'Save'])
		await press(name);
	expect(await storedDays()).toEqual(['2027-02-10', '2027-03-24']);
});

test.each([
	['before', [/^End date/, / 24 March/, 'Then change to…']],
	['after', ['Then change to…', /^End date.*23 Mar/, / 24 March/]],
])(
	'an end date that is set %s adding a step leaves an interval between their doses',
	async (_, taps) => {
		await editAt('2027-03-02T09:00');
		for (const name of ['Dose changes and instructions', ...taps]) await press(name);
		shown('24 Mar at 08:00 · 10 mg');
		shown('5 May at 08:00 · 10 mg');
	},
);

test('ending loading doses sooner does not bring the next step forward', async () => {
	const steps = [
		everyDays(7, { startDate: '2027-02-10', endDate: '2027-03-09' }),
		everyMonths(1, { startDate: '2027-03-10' }),
	];
	await launchApp({
		url: '/medicines/baclofen',
		records: { medicines: [medicineRecord({ steps })] },
	});
	for (const name of ['Edit', /^End date.*9 Mar/, 'Previous month', / 24 February/, 'Save'])
		await press(name);
	await relaunchApp({ now: '2027-02-25T09:00' });
	expect(await storedDays({ from: '2027-02-24' })).toEqual(['2027-02-24', '2027-03-10']);
});

test('an added step does not start on the day of a dose that was taken early', async () => {
	await editAt('2027-03-20T09:00');
	for (const name of ['Close', 'Taken early', 'Yes, taken early', 'Edit']) await press(name);
	for (const name of ['Dose changes and instructions', 'Then change to…']) await press(name);
	expect(button(/^Start date.*5 May/)).toBeOnTheScreen();
});

test('the form says that an edit which starts today adds no dose to it', async () => {
	await editAt('2027-03-12T07:00');
	await startOn(/ 12 March/);
	shown('An edit adds no dose to today.');
});
