import { DateField } from '@/components/ui/date-field';
import { Bound } from '@/components/ui/form';
import { useWording } from '@/hooks/useWording';

/** The first and last day, labelled by `start` and `end` under `strings`. No end means ongoing. */
export function SpanFields({ strings }) {
	const { t, today } = useWording();
	return (
		<>
			<Bound name="day" input={DateField} max={today} label={t(`${strings}.start`)} />
			<Bound
				name="lastDay"
				input={DateField}
				optional
				max={today}
				label={t(`${strings}.end`)}
				placeholder={t('episodes.ongoing')}
			/>
		</>
	);
}
