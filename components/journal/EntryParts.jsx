import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { entryTime } from '@/lib/journal/entries';
import { highlighted } from '@/lib/journal/excerpt';
import { uniqueTags } from '@/lib/journal/tags';
import { moodWord } from '@/lib/journal/wording';
import { joined } from '@/lib/records';
import { MoodFace } from './MoodFace';

/** Text in which the search's `words` are bold on a fill. */
export function MarkedText({ text, words, ...props }) {
	return (
		<Text {...props}>
			{highlighted(text, words).map((part, index) =>
				part.isMatch ? (
					<Text
						key={index}
						variant={props.variant}
						tone="on-primary"
						className="bg-primary font-semibold"
					>
						{part.text}
					</Text>
				) : (
					part.text
				),
			)}
		</Text>
	);
}

/** An entry's mood, fatigue and time. */
export function EntryHead({ entry }) {
	const { t, format } = useWording();
	const { mood, fatigue } = entry;
	const details = [
		format.time(entryTime(entry)),
		fatigue != null && t('journal.fatigueLevel', { fatigue }),
	];
	return (
		<View className="flex-row items-center gap-3">
			{mood != null && <MoodFace mood={mood} size={36} />}
			<View className="flex-1">
				{mood != null && <Text variant="strong">{moodWord(mood, t)}</Text>}
				<Text variant="small" tone="muted">
					{joined(...details)}
				</Text>
			</View>
		</View>
	);
}

export function EntryTags({ tags, words = [] }) {
	if (!tags.length) return null;
	return (
		<View className="flex-row items-center gap-1.5">
			<Icon name="tag" tone="muted" size={16} />
			<MarkedText
				variant="small"
				tone="muted"
				className="flex-1"
				text={uniqueTags(tags).join(' · ')}
				words={words}
			/>
		</View>
	);
}
