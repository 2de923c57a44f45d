import { Note } from '@/components/records/Note';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { useNow } from '@/hooks/useClock';
import { useLinked } from '@/hooks/useLinked';
import { useWording } from '@/hooks/useWording';
import { needsOutcome, whenText } from '@/lib/care/appointments';
import { joined } from '@/lib/records';

const BADGES = {
	done: { icon: 'check', tone: 'success' },
	cancelled: { icon: 'slash' },
};

export function AppointmentRow({ record, ...row }) {
	const { t, format } = useWording();
	const now = useNow();
	const doctor = useLinked('doctors', record.doctorId);
	const { status, place, outcomeNote } = record;
	return (
		<Row
			title={whenText(record, format)}
			details={[joined(doctor?.name, place)]}
			aside={BADGES[status] && <Badge label={t(`care.statuses.${status}`)} {...BADGES[status]} />}
			{...row}
		>
			<Note text={outcomeNote} />
			{needsOutcome(record, now) && (
				<Badge icon="edit-3" tone="tint" label={t('care.appointment.askOutcome')} />
			)}
		</Row>
	);
}
