import { randomUUID } from 'expo-crypto';

import { calendarFile } from '@/lib/care/calendarFile';
import { shareTextFile } from './files';

/** A browser has no calendar, so the event is downloaded as a file that any calendar opens. */
export async function offerToCalendar(event) {
	const text = calendarFile(event, { uid: randomUUID(), now: new Date() });
	await shareTextFile({ name: 'appointment.ics', text, mimeType: 'text/calendar' });
	return true;
}
