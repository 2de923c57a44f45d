import { View } from 'react-native';

import { CheckRow } from '@/components/records/CheckRow';
import { TitledCard } from '@/components/ui/card';
import { useHabitLogsToday } from '@/hooks/useHabitLogsToday';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { amountText, isReached, logsOf, ownHabits, totalOf } from '@/lib/habits';
import { confirmByTouch } from '@/services/haptics';
import { toggleHabit } from '@/store/habits';
import { WaterCounter } from './WaterCounter';

function HabitCheck({ habit, logs }) {
	const { t, format } = useWording();
	const isDone = isReached(habit, logs);
	const target = amountText(habit.dailyTarget, habit, format);
	const amount = format.number(totalOf(logs));
	return (
		<CheckRow
			title={habit.name}
			detail={logs.length && !isDone ? t('habits.progress', { amount, target }) : target}
			isChecked={isDone}
			onPress={() => toggleHabit(habit).then(confirmByTouch)}
		/>
	);
}

export function HabitsCard() {
	const { t } = useWording();
	const habits = ownHabits(useRecords('habits'));
	const logs = useHabitLogsToday();
	return (
		<TitledCard
			title={t('habits.cardTitle')}
			icon="droplet"
			link={{ href: '/habits', label: t(habits.length ? 'habits.manage' : 'habits.addFirst') }}
		>
			<WaterCounter />
			{habits.length > 0 && (
				<View className="-mb-2">
					{habits.map((habit) => (
						<HabitCheck key={habit.id} habit={habit} logs={logsOf(habit, logs)} />
					))}
				</View>
			)}
		</TitledCard>
	);
}
