import { useDeviceValue } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { isReminded } from '@/lib/reminders/wanted';
import * as reminders from '@/services/reminders';
import { askForPermission, usePermission } from '@/store/reminderPermission';
import { armReminders, useReminders } from '@/store/reminders';

/**
 * What stands in the way of reminders, as `{ name, remedy, mend }`, or null. `remedy` says what
 * to do, and `mend` does it where the app can.
 */
export function useReminderProblem() {
	const { t } = useWording();
	const { status, isExact } = usePermission();
	const hasRefused = useDeviceValue('hasRefusedReminders');
	const hasFailed = useReminders((state) => state.hasFailed);
	const hasDoseReminders = useRecords('medicines').some(isReminded);

	const inSettings = reminders.capabilities.opensSettings
		? { remedy: t('reminders.remedies.settings'), mend: reminders.openSettings }
		: { remedy: t('reminders.remedies.browser') };

	if (status === 'unasked' && !hasRefused)
		return { name: 'off', remedy: t('reminders.remedies.ask'), mend: askForPermission };
	if (status === 'unasked' || status === 'denied') return { name: 'off', ...inSettings };
	if (status === 'muted') return { name: 'muted', ...inSettings };
	if (hasFailed) return { name: 'failed', remedy: t('common.retry'), mend: armReminders };
	if (!isExact && hasDoseReminders) {
		const remedy = t('reminders.remedies.alarms');
		return { name: 'late', remedy, mend: reminders.openAlarmSettings };
	}
	return null;
}
