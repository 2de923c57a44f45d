import { daysBetween, shiftDay } from './days';
import { groupInto, sortedBy } from './lists';
import { joined } from './records';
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

/** A unit such as 10^9/L gets a times sign, or it would read as part of the number. */
function withUnit(text, unit) {
	if (!unit) return text;
	return `${text}\u00a0${/^\d/.test(unit) ? '×\u00a0' : ''}${unit}`;
}

/** The number with its unit, the written result, or both. Empty if it has neither. */
export const resultText = ({ value, textValue, unit }, format) =>
	joined(value != null && withUnit(format.number(value), unit), textValue);

/** The reference range in words, or null without one. */
export function rangeText({ refLow, refHigh }, { t, format }) {
	if (refLow == null && refHigh == null) return null;
	const sides = refLow == null ? 'upTo' : refHigh == null ? 'from' : 'between';
	return t(`labs.range.${sides}`, { low: format.number(refLow), high: format.number(refHigh) });
}

const SHORTEST_CHART_DAYS = 30;

/**
 * What to plot for one series, given newest first; null when it has no numbers. The band is the
 * newest range on record, since laboratories change theirs.
 */
export function labChart(results) {
	const numeric = results.filter(({ value }) => value != null);
	if (!numeric.length) return null;
	const points = numeric.map(({ date, value }) => ({ day: date, value })).reverse();
	const [first, last] = [points[0].day, points.at(-1).day];
	const length = daysBetween(first, last);
	const margin = Math.ceil(Math.max(length, SHORTEST_CHART_DAYS) / 25);
	// A short series is padded with earlier days, since later ones may be still to come.
	const padding = Math.max(0, SHORTEST_CHART_DAYS - length);
	const ranged = numeric.find(({ refLow, refHigh }) => refLow != null || refHigh != null);
	return {
		points,
		range: { from: shiftDay(first, -margin - padding), to: shiftDay(last, margin) },
		band: ranged && { low: ranged.refLow, high: ranged.refHigh },
		latest: numeric[0],
	};
}

/** The chart in words: its latest result, how far the results spread, and the shaded range. */
export function labChartSummary({ points, band, latest }, { t, format }) {
	const values = points.map(({ value }) => value);
	const flag = labFlag(latest);
	const range = band && rangeText({ refLow: band.low, refHigh: band.high }, { t, format });
	const sentences = [
		t(`labs.summary.${flag ?? 'latest'}`, {
			name: latest.name,
			result: withUnit(format.number(latest.value), latest.unit),
			date: format.day(latest.date),
		}),
		values.length > 1 &&
			t('labs.summary.spread', {
				results: values.length,
				since: format.day(points[0].day),
				lowest: format.number(Math.min(...values)),
				highest: format.number(Math.max(...values)),
			}),
		range && t('labs.summary.band', { range }),
	];
	return sentences.filter(Boolean).join(' ');
}
