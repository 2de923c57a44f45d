import { LinkField } from '@/components/records/LinkField';
import { RecordSheet } from '@/components/records/RecordSheet';
import { SymptomTypesField } from '@/components/symptoms/SymptomTypesField';
import { Bound } from '@/components/ui/form';
import { ScaleField } from '@/components/ui/scale';
import { TextField } from '@/components/ui/text-field';
import { useWording } from '@/hooks/useWording';
import { episodeForm } from '@/schemas/episodes';
import { saveEpisode } from '@/store/episodes';
import { SpanFields } from './SpanFields';

const BLANK = { lastDay: null, severity: null, symptomTypeIds: [], newName: '', treatmentNote: '' };

export default function EpisodeSheet({ record, onClose }) {
	const { t, today } = useWording();
	return (
		<RecordSheet
			collection="episodes"
			strings="episodes.episode"
			record={record}
			schema={episodeForm}
			values={{ ...BLANK, day: today, ...record, episodeTypeId: record?.episodeTypeId ?? null }}
			onSave={(fields) => saveEpisode(record, fields)}
			onClose={onClose}
		>
			<SpanFields strings="episodes.episode" />
			<Bound
				name="severity"
				input={ScaleField}
				label={t('episodes.episode.severity')}
				lowWord={t('episodes.episode.mildest')}
				highWord={t('episodes.episode.worst')}
			/>
			<Bound
				name="symptomTypeIds"
				input={SymptomTypesField}
				label={t('episodes.episode.symptoms')}
			/>
			<LinkField
				name="episodeTypeId"
				collection="episodeTypes"
				strings="episodes.type"
				label={t('episodes.episode.type')}
			/>
			<Bound
				name="treatmentNote"
				input={TextField}
				multiline
				label={t('episodes.episode.treatmentNote')}
			/>
		</RecordSheet>
	);
}
