import { isAnswered, isScheduled, statusAt } from './doseStatus';

/**
 * `{ taken, skipped, missed, notRecorded, percent }` of some doses at `now`. `notRecorded` is the
 * part of `missed` that nobody confirmed. `percent` is null when no dose is settled. As-needed
 * doses, pending ones and offered ones that went unanswered are left out.
 */
export function adherenceOf(doses, now) {
	const counts = { taken: 0, skipped: 0, missed: 0, notRecorded: 0 };
	for (const dose of doses) {
		const status = statusAt(dose, now);
		if (!isScheduled(dose) || status === 'pending') continue;
		counts[status]++;
		if (!isAnswered(dose)) counts.notRecorded++;
	}
	const settled = counts.taken + counts.skipped + counts.missed;
	return { ...counts, percent: settled === 0 ? null : Math.round((100 * counts.taken) / settled) };
}
