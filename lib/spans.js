// Episodes and hospital stays are spans: each has a `day`, and a `lastDay` unless it is ongoing.
import { instantAt } from './days';
import { sortedBy } from './lists';

export const isOngoing = (span) => !span.lastDay;

/** The spans that overlap `{ from, to }`, both inclusive. An ongoing one has no end. */
export const spansInRange = (spans, { from, to }) =>
	spans.filter((span) => span.day <= to && (isOngoing(span) || span.lastDay >= from));

/** Ongoing spans first, then the most recently started. */
export const currentFirst = (spans) =>
	sortedBy(spans, (span) => `${Number(isOngoing(span))}${span.day}`, { descending: true });

const earlier = (a, b) => (a < b ? a : b);
const later = (a, b) => (a > b ? a : b);

/**
 * The `{ start, end }` instants of a span whose days were set to `day` and `lastDay`.
 * A day that `stored` already had keeps its instant. A new one gets noon, or `now` if that is
 * sooner, and gives way to the other end so that the end is never before the start.
 */
export function spanInstants({ day, lastDay }, stored, now) {
	const instantOn = (chosen) => earlier(instantAt(chosen, '12:00'), now.toISOString());
	const start = day === stored.day ? stored.start : instantOn(day);
	if (!lastDay) return { start, end: undefined };
	if (lastDay === stored.lastDay) return { start: earlier(start, stored.end), end: stored.end };
	return { start, end: later(start, instantOn(lastDay)) };
}

/** Its days in words: one day, from one to another, or since one. */
export function spanText(span, { t, format }) {
	const from = format.day(span.day);
	if (isOngoing(span)) return t('episodes.since', { from });
	if (span.lastDay === span.day) return from;
	return t('episodes.fromTo', { from, to: format.day(span.lastDay) });
}
