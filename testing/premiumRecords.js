// Records for Premium's tests, in Jest and in the browser. Their "today" is 10 February 2027.
const { shiftDay } = require('../lib/days');
const { dailyMedicine } = require('./dailyMedicine');

const daysAgo = (count) => shiftDay('2027-02-10', -count);

const entitlements = [
	{
		id: 'lifetime',
		productId: 'lifetime',
		type: 'lifetime',
		active: true,
		lastCheckedAt: '2027-01-01T08:00:00.000Z',
	},
];

/** One day of fatigue for each `[severity, hadHeat]`, going back from yesterday. */
const fatigueDays = (days) => ({
	symptomTypes: [{ id: 'fatigue', name: 'Fatigue', archived: false }],
	triggers: [{ id: 'heat', name: 'Heat' }],
	symptomLogs: days.map(([severity, hadHeat], index) => ({
		id: `log${index}`,
		symptomTypeId: 'fatigue',
		severity,
		day: daysAgo(index + 1),
		startedAt: `${daysAgo(index + 1)}T11:00:00.000Z`,
		triggerIds: hadHeat ? ['heat'] : [],
	})),
	clearDays: [],
});

const times = (count, item) => Array(count).fill(item);

/** A finished ten-day plan with 6 taken, 2 skipped and 2 missed. */
const tenDoses = {
	medicines: [
		dailyMedicine('baclofen', {
			name: 'Baclofen',
			startDate: daysAgo(11),
			endDate: daysAgo(2),
			remindersOn: false,
		}),
	],
	doseEvents: [...times(6, 'taken'), ...times(2, 'skipped'), ...times(2, 'missed')].map(
		(status, index) => ({
			id: `dose${index}`,
			medicineId: 'baclofen',
			day: daysAgo(index + 2),
			slot: '08:00',
			dose: '10 mg',
			scheduledAt: `${daysAgo(index + 2)}T07:00:00.000Z`,
			actedAt: `${daysAgo(index + 2)}T07:05:00.000Z`,
			status,
		}),
	),
};

const journalEntry = (ago, text, levels) => ({
	id: `entry${ago}`,
	day: daysAgo(ago),
	createdAt: `${daysAgo(ago)}T19:00:00.000Z`,
	text,
	tags: [],
	...levels,
});

const savedSummary = {
	id: 'summary',
	createdAt: '2027-01-31T10:00:00.000Z',
	rangeStart: '2027-01-01',
	rangeEnd: '2027-01-31',
	text: 'Labs\n• Vitamin D <img src="/beacon"> & more',
	modelVersion: 'example',
};

module.exports = {
	daysAgo,
	entitlements,
	fatigueDays,
	journalEntry,
	savedSummary,
	tenDoses,
	times,
};
