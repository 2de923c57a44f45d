import { useState } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { monthOf, shiftMonth } from '@/lib/days';
import { capitalised } from '@/lib/format';
import { Button } from './button';
import { lazyComponent } from './lazy';
import { OptionGrid } from './option-grid';
import { Stepper } from './stepper';
import { Text } from './text';

const DayGrid = lazyComponent(() => import('./day-grid'));

function MonthJump({ month, onPick }) {
	const { t, format } = useWording();
	const [year, setYear] = useState(Number(month.slice(0, 4)));
	const options = Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index)).map(
		(value) => ({
			value,
			text: capitalised(format.shortMonth(value)),
			label: format.month(value),
		}),
	);
	return (
		<View className="gap-2 px-2">
			<Stepper
				previousLabel={t('common.previousYear')}
				nextLabel={t('common.nextYear')}
				onStep={(step) => setYear(year + step)}
			>
				<Text variant="heading">{year}</Text>
			</Stepper>
			<OptionGrid
				label={t('common.chooseMonth')}
				options={options}
				columns={3}
				value={month}
				onChange={onPick}
			/>
		</View>
	);
}

/**
 * A month of day buttons, with a jump to any month. `markOf(day)` may give `{ mark, label }`: a
 * small element under the day's number, and the words that the screen reader says for it.
 * It needs the page's full width to keep each day 44 points wide.
 */
export function MonthCalendar({ month, onMonthChange, ...days }) {
	const { t, format } = useWording();
	const [isJumping, setJumping] = useState(false);

	function jumpTo(chosen) {
		setJumping(false);
		onMonthChange(chosen);
	}

	return (
		<View className="rounded-lg bg-card pb-2 pt-1">
			{isJumping ? (
				<MonthJump month={month} onPick={jumpTo} />
			) : (
				<>
					<Stepper
						previousLabel={t('common.previousMonth')}
						nextLabel={t('common.nextMonth')}
						hasPrevious={!days.min || month > monthOf(days.min)}
						hasNext={!days.max || month < monthOf(days.max)}
						onStep={(step) => onMonthChange(shiftMonth(month, step))}
					>
						<Button
							variant="plain"
							label={capitalised(format.month(month))}
							aria-label={t('common.changeMonth', { month: format.month(month) })}
							onPress={() => setJumping(true)}
						/>
					</Stepper>
					<DayGrid month={month} {...days} />
				</>
			)}
		</View>
	);
}
