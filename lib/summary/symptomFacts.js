import { meanOf } from '@/lib/charts/periods';
import { daysBetween } from '@/lib/days';
import { indexById, sortedBy } from '@/lib/lists';
import { joined } from '@/lib/records';
import { spansInRange, spanText } from '@/lib/spans';
import { HIGH_SEVERITY, loggedDays, severityPoints } from '@/lib/symptoms/days';
import { symptomName, triggerName } from '@/lib/symptoms/names';
import { clipped } from './lines';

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
			total: daysBetween(range.from, range.to) + 1,
		}),
		...mostDaysFirst(symptoms).map((figures) => t('summary.facts.symptom', figures)),
		...mostDaysFirst(triggerCounts).map((figures) => t('summary.facts.trigger', figures)),
	];
}

/** Episodes and hospital stays that overlap the range, latest first. */
export function episodeFacts(records, wording) {
	const { t } = wording;
	const kinds = indexById(records.episodeTypes);
	const heading = (label, span) => t('common.labelled', { label, value: spanText(span, wording) });

	const episodes = spansInRange(records.episodes, records.range).map((episode) => ({
		day: episode.day,
		line: joined(
			heading(kinds.get(episode.episodeTypeId)?.name ?? t('summary.facts.episode'), episode),
			t('summary.facts.severity', { severity: episode.severity }),
			records.symptomTypes
				.filter(({ id }) => episode.symptomTypeIds.includes(id))
				.map((type) => symptomName(type, t))
				.join(', '),
			clipped(episode.treatmentNote),
		),
	}));
	const stays = spansInRange(records.hospitalStays, records.range).map((stay) => ({
		day: stay.day,
		line: joined(
			heading(t('summary.facts.stay'), stay),
			stay.facility,
			clipped(stay.reason),
			clipped(stay.note),
		),
	}));
	return sortedBy([...episodes, ...stays], ({ day }) => day, { descending: true }).map(
		({ line }) => line,
	);
}
