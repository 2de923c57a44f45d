import { dayOf } from '@/lib/days';
import { groupInto, indexById, sortedBy } from '@/lib/lists';
import { seenGaps } from '@/lib/medicines/catchUp';
import {
	isAnswered,
	isScheduled,
	placeOf,
	plannedLocally,
	realDayOf,
	withAnswer,
	withStatusAt,
} from '@/lib/medicines/doseStatus';
import { movedTo, putBackUnlessAnswered, takenEarly } from '@/lib/medicines/movedDose';
import { recount } from '@/lib/medicines/recount';
import { nearestStep, stepBehind } from '@/lib/medicines/steps';
import { useClock } from './clock';
import { onCommit, transact } from './data';
import { updateDoses, writeDoses } from './doseUpkeep';
import { showFailure } from './messages';
import { getDevice, patchSingle } from './profile';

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

/** Notes that Today has been looked at, which starts the days for which it asks about a gap. */
export const noteGapsSeen = () =>
	transact((transaction) =>
		patchSingle(transaction, 'device', {
			doseGaps: seenGaps(getDevice().doseGaps, dayOf(transaction.now)),
		}),
	);

/** id → the stored copy of each dose, which a move may have taken to one of the coming days. */
async function readStored({ read, now }, days) {
	const own = days.length ? await read('doseEvents', { from: days[0], to: days.at(-1) }) : [];
	return indexById([...own, ...(await read('doseEvents', { from: dayOf(now) }))]);
}

/** Moves the doses that are counted from a changed one. Resolves with them as they were. */
async function recountAfter(transaction, { before, after }) {
	if (!isScheduled(after) || realDayOf(before) === realDayOf(after)) return [];
	const medicine = (await transaction.read('medicines')).find(({ id }) => id === after.medicineId);
	if (!medicine || !stepBehind(medicine, placeOf(after).day).fromLastDose) return [];
	const doses = (await transaction.read('doseEvents', { from: before.day })).filter(
		(dose) => dose.medicineId === medicine.id && isScheduled(dose),
	);
	const { following, ...changes } = recount(medicine, doses, { before, after }, +transaction.now);
	writeDoses(transaction, changes);
	return following;
}

/**
 * Replaces each dose by `change(stored, now)`, unless that is falsy. Screens and notifications may
 * hold old copies, so the stored ones are read again; one that is gone stays gone, unless
 * `bringsBack`. Resolves with them, and those counted from them, as they were before.
 */
function changeDoses(doses, change, { bringsBack = false } = {}) {
	const onlyIds = doses.map((dose) => dose.medicineId);
	return transact(async (transaction) => {
		const days = doses.map((dose) => dose.day).sort();
		// Catching up comes first: an earlier day's answered dose says that all before it exist.
		if (days[0] < dayOf(transaction.now)) await updateDoses(transaction, { onlyIds });
		const stored = await readStored(transaction, days);
		const changes = doses
			.map((dose) => stored.get(dose.id) ?? (bringsBack && dose))
			.map((before) => ({ before, after: before && change(before, transaction.now) }))
			.filter(({ after }) => after);
		writeDoses(transaction, { saved: changes.map(({ after }) => after) });
		const earlier = changes.map(({ before }) => before);
		const inOrder = sortedBy(changes, ({ after }) => after.day);
		for (const own of groupInto(inOrder, ({ after }) => after.medicineId).values())
			earlier.push(...(await recountAfter(transaction, own.at(-1))));
		await updateDoses(transaction, { onlyIds });
		return earlier;
	});
}

/**
 * Answers doses as `taken`, `skipped` or `missed`, and leaves any that has an answer.
 * Those in `onTime` were taken when planned and not just now.
 */
export function answerDoses(doses, status, { onTime = [] } = {}) {
	const onTimeById = indexById(onTime);
	return changeDoses(doses, (dose, now) => {
		const when =
			status === 'taken' && onTimeById.has(dose.id)
				? { at: dose.scheduledAt, local: plannedLocally(dose) }
				: { at: now };
		return !isAnswered(dose) && withAnswer(dose, { status, ...when });
	});
}

/** Puts doses back as one of the other actions found them. */
export function restoreDoses(earlier) {
	const byId = indexById(earlier);
	return changeDoses(earlier, ({ id }) => byId.get(id), { bringsBack: true });
}

/** Sets a dose's `{ status, at, local, skipReason, site }`, whatever its answer was. */
export const correctDose = (dose, answer) =>
	changeDoses([dose], (stored, now) =>
		// The upkeep reads only the latest doses, so it would leave an older one pending.
		withStatusAt(putBackUnlessAnswered(withAnswer(stored, { at: now, ...answer })), now),
	);

export const setDoseSite = (dose, site) => changeDoses([dose], (stored) => ({ ...stored, site }));

export const moveDose = (dose, place) =>
	changeDoses([dose], (stored) => !isAnswered(stored) && movedTo(stored, place));

export const takeEarly = (dose) =>
	changeDoses([dose], (stored, now) => !isAnswered(stored) && takenEarly(stored, now));

/** Records an as-needed dose, taken now unless `answer` has an `at`. Resolves with it. */
export const logAsNeededDose = (medicine, answer) =>
	transact(({ put, now }) => {
		const taken = { status: 'taken', at: now, ...answer };
		const dose = nearestStep(medicine, dayOf(taken.at)).dose || undefined;
		return put('doseEvents', withAnswer({ medicineId: medicine.id, dose }, taken));
	});
