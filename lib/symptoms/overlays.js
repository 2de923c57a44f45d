// What is drawn beside a symptom. Each overlay is a list of `{ day, lastDay?, ... }` marks.
import { groupInto, indexById } from '../lists';
import { isMissed } from '../medicines/doseStatus';
import { planChanges } from '../medicines/planChanges';
import { spansInRange } from '../spans';
import { touches } from './days';
import { triggersText } from './wording';

export const OVERLAY_KINDS = ['triggers', 'missed', 'changes', 'episodes'];

/** Kind → its marks within the range. `days` are the range's logged days. */
export function overlayMarks({ days, doses, medicines, episodes }, range, now) {
	const medicinesById = indexById(medicines);
	return {
		triggers: days
			.filter(({ triggerIds }) => triggerIds.size > 0)
			.map(({ day, triggerIds }) => ({ day, triggerIds: [...triggerIds] })),
		missed: doses
			.filter((dose) => isMissed(dose, now) && touches(dose, range))
			.map(({ day, medicineId }) => ({ day, name: medicinesById.get(medicineId)?.name })),
		changes: medicines
			.flatMap((medicine) =>
				planChanges(medicine, doses).map((change) => ({ ...change, name: medicine.name })),
			)
			.filter((change) => touches(change, range)),
		episodes: spansInRange(episodes, range).map(({ day, lastDay }) => ({
			day,
			lastDay: lastDay ?? range.to,
		})),
	};
}

/** What the overlays hold on one day, by name, as lines of text. */
export function overlayLines(marks, day, triggerNames, t) {
	const on = (kind) => marks[kind].filter((mark) => touches(mark, { from: day, to: day }));
	const missed = [...groupInto(on('missed'), ({ name }) => name)].map(([name, { length }]) =>
		length > 1 ? `${name} ×${length}` : name,
	);
	return [
		triggersText(on('triggers')[0]?.triggerIds ?? [], triggerNames, t),
		missed.length > 0 &&
			t('common.labelled', { label: t('symptoms.overlays.missed'), value: missed.join(', ') }),
		...on('changes').map(({ kind, name, dose }) =>
			t('common.labelled', {
				label: t(`symptoms.changes.${kind}`),
				value: [name, dose].filter(Boolean).join(' '),
			}),
		),
		on('episodes').length > 0 && t('symptoms.chart.inEpisode'),
	].filter(Boolean);
}
