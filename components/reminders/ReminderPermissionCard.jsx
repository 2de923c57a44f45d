import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { askForPermission, followPermission } from '@/store/reminderPermission';
import { ReminderStatus } from './ReminderStatus';
import { useReminderProblem } from './useReminderProblem';

/** Onboarding's request, and then its outcome. */
export function ReminderPermissionCard() {
	const { t } = useTranslation();
	const canAsk = useReminderProblem()?.mend === askForPermission;
	useEffect(() => followPermission(), []);
	if (!canAsk) return <ReminderStatus />;
	return (
		<Notice icon="bell" title={t('reminders.title')} text={t('reminders.invitation')}>
			<Button
				variant="secondary"
				className="grow"
				label={t('reminders.allow')}
				onPress={askForPermission}
			/>
		</Notice>
	);
}
