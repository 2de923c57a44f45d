import { View } from 'react-native';

import { JournalReminderField } from '@/components/journal/JournalReminderField';
import { SectionTitle } from '@/components/ui/card';
import { SwitchField } from '@/components/ui/switch-field';
import { useProfile } from '@/hooks/useProfile';
import { useWording } from '@/hooks/useWording';
import { updateProfile } from '@/store/profile';
import { ReminderStatus } from './ReminderStatus';

export function ReminderSettings() {
	const { t } = useWording();
	const { namesInReminders } = useProfile();
	return (
		<View className="gap-3">
			<SectionTitle>{t('reminders.title')}</SectionTitle>
			<ReminderStatus />
			<SwitchField
				label={t('reminders.names')}
				hint={t('reminders.namesHint')}
				value={namesInReminders}
				onChange={(isOn) => updateProfile({ namesInReminders: isOn })}
			/>
			<JournalReminderField hidesProblem />
		</View>
	);
}
