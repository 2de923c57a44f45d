import { Screen, ScreenScroll } from '@/components/ui/screen';
import { useWording } from '@/hooks/useWording';
import { JournalReminderField } from './JournalReminderField';

export default function ReminderScreen() {
	const { t } = useWording();
	return (
		<Screen title={t('journal.reminder.title')}>
			<ScreenScroll>
				<JournalReminderField />
			</ScreenScroll>
		</Screen>
	);
}
