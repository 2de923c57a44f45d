import { useTranslation } from 'react-i18next';

import { Note } from '@/components/records/Note';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { useFormat } from '@/hooks/useFormat';
import { isOngoing, spanText } from '@/lib/spans';

export function SpanRow({ span, detail, note, ...row }) {
	const { t } = useTranslation();
	const format = useFormat();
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
