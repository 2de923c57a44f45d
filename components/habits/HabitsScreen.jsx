import { useState } from 'react';

import { RecordList } from '@/components/records/RecordList';
import { Badge } from '@/components/ui/badge';
import { Separator, TitledCard } from '@/components/ui/card';
import { lazyComponent } from '@/components/ui/lazy';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useHabitLogsToday } from '@/hooks/useHabitLogsToday';
import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { amountText, isReached, logsOf, ownHabits } from '@/lib/habits';
import { volumeText } from '@/lib/volume';
import { WaterCounter } from './WaterCounter';

const WaterGoalSheet = lazyComponent(() => import('./WaterGoalSheet'));

function HabitRow({ record, onPress }) {
	const { t, format } = useWording();
	const isDone = isReached(record, logsOf(record, useHabitLogsToday()));
	return (
		<Row
			title={record.name}
			details={[t('habits.perDay', { amount: amountText(record.dailyTarget, record, format) })]}
			aside={isDone && <Badge icon="check" tone="success" label={t('habits.doneToday')} />}
			onPress={onPress}
		/>
	);
}

const KIND = {
	strings: 'habits.habit',
	icon: 'check-circle',
	Row: HabitRow,
	Sheet: lazyComponent(() => import('./HabitSheet')),
};

export default function HabitsScreen() {
	const { t, format } = useWording();
	const { hydrationGoalMl, unitVolume } = useProfile();
	const habits = ownHabits(useRecords('habits'));
	const [isSettingGoal, setSettingGoal] = useState(false);
	return (
		<Screen title={t('common.places.habits')}>
			<RecordList
				kind={KIND}
				sections={[{ name: 'daily', records: habits }]}
				header={
					<TitledCard title={t('habits.water.today')} icon="droplet" className="pb-3">
						<WaterCounter />
						<Separator />
						<Row
							className="p-0"
							title={t('habits.water.goal')}
							details={[volumeText(hydrationGoalMl, unitVolume, format)]}
							onPress={() => setSettingGoal(true)}
						/>
					</TitledCard>
				}
			/>
			{isSettingGoal && <WaterGoalSheet onClose={() => setSettingGoal(false)} />}
		</Screen>
	);
}
