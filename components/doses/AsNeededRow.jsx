import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { countInLastDay, lastSites, takenDoses } from '@/lib/medicines/agenda';
import { nearestStep } from '@/lib/medicines/steps';
import { doseTitle, lastSitesText, lastTakenText } from '@/lib/medicines/wording';
import { confirmByTouch } from '@/services/haptics';
import { removeRecord } from '@/store/data';
import { logAsNeededDose } from '@/store/doses';
import { showMessage } from '@/store/messages';
import { confirm } from '@/store/overlays';
import { DoseLabel } from './DoseLabel';

/** An as-needed medicine, logged in two taps. The second shows what was taken before. */
export function AsNeededRow({ medicine, doses, onOpen }) {
	const wording = useWording();
	const { t, today } = wording;
	const now = useNow();
	const taken = takenDoses(doses.filter((dose) => dose.medicineId === medicine.id));
	const amount = nearestStep(medicine, today).dose;
	const title = doseTitle(medicine, amount);
	const sites = lastSites(taken);
	const history = [
		lastTakenText(taken, wording),
		...(taken.length ? [t('doses.inLastDay', { count: countInLastDay(taken, now) })] : []),
		...(sites.length ? [lastSitesText(sites, wording)] : []),
	].join('\n');

	async function log() {
		const question = { title, message: history, confirmLabel: t('doses.takenNow') };
		if (!(await confirm(question))) return false;
		const dose = await logAsNeededDose(medicine);
		confirmByTouch();
		showMessage(t('common.labelled', { label: t('doses.status.taken'), value: title }), {
			undo: () => removeRecord('doseEvents', dose.id),
		});
		if (medicine.form === 'injection') onOpen({ kind: 'site', medicine, dose });
	}

	return (
		<View>
			<View className="flex-row flex-wrap items-center gap-2">
				<DoseLabel name={medicine.name} amount={amount} detail={medicine.instruction} />
				<Button
					large
					variant="secondary"
					className="ml-auto px-3"
					label={t('doses.log')}
					subject={title}
					onPress={log}
				/>
			</View>
			<Text variant="small" tone="muted">
				{history}
			</Text>
		</View>
	);
}
