import { RecordSheet } from '@/components/records/RecordSheet';
import { Bound } from '@/components/ui/form';
import { TextField } from '@/components/ui/text-field';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { namedAs } from '@/lib/records';
import { episodeTypeForm } from '@/schemas/episodes';

export default function EpisodeTypeSheet({ record, onClose }) {
	const { t } = useWording();
	const others = useRecords('episodeTypes').filter(({ id }) => id !== record?.id);
	return (
		<RecordSheet
			collection="episodeTypes"
			strings="episodes.type"
			record={record}
			schema={episodeTypeForm((name) => namedAs(others, name))}
			values={{ name: '', ...record }}
			onClose={onClose}
		>
			<Bound name="name" input={TextField} label={t('care.name')} />
		</RecordSheet>
	);
}
