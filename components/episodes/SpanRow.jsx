import { Note } from '@/components/records/Note';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { useWording } from '@/hooks/useWording';
import { isOngoing, spanText } from '@/lib/spans';

export function SpanRow({ span, detail, note, ...row }) {
	const { t, format } = useWording();
	return (
		<Row
			details={[spanText(span, { t, format }), detail]}
			aside={isOngoing(span) && <Badge icon="clock" tone="warning" label={t('episodes.ongoing')} />}
			{...row}
		>
			<Note text={note} />
		</Row>
	);
}
