import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';

const PAGES = { calendar: 'calendar', trends: 'trending-up', tags: 'tag', reminder: 'bell' };

export function JournalLinks() {
	const { t } = useWording();
	return (
		<View className="flex-row flex-wrap rounded-lg bg-card px-1">
			{Object.entries(PAGES).map(([page, icon]) => (
				<Tap
					key={page}
					href={`/journal/${page}`}
					aria-label={t(`journal.${page}.title`)}
					className="grow items-center gap-0.5 px-1 py-2.5"
				>
					<Icon name={icon} />
					<Text variant="caption" tone="tint" className="font-medium">
						{t(`journal.${page}.title`)}
					</Text>
				</Tap>
			))}
		</View>
	);
}
