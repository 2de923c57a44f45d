import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useDeviceValue } from '@/hooks/useProfile';
import { useWording } from '@/hooks/useWording';
import { LazyBackupControls } from './LazyBackupControls';

export function BackupSettings() {
	const { t, format } = useWording();
	const lastExportDay = useDeviceValue('lastExportDay');
	return (
		<Card>
			<View className="gap-1">
				<Text variant="strong">
					{lastExportDay
						? t('backup.lastExport', { date: format.day(lastExportDay) })
						: t('backup.neverExported')}
				</Text>
				<Text variant="small" tone="muted">
					{t('backup.about')} {t('backup.notEncrypted')}
				</Text>
			</View>
			<LazyBackupControls />
		</Card>
	);
}
