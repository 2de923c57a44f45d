import { Note } from '@/components/records/Note';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { useLinked } from '@/hooks/useLinked';
import { useWording } from '@/hooks/useWording';
import { whenText } from '@/lib/care/appointments';
import { excerpt } from '@/lib/journal/excerpt';
import { joined } from '@/lib/records';

export function QuestionRow({ record, onPress }) {
	const { format } = useWording();
	const appointment = useLinked('appointments', record.appointmentId);
	const doctor = useLinked('doctors', appointment?.doctorId);
	return (
		<Row title={excerpt(record.text)} onPress={onPress}>
			{appointment && (
				<Badge icon="calendar" label={joined(whenText(appointment, format), doctor?.name)} />
			)}
			<Note text={record.answer} />
		</Row>
	);
}
