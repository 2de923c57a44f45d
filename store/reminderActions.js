// What happens when a reminder is delivered, tapped or answered. There may be no screen.
import { t } from 'i18next';

import { FAILURE_NOTICE_ID, SNOOZE_MINUTES } from '@/constants/reminders';
import { MINUTE_MS } from '@/lib/days';
import { standingOf, subjectDays, subjectDoses } from '@/lib/reminders/subject';
import { currentSnoozes } from '@/lib/reminders/wanted';
import { deviceLanguage } from '@/services/region';
import { schedule } from '@/services/reminders';
import { openData, readRecords, transact, useData } from './data';
import { answerDoses, refreshDoses } from './doses';
import { applyLanguage, useLanguage } from './language';
import { getDevice, getProfile, patchSingle } from './profile';
import { armReminders, labelReminders } from './reminders';
import { openReminder } from './reminderTaps';

const NOTICE_AFTER_MS = 2000;

async function wake() {
	await openData();
	if (!useLanguage.getState().language)
		await applyLanguage(getProfile()?.locale ?? deviceLanguage());
}

const snooze = (doses) =>
	transact((transaction) => {
		const now = transaction.now.getTime();
		const reminderSnoozes = currentSnoozes(getDevice().reminderSnoozes, now);
		for (const { scheduledAt } of doses)
			reminderSnoozes[scheduledAt] = now + SNOOZE_MINUTES * MINUTE_MS;
		return patchSingle(transaction, 'device', { reminderSnoozes });
	});

// On a full disk there are no new doses, but those that exist still need their reminders.
const tryRefresh = () => refreshDoses().catch(() => {});

async function pressButton(button, subject) {
	// After travel, this is what moves the doses to the new zone's clock.
	await tryRefresh();
	const doses = await readRecords('doseEvents', subjectDays(subject));
	const covered = subjectDoses(subject, doses);
	const known = {
		medicines: await readRecords('medicines'),
		doses,
		snoozes: getDevice().reminderSnoozes,
	};
	const { isOutdated, onTime } = standingOf(covered, known, Date.now());
	if (isOutdated) throw new Error('The reminder is out of date');
	await (button === 'snooze' ? snooze(covered) : answerDoses(covered, button, { onTime }));
}

// The system removes a reminder at the tap, so silence would look like success.
async function reportFailure() {
	await labelReminders();
	await schedule(
		FAILURE_NOTICE_ID,
		Date.now() + NOTICE_AFTER_MS,
		t('reminders.text.failureTitle'),
		t('reminders.text.failureBody'),
	);
}

/** Every time that the app is woken, its reminders reach further. */
async function extendReminders() {
	await tryRefresh();
	await armReminders();
}

// Records that could not be read would lose their reminders, with nobody there to see it.
const extendUnlessDamaged = () => useData.getState().damage.length === 0 && extendReminders();

/** Resolves once everything is saved and armed, after which the system may stop the app. */
export async function followReminder({ action, kind, subject }) {
	if (action === 'open') return openReminder(kind);
	await wake();
	if (action === 'delivered') return extendUnlessDamaged();
	await pressButton(action, subject).then(extendReminders, () =>
		reportFailure().then(extendUnlessDamaged),
	);
}
