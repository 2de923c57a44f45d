import { create } from 'zustand';

import { dayOf, MINUTE_MS } from '@/lib/days';

const reading = () => ({ now: Date.now(), today: dayOf(Date.now()) });

/** The time that screens show. Actions read the real clock. */
export const useClock = create(reading);

export const readClock = () => useClock.setState(reading());

/** Ticks on each whole minute. Returns the function that stops it. */
export function startClock() {
	let timer;
	function tick() {
		readClock();
		timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
	}
	tick();
	return () => clearTimeout(timer);
}
