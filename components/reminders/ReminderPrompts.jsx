import { useToday } from '@/hooks/useClock';
import { useDeviceValue } from '@/hooks/useProfile';
import { shiftDayByMonths } from '@/lib/days';
import { updateDevice } from '@/store/profile';
import { ProblemBanner } from './ProblemBanner';
import { useReminderProblem } from './useReminderProblem';

/** Today's banner. It can be hidden, or someone who wants no reminders would never see `children`. */
export function ReminderPrompts({ children }) {
	const problem = useReminderProblem();
	const hidden = useDeviceValue('hiddenReminderProblem');
	const today = useToday();
	if (!problem || (hidden?.name === problem.name && today < hidden.until)) return children;

	const hide = () =>
		updateDevice({
			hiddenReminderProblem: { name: problem.name, until: shiftDayByMonths(today, 1) },
		});
	return <ProblemBanner problem={problem} onHide={hide} />;
}
