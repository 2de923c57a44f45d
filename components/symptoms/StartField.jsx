import { ChoiceField } from '@/components/ui/choice';
import { DateField } from '@/components/ui/date-field';
import { TimeField } from '@/components/ui/time-field';
import { useNow } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { quickStarts } from '@/lib/symptoms/timing';

/** `{ choice, day, time }`: one of the quick starts, or an exact day and time. */
export function StartField({ value, onChange, ...field }) {
	const { t, format, today } = useWording();
	const starts = [...quickStarts(useNow()), { ...value, choice: 'exact' }];
	const isExact = value.choice === 'exact';
	const isObvious = isExact || value.choice === 'now';
	return (
		<ChoiceField
			{...field}
			options={starts.map(({ choice }) => ({
				value: choice,
				label: t(`symptoms.starts.${choice}`),
			}))}
			value={value.choice}
			onChange={(chosen) => onChange(starts.find(({ choice }) => choice === chosen))}
			hint={!isObvious && `${format.day(value.day)}, ${format.time(value.time)}`}
		>
			{isExact && (
				<>
					<DateField
						label={t('common.date')}
						max={today}
						value={value.day}
						onChange={(day) => onChange({ ...value, day })}
					/>
					<TimeField
						label={t('common.time')}
						value={value.time}
						onChange={(time) => onChange({ ...value, time })}
					/>
				</>
			)}
		</ChoiceField>
	);
}
