import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card, Separator } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/useClock';
import { useLatestDosesOf } from '@/hooks/useDoses';
import { useWording } from '@/hooks/useWording';
import { canBeMoved, lastSites, takenDoses } from '@/lib/medicines/agenda';
import { isAsNeeded, isInUse, nearestStep, stepsOf } from '@/lib/medicines/steps';
import { doseToTake } from '@/lib/medicines/upcoming';
import {
	datesText,
	dueText,
	endText,
	lastSitesText,
	lastTakenText,
	scheduleText,
} from '@/lib/medicines/wording';
import { joined } from '@/lib/records';
import { SpacedDoseActions } from './SpacedDoseActions';

/** The plan from its current step on, and where the medicine stands in it. */
export function PlanCard({ medicine, onOpen }) {
	const wording = useWording();
	const { t, today } = wording;
	const doses = useLatestDosesOf(medicine);
	const { dose: next, phase } = doseToTake(medicine, doses, useNow());
	const taken = takenDoses(doses);
	const sites = lastSites(taken);
	const current = nearestStep(medicine, today);
	const steps = stepsOf(medicine);
	const isUsed = isInUse(medicine, today);
	const notes = [
		current.startDate > medicine.startDate &&
			t('medicines.startedOn', { date: wording.format.day(medicine.startDate) }),
		lastTakenText(taken, wording),
		sites.length > 0 && lastSitesText(sites, wording),
		next && !medicine.remindersOn && t('medicines.remindersOff'),
	];

	return (
		<Card>
			{!isUsed && <Badge icon="pause-circle" label={endText(medicine, wording)} />}
			{steps.slice(steps.indexOf(current)).map((step) => (
				<View key={step.startDate}>
					<Text variant="strong">{joined(step.dose, t(`medicines.forms.${medicine.form}`))}</Text>
					<Text>{scheduleText(step, wording)}</Text>
					<Text variant="small" tone="muted">
						{datesText(step, wording)}
					</Text>
				</View>
			))}
			{Boolean(medicine.instruction) && <Badge icon="info" label={medicine.instruction} />}
			<Separator />
			<View>
				{next && (
					<Text>
						{joined(
							t('doses.next', { when: dueText(next, wording) }),
							phase && t(`doses.phases.${phase}`),
						)}
					</Text>
				)}
				<Text variant="small" tone="muted">
					{notes.filter(Boolean).join('\n')}
				</Text>
			</View>
			{next && canBeMoved(medicine, next, doses, today) && (
				<SpacedDoseActions medicine={medicine} dose={next} doses={doses} onOpen={onOpen} />
			)}
			{isUsed && isAsNeeded(current) && (
				<Button
					variant="secondary"
					icon="plus"
					label={t('doses.log')}
					onPress={() => onOpen({ kind: 'answer', medicine })}
				/>
			)}
		</Card>
	);
}
