import { groupInto, sortedBy } from '@/lib/lists';
import { adherenceOf } from '@/lib/medicines/adherence';
import { isScheduled } from '@/lib/medicines/doseStatus';
import { planChanges } from '@/lib/medicines/planChanges';
import { byName, joined } from '@/lib/records';

function countsText(doses, now, t) {
	const counts = adherenceOf(doses, now);
	if (counts.percent === null) return null;
	const key = counts.notRecorded ? 'summary.facts.dosesWithGaps' : 'summary.facts.doses';
	return t(key, counts);
}

function medicineFact(medicine, doses, { range, now, firstDoses }, { t, format }) {
	const asNeeded = doses.filter((dose) => !isScheduled(dose) && dose.status === 'taken').length;
	const changes = planChanges(medicine, firstDoses)
		.filter(({ day }) => day >= range.from && day <= range.to)
		.map(({ day, kind, dose }) => {
			const change = t(`summary.facts.plan.${kind}`, { day: format.day(day) });
			return kind === 'change' && dose ? `${change} (${dose})` : change;
		});
	const value = joined(
		countsText(doses, now, t),
		asNeeded > 0 && t('summary.facts.asNeeded', { count: asNeeded }),
		...changes,
	);
	// The amounts taken in the range, which need not be today's.
	const amounts = new Set(
		sortedBy(doses, ({ day }) => day).map(({ dose }) => dose ?? medicine.dose),
	);
	const label = `${medicine.name} ${[...amounts].filter(Boolean).join(', ')}`.trim();
	return value && t('common.labelled', { label, value });
}

/** All scheduled doses together, then each medicine that had a dose or a change in the range. */
export function adherenceFacts(records, wording) {
	const { medicines, doseEvents, now } = records;
	const { t } = wording;
	const dosesOf = groupInto(doseEvents, ({ medicineId }) => medicineId);
	const lines = byName(medicines)
		.map((medicine) => medicineFact(medicine, dosesOf.get(medicine.id) ?? [], records, wording))
		.filter(Boolean);
	const overall = lines.length > 1 && countsText(doseEvents, now, t);
	if (!overall) return lines;
	return [
		t('common.labelled', { label: t('summary.facts.allMedicines'), value: overall }),
		...lines,
	];
}
