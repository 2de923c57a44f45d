import { indexById, sortedBy } from '@/lib/lists';
import { joined } from '@/lib/records';
import { spansInRange, spanText } from '@/lib/spans';
import { symptomName } from '@/lib/symptoms/names';
import { clipped } from './lines';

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
