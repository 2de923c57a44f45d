import { useState } from 'react';

import { ChoiceField } from '@/components/ui/choice';
import { useNow } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { RecordList } from './RecordList';

/**
 * Several record types on one screen, one at a time; only the one on show is loaded.
 * Each of `kinds` is a RecordList kind, with its `collection` and its `sections(records, now)`.
 */
export function RecordTabs({ label, kinds, header }) {
	const { t } = useWording();
	const now = useNow();
	const [position, setPosition] = useState(0);
	const kind = kinds[position];
	const records = useRecords(kind.collection);
	const options = kinds.map(({ strings }, value) => ({ value, label: t(`${strings}.tab`) }));

	return (
		<RecordList
			kind={kind}
			sections={records && kind.sections(records, now)}
			header={
				<>
					{header}
					<ChoiceField
						fills
						hideLabel
						label={label}
						options={options}
						value={position}
						onChange={setPosition}
					/>
				</>
			}
		/>
	);
}
