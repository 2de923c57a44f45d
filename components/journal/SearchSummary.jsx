import { useEffect } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { filterNames } from '@/lib/journal/wording';
import { announceLiveText } from '@/services/screenReader';

// The screen reader says the count in a pause, and not over each typed letter.
const ANNOUNCE_AFTER_MS = 900;

/** How many entries were found, and the filters that narrowed them. */
export function SearchSummary({ count, filters, onClearFilters }) {
	const { t, format } = useWording();
	const found = t('journal.search.found', { count });
	const names = filterNames(filters, { t, format });
	useEffect(() => {
		const timer = setTimeout(() => announceLiveText(found), ANNOUNCE_AFTER_MS);
		return () => clearTimeout(timer);
	}, [found]);

	return (
		<View className="flex-row flex-wrap items-center gap-x-2">
			<View className="grow basis-40">
				<Text role="status" variant="label">
					{found}
				</Text>
				{names.length > 0 && (
					<Text variant="small" tone="muted">
						{names.join(' · ')}
					</Text>
				)}
			</View>
			{names.length > 0 && (
				<Button variant="plain" label={t('journal.search.clearFilters')} onPress={onClearFilters} />
			)}
		</View>
	);
}
