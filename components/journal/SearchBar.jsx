import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useWording } from '@/hooks/useWording';

export function SearchBar({ query, onChange, onFocus, isFiltered, onOpenFilters }) {
	const { t } = useWording();
	return (
		<View className="flex-row items-center gap-1 pb-2 pl-4 pr-2">
			<View className="flex-1 justify-center">
				<TextField
					hideLabel
					label={t('journal.search.label')}
					placeholder={t('journal.search.placeholder')}
					value={query}
					onChange={onChange}
					onFocus={onFocus}
					autoCapitalize="none"
					autoCorrect={false}
					returnKeyType="search"
					className={query ? 'pr-12' : undefined}
				/>
				{query !== '' && (
					<IconButton
						icon="x-circle"
						tone="muted"
						label={t('journal.search.clear')}
						className="absolute right-0"
						onPress={() => onChange('')}
					/>
				)}
			</View>
			<IconButton
				icon="filter"
				label={t('journal.search.filters')}
				tone={isFiltered ? 'on-primary' : 'tint'}
				className={isFiltered && 'bg-primary'}
				onPress={onOpenFilters}
			/>
		</View>
	);
}
