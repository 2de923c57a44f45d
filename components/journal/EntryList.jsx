import { memo, useEffect, useMemo, useRef } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenList } from '@/components/ui/screen';
import { useHistory } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { newestFirst } from '@/lib/journal/entries';
import { DraftRows } from './DraftRows';
import { EntryRow } from './EntryRow';
import { JournalLinks } from './JournalLinks';
import { SearchSummary } from './SearchSummary';

/** The latest entries, reaching further back as it scrolls, or what a search found. */
export const EntryList = memo(function EntryList({
	isSearching,
	results,
	words,
	filters,
	onClearFilters,
	onEdit,
}) {
	const { t } = useWording();
	const { records, isComplete, loadOlder } = useHistory('journalEntries');
	const latest = useMemo(() => records && newestFirst(records), [records]);
	const entries = isSearching ? results : latest;
	const list = useRef(null);
	useEffect(() => {
		list.current.scrollToOffset({ offset: 0, animated: false });
	}, [words, filters]);

	const browsing = {
		header: (
			<>
				<JournalLinks />
				<DraftRows onEdit={onEdit} />
			</>
		),
		footer: latest && !isComplete && (
			<Button variant="plain" label={t('journal.list.older')} onPress={loadOlder} />
		),
		empty: isComplete ? (
			<EmptyState
				icon="book-open"
				title={t('journal.list.emptyTitle')}
				text={t('journal.list.emptyText')}
			>
				<Button label={t('journal.list.first')} onPress={() => onEdit({})} />
			</EmptyState>
		) : null,
		onEndReached: loadOlder,
	};
	const searching = {
		header: results && (
			<SearchSummary count={results.length} filters={filters} onClearFilters={onClearFilters} />
		),
		empty: (
			<EmptyState
				icon="search"
				title={t('journal.search.noneTitle')}
				text={t('journal.search.noneText')}
			/>
		),
	};
	return (
		<ScreenList
			ref={list}
			data={entries}
			// Every keystroke of a search draws the mounted rows again, so few are kept.
			initialNumToRender={4}
			renderItem={({ item, index }) => (
				<EntryRow
					entry={item}
					words={words}
					startsDay={item.day !== entries[index - 1]?.day}
					onEdit={onEdit}
				/>
			)}
			{...(isSearching ? searching : browsing)}
		/>
	);
});
