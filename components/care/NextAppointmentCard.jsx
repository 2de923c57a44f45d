import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { TitledCard } from '@/components/ui/card';
import { lazyComponent } from '@/components/ui/lazy';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { currentAppointment, nearWhenText } from '@/lib/care/appointments';
import { AppointmentRow } from './AppointmentRow';

const AppointmentSheet = lazyComponent(() => import('./AppointmentSheet'));

export function NextAppointmentCard() {
	const { t, format, today } = useWording();
	const next = currentAppointment(useRecords('appointments'), useNow());
	const [opened, setOpened] = useState(null);

	return (
		<>
			<TitledCard title={t('care.next.title')} icon="calendar">
				{next ? (
					<AppointmentRow
						record={next}
						className="p-0"
						title={nearWhenText(next, today, { t, format })}
						onPress={() => setOpened({ record: next })}
					/>
				) : (
					<>
						<Text tone="muted">{t('care.next.none')}</Text>
						<Button
							variant="secondary"
							icon="plus"
							label={t('care.appointment.add')}
							onPress={() => setOpened({})}
						/>
					</>
				)}
			</TitledCard>
			{opened && <AppointmentSheet {...opened} onClose={() => setOpened(null)} />}
		</>
	);
}
