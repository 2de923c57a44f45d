import { meanOf, unitOf } from '../charts/periods';
import { lastDays, lengthOf, shiftDay } from '../days';
import { capitalised } from '../format';
import { HIGH_SEVERITY, touches } from './days';
import { periodText } from './wording';

/** The period of the same length that ends the day before this one starts. */
export const periodBefore = (range) => lastDays(lengthOf(range), shiftDay(range.from, -1));

/** What a symptom's `severityPoints` add up to, or null without any. The mean has one decimal. */
export function severityFigures(points) {
	if (!points.length) return null;
	const values = points.map(({ value }) => value);
	return {
		logged: values.length,
		present: values.filter((value) => value > 0).length,
		high: values.filter((value) => value >= HIGH_SEVERITY).length,
		mean: Math.round(meanOf(values) * 10) / 10,
		highest: Math.max(...values),
	};
}

/** "logged on 3 of 7 days, average 4.0, highest 6" */
export function figuresText(figures, range, { t, format }) {
	const count = lengthOf(range);
	if (!figures) return t('symptoms.summary.nothing', { count });
	return t('symptoms.summary.figures', { ...figures, count, mean: format.number(figures.mean, 1) });
}

function changeText(figures, before, { t, format }) {
	if (!before) return t('symptoms.summary.nothingBefore');
	const change = figures.mean - before.mean;
	const direction = change === 0 ? 'same' : change > 0 ? 'up' : 'down';
	return t(`symptoms.summary.${direction}`, {
		change: format.number(Math.abs(change), 1),
		logged: t('symptoms.summary.loggedDays', { count: before.logged }),
	});
}

/** The chart in words: a line of figures, then the rest. `overlays` are `{ kind, count }`. */
export function chartSummary({ name, range, figures, before, overlays }, wording) {
	const { t } = wording;
	const lead = t('common.labelled', { label: name, value: figuresText(figures, range, wording) });
	const counts = overlays.map(({ kind, count }) => t(`symptoms.summary.${kind}`, { count }));
	const rest = [
		figures?.present < figures?.logged && t('symptoms.summary.present', { count: figures.present }),
		figures && t('symptoms.summary.high', { count: figures.high, level: HIGH_SEVERITY }),
		figures && changeText(figures, before, wording),
		counts.length > 0 && `${counts.join(', ')}.`,
		figures && unitOf(range) === 'week' && t('symptoms.summary.weekly'),
	];
	return `${lead}.\n${rest.filter(Boolean).join(' ')}`.trim();
}

/** The `title` of a chart's selected day or week, and its `reading` in words. */
export function selectionText({ range, points }, selection, wording) {
	const { t, format } = wording;
	const figures = severityFigures(points.filter((point) => touches(point, selection)));
	if (unitOf(range) !== 'day') {
		const reading = capitalised(figuresText(figures, selection, wording));
		return { title: periodText(selection, format), reading };
	}
	const title = capitalised(format.longDay(selection.from));
	if (!figures) return { title, reading: t('symptoms.chart.notLogged') };
	const key = figures.present ? 'symptoms.chart.highest' : 'symptoms.chart.absent';
	return { title, reading: t(key, { severity: figures.highest }) };
}
