import { ChoiceField } from '@/components/ui/choice';
import { NumberField } from '@/components/ui/text-field';
import { useWording } from '@/hooks/useWording';
import { QUICK_DURATIONS, UNIT_MINUTES } from '@/lib/symptoms/timing';
import { durationText } from '@/lib/symptoms/wording';

/** `{ choice, amount, unit }`: a quick duration, still going, a typed amount of a unit, or none. */
export function DurationField({ value, onChange, ...field }) {
	const { t } = useWording();
	const options = [
		...QUICK_DURATIONS.map((minutes) => ({ value: minutes, label: durationText(minutes, t) })),
		{ value: 'ongoing', label: t('symptoms.ongoing.still') },
		{ value: 'other', label: t('symptoms.form.otherDuration') },
	];
	return (
		<ChoiceField
			{...field}
			optional
			options={options}
			value={value.choice}
			// Resolving turns on Tap's guard, so that a double tap does not clear the choice.
			onChange={async (choice) => onChange({ ...value, choice })}
			hint={value.choice === 'ongoing' && t('symptoms.ongoing.hint')}
		>
			{value.choice === 'other' && (
				<>
					<NumberField
						label={t('symptoms.form.amount')}
						value={value.amount}
						onChange={(amount) => onChange({ ...value, amount })}
					/>
					<ChoiceField
						fills
						hideLabel
						label={t('symptoms.form.unit')}
						options={Object.keys(UNIT_MINUTES).map((unit) => ({
							value: unit,
							label: t(`symptoms.units.${unit}`),
						}))}
						value={value.unit}
						onChange={(unit) => onChange({ ...value, unit })}
					/>
				</>
			)}
		</ChoiceField>
	);
}
