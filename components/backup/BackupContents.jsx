import { View } from 'react-native';

import { TitledCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { countRecords, LISTS } from '@/lib/backup/format';
import { dayOf } from '@/lib/days';

export function BackupContents({ exportedAt, records }) {
	const { t, format } = useWording();
	const count = countRecords(records);
	const title = exportedAt
		? t('backup.contentsOn', { count, date: format.day(dayOf(exportedAt)) })
		: t('backup.contents', { count });
	return (
		<TitledCard title={title} className="gap-0.5">
			{LISTS.filter((collection) => records[collection].length).map((collection) => (
				<View key={collection} accessible className="flex-row justify-between gap-3">
					<Text variant="small" tone="muted" className="flex-1">
						{t(`backup.collections.${collection}`)}
					</Text>
					<Text variant="label" className="shrink-0">
						{format.number(records[collection].length)}
					</Text>
				</View>
			))}
		</TitledCard>
	);
}
