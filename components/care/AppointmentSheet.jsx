import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { LinkField } from '@/components/records/LinkField';
import { RecordSheet } from '@/components/records/RecordSheet';
import { ChoiceField } from '@/components/ui/choice';
import { DateField } from '@/components/ui/date-field';
import { Bound } from '@/components/ui/form';
import { TextField } from '@/components/ui/text-field';
import { TimeField } from '@/components/ui/time-field';
import { useNow } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import {
	comingAppointments,
	dayAndTimeOf,
	hasPassed,
	leadTimes,
	leadTimeText,
} from '@/lib/care/appointments';
import { isLinkedTo, linkableQuestions } from '@/lib/care/questions';
import { localDate } from '@/lib/days';
import { APPOINTMENT_STATUSES, appointmentForm } from '@/schemas/careTeam';
import { saveAppointment } from '@/store/appointments';
import { CalendarButton } from './CalendarButton';
import { QuestionsField } from './QuestionsField';

const BLANK = {
	day: null,
	time: '09:00',
	newName: '',
	place: '',
	reminderMin: 60,
	status: 'upcoming',
	outcomeNote: '',
};

function AppointmentFields({ record, questions }) {
	const { t } = useWording();
	const now = useNow();
	const [day, time, status] = useWatch({ name: ['day', 'time', 'status'] });
	const isPast = Boolean(day) && localDate(day, time).getTime() < now;
	const isAwaited = status === 'upcoming' && !isPast;
	// During and after a visit, its questions and outcome are what the sheet is opened for.
	const [hasBegun] = useState(Boolean(record) && hasPassed(record, now));
	const coming = comingAppointments(useRecords('appointments'), now);
	const linkable = linkableQuestions(questions, record, coming);

	const questionList = linkable.length > 0 && (
		<Bound
			name="questionIds"
			input={QuestionsField}
			label={t('care.appointment.questions')}
			hint={t('care.appointment.questionsHint')}
			questions={linkable}
		/>
	);
	const outcome = (
		<Bound name="outcomeNote" input={TextField} multiline label={t('care.appointment.outcome')} />
	);
	const hasOutcome = isPast || status === 'done' || Boolean(record?.outcomeNote);
	return (
		<>
			{hasBegun && questionList}
			{hasBegun && outcome}
			<Bound name="day" input={DateField} label={t('common.date')} />
			<Bound name="time" input={TimeField} label={t('common.time')} />
			<LinkField
				name="doctorId"
				collection="doctors"
				strings="care.doctor"
				label={t('care.appointment.doctor')}
			/>
			<Bound name="place" input={TextField} label={t('care.appointment.place')} />
			{!hasBegun && questionList}
			{record && (
				<Bound
					name="status"
					input={ChoiceField}
					fills
					label={t('care.status')}
					hint={status === 'cancelled' && t('care.appointment.cancelledHint')}
					options={APPOINTMENT_STATUSES.map((value) => ({
						value,
						label: t(`care.statuses.${value}`),
					}))}
				/>
			)}
			{!hasBegun && hasOutcome && outcome}
			{isAwaited && (
				<>
					<Bound
						name="reminderMin"
						input={ChoiceField}
						fills
						label={t('care.appointment.reminder')}
						options={leadTimes(record?.reminderMin).map((value) => ({
							value,
							label: leadTimeText(value, t),
						}))}
					/>
					<CalendarButton />
				</>
			)}
		</>
	);
}

export default function AppointmentSheet({ record, onClose }) {
	const questions = useRecords('questions');
	if (!questions) return null;
	return (
		<RecordSheet
			collection="appointments"
			strings="care.appointment"
			record={record}
			schema={appointmentForm}
			values={{
				...BLANK,
				...(record && { ...record, ...dayAndTimeOf(record) }),
				doctorId: record?.doctorId ?? null,
				questionIds: questions.filter((one) => isLinkedTo(one, record)).map(({ id }) => id),
			}}
			onSave={(fields) => saveAppointment(record, fields)}
			onClose={onClose}
		>
			<AppointmentFields record={record} questions={questions} />
		</RecordSheet>
	);
}
