import { useState } from 'react';

import { BackupSettings } from '@/components/backup/BackupSettings';
import { LockSettings } from '@/components/lock/LockSettings';
import { PremiumSettings } from '@/components/premium/PremiumSettings';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { useWording } from '@/hooks/useWording';
import { DeleteAllSheet } from './DeleteAllSheet';
import { Preferences } from './Preferences';

export default function SettingsScreen() {
	const { t } = useWording();
	const [isDeleting, setDeleting] = useState(false);
	return (
		<Screen title={t('common.places.settings')}>
			<ScreenScroll>
				<SectionTitle>{t('backup.title')}</SectionTitle>
				<BackupSettings />
				<SectionTitle>{t('settings.preferences')}</SectionTitle>
				<Preferences />
				<ReminderSettings />
				<SectionTitle>{t('settings.purchases')}</SectionTitle>
				<PremiumSettings />
				<SectionTitle>{t('settings.privacy')}</SectionTitle>
				<Notice
					icon="lock"
					title={t('onboarding.privacyTitle')}
					text={`${t('onboarding.privacy')} ${t('settings.network')}`}
				/>
				<LockSettings />
				<Button
					variant="danger"
					icon="trash-2"
					className="mt-3"
					label={t('settings.deleteAll.title')}
					onPress={() => setDeleting(true)}
				/>
			</ScreenScroll>
			{isDeleting && <DeleteAllSheet onClose={() => setDeleting(false)} />}
		</Screen>
	);
}
