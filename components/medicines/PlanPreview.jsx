import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { capitalised } from '@/lib/format';
import { previewDoses, startsWithoutDose } from '@/lib/medicines/upcoming';
import { dueText } from '@/lib/medicines/wording';

/** The next three doses of a `usePlanDraft`. */
export function PlanPreview({ draft: { steps, edited, kept } }) {
	const wording = useWording();
	const { t } = wording;
	const now = useNow();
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
			{startsWithoutDose(edited, steps[0], kept, now) && (
				<Text variant="small" tone="muted">
					{t('medicines.noDoseToday')}
				</Text>
			)}
		</Card>
	);
}
