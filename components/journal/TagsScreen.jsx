import { useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { Screen, ScreenList } from '@/components/ui/screen';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { alphabetical, tagsInUse } from '@/lib/journal/tags';
import { TagSheet } from './TagSheet';

export default function TagsScreen() {
	const { t } = useWording();
	const entries = useRecords('journalEntries');
	const tags = entries && alphabetical(tagsInUse(entries));
	const [chosen, choose] = useState(null);
	return (
		<Screen title={t('journal.tags.title')}>
			<ScreenList
				data={tags}
				initialNumToRender={12}
				renderItem={({ item }) => (
					<Row
						icon="tag"
						title={item.name}
						details={[t('journal.entryCount', { count: item.count })]}
						onPress={() => choose(item)}
					/>
				)}
				empty={
					<EmptyState
						icon="tag"
						title={t('journal.tags.emptyTitle')}
						text={t('journal.tags.emptyText')}
					/>
				}
			/>
			{chosen && (
				<TagSheet tag={chosen} tags={tags} entries={entries} onClose={() => choose(null)} />
			)}
		</Screen>
	);
}
