import { ChoiceField } from '@/components/ui/choice';
import { useWording } from '@/hooks/useWording';
import { CHART_RANGES } from '@/lib/charts/periods';

/** "7 days" to "12 months". Give it `days` and `chooseDays` from useChartRange. */
export function RangeControl({ value, onChange }) {
	const { t } = useWording();
	return (
		<ChoiceField
			fills
			hideLabel
			label={t('charts.period')}
			options={CHART_RANGES.map((days) => ({ value: days, label: t(`charts.ranges.${days}`) }))}
			value={value}
			onChange={onChange}
		/>
	);
}
