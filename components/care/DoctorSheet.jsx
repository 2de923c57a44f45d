import { RecordSheet } from '@/components/records/RecordSheet';
import { Bound } from '@/components/ui/form';
import { TextField } from '@/components/ui/text-field';
import { useWording } from '@/hooks/useWording';
import { doctorForm } from '@/schemas/careTeam';

export default function DoctorSheet({ record, onClose }) {
	const { t } = useWording();
	return (
		<RecordSheet
			collection="doctors"
			strings="care.doctor"
			record={record}
			schema={doctorForm}
			values={{ name: '', specialty: '', contactNote: '', ...record }}
			onClose={onClose}
		>
			<Bound name="name" input={TextField} autoCapitalize="words" label={t('care.name')} />
			<Bound name="specialty" input={TextField} label={t('care.doctor.specialty')} />
			<Bound
				name="contactNote"
				input={TextField}
				multiline
				label={t('care.doctor.contactNote')}
				hint={t('care.doctor.contactHint')}
			/>
		</RecordSheet>
	);
}
