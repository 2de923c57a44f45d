import { useState } from 'react';

import { SectionTitle } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { ScreenList } from '@/components/ui/screen';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { sortedBy } from '@/lib/lists';
import { madeOnText, periodText } from '@/lib/summary/text';
import { SummarySheet } from './SummarySheet';

/**
 * A screen's list of saved summaries, below `header`. It needs no Premium. A new `draft` opens by
 * itself, but waits for a saved summary that is being read, since sheets never nest.
 */
export function SavedSummaries({ header, draft, onDraftClosed }) {
	const { t, format } = useWording();
	const [opened, setOpened] = useState(null);
	const summaries = useRecords('healthSummaries');
	const shown = opened ?? draft;

	return (
		<>
			<ScreenList
				data={summaries && sortedBy(summaries, ({ createdAt }) => createdAt, { descending: true })}
				header={
					<>
						{header}
						{summaries?.length > 0 && <SectionTitle>{t('summary.savedList')}</SectionTitle>}
					</>
				}
				renderItem={({ item }) => (
					<Row
						icon="file-text"
						title={periodText(item, { t, format })}
						details={[madeOnText(item, { t, format })]}
						onPress={() => setOpened(item)}
					/>
				)}
			/>
			{shown && (
				<SummarySheet summary={shown} onClose={opened ? () => setOpened(null) : onDraftClosed} />
			)}
		</>
	);
}
