import { useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/ui/choice';
import { DateField } from '@/components/ui/date-field';
import { Bound, FormSheet } from '@/components/ui/form';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { TimeField } from '@/components/ui/time-field';
import { useNow } from '@/hooks/useClock';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWording } from '@/hooks/useWording';
import { isScheduled, takingInstant } from '@/lib/medicines/doseStatus';
import { doseValues } from '@/lib/medicines/formValues';
import { nearestStep } from '@/lib/medicines/steps';
import { doseTitle, dueText } from '@/lib/medicines/wording';
import { doseFormSchema } from '@/schemas/medicineForms';
import { removeRecord, saveRecord } from '@/store/data';
import { correctDose, logAsNeededDose } from '@/store/doses';
import { showMessage } from '@/store/messages';
import { isFuture, showUndoable } from './answers';
import { SiteField } from './SiteField';

const ANSWERS = ['taken', 'skipped', 'missed', 'pending'];

/** Corrects a dose. Without `dose`, it logs an as-needed one at a chosen time. */
export default function DoseSheet({ medicine, dose, onClose }) {
	const wording = useWording();
	const { t, today } = wording;
	const schema = doseFormSchema((day, time) => isFuture(takingInstant(dose, { day, time })));
	const form = useSchemaForm(schema, doseValues(dose, useNow()));
	const status = useWatch({ control: form.control, name: 'status' });
	const isPlanned = Boolean(dose) && isScheduled(dose);
	const options = ANSWERS.map((value) => ({
		value,
		label: t(`doses.status.${value === 'pending' ? 'notRecorded' : value}`),
		className: 'min-h-14 grow basis-2/5',
	}));

	async function save({ day, time, ...answer }) {
		if (answer.status === 'taken') {
			answer.local = { day, time };
			answer.at = takingInstant(dose, answer.local);
		}
		if (dose) return showUndoable(t('doses.saved'), await correctDose(dose, answer));
		const { id } = await logAsNeededDose(medicine, answer);
		showMessage(t('doses.saved'), { undo: () => removeRecord('doseEvents', id) });
	}

	async function remove() {
		await removeRecord('doseEvents', dose.id);
		showMessage(t('doses.deleted'), { undo: () => saveRecord('doseEvents', dose) });
	}

	return (
		<FormSheet
			title={doseTitle(medicine, (dose ?? nearestStep(medicine, today)).dose)}
			form={form}
			onSave={save}
			onDelete={dose && !isPlanned ? remove : undefined}
			onClose={onClose}
		>
			{isPlanned && (
				<>
					<Text>{t('doses.plannedFor', { when: dueText(dose, wording) })}</Text>
					<Bound name="status" input={ChoiceField} label={t('doses.answer')} options={options} />
				</>
			)}
			{status === 'taken' && (
				<>
					<Bound name="day" input={DateField} label={t('doses.dayTaken')} max={today} />
					<Bound name="time" input={TimeField} label={t('doses.timeTaken')} />
					{medicine.form === 'injection' && <Bound name="site" input={SiteField} optional />}
				</>
			)}
			{status === 'skipped' && (
				<Bound name="skipReason" input={TextField} label={t('doses.reason')} />
			)}
		</FormSheet>
	);
}
