import { groupInto, sortedBy } from './lists';
import { nameKey } from './text';

/** `high`, `low` or null. The limits themselves are in range, and either may be missing. */
export function labFlag({ value, refLow, refHigh }) {
	if (value == null) return null;
	if (refHigh != null && value > refHigh) return 'high';
	if (refLow != null && value < refLow) return 'low';
	return null;
}

/** Results share a series when name and unit match. A unit keeps its case: g/L is not G/L. */
export const seriesKey = ({ name, unit }) =>
	JSON.stringify([nameKey(name), (unit ?? '').replace(/\s/g, '').replace(/\/l$/, '/L')]);

/** Of two results on one day, the one entered later counts as newer. */
export const newestFirst = (tests) => sortedBy(tests, ({ date }) => date).reverse();

/** The newest result of each series, newest first. */
export const latestResults = (tests) =>
	[...groupInto(newestFirst(tests), seriesKey).values()].map(([latest]) => latest);

const withUnit = (text, unit) => (unit ? `${text}\u00a0${unit}` : text);

/** The number with its unit, the written result, or both. Empty if it has neither. */
export const resultText = ({ value, textValue, unit }, format) =>
	[value != null && withUnit(format.number(value), unit), textValue].filter(Boolean).join(' · ');

/** The reference range in words, or null without one. */
export function rangeText({ refLow, refHigh }, { t, format }) {
	if (refLow == null && refHigh == null) return null;
	const sides = refLow == null ? 'upTo' : refHigh == null ? 'from' : 'between';
	return t(`labs.range.${sides}`, { low: format.number(refLow), high: format.number(refHigh) });
}
