import { day, flag, id, NAME_LIMIT, number, record, requiredText, rule, text } from './fields';
import { typedNumber } from './typedNumber';
import * as z from './zod';

const habit = { name: requiredText(), unit: text(NAME_LIMIT) };
const amount = number(0);

export const habitSchema = record({ ...habit, dailyTarget: amount, isHydration: flag });
export const habitForm = (decimalMark) =>
	z
		.object({ ...habit, dailyTarget: typedNumber(amount, decimalMark) })
		.check(rule('dailyTarget', 'habits.needsTarget', ({ dailyTarget }) => dailyTarget > 0));

export const habitLogSchema = record({ habitId: id, date: day, amount });

/** `most` is the highest goal in the unit that is shown. */
export const waterGoalForm = (decimalMark, most) =>
	z.object({ goal: typedNumber(number(1, most), decimalMark) });
