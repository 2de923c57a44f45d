// Every route and sheet, for the accessibility checks in Jest and in the browser.
const { LANGUAGES } = require('../constants/profile');
const { exampleBackup } = require('../scripts/exampleRecords');
const { entitlements, savedSummary } = require('./premiumRecords');
const { patternOf } = require('./strings');

const records = {
	...exampleBackup({ days: 40, today: '2027-02-10' }),
	entitlements,
	healthSummaries: [savedSummary],
};
const symptom = `/symptoms/${records.symptomTypes[0].id}`;
const medicine = `/medicines/${records.medicines[0].id}`;
const lab = `/labs/${records.labTests[0].id}`;

const injection = {
	medicines: [
		{
			...records.medicines[0],
			form: 'injection',
			scheduleType: 'intervalDays',
			intervalDays: 7,
			times: ['08:00'],
			startDate: '2027-02-10',
		},
	],
};

const LONG_NAMES = ['Methylprednisolone', 'Ofatumumab', 'Teriflunomide', 'Peginterferon beta-1a'];
const longNames = {
	medicines: records.medicines.map((one, index) => ({
		...one,
		name: LONG_NAMES[index % LONG_NAMES.length],
	})),
};

/** What a place starts from, where that is not `records` on the usual morning. */
const STATES = {
	onboarding: { records: null },
	'empty today': { records: {} },
	'long names': { records: longNames },
	'locked summary': { records: {} },
	'catch-up': { now: '2027-02-14T09:00+01:00' },
	'catch-up by day': { now: '2027-02-14T09:00+01:00' },
	'move dose': { records: injection },
	'injection site': { records: injection },
	'taken early': { records: injection, now: '2027-02-09T09:00+01:00' },
};

const PICKED_FILE = 'testing/fixtures/backup-v1-full.json';
const STEP_ROLES = ['button', 'radio', 'switch', 'link'];

/** A URL, then steps: the string key or pattern of a control to press, or of one that it `shows`. */
const PLACES = {
	onboarding: ['/', (language) => LANGUAGES[language]],
	'empty today': ['/'],
	today: ['/'],
	'long names': ['/'],
	'catch-up': ['/'],
	'catch-up by day': ['/', 'doses.catchUp.byDay'],
	'move dose': ['/', 'doses.move.title'],
	'injection site': ['/', 'doses.status.taken', 'doses.site'],
	'locked summary': ['/summary'],
	'import preview': ['/settings', 'backup.import', { shows: 'backup.merge' }],
	'name sheet': ['/settings', 'settings.name'],
	'no-symptom triggers': ['/', 'symptoms.clear.today', 'symptoms.clear.addTriggers'],
	'quick add': ['/', 'today.quickAdd'],
	'check-in': ['/', 'journal.moodName'],
	'quick symptom': ['/', 'symptoms.card.log'],
	'later doses': ['/', 'doses.laterToday'],
	'dose answered': ['/', 'doses.status.taken'],
	'dose sheet': ['/', 'doses.status.taken', 'common.edit'],
	medicines: ['/medicines'],
	'medicine form': ['/medicines', 'medicines.add'],
	'plan steps': [
		'/medicines',
		'medicines.add',
		'medicines.schedules.intervalDays',
		'medicines.moreOptions',
		'medicines.addStep',
	],
	medicine: [medicine],
	'taken early': [medicine, 'doses.early.take', { shows: 'doses.early.confirm' }],
	'dose calendar': [medicine, 'medicines.views.calendar'],
	supply: [medicine, 'medicines.supply.title'],
	patterns: ['/patterns'],
	summary: ['/summary'],
	'saved summary': ['/summary', /2027.*2027/],
	paywall: ['/paywall'],
	settings: ['/settings'],
	'delete all': ['/settings', 'settings.deleteAll.title'],
	more: ['/more'],
	journal: ['/journal'],
	'journal editor': ['/journal', 'journal.newEntry'],
	'journal filters': ['/journal', 'journal.search.filters'],
	'journal calendar': ['/journal/calendar'],
	'month jump': ['/journal/calendar', 'common.changeMonth'],
	'journal trends': ['/journal/trends'],
	'journal tags': ['/journal/tags'],
	'tag sheet': ['/journal/tags', /^garden/],
	'journal reminder': ['/journal/reminder'],
	day: ['/day/2027-01-21'],
	symptoms: ['/symptoms'],
	'symptom form': ['/symptoms', 'symptoms.form.new'],
	'symptom names': ['/symptoms', 'symptoms.names.editAll'],
	'symptom chart': [symptom],
	appointments: ['/care'],
	'appointment form': ['/care', 'care.appointment.add', 'common.time'],
	questions: ['/care', 'care.question.tab'],
	'question form': ['/care', 'care.question.tab', 'care.question.add', 'common.save'],
	'doctor form': ['/care', 'care.doctor.tab', 'care.doctor.add'],
	confirmation: ['/care', 'care.doctor.tab', /^Neurology clinic/, 'care.doctor.delete'],
	labs: ['/labs'],
	'lab chart': [lab],
	'lab form': ['/labs', 'labs.test.add', 'common.date'],
	episodes: ['/episodes'],
	'episode form': ['/episodes', 'episodes.episode.add'],
	'stay form': ['/episodes', 'episodes.stay.tab', 'episodes.stay.add'],
	'episode type form': ['/episodes', 'episodes.type.tab', 'episodes.type.add'],
	habits: ['/habits'],
	'habit form': ['/habits', 'habits.habit.add'],
	'water goal': ['/habits', 'habits.water.goal'],
	steadiness: ['/steadiness'],
	'steadiness session': ['/steadiness', 'steadiness.scoreIs'],
	'steadiness hold': ['/steadiness/hold'],
	'steadiness spiral': ['/steadiness/spiral'],
};

/** The pattern for the name of the control that a step presses, or that it `shows`. */
function nameOf(step, language) {
	if (step.shows) return patternOf(step.shows, language);
	if (typeof step === 'function') return step(language);
	return typeof step === 'string' ? patternOf(step, language) : step;
}

module.exports = { nameOf, PICKED_FILE, PLACES, records, STATES, STEP_ROLES };
