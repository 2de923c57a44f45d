import { useTranslation } from 'react-i18next';

import { Screen, ScreenScroll } from '@/components/ui/screen';
import { JournalReminderField } from './JournalReminderField';

export default function ReminderScreen() {
	const { t } = useTranslation();
	return (
		<Screen title={t('journal.reminder.title')}>
			<ScreenScroll>
				<JournalReminderField />
			</ScreenScroll>
		</Screen>
	);
}
