import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ChoiceField } from '@/components/ui/choice';
import { Bound, FormSheet } from '@/components/ui/form';
import { SwitchField } from '@/components/ui/switch-field';
import { TextField } from '@/components/ui/text-field';
import { MEDICINE_FORMS } from '@/constants/medicines';
import { useNow } from '@/hooks/useClock';
import { useLatestDosesOf } from '@/hooks/useDoses';
import { useRecords } from '@/hooks/useRecords';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWording } from '@/hooks/useWording';
import { isScheduled } from '@/lib/medicines/doseStatus';
import { medicineValues } from '@/lib/medicines/formValues';
import { newInterval } from '@/lib/medicines/newInterval';
import { isAsNeeded } from '@/lib/medicines/steps';
import { medicineFormSchema } from '@/schemas/medicineForms';
import { addMedicine, editMedicine } from '@/store/medicines';
import { showMessage } from '@/store/messages';
import { confirmNamesake } from './confirmNamesake';
import { confirmReplacedMoves } from './confirmReplacedMoves';
import { PlanFields } from './PlanFields';
import { PlanPreview } from './PlanPreview';
import { usePlanDraft } from './usePlanDraft';

/** Adds a medicine, or edits `medicine`. */
export default function MedicineSheet({ medicine, onClose }) {
	const wording = useWording();
	const { t, format, today } = wording;
	const now = useNow();
	const medicines = useRecords('medicines');
	// As if in use: only then do a spaced-out medicine's latest doses reach back to its last.
	const doses = useLatestDosesOf(medicine && { ...medicine, active: true }).filter(isScheduled);
	const initial = medicineValues(medicine, today);
	const doubtAbout = (step) => medicine && newInterval(medicine, step, doses, now).doubt;
	const form = useSchemaForm(medicineFormSchema(format.decimalMark(), doubtAbout), initial);
	const steps = useWatch({ control: form.control, name: 'steps' });
	const { draftOf, startAfter } = usePlanDraft(medicine, doses);
	const draft = draftOf(steps);
	const hasDoseTimes = !steps.every(isAsNeeded);
	const [showsAll, setShowsAll] = useState(initial.steps.length > 1 || initial.instruction !== '');
	const forms = MEDICINE_FORMS.map((value) => ({
		value,
		label: t(`medicines.forms.${value}`),
		className: 'min-w-[6rem] grow',
	}));

	async function save(fields) {
		const isNewName = fields.name !== medicine?.name;
		const named = { id: medicine?.id, name: fields.name };
		if (isNewName && !(await confirmNamesake(named, medicines, wording))) return false;
		if (medicine && !(await confirmReplacedMoves(medicine, fields, doses, wording))) return false;
		await (medicine ? editMedicine(medicine.id, fields) : addMedicine(fields));
		showMessage(t('medicines.saved', { name: fields.name }));
	}

	return (
		<FormSheet
			title={t(medicine ? 'medicines.edit' : 'medicines.new')}
			form={form}
			onSave={save}
			onClose={onClose}
		>
			<Bound name="name" input={TextField} label={t('medicines.name')} autoCorrect={false} />
			<Bound name="form" input={ChoiceField} label={t('medicines.form')} options={forms} />
			<PlanFields startAfter={startAfter} canAddStep={showsAll} />
			{showsAll ? (
				<Bound
					name="instruction"
					input={TextField}
					label={t('medicines.instruction')}
					placeholder={t('medicines.instructionExample')}
				/>
			) : (
				<Button
					variant="plain"
					icon="chevron-down"
					className="self-start"
					label={t('medicines.moreOptions')}
					onPress={() => setShowsAll(true)}
				/>
			)}
			{hasDoseTimes && (
				<Bound name="remindersOn" input={SwitchField} label={t('medicines.reminders')} />
			)}
			{hasDoseTimes && draft?.edited.active && !doubtAbout(draft.steps[0]) && (
				<PlanPreview draft={draft} />
			)}
		</FormSheet>
	);
}
