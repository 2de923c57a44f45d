import { meanOf } from '@/lib/charts/periods';
import { lengthOf } from '@/lib/days';
import { sortedBy } from '@/lib/lists';
import { HIGH_SEVERITY, loggedDays, severityPoints } from '@/lib/symptoms/days';
import { symptomName, triggerName } from '@/lib/symptoms/names';

const mostDaysFirst = (items) =>
	sortedBy(
		items.filter(({ count }) => count > 0),
		({ count }) => count,
		{ descending: true },
	);

/** The same figures as a symptom's chart: a logged day without the symptom counts as 0. */
export function symptomFacts(records, { t, format }) {
	const { symptomLogs: logs, clearDays, symptomTypes, triggers, range } = records;
	const days = loggedDays({ logs, clearDays }, range);
	if (!days.length) return [];

	const symptoms = symptomTypes.map((type) => {
		const values = severityPoints(days, type.id).map(({ value }) => value);
		return {
			name: symptomName(type, t),
			count: days.filter(({ maxima }) => maxima.has(type.id)).length,
			average: format.number(meanOf(values), 1),
			highest: values.reduce((highest, value) => Math.max(highest, value)),
			highDays: values.filter((value) => value >= HIGH_SEVERITY).length,
		};
	});
	const triggerCounts = triggers.map((trigger) => ({
		name: triggerName(trigger, t),
		count: days.filter(({ triggerIds }) => triggerIds.has(trigger.id)).length,
	}));
	return [
		t('summary.facts.loggedDays', {
			logged: days.length,
			total: lengthOf(range),
		}),
		...mostDaysFirst(symptoms).map((figures) => t('summary.facts.symptom', figures)),
		...mostDaysFirst(triggerCounts).map((figures) => t('summary.facts.trigger', figures)),
	];
}
