import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { labFlag, rangeText, resultText } from '@/lib/labs';
import { excerpt } from '@/lib/journal/excerpt';
import { joined } from '@/lib/records';

const ARROWS = { high: 'arrow-up', low: 'arrow-down' };

function useResultParts(test) {
	const { t, format } = useWording();
	const flag = labFlag(test);
	const range = rangeText(test, { t, format });
	return {
		result: excerpt(resultText(test, format)) || t('labs.noResult'),
		detail: joined(format.day(test.date), range && t('labs.rangeIs', { range })),
		badge: flag && <Badge icon={ARROWS[flag]} tone="warning" label={t(`labs.flags.${flag}`)} />,
	};
}

/** A test's latest result, leading to all of them. */
export function SeriesRow({ record }) {
	const { result, detail, badge } = useResultParts(record);
	return (
		<Row title={record.name} aside={badge} href={`/labs/${encodeURIComponent(record.id)}`}>
			<Text variant="heading">{result}</Text>
			<Text variant="small" tone="muted">
				{detail}
			</Text>
		</Row>
	);
}

export function ResultRow({ record, onPress }) {
	const { result, detail, badge } = useResultParts(record);
	return <Row title={result} details={[detail]} aside={badge} onPress={onPress} />;
}
