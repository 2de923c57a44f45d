import { useCallback, useState } from 'react';

import { AddButton } from '@/components/ui/button';
import { lazyComponent, Preload } from '@/components/ui/lazy';
import { Screen } from '@/components/ui/screen';
import { useJournalSearch } from '@/hooks/useJournalSearch';
import { useWording } from '@/hooks/useWording';
import { filterCount, NO_FILTERS } from '@/lib/journal/search';
import { EntryList } from './EntryList';
import { LazyEntrySheet } from './LazyEntrySheet';
import { SearchBar } from './SearchBar';

const FilterSheet = lazyComponent(() => import('./FilterSheet'));

export default function JournalScreen() {
	const { t } = useWording();
	const [query, setQuery] = useState('');
	const [filters, setFilters] = useState(NO_FILTERS);
	const [hasFocusedSearch, setHasFocusedSearch] = useState(false);
	const [isFiltering, setFiltering] = useState(false);
	const [editing, edit] = useState(null);
	const isFiltered = filterCount(filters) > 0;
	const isWanted = hasFocusedSearch || query !== '' || isFiltering || isFiltered;
	const { entries, ...search } = useJournalSearch({ query, filters, isWanted });
	const clearFilters = useCallback(() => setFilters(NO_FILTERS), []);

	return (
		<Screen isTab title={t('common.tabs.journal')}>
			<SearchBar
				query={query}
				onChange={setQuery}
				onFocus={() => setHasFocusedSearch(true)}
				isFiltered={isFiltered}
				onOpenFilters={() => setFiltering(true)}
			/>
			<EntryList {...search} filters={filters} onClearFilters={clearFilters} onEdit={edit} />
			<AddButton label={t('journal.newEntry')} onPress={() => edit({})} />
			<Preload component={LazyEntrySheet} />
			{editing && <LazyEntrySheet {...editing} onClose={() => edit(null)} />}
			{isFiltering && (
				<FilterSheet
					filters={filters}
					onChange={setFilters}
					entries={entries}
					results={search.results}
					onClose={() => setFiltering(false)}
				/>
			)}
		</Screen>
	);
}
