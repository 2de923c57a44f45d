import { RecordSheet } from '@/components/records/RecordSheet';
import { Bound } from '@/components/ui/form';
import { TextField } from '@/components/ui/text-field';
import { useWording } from '@/hooks/useWording';
import { hospitalStayForm } from '@/schemas/episodes';
import { saveStay } from '@/store/episodes';
import { SpanFields } from './SpanFields';

export default function StaySheet({ record, onClose }) {
	const { t, today } = useWording();
	return (
		<RecordSheet
			collection="hospitalStays"
			strings="episodes.stay"
			record={record}
			schema={hospitalStayForm}
			values={{ reason: '', day: today, lastDay: null, facility: '', note: '', ...record }}
			onSave={(fields) => saveStay(record, fields)}
			onClose={onClose}
		>
			<Bound name="reason" input={TextField} label={t('episodes.stay.reason')} />
			<SpanFields strings="episodes.stay" />
			<Bound name="facility" input={TextField} label={t('episodes.stay.facility')} />
			<Bound name="note" input={TextField} multiline label={t('care.note')} />
		</RecordSheet>
	);
}
