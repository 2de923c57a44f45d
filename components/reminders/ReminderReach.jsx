import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/useFormat';
import { capabilities } from '@/services/reminders';
import { useReminders } from '@/store/reminders';
import { ProblemBanner } from './ProblemBanner';
import { useReminderProblem } from './useReminderProblem';

/** How far ahead dose reminders are set, or why they will not come. */
export function ReminderReach() {
	const { t } = useTranslation();
	const format = useFormat();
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
