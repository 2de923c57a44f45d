import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { entryTime } from '@/lib/journal/entries';
import { EntryHead, EntryTags } from './EntryParts';

/** An entry in full, to be read. */
export function DayEntry({ entry, onEdit, onAsk }) {
	const { t, format } = useWording();
	const time = format.time(entryTime(entry));
	const text = entry.text.trim();
	return (
		<Card className="gap-2 pb-1">
			<EntryHead entry={entry} />
			{text !== '' && <Text selectable>{text}</Text>}
			<EntryTags tags={entry.tags} />
			<View className="-mx-2 flex-row flex-wrap justify-between">
				<Button
					variant="plain"
					icon="edit-3"
					label={t('common.edit')}
					aria-label={t('journal.day.editAt', { time })}
					onPress={() => onEdit({ entry })}
				/>
				{text !== '' && (
					<Button
						variant="plain"
						icon="help-circle"
						label={t('journal.day.ask')}
						aria-label={t('journal.day.askAt', { time })}
						onPress={() => onAsk(text)}
					/>
				)}
			</View>
		</Card>
	);
}
