/**
 * Every stored collection.
 * - `dayField`: it grows daily, so it is stored and loaded by the month of that field.
 * - `atLaunch`: read before the first paint (only recent months, if it has a `dayField`).
 * - `deviceOnly`: never in a backup.
 */
export const COLLECTIONS = {
	profile: { atLaunch: true },
	journalEntries: { dayField: 'day', atLaunch: true },
	symptomTypes: { atLaunch: true },
	triggers: { atLaunch: true },
	symptomLogs: { dayField: 'day', atLaunch: true },
	clearDays: { dayField: 'day', atLaunch: true },
	medicines: { atLaunch: true },
	doseEvents: { dayField: 'day', atLaunch: true },
	doctors: { atLaunch: true },
	appointments: { atLaunch: true },
	questions: {},
	labTests: {},
	habits: { atLaunch: true },
	habitLogs: { dayField: 'date', atLaunch: true },
	episodeTypes: {},
	episodes: {},
	hospitalStays: {},
	steadinessSessions: { dayField: 'day' },
	healthSummaries: {},
	device: { atLaunch: true, deviceOnly: true },
	drafts: { atLaunch: true, deviceOnly: true },
	entitlements: { atLaunch: true, deviceOnly: true },
};
