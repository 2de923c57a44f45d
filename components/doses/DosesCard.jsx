import { useState } from 'react';

import { MedicineSheet } from '@/components/medicines/LazyMedicineSheet';
import { Button } from '@/components/ui/button';
import { TitledCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { DoseAgenda } from './DoseAgenda';

export function DosesCard() {
	const { t } = useWording();
	const medicines = useRecords('medicines');
	const [isAdding, setAdding] = useState(false);
	return (
		<TitledCard title={t('doses.title')} icon="plus-square">
			{medicines.length > 0 ? (
				<DoseAgenda medicines={medicines} />
			) : (
				<>
					<Text tone="muted">{t('medicines.empty.text')}</Text>
					<Button
						large
						variant="secondary"
						icon="plus"
						label={t('medicines.add')}
						onPress={() => setAdding(true)}
					/>
				</>
			)}
			{isAdding && <MedicineSheet onClose={() => setAdding(false)} />}
		</TitledCard>
	);
}
