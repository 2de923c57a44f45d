import { day, flag, id, NAME_LIMIT, number, record, requiredText, text } from './fields';

export const habitSchema = record({
	name: requiredText(),
	unit: text(NAME_LIMIT),
	dailyTarget: number(0),
	isHydration: flag,
});

export const habitLogSchema = record({ habitId: id, date: day, amount: number(0) });
