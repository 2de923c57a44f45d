import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { DoseRecordRow } from '@/components/doses/DoseRecordRow';
import { DoseSheets } from '@/components/doses/DoseSheets';
import { Button, IconButton } from '@/components/ui/button';
import { SectionTitle, TitledCard } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choice';
import { Screen, ScreenList } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useDoseHistory, useDosesOf } from '@/hooks/useDoses';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { lastDays, monthOf } from '@/lib/days';
import { capitalised } from '@/lib/format';
import { sortedBy } from '@/lib/lists';
import { listedTime, whenText } from '@/lib/medicines/wording';
import { AdherenceRow } from './AdherenceRow';
import { DoseCalendar } from './DoseCalendar';
import { MedicineSheet } from './LazyMedicineSheet';
import { MedicineActions } from './MedicineActions';
import { PlanCard } from './PlanCard';

const PERIODS = [7, 30, 90];

function Period({ medicine, days }) {
	const { t, today } = useWording();
	const doses = useDosesOf(medicine, lastDays(days, today));
	return <AdherenceRow label={t('medicines.period', { days })} doses={doses} />;
}

function MedicinePage({ medicine }) {
	const wording = useWording();
	const { t, today } = wording;
	const [view, setView] = useState('list');
	const [month, setMonth] = useState(monthOf(today));
	const [day, setDay] = useState(today);
	const [isEditing, setEditing] = useState(false);
	const [sheet, setSheet] = useState(null);
	const history = useDoseHistory(medicine);
	const ofDay = useDosesOf(medicine, { from: day, to: day });
	const isList = view === 'list';
	const doses = isList ? history.doses : ofDay;
	const views = ['list', 'calendar'].map((value) => ({
		value,
		label: t(`medicines.views.${value}`),
	}));

	const header = (
		<>
			<PlanCard medicine={medicine} onOpen={setSheet} />
			<TitledCard title={t('medicines.adherence')} icon="check-circle">
				{PERIODS.map((days) => (
					<Period key={days} medicine={medicine} days={days} />
				))}
			</TitledCard>
			<MedicineActions medicine={medicine} />
			<SectionTitle>{t('medicines.history')}</SectionTitle>
			<ChoiceField
				fills
				hideLabel
				label={t('medicines.history')}
				options={views}
				value={view}
				onChange={setView}
			/>
			{!isList && (
				<DoseCalendar
					medicine={medicine}
					month={month}
					onMonthChange={setMonth}
					selected={day}
					onPick={setDay}
				/>
			)}
		</>
	);
	const earlier = (
		<Button variant="secondary" label={t('medicines.showEarlier')} onPress={history.loadOlder} />
	);

	return (
		<Screen
			title={medicine.name}
			actions={
				<IconButton icon="edit-2" label={t('common.edit')} onPress={() => setEditing(true)} />
			}
		>
			<ScreenList
				data={
					doses && sortedBy(doses, (dose) => dose.day + listedTime(dose), { descending: isList })
				}
				initialNumToRender={3}
				header={header}
				footer={isList && !history.isComplete ? earlier : null}
				empty={
					<Text tone="muted">{t(isList ? 'medicines.noHistory' : 'medicines.noneThatDay')}</Text>
				}
				renderItem={({ item: dose }) => (
					<DoseRecordRow
						dose={dose}
						title={capitalised(whenText(dose.day, listedTime(dose), wording))}
						lead={dose.dose}
						onPress={
							dose.day <= today ? () => setSheet({ kind: 'answer', medicine, dose }) : undefined
						}
					/>
				)}
			/>
			{isEditing && <MedicineSheet medicine={medicine} onClose={() => setEditing(false)} />}
			<DoseSheets sheet={sheet} onClose={() => setSheet(null)} />
		</Screen>
	);
}

export function RecordsLoader() {
	useRecords('doseEvents', lastDays(Math.max(...PERIODS), useWording().today));
	return null;
}

export default function MedicineScreen() {
	const { id } = useLocalSearchParams();
	const medicine = useRecords('medicines').find((stored) => stored.id === id);
	const isGone = !medicine;
	useEffect(() => {
		if (isGone) router.dismissTo('/medicines');
	}, [isGone]);
	return isGone ? null : <MedicinePage key={id} medicine={medicine} />;
}
