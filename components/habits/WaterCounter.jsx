import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useHabitLogsToday } from '@/hooks/useHabitLogsToday';
import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { DRINK_ML, drinksAmong, totalOf } from '@/lib/habits';
import { volumeText } from '@/lib/volume';
import { confirmByTouch } from '@/services/haptics';
import { announce } from '@/services/screenReader';
import { addDrink, removeLastDrink } from '@/store/habits';

/** Today's water against the goal. Its undo is always in place, so nothing moves after a drink. */
export function WaterCounter() {
	const { t, format } = useWording();
	const { unitVolume, hydrationGoalMl } = useProfile();
	const drinks = drinksAmong(useHabitLogsToday(), useRecords('habits'));
	const total = totalOf(drinks);
	const volume = (ml) => volumeText(ml, unitVolume, format);
	const progress = (ml) =>
		t('habits.progress', { amount: volume(ml), target: volume(hydrationGoalMl) });

	async function change(action) {
		announce(progress(await action()));
		confirmByTouch();
	}

	return (
		<View className="gap-3">
			<View className="flex-row items-center gap-2">
				{/* On two lines, so that a longer total never wraps and moves the button. */}
				<View className="flex-1">
					<Text variant="heading">{volume(total)}</Text>
					<Text variant="small" tone="muted">
						{t('habits.water.ofGoal', { goal: volume(hydrationGoalMl) })}
					</Text>
				</View>
				<View className="w-6">
					{total >= hydrationGoalMl && <Icon name="check-circle" tone="success" />}
				</View>
			</View>
			<ProgressBar
				share={total / hydrationGoalMl}
				label={t('habits.water.today')}
				valueText={progress(total)}
			/>
			<View className="flex-row gap-3">
				<IconButton
					icon="rotate-ccw"
					label={t('habits.water.removeLast')}
					disabled={!drinks.length}
					className="min-h-14 w-14 rounded-lg border border-outline"
					onPress={() => change(removeLastDrink)}
				/>
				<Button
					large
					variant="secondary"
					icon="droplet"
					className="flex-1"
					label={`+${volume(DRINK_ML)}`}
					aria-label={t('habits.water.add', { amount: volume(DRINK_ML) })}
					onPress={() => change(addDrink)}
				/>
			</View>
		</View>
	);
}
