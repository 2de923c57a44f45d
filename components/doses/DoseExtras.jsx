import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { cn } from '@/lib/cn';
import { lastSites } from '@/lib/medicines/agenda';
import { placeOf } from '@/lib/medicines/doseStatus';
import { isSpacedOut, nearestStep } from '@/lib/medicines/steps';
import { lastSitesText } from '@/lib/medicines/wording';
import { doseName } from './AnswerRow';

/**
 * Sites, moving, and the day of a late dose, which may only have been recorded late. The line keeps
 * its height whichever of them applies, unless Taken asks first and so cannot be tapped twice.
 */
export function DoseExtras({ entry, onOpen }) {
	const wording = useWording();
	const { t } = wording;
	const { dose, medicine, phase, taken, isMovable } = entry;
	const isInjection = medicine.form === 'injection';
	if (!isInjection && !isSpacedOut(nearestStep(medicine, placeOf(dose).day))) return null;

	const sites = isInjection ? lastSites(taken) : [];
	const action = (kind, label) => (
		<Button
			variant="plain"
			className="-ml-2"
			label={label}
			subject={doseName(entry, wording)}
			onPress={() => onOpen({ kind, medicine, dose })}
		/>
	);
	return (
		<>
			{sites.length > 0 && (
				<Text variant="small" tone="muted">
					{lastSitesText(sites, wording)}
				</Text>
			)}
			<View
				className={cn('flex-row flex-wrap items-start gap-x-2', phase !== 'later' && 'min-h-12')}
			>
				{isMovable && action('move', t('doses.move.title'))}
				{isInjection && dose.status === 'taken' && action('site', t('doses.site'))}
				{dose.takenOn && action('answer', t('doses.changeDay'))}
			</View>
		</>
	);
}
