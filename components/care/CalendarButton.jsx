import { useFormContext } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { HOUR_MS, localDate } from '@/lib/days';
import { NEW_LINK } from '@/lib/records';
import { offerToCalendar } from '@/services/calendar';
import { showMessage } from '@/store/messages';

/** Hands the appointment, as the form has it now, to the device's calendar. */
export function CalendarButton() {
	const { t } = useWording();
	const { getValues, trigger } = useFormContext();
	const doctors = useRecords('doctors');

	async function offer() {
		if (!(await trigger('day', { shouldFocus: true }))) return false;
		const { day, time, place, doctorId, newName } = getValues();
		const doctor =
			doctorId === NEW_LINK ? newName.trim() : doctors.find(({ id }) => id === doctorId)?.name;
		const startDate = localDate(day, time);
		const isAllowed = await offerToCalendar({
			title: doctor ? t('care.calendar.titleWith', { doctor }) : t('care.calendar.title'),
			location: place ?? '',
			startDate,
			endDate: new Date(startDate.getTime() + HOUR_MS),
		});
		if (!isAllowed) showMessage(t('care.calendar.refused'), { isError: true });
	}

	return (
		<Field hideLabel hint={t('care.calendar.hint')}>
			<Button variant="outline" icon="calendar" label={t('care.calendar.add')} onPress={offer} />
		</Field>
	);
}
