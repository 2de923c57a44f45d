import { Notice } from '@/components/ui/notice';
import { useWording } from '@/hooks/useWording';
import { capabilities } from '@/services/reminders';
import { usePermission } from '@/store/reminderPermission';
import { ProblemBanner } from './ProblemBanner';
import { useReminderProblem } from './useReminderProblem';

/** Says that reminders are on, or what is in their way. */
export function ReminderStatus() {
	const { t } = useWording();
	const problem = useReminderProblem();
	const isKnown = usePermission(({ status }) => status !== null);
	if (problem) return <ProblemBanner problem={problem} />;
	if (!isKnown) return null;
	return (
		<Notice
			icon="check-circle"
			tone="success"
			title={t('reminders.on')}
			text={!capabilities.worksWhenClosed && t('reminders.tabOnly')}
		/>
	);
}
