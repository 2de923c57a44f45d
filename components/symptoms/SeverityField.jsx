import { ScaleField } from '@/components/ui/scale';
import { useWording } from '@/hooks/useWording';

export function SeverityField(props) {
	const { t } = useWording();
	return (
		<ScaleField
			label={t('symptoms.severity')}
			lowWord={t('symptoms.lowest')}
			highWord={t('symptoms.highest')}
			{...props}
		/>
	);
}
