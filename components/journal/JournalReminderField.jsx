import { View } from 'react-native';

import { ProblemBanner } from '@/components/reminders/ProblemBanner';
import { useReminderProblem } from '@/components/reminders/useReminderProblem';
import { SwitchField } from '@/components/ui/switch-field';
import { TimeField } from '@/components/ui/time-field';
import { useProfile } from '@/hooks/useProfile';
import { useWording } from '@/hooks/useWording';
import { showFailure } from '@/store/messages';
import { updateProfile } from '@/store/profile';

const FIRST_TIME = '20:00';

const remindAt = (journalReminderTime) => updateProfile({ journalReminderTime });

/** Each change is saved at once. `hidesProblem` is for a screen that already shows the permission. */
export function JournalReminderField({ hidesProblem }) {
	const { t } = useWording();
	const { journalReminderTime: time } = useProfile();
	const problem = useReminderProblem();
	return (
		<View className="gap-3">
			<SwitchField
				label={t('reminders.journal')}
				hint={t('reminders.journalHint')}
				value={Boolean(time)}
				onChange={(isOn) => remindAt(isOn ? FIRST_TIME : null)}
			/>
			{time && (
				<TimeField
					label={t('reminders.journalTime')}
					value={time}
					onChange={(chosen) => void remindAt(chosen).catch(showFailure)}
				/>
			)}
			{time && !hidesProblem && problem?.name === 'off' && <ProblemBanner problem={problem} />}
		</View>
	);
}
