import { RecordSheet } from '@/components/records/RecordSheet';
import { Bound } from '@/components/ui/form';
import { NumberField, TextField } from '@/components/ui/text-field';
import { useWording } from '@/hooks/useWording';
import { habitForm } from '@/schemas/habits';
import { saveRecord } from '@/store/data';

export default function HabitSheet({ record, onClose }) {
	const { t, format } = useWording();
	const dailyTarget = format.typed(record?.dailyTarget ?? 1);
	return (
		<RecordSheet
			collection="habits"
			strings="habits.habit"
			record={record}
			schema={habitForm(format.decimalMark())}
			values={{ name: '', unit: '', ...record, dailyTarget }}
			onSave={(fields) => saveRecord('habits', { isHydration: false, ...record, ...fields })}
			onClose={onClose}
		>
			<Bound name="name" input={TextField} label={t('care.name')} />
			<Bound name="dailyTarget" input={NumberField} label={t('habits.target')} />
			<Bound
				name="unit"
				input={TextField}
				autoCapitalize="none"
				label={t('habits.unit')}
				hint={t('habits.unitHint')}
			/>
		</RecordSheet>
	);
}
