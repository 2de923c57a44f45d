import { dayAndTime, MINUTE_MS, timeOf } from '@/lib/days';
import { sortedBy } from '@/lib/lists';

export const MOODS = [1, 2, 3, 4, 5];

const CHECK_IN_OPEN_MS = 30 * MINUTE_MS;

export const entryTime = (entry) => entry.time ?? timeOf(entry.createdAt);

export const newestFirst = (entries) =>
	sortedBy(entries, ({ day, createdAt }) => day + createdAt, { descending: true });

export const oldestFirst = (entries) => newestFirst(entries).reverse();

/** The check-in that a tap at `now` completes or corrects. Without one, the tap starts an entry. */
export const openCheckIn = (entries, now) =>
	newestFirst(entries).find(
		({ checkIn, createdAt }) => checkIn && now - Date.parse(createdAt) < CHECK_IN_OPEN_MS,
	);

export const newCheckIn = (now) => ({
	createdAt: now.toISOString(),
	...dayAndTime(now),
	text: '',
	tags: [],
	checkIn: true,
});
