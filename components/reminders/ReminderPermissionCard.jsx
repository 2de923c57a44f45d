import { useEffect } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useWording } from '@/hooks/useWording';
import { askForPermission, followPermission } from '@/store/reminderPermission';
import { ReminderStatus } from './ReminderStatus';
import { useReminderProblem } from './useReminderProblem';

/** Onboarding's request, and then its outcome. */
export function ReminderPermissionCard() {
	const { t } = useWording();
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
