import { ChoiceField } from '@/components/ui/choice';
import { INJECTION_SITES } from '@/constants/medicines';
import { useWording } from '@/hooks/useWording';

export function SiteField(field) {
	const { t } = useWording();
	// Two to a row, so that left is on the left and right on the right.
	const options = INJECTION_SITES.map((value) => ({
		value,
		label: t(`doses.sites.${value}`),
		className: 'min-h-14 grow basis-2/5',
	}));
	return <ChoiceField label={t('doses.site')} options={options} {...field} />;
}
