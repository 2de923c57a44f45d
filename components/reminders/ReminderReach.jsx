import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { capabilities } from '@/services/reminders';
import { useReminders } from '@/store/reminders';
import { ProblemBanner } from './ProblemBanner';
import { useReminderProblem } from './useReminderProblem';

/** How far ahead dose reminders are set, or why they will not come. */
export function ReminderReach() {
	const { t, format } = useWording();
	const reach = useReminders((state) => state.reach);
	const problem = useReminderProblem();
	if (!reach) return null;
	if (problem && problem.name !== 'late') return <ProblemBanner problem={problem} />;
	return (
		<Text variant="small" tone="muted">
			{t('reminders.reach', { when: format.dayAndTime(reach) })}
			{!capabilities.worksWhenClosed && ` ${t('reminders.tabOnly')}`}
		</Text>
	);
}
