import { RecordList } from '@/components/records/RecordList';
import { Screen } from '@/components/ui/screen';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { latestResults } from '@/lib/labs';
import { LAB_KIND } from './labKind';
import { SeriesRow } from './LabRows';

const KIND = { ...LAB_KIND, Row: SeriesRow };

export default function LabsScreen() {
	const { t } = useWording();
	const tests = useRecords('labTests');
	return (
		<Screen title={t('common.places.labs')}>
			<RecordList kind={KIND} sections={tests && [{ records: latestResults(tests) }]} />
		</Screen>
	);
}
