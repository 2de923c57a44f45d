import { ScaleField } from '@/components/ui/scale';
import { useWording } from '@/hooks/useWording';

export function FatigueField(props) {
	const { t } = useWording();
	return (
		<ScaleField
			optional
			label={t('journal.fatigue')}
			lowWord={t('journal.noFatigue')}
			highWord={t('journal.worstFatigue')}
			{...props}
		/>
	);
}
