import { useState } from 'react';

import { ReminderReach } from '@/components/reminders/ReminderReach';
import { AddButton } from '@/components/ui/button';
import { SectionTitle, TitledCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Preload } from '@/components/ui/lazy';
import { Row } from '@/components/ui/row';
import { Screen, ScreenList } from '@/components/ui/screen';
import { useNow } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { lastDays } from '@/lib/days';
import { adherenceOf } from '@/lib/medicines/adherence';
import { isInUse, nearestStep } from '@/lib/medicines/steps';
import { doseTitle, endText, percentText, scheduleText } from '@/lib/medicines/wording';
import { byName } from '@/lib/records';
import { AdherenceRow } from './AdherenceRow';
import { LazyMedicineScreen } from './LazyMedicineScreen';
import { MedicineSheet } from './LazyMedicineSheet';

const PERIOD_DAYS = 30;

function MedicineRow({ medicine, doses }) {
	const wording = useWording();
	const { t, today } = wording;
	const step = nearestStep(medicine, today);
	const own = (doses ?? []).filter((dose) => dose.medicineId === medicine.id);
	const adherence = adherenceOf(own, useNow());
	const share = t('medicines.share', {
		percent: percentText(adherence, wording),
		taken: adherence.taken,
		settled: adherence.taken + adherence.skipped + adherence.missed,
	});
	const details = isInUse(medicine, today)
		? [scheduleText(step, wording), adherence.percent !== null && share]
		: [endText(medicine, wording)];
	return (
		<Row
			href={`/medicines/${medicine.id}`}
			title={doseTitle(medicine, step.dose)}
			details={details}
		/>
	);
}

export default function MedicinesScreen() {
	const { t, today } = useWording();
	const medicines = byName(useRecords('medicines'));
	const doses = useRecords('doseEvents', lastDays(PERIOD_DAYS, today));
	const [isAdding, setAdding] = useState(false);

	function section(id, isActive) {
		const listed = medicines.filter((medicine) => isInUse(medicine, today) === isActive);
		return listed.length ? [{ id, heading: t(`medicines.${id}`) }, ...listed] : [];
	}
	const overview = (
		<>
			<TitledCard title={t('medicines.adherence')} icon="check-circle">
				<AdherenceRow label={t('medicines.overall', { days: PERIOD_DAYS })} doses={doses} />
			</TitledCard>
			<ReminderReach />
		</>
	);

	return (
		<Screen isTab title={t('common.tabs.medicines')}>
			<ScreenList
				data={[...section('active', true), ...section('stopped', false)]}
				header={medicines.length ? overview : null}
				empty={
					<EmptyState
						icon="plus-square"
						title={t('medicines.empty.title')}
						text={t('medicines.empty.text')}
					/>
				}
				renderItem={({ item }) =>
					item.heading ? (
						<SectionTitle>{item.heading}</SectionTitle>
					) : (
						<MedicineRow medicine={item} doses={doses} />
					)
				}
			/>
			<AddButton label={t('medicines.add')} onPress={() => setAdding(true)} />
			<Preload component={LazyMedicineScreen} />
			{isAdding && <MedicineSheet onClose={() => setAdding(false)} />}
		</Screen>
	);
}
