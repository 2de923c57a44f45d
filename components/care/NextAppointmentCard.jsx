import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { TitledCard } from '@/components/ui/card';
import { lazyComponent } from '@/components/ui/lazy';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useNow, useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useLinked } from '@/hooks/useLinked';
import { useRecords } from '@/hooks/useRecords';
import { comingAppointments, nearWhenText } from '@/lib/care/appointments';
import { joined } from '@/lib/records';

const AppointmentSheet = lazyComponent(() => import('./AppointmentSheet'));

export function NextAppointmentCard() {
	const { t } = useTranslation();
	const format = useFormat();
	const today = useToday();
	const [next] = comingAppointments(useRecords('appointments'), useNow());
	const doctor = useLinked('doctors', next?.doctorId);
	const [opened, setOpened] = useState(null);

	return (
		<>
			<TitledCard title={t('care.next.title')} icon="calendar">
				{next ? (
					<Row
						className="p-0"
						title={nearWhenText(next, today, { t, format })}
						details={[joined(doctor?.name, next.place)]}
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
