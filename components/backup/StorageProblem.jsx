import { PlainPage } from '@/components/shell/PlainPage';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { damageText } from '@/lib/backup/damage';
import { reopenData, useData } from '@/store/data';
import { dismissMessage, showMessage } from '@/store/messages';
import { LazyBackupControls } from './LazyBackupControls';

/** Stands in for the app when its records could not be opened, or some of them are damaged. */
export default function StorageProblem({ onContinue }) {
	const { t, format } = useWording();
	const failure = useData((state) => state.failure);
	const damage = useData((state) => state.damage);

	async function retry() {
		dismissMessage();
		await reopenData();
		const after = useData.getState();
		if (after.failure || after.damage.length)
			showMessage(t('backup.storage.same'), { isError: true });
	}

	return (
		<PlainPage title={t(failure ? 'backup.storage.failedTitle' : 'backup.storage.damagedTitle')}>
			<Notice
				accessible
				role="alert"
				icon="alert-triangle"
				tone="warning"
				title={failure ? t(`backup.storage.${failure}`) : damageText(damage, { t, format })}
				text={t(failure ? 'backup.storage.untouched' : 'backup.storage.restIsSafe')}
			/>
			<Button label={t('common.retry')} onPress={retry} />
			{/* This version cannot tell what a newer one stored, so it must not write over it. */}
			{failure !== 'newer' && (
				<Card>
					<Text>{t('backup.storage.advice')}</Text>
					<Text variant="small" tone="muted">
						{t('backup.notEncrypted')}
					</Text>
					<LazyBackupControls exportLabel={t('backup.storage.export')} exportVariant="secondary" />
				</Card>
			)}
			{!failure && (
				<Button variant="outline" label={t('backup.storage.continue')} onPress={onContinue} />
			)}
		</PlainPage>
	);
}
