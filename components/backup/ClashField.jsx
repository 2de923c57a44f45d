import { ChoiceField } from '@/components/ui/choice';
import { useWording } from '@/hooks/useWording';
import { SIDES } from '@/lib/backup/clashes';
import { nearestStep } from '@/lib/medicines/steps';
import { scheduleText } from '@/lib/medicines/wording';
import { joined } from '@/lib/records';

/** Asks which side's medicine stays active, showing each one's plan. */
export function ClashField({ clash, value, onChange, showsError }) {
	const { t, format, today } = useWording();
	function planText(medicine) {
		const step = nearestStep(medicine, today);
		return joined(step.dose, scheduleText(step, { t, format }));
	}
	return (
		<ChoiceField
			fills
			label={t('backup.clash.question', { name: clash.device[0].name })}
			hint={t('backup.clash.hint')}
			options={SIDES.map((side) => ({
				value: side,
				label: t(`backup.clash.${side}`, { plan: clash[side].map(planText).join('; ') }),
			}))}
			value={value}
			onChange={onChange}
			error={showsError && !value && t('backup.clash.needed')}
		/>
	);
}
