import { DAY_MS, dayOf, shiftDay } from '@/lib/days';
import { dueTime, takenAt } from './doseStatus';
import { isAsNeeded, nearestStep } from './steps';

const NOTICE_MS = 7 * DAY_MS;
const FEW_AS_NEEDED = 3;
// An older count is no guide to the cupboard, and would need ever more months to be read.
const GOOD_FOR_DAYS = 366;

export const isCountCurrent = ({ supply }, today) =>
	Boolean(supply) && dayOf(supply.countedAt) >= shiftDay(today, -GOOD_FOR_DAYS);

/**
 * `{ left, isLow }`: the dated count less the medicine's `doses` taken since. It is low when it
 * will be gone within a week.
 */
export function supplyOf(medicine, doses, now) {
	const { count, countedAt } = medicine.supply;
	const used = doses.filter((dose) => dose.status === 'taken' && takenAt(dose) >= countedAt);
	const left = Math.max(0, count - used.length);
	const needed = isAsNeeded(nearestStep(medicine, dayOf(now)))
		? FEW_AS_NEEDED
		: doses.filter((dose) => dose.status === 'pending' && dueTime(dose) < now + NOTICE_MS).length;
	return { left, isLow: left <= needed };
}
