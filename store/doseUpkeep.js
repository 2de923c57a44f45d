// Generates, retimes and settles doses inside a transaction, reading only as far back as it must.
import { dayOf, monthOf, shiftDay } from '@/lib/days';
import { groupInto } from '@/lib/lists';
import { withGap } from '@/lib/medicines/catchUp';
import { isScheduled } from '@/lib/medicines/doseStatus';
import { reachesFarEnough, reconcile } from '@/lib/medicines/reconcile';
import { hasDosesAhead } from '@/lib/medicines/steps';
import { deviceZone } from '@/services/timeZone';
import { patchSingle } from './profile';

const FIRST_REACH_DAYS = 7;

const byMedicine = (doses) => groupInto(doses.filter(isScheduled), (dose) => dose.medicineId);

// An edit changes the key, which opens the plan again.
const planKey = ({ id, updatedAt }) => `${id} ${updatedAt}`;

/** medicine id → its latest scheduled doses, enough of them to reconcile each of `medicines`. */
async function readLatestDoses({ read, now }, medicines) {
	for (let reach = FIRST_REACH_DAYS; ; reach *= 2) {
		const from = shiftDay(dayOf(now), -reach);
		const doses = byMedicine(await read('doseEvents', { from }));
		const isEnough = (medicine) =>
			reachesFarEnough(medicine, doses.get(medicine.id) ?? [], from, +now);
		if (medicines.every(isEnough)) return doses;
	}
}

export const readLatestDosesOf = async (transaction, medicine) =>
	(await readLatestDoses(transaction, [medicine])).get(medicine.id) ?? [];

/** Writes `{ saved, removed }` doses and returns those saved. A damaged month gets no new dose. */
export function writeDoses({ put, remove, damagedShelves }, { saved = [], removed = [] }) {
	const damaged = damagedShelves('doseEvents');
	removed.forEach((dose) => remove('doseEvents', dose.id));
	return saved
		.filter((dose) => dose.id || !damaged.includes(monthOf(dose.day)))
		.map((dose) => put('doseEvents', dose));
}

function zoneChange(device, now) {
	const zone = deviceZone();
	if (zone === device.zone) return {};
	return { zone, zoneChangedAt: device.zone && now.toISOString() };
}

/**
 * Brings every medicine's doses up to the transaction's time, and writes nothing if they are.
 * The device remembers the plans that are over and settled, so that their months stay unread.
 * `readsAll` trusts nothing about the stored doses, as is needed after an import. `onlyIds` limits
 * it to some medicines.
 */
export async function updateDoses(transaction, { readsAll = false, onlyIds } = {}) {
	const { read, now, damagedShelves } = transaction;
	const medicines = await read('medicines');
	if (!medicines.length || damagedShelves('medicines').length) return;

	const today = dayOf(now);
	const [device = {}] = await read('device');
	const closedBefore = device.closedPlans ?? [];
	const isClosed = (medicine) =>
		!readsAll && !hasDosesAhead(medicine, today) && closedBefore.includes(planKey(medicine));
	const isWanted = ({ id }) => !onlyIds || onlyIds.includes(id);
	const wanted = medicines.filter(isWanted);
	const open = wanted.filter((medicine) => !isClosed(medicine));
	const latest = readsAll
		? byMedicine(await read('doseEvents'))
		: await readLatestDoses(transaction, open);

	const missed = [];
	const closedPlans = medicines.filter((other) => !isWanted(other) && isClosed(other)).map(planKey);
	for (const medicine of wanted) {
		const doses = latest.get(medicine.id) ?? [];
		const changes = reconcile(medicine, doses, +now, { isClosed: isClosed(medicine) });
		const saved = writeDoses(transaction, changes);
		missed.push(saved.filter((dose) => dose.status === 'missed'));

		const changed = new Set([...saved, ...changes.removed].map((dose) => dose.id));
		const remaining = [...doses.filter((dose) => !changed.has(dose.id)), ...saved];
		if (!hasDosesAhead(medicine, today) && remaining.every((dose) => dose.status !== 'pending'))
			closedPlans.push(planKey(medicine));
	}

	const notes = onlyIds ? {} : zoneChange(device, now);
	if (missed.flat().length) notes.doseGaps = withGap(device.doseGaps, missed.flat(), today);
	if (`${closedPlans.sort()}` !== `${closedBefore}`) notes.closedPlans = closedPlans;
	if (Object.keys(notes).length) await patchSingle(transaction, 'device', notes);
}
