import { excerpt } from '@/lib/journal/excerpt';
import { SpanRow } from './SpanRow';

export const StayRow = ({ record, ...row }) => (
	<SpanRow
		span={record}
		title={excerpt(record.reason)}
		detail={record.facility}
		note={record.note}
		{...row}
	/>
);
