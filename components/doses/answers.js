// Dose actions as a person meets them: with a bump, a message and Undo.
import { confirmByTouch } from '@/services/haptics';
import { answerDoses, restoreDoses } from '@/store/doses';
import { showMessage } from '@/store/messages';

/** Reports a change to doses, given those doses as they were before it. */
export const showUndoable = (text, before) =>
	showMessage(text, { undo: () => restoreDoses(before) });

/** Answers doses and reports it with `text`. `options` are those of `answerDoses`. */
export async function answerAndReport(doses, status, text, options) {
	const before = await answerDoses(doses, status, options);
	if (!before.length) return;
	confirmByTouch();
	showUndoable(text, before);
}

/** Whether an instant is still to come by the real clock, which is what a form is checked by. */
export const isFuture = (instant) => instant > Date.now();
