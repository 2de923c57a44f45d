import { Bound, FormSheet } from '@/components/ui/form';
import { NumberField } from '@/components/ui/text-field';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWording } from '@/hooks/useWording';
import { supplyFormSchema } from '@/schemas/medicineForms';
import { countSupply } from '@/store/medicines';
import { showMessage } from '@/store/messages';

export default function SupplySheet({ medicine, left, onClose }) {
	const { t, format } = useWording();
	const form = useSchemaForm(supplyFormSchema(format.decimalMark()), { count: format.typed(left) });

	async function save({ count }) {
		await countSupply(medicine.id, count);
		showMessage(t('medicines.saved', { name: medicine.name }));
	}

	return (
		<FormSheet
			title={t('medicines.supply.title')}
			form={form}
			onSave={save}
			onDelete={medicine.supply && (() => save({}))}
			deleteLabel={t('medicines.supply.stop')}
			onClose={onClose}
		>
			<Bound
				name="count"
				input={NumberField}
				inputMode="numeric"
				label={t('medicines.supply.count')}
				hint={t('medicines.supply.hint')}
			/>
		</FormSheet>
	);
}
