import { Button, IconButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { TimeField } from '@/components/ui/time-field';
import { useWording } from '@/hooks/useWording';
import { anotherTime } from '@/lib/medicines/formValues';

/** One or more clock times. Removing is async, so that a double tap removes only one. */
export function TimesField({ value: times, onChange, error }) {
	const { t, format } = useWording();
	return (
		<Field label={t('medicines.times')} error={error}>
			{times.map((time, index) => (
				<TimeField
					key={index}
					hideLabel
					label={t('medicines.timeNumber', { number: index + 1 })}
					value={time}
					onChange={(chosen) => onChange(times.map((other, at) => (at === index ? chosen : other)))}
					aside={
						times.length > 1 && (
							<IconButton
								icon="x-circle"
								tone="muted"
								label={t('medicines.removeTime', { time: format.time(time) })}
								onPress={async () => onChange(times.filter((_, at) => at !== index))}
							/>
						)
					}
				/>
			))}
			<Button
				variant="plain"
				icon="plus"
				className="self-start"
				label={t('medicines.addTime')}
				onPress={() => onChange([...times, anotherTime(times)])}
			/>
		</Field>
	);
}
