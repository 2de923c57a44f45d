import { useState } from 'react';

import { RowGroup } from '@/components/ui/card';
import { lazyComponent } from '@/components/ui/lazy';
import { Row } from '@/components/ui/row';
import { useSupply } from '@/hooks/useDoses';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { isInUse } from '@/lib/medicines/steps';
import {
	countRecordedDoses,
	deleteMedicine,
	resumeMedicine,
	stopMedicine,
} from '@/store/medicines';
import { showMessage } from '@/store/messages';
import { confirm } from '@/store/overlays';
import { confirmNamesake } from './confirmNamesake';

const SupplySheet = lazyComponent(() => import('./SupplySheet'));

export function MedicineActions({ medicine }) {
	const wording = useWording();
	const { t, today } = wording;
	const { id, name } = medicine;
	const medicines = useRecords('medicines');
	const supply = useSupply(medicine);
	const [isCounting, setCounting] = useState(false);
	const isUsed = isInUse(medicine, today);

	async function stop() {
		const isConfirmed = await confirm({
			title: t('medicines.stop.title', { name }),
			message: t('medicines.stop.message'),
			confirmLabel: t('medicines.stop.confirm'),
		});
		if (!isConfirmed) return false;
		await stopMedicine(id);
		showMessage(t('medicines.stop.done', { name }));
	}

	async function resume() {
		if (!(await confirmNamesake(medicine, medicines, wording))) return false;
		await resumeMedicine(id);
		showMessage(t('medicines.resume.done', { name }));
	}

	async function remove() {
		const isConfirmed = await confirm({
			title: t('medicines.delete.title', { name }),
			message: t('medicines.delete.message', { count: await countRecordedDoses(id) }),
			confirmLabel: t('common.delete'),
			destructive: true,
		});
		if (!isConfirmed) return false;
		await deleteMedicine(id);
		showMessage(t('medicines.delete.done', { name }));
	}

	const left = supply
		? t('medicines.supply.left', { count: supply.left })
		: t('medicines.supply.none');
	return (
		<>
			<RowGroup>
				{isUsed && (
					<Row
						icon="package"
						title={t('medicines.supply.title')}
						details={[left]}
						onPress={() => setCounting(true)}
					/>
				)}
				{isUsed && <Row icon="pause-circle" title={t('medicines.stop.action')} onPress={stop} />}
				{!medicine.active && (
					<Row icon="play-circle" title={t('medicines.resume.action')} onPress={resume} />
				)}
				<Row icon="trash-2" title={t('medicines.delete.action')} onPress={remove} />
			</RowGroup>
			{isCounting && (
				<SupplySheet medicine={medicine} left={supply?.left} onClose={() => setCounting(false)} />
			)}
		</>
	);
}
