import { sortedBy } from '@/lib/lists';

const minutesOf = (time) => 60 * time.slice(0, 2) + Number(time.slice(3));

/**
 * A Map from clock times to their counterparts, each used once: in order when the two sorted lists
 * are as long as each other, and otherwise nearest first.
 */
export function pairTimes(times, counterparts) {
	if (times.length === counterparts.length)
		return new Map(times.map((time, index) => [time, counterparts[index]]));

	const candidates = times.flatMap((time) => counterparts.map((other) => [time, other]));
	const distance = ([time, other]) => Math.abs(minutesOf(time) - minutesOf(other));
	const pairs = new Map();
	const free = new Set(counterparts);
	for (const [time, other] of sortedBy(candidates, distance)) {
		if (!pairs.has(time) && free.delete(other)) pairs.set(time, other);
	}
	return pairs;
}
