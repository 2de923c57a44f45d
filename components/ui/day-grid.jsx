import { createContext, use } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { useWording } from '@/hooks/useWording';
import { cn } from '@/lib/cn';
import { Tap } from './tap';
import { Text } from './text';

// The library memoises its days, so ours read what changes from here.
const DaysContext = createContext(null);

const THEME = {
	'stylesheet.calendar.main': {
		container: {},
		monthView: {},
		week: { flexDirection: 'row' },
		dayContainer: { flex: 1 },
	},
};

function Weekdays() {
	const { format } = useWording();
	return (
		<View aria-hidden className="flex-row pb-1">
			{format.weekdays.map((weekday) => (
				<Text key={weekday} variant="caption" tone="muted" className="flex-1 text-center">
					{format.narrowWeekday(weekday)}
				</Text>
			))}
		</View>
	);
}

function Day({ date: { dateString: day, day: number } }) {
	const { t, format, today } = useWording();
	const isToday = today === day;
	const { selected, min, max, markOf, onPick } = use(DaysContext);
	const isSelected = day === selected;
	const isOutside = day < min || day > max;
	const marking = markOf?.(day);
	const spoken = [
		format.fullDay(day),
		isToday && t('common.today'),
		marking?.label,
		isSelected && t('common.selected'),
	];
	return (
		<Tap
			aria-label={spoken.filter(Boolean).join(', ')}
			disabled={isOutside}
			onPress={() => onPick(day)}
			className={cn(
				'min-w-11 grow items-center rounded-lg border border-transparent',
				markOf ? 'min-h-14 pt-1' : 'justify-center',
				isToday && 'border-tint',
				isSelected && (markOf ? 'border-tint bg-wash' : 'bg-primary'),
			)}
		>
			<Text
				maxFontSizeMultiplier={2}
				tone={isOutside ? 'muted' : isSelected && !markOf ? 'on-primary' : 'foreground'}
				className={isSelected && 'font-semibold'}
			>
				{number}
			</Text>
			{marking?.mark}
		</Tap>
	);
}

export default function DayGrid({ month, ...days }) {
	const { firstWeekday } = useWording().format;
	return (
		<DaysContext value={days}>
			{/* A new one for each month: on a change of month the library speaks its name in English. */}
			<Calendar
				key={month}
				current={`${month}-15`}
				firstDay={firstWeekday}
				hideExtraDays
				theme={THEME}
				customHeader={Weekdays}
				dayComponent={Day}
			/>
		</DaysContext>
	);
}
