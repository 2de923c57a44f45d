import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useWording } from '@/hooks/useWording';
import { isBackupDue } from '@/lib/backup/due';
import { useData } from '@/store/data';
import { selectDevice, updateDevice } from '@/store/profile';

export function BackupPrompt() {
	const { t, today } = useWording();
	const isDue = useData((state) => isBackupDue(state.shelves, selectDevice(state), today));
	if (!isDue) return null;
	return (
		<Notice icon="shield" title={t('backup.promptTitle')} text={t('backup.promptText')}>
			<Button variant="secondary" label={t('backup.promptAction')} href="/settings" />
			<Button
				variant="plain"
				label={t('common.later')}
				onPress={() => updateDevice({ backupPutOffDay: today })}
			/>
		</Notice>
	);
}
