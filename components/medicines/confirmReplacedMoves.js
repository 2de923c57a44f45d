import { planEdit } from '@/lib/medicines/revisePlan';
import { dueText } from '@/lib/medicines/wording';
import { confirm } from '@/store/overlays';

/** Whether to go on with an edit. It asks only if that would take away a moved dose. */
export async function confirmReplacedMoves(medicine, fields, doses, wording) {
	const { t } = wording;
	const { replaced } = planEdit(medicine, fields, doses, Date.now());
	if (!replaced.length) return true;
	const when = replaced.map((dose) => dueText(dose, wording)).join('; ');
	return confirm({
		title: t('medicines.replacesMove.title'),
		message: t('medicines.replacesMove.message', { when }),
		confirmLabel: t('medicines.replacesMove.confirm'),
		cancelLabel: t('common.keepEditing'),
	});
}
