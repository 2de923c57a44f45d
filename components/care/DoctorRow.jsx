import { Note } from '@/components/records/Note';
import { Row } from '@/components/ui/row';

export const DoctorRow = ({ record, onPress }) => (
	<Row icon="user" title={record.name} details={[record.specialty]} onPress={onPress}>
		<Note text={record.contactNote} />
	</Row>
);
