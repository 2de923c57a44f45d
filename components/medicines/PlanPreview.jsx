import { useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { capitalised } from '@/lib/format';
import { newMedicine, planEdit } from '@/lib/medicines/revisePlan';
import { isAsNeeded } from '@/lib/medicines/steps';
import { previewDoses } from '@/lib/medicines/upcoming';
import { dueText } from '@/lib/medicines/wording';
import { planFormSchema } from '@/schemas/medicineForms';

/** The next three doses as they will be once the form is saved. `doses` are the latest scheduled. */
export function PlanPreview({ medicine, doses }) {
	const wording = useWording();
	const { t, format } = wording;
	const now = useNow();
	const entered = useWatch({ name: 'steps' });
	// The dates can be shown before an amount has been typed.
	const { data: steps } = planFormSchema(format.decimalMark()).safeParse(
		entered.map((step) => ({ ...step, dose: step.dose?.trim() || '…' })),
	);
	if (!steps || steps.every(isAsNeeded) || medicine?.active === false) return null;

	const { edited, replaced } = medicine
		? planEdit(medicine, { steps }, doses, now)
		: { edited: newMedicine({ steps }, now), replaced: [] };
	const kept = doses.filter((dose) => !replaced.includes(dose));
	const next = previewDoses(edited, kept, now);
	return (
		<Card className="gap-1">
			<Text variant="label" tone="muted">
				{t('medicines.nextDoses')}
			</Text>
			{next.map((dose) => (
				<Text
					key={dose.day + dose.slot}
				>{`${capitalised(dueText(dose, wording))} · ${dose.dose}`}</Text>
			))}
			{!next.length && <Text>{t('medicines.noDosesAhead')}</Text>}
		</Card>
	);
}
