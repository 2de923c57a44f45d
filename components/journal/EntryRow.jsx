import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Heading } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { excerpt } from '@/lib/journal/excerpt';
import { dayName } from '@/lib/journal/wording';
import { EntryHead, EntryTags, MarkedText } from './EntryParts';

function DayLink({ day }) {
	const { t, format, today } = useWording();
	const name = dayName(day, today, { t, format });
	return (
		<Tap
			href={`/day/${day}`}
			aria-label={t('journal.list.openDay', { day: name })}
			className="flex-row items-center gap-1 self-start pr-2"
		>
			<Heading variant="strong" className="shrink">
				{name}
			</Heading>
			<Icon name="chevron-right" size={20} />
		</Tap>
	);
}

/** An entry in the list. The first of each day carries the heading that leads to the day's page. */
export const EntryRow = memo(function EntryRow({ entry, words, startsDay, onEdit }) {
	const preview = excerpt(entry.text, words);
	return (
		<View>
			{startsDay && <DayLink day={entry.day} />}
			<Tap className="gap-2 rounded-lg bg-card p-4" onPress={() => onEdit({ entry })}>
				<EntryHead entry={entry} />
				{preview !== '' && <MarkedText text={preview} words={words} numberOfLines={8} />}
				<EntryTags tags={entry.tags} words={words} />
			</Tap>
		</View>
	);
});
