// Counted from the old start date, a new interval could bring the next dose days after the last.
import { dayOf } from '@/lib/days';
import { sortedBy } from '@/lib/lists';
import { dueTime, isAhead, isAnswered, realDayOf } from './doseStatus';
import { afterIntervals } from './slots';
import { anchorOf, endsBefore, isInterval, isSameRhythm, nearestStep } from './steps';

export const isAddedToday = ({ trackedFrom }, now) =>
	Boolean(trackedFrom) && dayOf(trackedFrom) >= dayOf(now);

/**
 * Where the form's first `step` counts from, if it has a new interval and no new start date: the
 * `anchor` day of the last dose, or else a `doubt` (`untaken` or `passed`) that the user must settle.
 */
export function newInterval(medicine, step, doses, now) {
	const today = dayOf(now);
	const running = nearestStep(medicine, today);
	const keepsStart = step.startDate === anchorOf(running) && step.startDate < today;
	if (!isInterval(step) || isSameRhythm(step, running) || !keepsStart || endsBefore(step, today))
		return {};

	const past = doses.filter((dose) => isAnswered(dose) || !(isAhead(dose, now) || dose.offered));
	const last = sortedBy(past, dueTime).pop();
	if (last?.status !== 'taken') {
		const keepsDays = step.fromLastDose && isSameRhythm({ ...step, fromLastDose: false }, running);
		return keepsDays || isAddedToday(medicine, now) ? {} : { doubt: 'untaken' };
	}
	const next = afterIntervals(step, realDayOf(last), 1);
	if (next <= today && !doses.some((dose) => dose.day === next)) return { doubt: 'passed' };
	return step.fromLastDose ? {} : { anchor: realDayOf(last) };
}
