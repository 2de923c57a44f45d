// One user's first five weeks. Every record is entered through the screens, and each figure is
// checked against a count that the comments work out.
const { expect, test } = require('@playwright/test');

const { control } = require('./support/control');
const { pickUpPhone } = require('./support/phoneUser');

async function startMedicine(user, name, dose) {
	await user.visit('Medicines');
	await user.tap('Add a medicine');
	await user.fill('Name', name);
	await user.fill('Dose', dose);
}

/** Answers ten minutes after `time`. Only one medicine is due at 14:00, so it has no "All taken". */
async function answerDosesAt(user, day, time) {
	await user.returnAt(`${day}T${time.replace(':00', ':10')}`);
	const answer = time === '14:00' ? 'Taken' : 'All taken';
	await user.tap(new RegExp(`^${answer}: .*mg, ${time}`));
	await user.sees(new RegExp(`^Taken: .*mg, ${time}`));
}

async function checkIn(user, mood, fatigue) {
	await user.tap(new RegExp(`^Mood ${mood}`), 'radio');
	await user.tap(`Fatigue ${fatigue}`, 'radio');
	await expect(control(user.page, `Fatigue ${fatigue}`, 'radio')).toBeChecked();
}

async function liveDay(user, day, mood, fatigue) {
	for (const time of ['08:00', '14:00', '20:00']) await answerDosesAt(user, day, time);
	await checkIn(user, mood, fatigue);
}

async function noteSite(user, site) {
	await user.tap(/^Injection site/);
	await user.tap(site, 'radio');
	await user.save();
}

async function logSymptom(user, name, severity) {
	await user.tap(`Log ${name}`);
	await user.tap(`Severity ${severity}`, 'radio');
	await user.sees(`Saved: ${name}, severity ${severity}.`);
}

/** What the records add up to on 8 March, after the morning's doses. */
async function checkTotals({ visit, tap, sees, finds }) {
	// 30 days are 29 whole ones and this morning. Nothing was taken on 5 and 6 March.
	await visit('Medicines');
	await finds(/^Baclofen 10 mg.*93% · 82 of 88 taken/, 'link');
	await finds(/^Fumarate 240 mg.*93% · 55 of 59 taken/, 'link');
	await finds(/^Prednisone.*Ended on 10 Feb 2027/, 'link');
	// With 4 injections and the taper's last 4 doses.
	await sees('145 taken · 0 skipped · 10 missed');
	await visit(/^Interferon 30 mcg.*100% · 4 of 4 taken/);
	await sees(/^1 dose left/);
	await tap('Back');

	await visit('Journal');
	await finds(/Great.*Fatigue 4/);
	await visit('Care team');
	await tap('Questions', 'radio');
	await finds(/^Can I go back to swimming.*Yes, in cool water/);
	await visit('More', 'Symptoms', /^Numbness/);
	await tap('90 days', 'radio');
	// Severities of 6, 8 and 4. One more dose was missed in hospital.
	await finds(/logged on 3 of 90 days, average 6.0, highest 8.*11 missed doses.*1 episode/, 'img');
	await tap('Back');
	await tap('Back');
}

