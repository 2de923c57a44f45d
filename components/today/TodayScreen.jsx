import { useState } from 'react';

import { BackupPrompt } from '@/components/backup/BackupPrompt';
import { NextAppointmentCard } from '@/components/care/NextAppointmentCard';
import { DosePrompts } from '@/components/doses/DosePrompts';
import { DosesCard } from '@/components/doses/DosesCard';
import { HabitsCard } from '@/components/habits/HabitsCard';
import { CheckInCard } from '@/components/journal/CheckInCard';
import { ReminderPrompts } from '@/components/reminders/ReminderPrompts';
import { SymptomsCard } from '@/components/symptoms/SymptomsCard';
import { AfterPaint } from '@/components/ui/after-paint';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { useProfile } from '@/hooks/useProfile';
import { useTopAfterBreak } from '@/hooks/useTopAfterBreak';
import { useWording } from '@/hooks/useWording';
import { capitalised } from '@/lib/format';
import { QuickAdd, QuickAddButton } from './QuickAdd';

export function TodayScreen() {
	const { t, format, today } = useWording();
	const { displayName } = useProfile();
	const date = capitalised(format.longDay(today));
	const [shown, show] = useState(null);
	const scroller = useTopAfterBreak();
	return (
		<Screen
			isTab
			actions={<QuickAddButton shown={shown} show={show} />}
			title={t('common.tabs.today')}
			subtitle={displayName ? t('today.greeting', { name: displayName, date }) : date}
		>
			<ScreenScroll ref={scroller}>
				{/* Each prompt shows its children only when it has nothing to say, so there is one at most. */}
				<DosePrompts>
					<ReminderPrompts>
						<BackupPrompt />
					</ReminderPrompts>
				</DosePrompts>
				<DosesCard />
				<AfterPaint>
					<CheckInCard />
					<SymptomsCard />
					<HabitsCard />
					<NextAppointmentCard />
				</AfterPaint>
			</ScreenScroll>
			<QuickAdd shown={shown} show={show} />
		</Screen>
	);
}
