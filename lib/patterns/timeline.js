import { lastDays, shiftDay } from '@/lib/days';
import { HIGH_SEVERITY, severityPoints } from '@/lib/symptoms/days';

const TIMELINE_DAYS = 90;
const DAYS_AFTER_TRIGGER = 30;

/**
 * What a pair's chart shows: `{ range, points, marks, highDays }` over up to 90 of the latest days.
 * It ends soon after the trigger was last logged, so that a summer trigger still shows in winter.
 */
export function timelineOf({ symptomTypeId, triggerId, lastTriggerDay }, days) {
	const [to] = [days.at(-1).day, shiftDay(lastTriggerDay, DAYS_AFTER_TRIGGER)].sort();
	const [, from] = [days[0].day, lastDays(TIMELINE_DAYS, to).from].sort();
	const shown = days.filter(({ day }) => day >= from && day <= to);
	const points = severityPoints(shown, symptomTypeId);
	return {
		range: { from, to },
		points,
		marks: shown.filter(({ triggerIds }) => triggerIds.has(triggerId)).map(({ day }) => ({ day })),
		highDays: points.filter(({ value }) => value >= HIGH_SEVERITY).length,
	};
}
