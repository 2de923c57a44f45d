import { useTranslation } from 'react-i18next';

import { ScaleField } from '@/components/ui/scale';

export function FatigueField(props) {
	const { t } = useTranslation();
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
