import { showUndoable } from '@/components/doses/answers';
import { Button } from '@/components/ui/button';
import { useNow } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { canBeTakenEarly } from '@/lib/medicines/moves';
import { doseTitle, dueText } from '@/lib/medicines/wording';
import { takeEarly } from '@/store/doses';
import { confirm } from '@/store/overlays';

/** What can be done with a movable `dose`, one of the medicine's latest `doses`. */
export function SpacedDoseActions({ medicine, dose, doses, onOpen }) {
	const wording = useWording();
	const { t } = wording;
	const now = useNow();

	async function take() {
		const isConfirmed = await confirm({
			title: t('doses.plannedFor', { when: dueText(dose, wording) }),
			message: t('doses.early.message', { names: doseTitle(medicine, dose.dose) }),
			confirmLabel: t('doses.early.confirm'),
		});
		if (isConfirmed) showUndoable(t('doses.saved'), await takeEarly(dose));
	}

	return (
		<>
			<Button
				variant="secondary"
				icon="calendar"
				label={t('doses.move.title')}
				onPress={() => onOpen({ kind: 'move', medicine, dose })}
			/>
			{canBeTakenEarly(medicine, dose, doses, now) && (
				<Button variant="plain" icon="check" label={t('doses.early.take')} onPress={take} />
			)}
		</>
	);
}
