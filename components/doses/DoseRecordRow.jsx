import { Row } from '@/components/ui/row';
import { useNow } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { isScheduled, takenLocally } from '@/lib/medicines/doseStatus';
import { shownStatus, whenText } from '@/lib/medicines/wording';
import { joined } from '@/lib/records';
import { DoseStatus } from './DoseStatus';

function takenText(dose, wording) {
	const { t, format } = wording;
	const { day, time } = takenLocally(dose);
	return day === dose.day
		? t('doses.takenAt', { time: format.time(time) })
		: t('doses.takenWhen', { when: whenText(day, time, wording) });
}

/** A dose as it is recorded, which opens for correction. `lead` begins its first line of detail. */
export function DoseRecordRow({ dose, title, lead, ...row }) {
	const wording = useWording();
	const { t } = wording;
	const status = shownStatus(dose, useNow());
	const { movedFrom } = dose;
	const isTimed = status === 'taken' && isScheduled(dose);
	const notes = [
		lead,
		!isScheduled(dose) && t('medicines.schedules.asNeeded'),
		isTimed && takenText(dose, wording),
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
