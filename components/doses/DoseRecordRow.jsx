import { Row } from '@/components/ui/row';
import { useNow } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { isScheduled, takenAt } from '@/lib/medicines/doseStatus';
import { instantText, shownStatus, whenText } from '@/lib/medicines/wording';
import { joined } from '@/lib/records';
import { DoseStatus } from './DoseStatus';

/** A dose as it is recorded, which opens for correction. `lead` begins its first line of detail. */
export function DoseRecordRow({ dose, title, lead, ...row }) {
	const wording = useWording();
	const { t, format } = wording;
	const status = shownStatus(dose, useNow());
	const { movedFrom, takenOn } = dose;
	const isTimed = status === 'taken' && isScheduled(dose);
	const notes = [
		lead,
		!isScheduled(dose) && t('medicines.schedules.asNeeded'),
		isTimed &&
			(takenOn
				? t('doses.takenWhen', { when: instantText(takenAt(dose), wording) })
				: t('doses.takenAt', { time: format.timeAt(takenAt(dose)) })),
		dose.site && t(`doses.sites.${dose.site}`),
	];
	return (
		<Row
			title={title}
			aside={<DoseStatus status={status} />}
			details={[
				joined(...notes),
				dose.skipReason,
				movedFrom &&
					t('doses.move.from', { when: whenText(movedFrom.day, movedFrom.slot, wording) }),
			]}
			{...row}
		/>
	);
}
