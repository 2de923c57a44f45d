import { ChoiceField } from '@/components/ui/choice';
import { Bound, FormSheet } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useNow } from '@/hooks/useClock';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useNames } from '@/hooks/useSymptomNames';
import { useWording } from '@/hooks/useWording';
import { logFormSchema, logFormValues, logFromForm } from '@/lib/symptoms/logForm';
import { COURSES, SIDES } from '@/schemas/symptoms';
import { confirmByTouch } from '@/services/haptics';
import { announce } from '@/services/screenReader';
import { showMessage } from '@/store/messages';
import { deleteLog, saveLog } from '@/store/symptoms';
import { DurationField } from './DurationField';
import { NamesField } from './NamesField';
import { SeverityField } from './SeverityField';
import { StartField } from './StartField';

const callsForCare = (course) => course === 'new' || course === 'worse';

function CourseField({ onChange, ...field }) {
	const { t } = useWording();
	async function choose(course) {
		onChange(course);
		if (callsForCare(course)) announce(t('symptoms.careLine'));
	}
	return (
		<ChoiceField
			{...field}
			optional
			fills
			options={COURSES.map((value) => ({ value, label: t(`symptoms.courses.${value}`) }))}
			onChange={choose}
		>
			{callsForCare(field.value) && <Notice text={t('symptoms.careLine')} />}
		</ChoiceField>
	);
}

/** Edits `log`, or makes a new one, of `symptomTypeId` when that is given. */
export default function SymptomLogSheet({ log, symptomTypeId, onClose }) {
	const { t, format } = useWording();
	const now = useNow();
	const names = useNames('symptomTypes');
	const form = useSchemaForm(
		logFormSchema({ log, now, decimalMark: format.decimalMark() }),
		logFormValues({ log, symptomTypeId }, now),
	);

	async function save(values) {
		const saved = await saveLog(logFromForm(values, log, Date.now()), log);
		const name = names.get(values.symptomTypeId);
		confirmByTouch();
		showMessage(t('symptoms.log.saved', { name, severity: values.severity }), saved);
	}

	const remove = async () => showMessage(t('symptoms.log.deleted'), await deleteLog(log));

	return (
		<FormSheet
			title={t(log ? 'symptoms.form.edit' : 'symptoms.form.new')}
			form={form}
			onSave={save}
			onDelete={log && remove}
			onClose={onClose}
		>
			<Bound
				name="symptomTypeId"
				input={NamesField}
				collection="symptomTypes"
				single
				label={t('symptoms.form.symptom')}
			/>
			<Bound name="severity" input={SeverityField} />
			<Bound name="start" input={StartField} label={t('symptoms.form.start')} />
			<Bound name="duration" input={DurationField} label={t('symptoms.form.duration')} />
			<Bound
				name="triggerIds"
				input={NamesField}
				collection="triggers"
				label={t('symptoms.form.triggers')}
			/>
			<Bound name="course" input={CourseField} label={t('symptoms.form.course')} />
			<Bound
				name="side"
				input={ChoiceField}
				optional
				fills
				label={t('symptoms.form.side')}
				options={SIDES.map((value) => ({ value, label: t(`symptoms.sides.${value}`) }))}
			/>
			<Bound name="note" input={TextField} multiline label={t('symptoms.form.note')} />
		</FormSheet>
	);
}
