import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { MonthCalendar } from '@/components/ui/month-calendar';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { monthOf, monthRange } from '@/lib/days';
import { MOODS } from '@/lib/journal/entries';
import { dailyLevels } from '@/lib/journal/trends';
import { moodName, moodWord } from '@/lib/journal/wording';
import { MoodFace } from './MoodFace';

const DayMark = ({ mood }) =>
	mood ? <MoodFace mood={mood} size={26} /> : <Icon name="align-left" tone="muted" size={26} />;

function Key() {
	const { t } = useWording();
	return (
		<View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-2">
			{[...MOODS, null].map((mood) => (
				<View key={mood} className="max-w-full flex-row items-center gap-1.5">
					<DayMark mood={mood} />
					<Text variant="small" className="shrink">
						{mood ? moodWord(mood, t) : t('journal.calendar.noMood')}
					</Text>
				</View>
			))}
		</View>
	);
}

export default function CalendarScreen() {
	const { t, today } = useWording();
	const [month, setMonth] = useState(monthOf(today));
	const levels = dailyLevels(useRecords('journalEntries', monthRange(month)) ?? []);

	function markOf(day) {
		if (!levels.has(day)) return null;
		const { count, mood: meanMood } = levels.get(day);
		const mood = meanMood && Math.round(meanMood);
		const spoken = [t('journal.entryCount', { count }), mood && moodName(mood, t)];
		const mark = (
			<View className="pb-2">
				<DayMark mood={mood} />
			</View>
		);
		return { mark, label: spoken.filter(Boolean).join(', ') };
	}

	return (
		<Screen title={t('journal.calendar.title')}>
			<ScreenScroll>
				<MonthCalendar
					month={month}
					onMonthChange={setMonth}
					max={today}
					markOf={markOf}
					onPick={(day) => router.navigate(`/day/${day}`)}
				/>
				<Card>
					<Key />
					<Text variant="small" tone="muted">
						{t('journal.calendar.hint')}
					</Text>
				</Card>
			</ScreenScroll>
		</Screen>
	);
}
