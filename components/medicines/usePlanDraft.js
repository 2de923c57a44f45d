import { useWatch } from 'react-hook-form';

import { useNow } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { newMedicine, planEdit } from '@/lib/medicines/revisePlan';
import { planFormSchema } from '@/schemas/medicineForms';

/** The form's `steps` with their `planEdit`, as if it were saved now; null while they have errors. */
export function usePlanDraft(control, medicine, doses) {
	const { format } = useWording();
	const now = useNow();
	const entered = useWatch({ control, name: 'steps' });
	// The dates are known before an amount has been typed.
	const { data: steps } = planFormSchema(format.decimalMark()).safeParse(
		entered.map((step) => ({ ...step, dose: step.dose?.trim() || '…' })),
	);
	if (!steps) return null;
	if (!medicine) return { steps, edited: newMedicine({ steps }, now), kept: [] };
	return { steps, ...planEdit(medicine, { steps }, doses, now) };
}
