import { useState } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { clockTime } from '@/lib/days';
import { Button, IconButton } from './button';
import { Field } from './field';
import { OptionGrid } from './option-grid';
import { PickerButton } from './picker-button';
import { Text } from './text';

const MINUTES_A_DAY = 24 * 60;

function TimePicker({ value, onChange, onDone }) {
	const { t, format } = useWording();
	const [hour, minute] = value.split(':').map(Number);

	const hours = Array.from({ length: 24 }, (_, option) => {
		const text = format.time(clockTime(option, 0)).replace(':00', '');
		return { value: option, text, label: t('common.hourOption', { hour: text }) };
	});
	const minutes = Array.from({ length: 12 }, (_, index) => ({
		value: index * 5,
		text: clockTime(0, index * 5).slice(2),
		label: t('common.minuteOption', { minute: index * 5 }),
	}));

	function nudge(step) {
		const total = (hour * 60 + minute + step + MINUTES_A_DAY) % MINUTES_A_DAY;
		onChange(clockTime(Math.floor(total / 60), total % 60));
	}

	return (
		<View className="gap-2 rounded-lg bg-card p-2">
			<Text variant="label" tone="muted">
				{t('common.hour')}
			</Text>
			<OptionGrid
				label={t('common.hour')}
				options={hours}
				columns={format.uses24HourClock ? 6 : 4}
				value={hour}
				onChange={(chosen) => onChange(clockTime(chosen, minute))}
			/>
			<Text variant="label" tone="muted">
				{t('common.minutes')}
			</Text>
			<OptionGrid
				label={t('common.minutes')}
				options={minutes}
				columns={6}
				value={minute}
				onChange={(chosen) => onChange(clockTime(hour, chosen))}
			/>
			<View className="flex-row flex-wrap items-center">
				<IconButton icon="minus" label={t('common.minuteEarlier')} onPress={() => nudge(-1)} />
				<Text variant="strong">{format.time(value)}</Text>
				<IconButton icon="plus" label={t('common.minuteLater')} onPress={() => nudge(1)} />
				<Button variant="secondary" className="ml-auto" label={t('common.done')} onPress={onDone} />
			</View>
		</View>
	);
}

/** An `HH:mm` clock time, picked from inline buttons. `aside` sits beside it, such as a remove button. */
export function TimeField({ value, onChange, aside, ...field }) {
	const { format } = useWording();
	const [isOpen, setOpen] = useState(false);
	return (
		<Field {...field}>
			<View className="flex-row items-center">
				<PickerButton
					icon="clock"
					label={field.label}
					text={format.time(value)}
					isOpen={isOpen}
					error={field.error}
					onPress={() => setOpen(!isOpen)}
				/>
				{aside}
			</View>
			{isOpen && <TimePicker value={value} onChange={onChange} onDone={() => setOpen(false)} />}
		</Field>
	);
}
