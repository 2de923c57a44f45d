import { useWatch } from 'react-hook-form';

import { RecordSheet } from '@/components/records/RecordSheet';
import { ChoiceField } from '@/components/ui/choice';
import { Bound } from '@/components/ui/form';
import { TextField } from '@/components/ui/text-field';
import { useNow } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { isAhead, whenText } from '@/lib/care/appointments';
import { indexById, sortedBy } from '@/lib/lists';
import { joined } from '@/lib/records';
import { QUESTION_STATUSES, questionForm } from '@/schemas/careTeam';

/** The coming appointments, and the one that the question already has. */
function AppointmentChoice({ linkedId }) {
	const { t, format } = useWording();
	const now = useNow();
	const doctors = indexById(useRecords('doctors'));
	const offered = useRecords('appointments').filter(
		(appointment) => appointment.id === linkedId || isAhead(appointment, now),
	);
	if (!offered.length) return null;

	const options = sortedBy(offered, ({ at }) => at).map((appointment) => ({
		value: appointment.id,
		label: joined(whenText(appointment, format), doctors.get(appointment.doctorId)?.name),
	}));
	return (
		<Bound
			name="appointmentId"
			input={ChoiceField}
			label={t('care.question.askAt')}
			options={[{ value: null, label: t('care.question.anyVisit') }, ...options]}
		/>
	);
}

function Answer({ hadAnswer }) {
	const { t } = useWording();
	const isAnswered = useWatch({ name: 'status' }) === 'answered';
	if (!isAnswered && !hadAnswer) return null;
	return <Bound name="answer" input={TextField} multiline label={t('care.question.answer')} />;
}

export default function QuestionSheet({ record, initialText = '', onClose }) {
	const { t } = useWording();
	const appointmentId = record?.appointmentId ?? null;
	return (
		<RecordSheet
			collection="questions"
			strings="care.question"
			record={record}
			schema={questionForm}
			values={{ text: initialText, status: 'open', answer: '', ...record, appointmentId }}
			onClose={onClose}
		>
			<Bound name="text" input={TextField} multiline label={t('care.question.text')} />
			<AppointmentChoice linkedId={appointmentId} />
			<Bound
				name="status"
				input={ChoiceField}
				fills
				label={t('care.status')}
				options={QUESTION_STATUSES.map((value) => ({ value, label: t(`care.statuses.${value}`) }))}
			/>
			<Answer hadAnswer={Boolean(record?.answer)} />
		</RecordSheet>
	);
}
