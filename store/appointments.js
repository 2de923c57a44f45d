import { scheduleOf, settledStatus } from '@/lib/care/appointments';
import { relinkedQuestions } from '@/lib/care/questions';
import { transact } from './data';
import { resolveLink } from './records';

/** Stores the appointment form over `stored`, with any new doctor and its questions' links. */
export const saveAppointment = (stored, { day, time, newName, questionIds, ...fields }) =>
	transact(async (transaction) => {
		const { read, put, now } = transaction;
		const newDoctor = { name: newName, specialty: '' };
		const edited = {
			...stored,
			...fields,
			...scheduleOf({ day, time }, stored),
			doctorId: await resolveLink(transaction, 'doctors', fields.doctorId, newDoctor),
		};
		const saved = put('appointments', { ...edited, status: settledStatus(edited, now.getTime()) });
		for (const question of relinkedQuestions(await read('questions'), saved, questionIds))
			put('questions', question);
	});
