// Makes the device's reminders match the records. No feature has to ask for it.
import { create } from 'zustand';

import { FAILURE_NOTICE_ID } from '@/constants/reminders';
import { dayOf } from '@/lib/days';
import { createQueue } from '@/lib/queue';
import { planReminders } from '@/lib/reminders/plan';
import { firstRemindedDay } from '@/lib/reminders/wanted';
import { reminderLabels, wordReminder } from '@/lib/reminders/wording';
import { onForeground, onLeavingForeground } from '@/services/appState';
import * as reminders from '@/services/reminders';
import { onCommit, transact, useData } from './data';
import { getWording, useLanguage } from './language';
import { getDevice, getProfile } from './profile';
import { followPermission, readPermission, usePermission } from './reminderPermission';
import { followTappedReminders } from './reminderTaps';

// Long enough for a tap to paint first, and for a burst of changes to be armed once.
const ARM_AFTER_MS = 250;
const SOURCES = ['medicines', 'doseEvents', 'appointments', 'doctors', 'journalEntries', 'profile'];

export const useReminders = create(() => ({
	/** The time up to which every dose has its reminder. */
	reach: null,
	hasFailed: false,
}));

// id → what it was armed with. It starts empty, so a launch arms everything again: after a
// force stop, Android still lists reminders whose alarms are gone.
const armedAs = new Map();
let labelledIn = null;
const inTurn = createQueue();

async function readSources({ read, now }) {
	const snoozes = getDevice().reminderSnoozes;
	return {
		snoozes,
		medicines: await read('medicines'),
		doses: await read('doseEvents', { from: firstRemindedDay(snoozes, +now) }),
		appointments: await read('appointments'),
		doctors: await read('doctors'),
		journalTime: getProfile()?.journalReminderTime,
		journalEntries: await read('journalEntries', { from: dayOf(now) }),
	};
}

export async function labelReminders() {
	const { language } = useLanguage.getState();
	if (labelledIn === language) return;
	await reminders.setLabels(reminderLabels(getWording().t));
	labelledIn = language;
}

async function armOne(reminder, { isExact, held, wording }) {
	const { id, fireAt } = reminder;
	const { title, body, ...options } = wordReminder(reminder, wording);
	const content = JSON.stringify([title, body, options, isExact]);
	if (held.has(id) && armedAs.get(id) === content) return;
	if (await reminders.schedule(id, fireAt, title, body, options)) armedAs.set(id, content);
}

async function matchDevice() {
	const { status, isExact } = await readPermission();
	if (useData.getState().status !== 'ready') return;
	const { upcoming, dueIds, reach } = planReminders(await transact(readSources), Date.now());
	const kept = new Set([...upcoming.map(({ id }) => id), ...dueIds, FAILURE_NOTICE_ID]);
	const held = new Set(await reminders.heldIds());

	for (const id of armedAs.keys()) if (!kept.has(id)) armedAs.delete(id);
	// Cancelling comes first, to make room. Neither step lets one failure hold up the others.
	const outcomes = await Promise.allSettled(
		[...held].filter((id) => !kept.has(id)).map((id) => reminders.cancel(id)),
	);
	if (status === 'granted' || status === 'muted') {
		await labelReminders();
		const wording = { ...getWording(), showsNames: getProfile()?.namesInReminders };
		const arming = upcoming.map((reminder) => armOne(reminder, { isExact, held, wording }));
		outcomes.push(...(await Promise.allSettled(arming)));
	}
	useReminders.setState({ reach, hasFailed: outcomes.some(({ reason }) => reason) });
}

/** Brings the device up to date now. It never rejects: a failure shows on Today. */
export const armReminders = () =>
	inTurn(matchDevice).catch(() => useReminders.setState({ hasFailed: true }));

export const cancelAllReminders = () => inTurn(() => reminders.cancelAll());

/** Keeps reminders current, and follows tapped ones. Returns the function that stops it. */
export function keepRemindersArmed() {
	let timer = null;
	function armNow() {
		clearTimeout(timer);
		timer = null;
		armReminders();
	}
	const armSoon = () => (timer ??= setTimeout(armNow, ARM_AFTER_MS));
	// Timers stop in the background, so what is waiting cannot wait any longer.
	const armIfWaiting = () => timer && armNow();

	armedAs.clear();
	labelledIn = null;
	armSoon();
	const stops = [
		onCommit((changed) => changed.some((name) => SOURCES.includes(name)) && armSoon()),
		useLanguage.subscribe(armSoon),
		usePermission.subscribe(({ status }, before) => status !== before.status && armSoon()),
		followPermission(),
		onForeground(armSoon),
		onLeavingForeground(armIfWaiting),
		followTappedReminders(),
	];
	return () => {
		clearTimeout(timer);
		stops.forEach((stop) => stop());
	};
}
