import { useTranslation } from 'react-i18next';

import { ScaleField } from '@/components/ui/scale';

export function SeverityField(props) {
	const { t } = useTranslation();
	return (
		<ScaleField
			label={t('symptoms.severity')}
			lowWord={t('symptoms.lowest')}
			highWord={t('symptoms.highest')}
			{...props}
		/>
	);
}
