// A name on a lock screen can disclose a diagnosis, so none appears unless `showsNames` is set.
import { SNOOZE_MINUTES } from '@/constants/reminders';
import { dayOf } from '../days';
import { capitalised } from '../format';
import { sortedBy } from '../lists';
import { subjectOf } from './subject';

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

function doseWording({ at, doses, asksToOpen }, { t, format, showsNames }) {
	const listed = sortedBy(doses, ({ name }) => name);
	const names = listed.map(({ name, dose }) => joined([name, dose], ' ')).join(', ');
	const plea = asksToOpen && t('reminders.text.keepComing');
	// Nobody should vouch for several medicines without seeing which they are.
	const canAnswer = showsNames || doses.length === 1;
	const hint = t(canAnswer ? 'reminders.text.doseBody' : 'reminders.text.dosesBody');
	return {
		title: t('reminders.text.doseTitle', { count: doses.length, time: format.timeAt(at) }),
		body: showsNames ? joined([names, plea], '\n') : plea || hint,
		buttons: canAnswer ? 'answer' : 'snooze',
		subject: subjectOf(doses),
	};
}

function appointmentWording({ at, doctor, place }, { t, format, showsNames }) {
	const when = t('reminders.text.appointmentWhen', {
		day: capitalised(format.longDay(dayOf(at))),
		time: format.timeAt(at),
	});
	return {
		title: t('reminders.text.appointmentTitle'),
		body: joined([when, showsNames && joined([doctor, place], ', ')], '\n'),
	};
}

const journalWording = (_, { t }) => ({
	title: t('reminders.text.journalTitle'),
	body: t('reminders.text.journalBody'),
});

const WORDINGS = { dose: doseWording, appointment: appointmentWording, journal: journalWording };

/** A planned reminder's `{ title, body, kind, buttons, subject }`, given `{ t, format, showsNames }`. */
export const wordReminder = (reminder, wording) => ({
	kind: reminder.kind,
	...WORDINGS[reminder.kind](reminder, wording),
});

/** What the system calls each kind of reminder in its settings, and the buttons' labels. */
export const reminderLabels = (t) => ({
	kinds: {
		dose: t('reminders.kinds.dose'),
		appointment: t('reminders.kinds.appointment'),
		journal: t('reminders.kinds.journal'),
	},
	buttons: {
		taken: t('doses.status.taken'),
		skipped: t('doses.status.skipped'),
		snooze: t('reminders.snooze', { minutes: SNOOZE_MINUTES }),
	},
});
