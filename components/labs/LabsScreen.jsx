import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/records/RecordList';
import { Screen } from '@/components/ui/screen';
import { useRecords } from '@/hooks/useRecords';
import { latestResults } from '@/lib/labs';
import { LAB_KIND } from './labKind';
import { SeriesRow } from './LabRows';

const KIND = { ...LAB_KIND, Row: SeriesRow };

export default function LabsScreen() {
	const { t } = useTranslation();
	const tests = useRecords('labTests');
	return (
		<Screen title={t('common.places.labs')}>
			<RecordList kind={KIND} sections={tests && [{ records: latestResults(tests) }]} />
		</Screen>
	);
}
