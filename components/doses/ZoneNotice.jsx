import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useNow } from '@/hooks/useClock';
import { useLatestDoses } from '@/hooks/useDoses';
import { useWording } from '@/hooks/useWording';
import { sortedBy } from '@/lib/lists';
import { gapToNextDose } from '@/lib/medicines/upcoming';
import { dueText } from '@/lib/medicines/wording';
import { byName } from '@/lib/records';
import { updateDevice } from '@/store/profile';

// A few hours more or less mean little to doses that are further apart.
const LONGEST_GAP_HOURS = 96;

export function ZoneNotice({ medicines }) {
	const wording = useWording();
	const { t } = wording;
	const doses = useLatestDoses(medicines) ?? [];
	const now = useNow();
	const gaps = byName(medicines).flatMap((medicine) => {
		const { id, name } = medicine;
		const own = doses.filter((dose) => dose.medicineId === id);
		const gap = gapToNextDose(medicine, own, now);
		return gap?.hours <= LONGEST_GAP_HOURS ? { name, ...gap } : [];
	});
	const lines = sortedBy(gaps, ({ hours }) => hours).map(({ name, next, hours }) =>
		t('doses.zone.gap', { name, when: dueText(next, wording), count: hours }),
	);

	return (
		<Notice
			icon="globe"
			title={t('doses.zone.title')}
			text={[t('doses.zone.text'), ...lines].join('\n\n')}
		>
			<Button
				variant="secondary"
				label={t('doses.zone.dismiss')}
				onPress={() => updateDevice({ zoneChangedAt: undefined })}
			/>
		</Notice>
	);
}