test('a new user lives through five weeks and moves to a new phone', async ({ browser }) => {
	test.slow();
	const user = await pickUpPhone(browser);
	const { page, tap, fill, sees, finds, save, pickDay, visit, returnAt } = user;

	await test.step('Monday 1 February: onboarding', async () => {
		await returnAt('02-01T07:30');
		await page.goto('/');
		await fill('Your name (optional)', 'Sam');
		await tap('Get started');
		await sees('Hello, Sam · Monday 1 February');
	});

	await test.step('four medicines', async () => {
		await startMedicine(user, 'Fumarate', '120 mg');
		await tap('Add a time');
		await tap('Dose changes and instructions');
		await tap('Then change to…');
		await fill('Dose', '240 mg');
		await fill('Instruction (optional)', 'With food');
		await sees('Tomorrow at 08:00 · 120 mg');
		await save();

		await startMedicine(user, 'Baclofen', '10 mg');
		await tap('Add a time');
		await tap('Add a time');
		await save();

		await startMedicine(user, 'Interferon', '30 mcg');
		await tap('Injection', 'radio');
		await tap('At intervals', 'radio');
		await fill('Repeat every', '7');
		await tap(/^Time 1/);
		await tap('Hour 20', 'radio');
		await sees('15 Feb at 20:00 · 30 mcg');
		await save();

		await startMedicine(user, 'Paracetamol', '500 mg');
		await tap('As needed', 'radio');
		await save();

		await visit(/^Interferon/);
		await tap(/^Supply/);
		await fill('Doses you have now', '6');
		await save();
		await sees('6 doses left');
		await user.backToToday();
	});

	await test.step('the first day, with the injection and a dose as needed', async () => {
		await liveDay(user, '02-01', 4, 3);
		await noteSite(user, 'Left thigh');
		await tap(/^Log a dose/);
		await tap('Taken now');
		await sees('1 dose in the last 24 hours');
	});

	await test.step('a low-energy day takes five taps and no typing', async () => {
		await page.evaluate(() => {
			window.effort = { taps: 0, textFields: 0 };
			addEventListener('touchend', () => window.effort.taps++, true);
			addEventListener('focusin', ({ target }) => {
				if (target.matches('input, textarea')) window.effort.textFields++;
			});
		});
		await liveDay(user, '02-02', 2, 8);
		expect(await page.evaluate(() => window.effort)).toEqual({ taps: 5, textFields: 0 });
	});

	await test.step('a relapse: symptoms, an episode, a night in hospital and a taper', async () => {
		await liveDay(user, '02-03', 2, 7);
		await logSymptom(user, 'Numbness', 6);
		await liveDay(user, '02-04', 1, 9);
		await logSymptom(user, 'Numbness', 8);
		await tap('Quick add');
		await tap('Episode');
		await pickDay('Start', '3 February');
		await tap('Severity 7', 'radio');
		await tap('Numbness', 'checkbox');
		await tap('New type', 'radio');
		await fill('Name of the new type', 'Relapse');
		await save();

		// Nothing is answered on the 5th, in hospital.
		await returnAt('02-06T08:05');
		await tap('Go through by day');
		await tap(/^Missed: Baclofen 10 mg, yesterday at 14:00/);
		await sees(/^Missed: Baclofen/);
		await tap(/^All taken: Friday 5 February/);
		await sees('Taken: Friday 5 February');
		await tap('Close');

		await visit('More', 'Episodes and stays');
		await tap('Hospital stays', 'radio');
		await tap('Add hospital stay');
		await fill('Reason', 'Steroid infusion');
		await pickDay('Admitted', '5 February');
		await pickDay('Discharged', '6 February');
		await fill('Facility', 'City hospital');
		await save();
		await finds(/Steroid infusion.*5 Feb 2027 to 6 Feb 2027/);
		await tap('Back');

		await startMedicine(user, 'Prednisone', '50 mg');
		await tap('Dose changes and instructions');
		await pickDay('End date', '7 February');
		await tap('Then change to…');
		await fill('Dose', '25 mg');
		await pickDay('End date', '10 February');
		await save();
		await visit('Today');
		await tap('Taken: Prednisone 50 mg, 08:00');
		await liveDay(user, '02-06', 2, 7);
		await liveDay(user, '02-07', 3, 6);
		await answerDosesAt(user, '02-08', '08:00');
		await sees(/^Taken: .*Fumarate 240 mg, 08:00; Prednisone 25 mg, 08:00/);
		await answerDosesAt(user, '02-08', '14:00');
		await answerDosesAt(user, '02-08', '20:00');
		await noteSite(user, 'Right thigh');
		await sees('Last sites: Right thigh · 8 Feb Left thigh · 1 Feb');
		await logSymptom(user, 'Numbness', 4);
	});

	await test.step('three weeks away', async () => {
		await returnAt('03-02T08:05');
		await page.reload();
		// 21 days of 5 tablets, the taper's last 2 doses, and the injections of 15 and 22 February.
		await sees('109 doses were not recorded');
		await tap('Took them all');
		await sees('109 doses recorded as taken. Not included: Interferon 30 mcg, yesterday at 20:00.');
		await expect(control(page, 'Took them all')).toHaveCount(0);
		await tap('Taken: Interferon 30 mcg, yesterday at 20:00');
		await sees('Interferon: 1 dose left');
		await liveDay(user, '03-02', 4, 4);

		await visit('More', 'Episodes and stays');
		await tap(/^Relapse.*Ongoing/);
		await tap(/^End: /);
		await tap('Previous month');
		await tap(/ 20 February 2027/);
		await fill('Treatment note', 'Steroids, then a taper');
		await save();
		await finds(/^Relapse.*3 Feb 2027 to 20 Feb 2027.*Severity 7 of 10 · Numbness/);
		await tap('Back');
	});

	await test.step('a visit is prepared', async () => {
		await visit('Care team');
		await tap('Add appointment');
		await pickDay('Date', '8 March');
		await tap('New doctor', 'radio');
		await fill('Name of the new doctor', 'Neurology clinic');
		await fill('Place', 'City hospital');
		await save();
		await tap('Questions', 'radio');
		await tap('Add question');
		await fill('Your question', 'Can I go back to swimming?');
		await tap(/^8 Mar 2027/, 'radio');
		await save();
		await visit('Today');
		await finds(/Monday 8 March, 09:00.*Neurology clinic/);
	});

	await test.step('a trip to New York', async () => {
		await answerDosesAt(user, '03-03', '08:00');
		await answerDosesAt(user, '03-03', '14:00');
		await user.flyTo('America/New_York');
		await returnAt('03-03T18:00');
		// 14:00 in Rome is 08:00 in New York.
		await sees('Baclofen: today at 20:00, 12 hours after the last dose');
		await sees('Fumarate: today at 20:00, 18 hours after the last dose');
		await tap('Got it');
		await answerDosesAt(user, '03-03', '20:00');
		await liveDay(user, '03-04', 5, 4);

		await user.flyTo('Europe/Rome');
		await returnAt('03-07T08:05');
		// Two days of 5 tablets, asked about before the zone notice counts hours across them.
		await sees('10 doses were not recorded');
		await tap('Took none');
		await sees(/^10 doses recorded as missed. After a break/);
		// The last was at 20:10 on the 4th in New York, which is 02:10 on the 5th here.
		await sees('Baclofen: today at 08:00, 54 hours after the last dose');
		await tap('Got it');
		await liveDay(user, '03-07', 3, 6);
	});

	await test.step('the visit, its answer and a lab result', async () => {
		await answerDosesAt(user, '03-08', '08:00');
		await returnAt('03-08T09:10');
		await tap(/^Today, 09:00.*How did it go/);
		await expect(control(page, 'Can I go back to swimming?', 'checkbox')).toBeInViewport();
		await fill('Outcome note', 'Recovering well. Blood count again in June.');
		await save();
		await visit('Care team');
		await tap('Appointments', 'radio');
		await finds(/8 Mar 2027, 09:00.*Done.*Recovering well/);
		await tap('Questions', 'radio');
		await tap(/^Can I go back/);
		await tap('Answered', 'radio');
		await fill('Answer', 'Yes, in cool water');
		await save();

		await visit(/Lab tests/);
		await tap('Add lab result');
		await fill('Test name', 'Lymphocytes');
		await fill('Value', '0.8');
		await fill('Unit', '10^9/L');
		await fill('Low limit', '1');
		await fill('High limit', '4');
		await save();
		await finds(/^Lymphocytes.*Low.*0\.8/, 'link');
		await tap('Back');
	});

	await test.step('the totals are right', () => checkTotals(user));

	await test.step('a new phone shows the same totals', async () => {
		await visit('More', 'Settings');
		const downloading = page.waitForEvent('download');
		await tap('Export backup');
		const backup = await (await downloading).path();

		const moved = await pickUpPhone(browser);
		await moved.returnAt('03-08T13:30');
		await moved.page.goto('/');
		await moved.tap('Get started');
		await moved.visit('More', 'Settings');
		const choosing = moved.page.waitForEvent('filechooser');
		await moved.tap('Import backup');
		await (await choosing).setFiles(backup);
		await moved.tap('Replace');
		await moved.sees('Backup imported');
		await moved.backToToday();
		await moved.sees('Hello, Sam');
		await moved.finds('Taken: Baclofen 10 mg, 14:00');
		await checkTotals(moved);
	});
});
