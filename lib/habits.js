import { byName } from './records';

export const DRINK_ML = 250;

/** The logs that are drinks. Merging two phones' backups can bring a second hydration habit. */
export const drinksAmong = (logs, habits) =>
	logs.filter((log) => habits.some(({ id, isHydration }) => isHydration && id === log.habitId));

export const logsOf = (habit, logs) => logs.filter(({ habitId }) => habitId === habit.id);

export const totalOf = (logs) => logs.reduce((total, { amount }) => total + amount, 0);

/** The habits that are checked off, by name. */
export const ownHabits = (habits) => byName(habits.filter(({ isHydration }) => !isHydration));

// Decimal amounts can add up to a hair under their target.
const ROUNDING = 1e-9;

/** Whether one day's logs of a habit reach its target. */
export const isReached = (habit, logs) =>
	logs.length > 0 && totalOf(logs) >= habit.dailyTarget - ROUNDING;

export const amountText = (amount, { unit }, format) => `${format.number(amount)} ${unit}`.trim();
