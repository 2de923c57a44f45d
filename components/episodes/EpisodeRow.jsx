import { useLinked } from '@/hooks/useLinked';
import { useNames } from '@/hooks/useSymptomNames';
import { useWording } from '@/hooks/useWording';
import { joined } from '@/lib/records';
import { SpanRow } from './SpanRow';

export function EpisodeRow({ record, ...row }) {
	const { t } = useWording();
	const type = useLinked('episodeTypes', record.episodeTypeId);
	const names = useNames('symptomTypes');
	const symptoms = record.symptomTypeIds.map((id) => names.get(id)).filter(Boolean);
	return (
		<SpanRow
			span={record}
			title={type?.name ?? t('episodes.episode.untyped')}
			detail={joined(
				t('episodes.episode.severityOf', { severity: record.severity }),
				symptoms.join(', '),
			)}
			note={record.treatmentNote}
			{...row}
		/>
	);
}
