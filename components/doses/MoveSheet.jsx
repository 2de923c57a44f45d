import { DateField } from '@/components/ui/date-field';
import { Bound, FormSheet } from '@/components/ui/form';
import { Text } from '@/components/ui/text';
import { TimeField } from '@/components/ui/time-field';
import { useNow } from '@/hooks/useClock';
import { useLatestDosesOf } from '@/hooks/useDoses';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWording } from '@/hooks/useWording';
import { localDate } from '@/lib/days';
import { slotOf } from '@/lib/medicines/doseStatus';
import { moveLimits } from '@/lib/medicines/moves';
import { datedText, doseTitle, dueText } from '@/lib/medicines/wording';
import { moveFormSchema } from '@/schemas/medicineForms';
import { moveDose } from '@/store/doses';
import { isFuture, showUndoable } from './answers';

const isStillToCome = (day, time) => isFuture(localDate(day, time));

export default function MoveSheet({ medicine, dose, onClose }) {
	const wording = useWording();
	const { t } = wording;
	const doses = useLatestDosesOf(medicine);
	const limits = moveLimits(medicine, dose, doses, useNow());
	const day = dose.day > limits.min ? dose.day : limits.min;
	const form = useSchemaForm(moveFormSchema(isStillToCome, limits), { day, slot: slotOf(dose) });
	const save = async (place) =>
		showUndoable(
			t('doses.move.done', { when: datedText(place, wording) }),
			await moveDose(dose, place),
		);

	return (
		<FormSheet title={t('doses.move.title')} form={form} onSave={save} onClose={onClose}>
			<Text>
				{`${doseTitle(medicine, dose.dose)}\n${t('doses.plannedFor', { when: dueText(dose, wording) })}`}
			</Text>
			<Bound name="day" input={DateField} label={t('doses.move.day')} {...limits} />
			<Bound name="slot" input={TimeField} label={t('common.time')} hint={t('doses.move.hint')} />
		</FormSheet>
	);
}
