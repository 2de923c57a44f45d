import { useState } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { monthOf } from '@/lib/days';
import { IconButton } from './button';
import { Field } from './field';
import { MonthCalendar } from './month-calendar';
import { PickerButton } from './picker-button';

/** A `yyyy-MM-dd` day, picked from an inline calendar. With `optional` it can be cleared to null. */
export function DateField({
	value,
	onChange,
	min,
	max,
	optional,
	placeholder,
	children,
	...field
}) {
	const { t, format, today } = useWording();
	const [openMonth, setOpenMonth] = useState(null);

	function pick(day) {
		setOpenMonth(null);
		return onChange(day);
	}

	return (
		<Field {...field}>
			{children}
			<View className="flex-row items-center">
				<PickerButton
					icon="calendar"
					label={field.label}
					text={value ? format.day(value) : (placeholder ?? t('common.notSet'))}
					isEmpty={!value}
					isOpen={openMonth !== null}
					error={field.error}
					onPress={() =>
						setOpenMonth(openMonth ? null : monthOf(value || (min > today ? min : today)))
					}
				/>
				{optional && Boolean(value) && (
					<IconButton
						icon="x-circle"
						tone="muted"
						label={t('common.clearField', { label: field.label })}
						onPress={() => pick(null)}
					/>
				)}
			</View>
			{openMonth && (
				<MonthCalendar
					month={openMonth}
					onMonthChange={setOpenMonth}
					selected={value}
					min={min}
					max={max}
					onPick={pick}
				/>
			)}
		</Field>
	);
}
