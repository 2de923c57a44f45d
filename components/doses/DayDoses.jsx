import { useState } from 'react';

import { TitledCard } from '@/components/ui/card';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { indexById, sortedBy } from '@/lib/lists';
import { doseTitle, listedTime } from '@/lib/medicines/wording';
import { DoseRecordRow } from './DoseRecordRow';
import { DoseSheets } from './DoseSheets';

export function DayDoses({ day }) {
	const { t, format, today } = useWording();
	const medicines = indexById(useRecords('medicines'));
	const stored = useRecords('doseEvents', { from: day, to: day }) ?? [];
	const doses = stored.filter((dose) => medicines.has(dose.medicineId));
	const [sheet, setSheet] = useState(null);
	if (!doses.length) return null;

	return (
		<TitledCard title={t('doses.title')} icon="plus-square" className="gap-0 px-0 pb-1 pt-1">
			{sortedBy(doses, listedTime).map((dose) => {
				const medicine = medicines.get(dose.medicineId);
				return (
					<DoseRecordRow
						key={dose.id}
						dose={dose}
						title={doseTitle(medicine, dose.dose)}
						lead={format.time(listedTime(dose))}
						className="py-2"
						onPress={day <= today ? () => setSheet({ kind: 'answer', medicine, dose }) : undefined}
					/>
				);
			})}
			<DoseSheets sheet={sheet} onClose={() => setSheet(null)} />
		</TitledCard>
	);
}
