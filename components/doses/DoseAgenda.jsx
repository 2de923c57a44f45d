import { useFocusEffect } from 'expo-router';
import { Fragment, useCallback, useState } from 'react';
import { View } from 'react-native';

import { Separator } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/useClock';
import { useLatestDoses } from '@/hooks/useDoses';
import { useWording } from '@/hooks/useWording';
import { adherenceOf } from '@/lib/medicines/adherence';
import { agendaOf, arrangeAgenda } from '@/lib/medicines/agenda';
import { isAsNeeded, isInUse, stepOn } from '@/lib/medicines/steps';
import { nextDose } from '@/lib/medicines/upcoming';
import { countsText, dueText } from '@/lib/medicines/wording';
import { onForeground } from '@/services/appState';
import { AsNeededRow } from './AsNeededRow';
import { DoseSheets } from './DoseSheets';
import { Fold } from './Fold';
import { LowSupply } from './LowSupply';
import { TimeGroup } from './TimeGroup';

/** The phases that this visit's answered doses had. They are let go only while nobody is looking. */
function useHeldPhases() {
	const [held, setHeld] = useState(() => new Map());
	useFocusEffect(
		useCallback(() => {
			const release = () => setHeld((before) => (before.size ? new Map() : before));
			const stopListening = onForeground(release);
			return () => {
				stopListening();
				release();
			};
		}, []),
	);
	// A held phase matters only once the answer is stored, which draws the rows again anyway.
	const hold = (entries) => entries.forEach(({ dose, phase }) => held.set(dose.id, phase));
	return [held, hold];
}

export function DoseAgenda({ medicines }) {
	const wording = useWording();
	const { t, format, today } = wording;
	const now = useNow();
	const doses = useLatestDoses(medicines) ?? [];
	const [held, hold] = useHeldPhases();
	const [sheet, setSheet] = useState(null);

	const { shown, later, answered } = arrangeAgenda(agendaOf(medicines, doses, now, held));
	const inUse = medicines.filter((medicine) => isInUse(medicine, today));
	const asNeeded = inUse.filter((medicine) => isAsNeeded(stepOn(medicine, today)));
	const next = !shown.length && nextDose(doses, now);
	const dosesIn = (groups) => groups.flatMap(({ entries }) => entries.map(({ dose }) => dose));
	const listed = (groups) =>
		groups.map((group, index) => (
			<Fragment key={group.id}>
				{index > 0 && <Separator />}
				<TimeGroup group={group} onHold={hold} onOpen={setSheet} />
			</Fragment>
		));

	return (
		<>
			{listed(shown)}
			{!shown.length && (
				<Text tone="muted">
					{next ? t('doses.nextOnly', { when: dueText(next, wording) }) : t('doses.nothingDue')}
				</Text>
			)}
			{later.length > 0 && (
				<Fold
					title={t('doses.laterToday')}
					detail={later.map(({ slot }) => format.time(slot)).join(', ')}
				>
					{listed(later)}
				</Fold>
			)}
			{answered.length > 0 && (
				<Fold
					title={t('doses.answeredToday')}
					detail={countsText(adherenceOf(dosesIn(answered), now), wording, { isBrief: true })}
				>
					{listed(answered)}
				</Fold>
			)}
			{asNeeded.map((medicine) => (
				<View key={medicine.id} className="border-t border-separator pt-3">
					<AsNeededRow medicine={medicine} doses={doses} onOpen={setSheet} />
				</View>
			))}
			{inUse.map(
				(medicine) => medicine.supply && <LowSupply key={medicine.id} medicine={medicine} />,
			)}
			<DoseSheets sheet={sheet} onClose={() => setSheet(null)} />
		</>
	);
}
