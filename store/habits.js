import { dayOf } from '@/lib/days';
import { DRINK_ML, drinksAmong, isReached, logsOf, totalOf } from '@/lib/habits';
import { transact } from './data';
import { getWording } from './language';
import { patchSingle } from './profile';

/** Runs `work` with the transaction, today's `date`, the `habits` and today's `logs`. */
const changeToday = (work) =>
	transact(async (transaction) => {
		const date = dayOf(transaction.now);
		const habits = await transaction.read('habits');
		const logs = await transaction.read('habitLogs', { from: date, to: date });
		return work({ ...transaction, date, habits, logs });
	});

async function createWaterHabit({ read, put }) {
	const [{ hydrationGoalMl }] = await read('profile');
	const name = getWording().t('habits.water.title');
	return put('habits', { name, unit: 'ml', dailyTarget: hydrationGoalMl, isHydration: true });
}

/** Resolves with today's total in ml. The first drink creates the hydration habit. */
export const addDrink = () =>
	changeToday(async ({ read, put, date, habits, logs }) => {
		const water =
			habits.find(({ isHydration }) => isHydration) ?? (await createWaterHabit({ read, put }));
		put('habitLogs', { habitId: water.id, date, amount: DRINK_ML });
		return totalOf(drinksAmong(logs, habits)) + DRINK_ML;
	});

/** Resolves with today's total in ml. */
export const removeLastDrink = () =>
	changeToday(({ remove, habits, logs }) => {
		const drinks = drinksAmong(logs, habits);
		if (drinks.length) remove('habitLogs', drinks.at(-1).id);
		return totalOf(drinks.slice(0, -1));
	});

/** Logs what today's target still lacks, or clears today's logs if it was reached. */
export const toggleHabit = (habit) =>
	changeToday(({ put, remove, date, logs }) => {
		const own = logsOf(habit, logs);
		if (isReached(habit, own)) own.forEach(({ id }) => remove('habitLogs', id));
		else put('habitLogs', { habitId: habit.id, date, amount: habit.dailyTarget - totalOf(own) });
	});

/** The profile holds the goal; the hydration habit repeats it, so that a backup agrees with itself. */
export const setWaterGoal = (hydrationGoalMl) =>
	transact(async (transaction) => {
		await patchSingle(transaction, 'profile', { hydrationGoalMl });
		for (const habit of await transaction.read('habits')) {
			if (habit.isHydration) transaction.put('habits', { ...habit, dailyTarget: hydrationGoalMl });
		}
	});
