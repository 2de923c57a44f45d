import { sortedBy } from '@/lib/lists';
import { HIGH_SEVERITY } from '@/lib/symptoms/days';

const MIN_LOGGED_DAYS = 14;
export const MIN_TRIGGER_DAYS = 3;
// With fewer trigger days than this, chance alone often gives a lift of 1.5.
const SETTLED_TRIGGER_DAYS = 10;

const countIn = (counts, key) => counts.set(key, (counts.get(key) ?? 0) + 1);

/** One pass: each symptom's high days, and each trigger's days and the high days among them. */
function tally(days) {
	const highDays = new Map();
	const triggers = new Map();
	for (const { day, maxima, triggerIds } of days) {
		const highIds = [];
		maxima.forEach((severity, id) => {
			if (!highDays.has(id)) highDays.set(id, 0);
			if (severity >= HIGH_SEVERITY) highIds.push(id);
		});
		for (const id of highIds) countIn(highDays, id);
		for (const triggerId of triggerIds) {
			if (!triggers.has(triggerId)) triggers.set(triggerId, { count: 0, highDays: new Map() });
			const trigger = triggers.get(triggerId);
			trigger.count++;
			trigger.lastDay = day;
			for (const id of highIds) countIn(trigger.highDays, id);
		}
	}
	return { highDays, triggers };
}

/**
 * The patterns in `days` (from `loggedDays`), as `{ daysNeeded, hasHighDays, pairs, mildSymptomIds }`.
 * Pairs are strongest first. A symptom that never reached 5 has no lift, and is listed as mild.
 */
export function findPatterns(days) {
	const daysNeeded = Math.max(0, MIN_LOGGED_DAYS - days.length);
	if (daysNeeded) return { daysNeeded, hasHighDays: false, pairs: [], mildSymptomIds: [] };

	const { highDays, triggers } = tally(days);
	const frequent = [...triggers].filter(([, { count }]) => count >= MIN_TRIGGER_DAYS);
	const symptomIds = [...highDays.keys()];
	const highIds = symptomIds.filter((id) => highDays.get(id) > 0);
	const pairs = highIds.flatMap((symptomTypeId) =>
		frequent.map(([triggerId, trigger]) => {
			const highWithTrigger = trigger.highDays.get(symptomTypeId) ?? 0;
			const highOverall = highDays.get(symptomTypeId);
			return {
				id: `${symptomTypeId} ${triggerId}`,
				symptomTypeId,
				triggerId,
				lift: (highWithTrigger * days.length) / (trigger.count * highOverall),
				highWithTrigger,
				triggerDays: trigger.count,
				highOverall,
				loggedDays: days.length,
				isEarly: trigger.count < SETTLED_TRIGGER_DAYS,
				lastTriggerDay: trigger.lastDay,
			};
		}),
	);
	return {
		daysNeeded,
		hasHighDays: highIds.length > 0,
		pairs: sortedBy(pairs, ({ lift }) => lift, { descending: true }),
		mildSymptomIds: symptomIds.filter((id) => highDays.get(id) === 0),
	};
}
