import { dayOf, instantAt } from '@/lib/days';
import { indexById } from '@/lib/lists';
import { isAnswered, placeOf, plannedLocally, withAnswer } from '@/lib/medicines/doseStatus';
import { nearestStep } from '@/lib/medicines/steps';
import { useClock } from './clock';
import { onCommit, transact } from './data';
import { updateDoses, writeDoses } from './doseUpkeep';
import { showFailure } from './messages';

/** Generates the doses that are lacking and marks the missed ones. It reads only recent months. */
export const refreshDoses = () => transact(updateDoses);

/** The same as part of an import, whose doses may be in any state. It reads them all. */
export const refreshDosesIn = (transaction) => updateDoses(transaction, { readsAll: true });

/** Refreshes now, each minute, on return and when medicines change. Returns what stops it. */
export function keepDosesCurrent() {
	let reportsFailure = true;
	let isStopped = false;
	const refresh = () =>
		refreshDoses().then(
			() => (reportsFailure = true),
			(error) => {
				if (reportsFailure && !isStopped) showFailure(error);
				reportsFailure = false;
			},
		);
	const stops = [
		useClock.subscribe(refresh),
		onCommit((collections) => collections.includes('medicines') && refresh()),
		() => (isStopped = true),
	];
	refresh();
	return () => stops.forEach((stop) => stop());
}

/**
 * Replaces each dose by `change(stored, now)`, unless that is falsy. Screens and notifications may
 * hold old copies, so the stored ones are read again. Resolves with them as they were before.
 */
function changeDoses(doses, change) {
	const onlyIds = doses.map((dose) => dose.medicineId);
	return transact(async (transaction) => {
		const days = doses.map((dose) => dose.day).sort();
		// Catching up comes first: an earlier day's answered dose says that all before it exist.
		if (days[0] < dayOf(transaction.now)) await updateDoses(transaction, { onlyIds });
		const range = { from: days[0], to: days[days.length - 1] };
		const stored = indexById(days.length ? await transaction.read('doseEvents', range) : []);
		const changes = doses
			.map(({ id }) => stored.get(id))
			.map((before) => ({ before, after: before && change(before, transaction.now) }))
			.filter(({ after }) => after);
		writeDoses(transaction, { saved: changes.map(({ after }) => after) });
		await updateDoses(transaction, { onlyIds });
		return changes.map(({ before }) => before);
	});
}

/**
 * Answers doses as `taken`, `skipped` or `missed`, and leaves any that has an answer.
 * With `onTime`, they were taken when planned and not just now.
 */
export const answerDoses = (doses, status, { onTime = false } = {}) =>
	changeDoses(doses, (dose, now) => {
		const when =
			onTime && status === 'taken'
				? { at: dose.scheduledAt, local: plannedLocally(dose) }
				: { at: now };
		return !isAnswered(dose) && withAnswer(dose, { status, ...when });
	});

/** Puts doses back as one of the other actions found them. */
export function restoreDoses(earlier) {
	const byId = indexById(earlier);
	return changeDoses(earlier, ({ id }) => byId.get(id));
}

/** Sets a dose's `{ status, at, local, skipReason, site }`, whatever its answer was. */
export const correctDose = (dose, answer) =>
	changeDoses([dose], (stored, now) => withAnswer(stored, { at: now, ...answer }));

export const setDoseSite = (dose, site) => changeDoses([dose], (stored) => ({ ...stored, site }));

/** Gives an unanswered dose another day and time. It keeps its place in the plan. */
export const moveDose = (dose, { day, slot }) =>
	changeDoses(
		[dose],
		(stored) =>
			!isAnswered(stored) && {
				...stored,
				day,
				slot,
				scheduledAt: instantAt(day, slot),
				status: 'pending',
				offered: undefined,
				movedFrom: placeOf(stored),
			},
	);

/** Records an as-needed dose, taken now unless `answer` has an `at`. Resolves with it. */
export const logAsNeededDose = (medicine, answer) =>
	transact(({ put, now }) => {
		const taken = { status: 'taken', at: now, ...answer };
		const dose = nearestStep(medicine, dayOf(taken.at)).dose || undefined;
		return put('doseEvents', withAnswer({ medicineId: medicine.id, dose }, taken));
	});
