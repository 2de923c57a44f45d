// Symptom logs and "No symptoms" marks. An action that can be undone resolves with `{ undo }`.
import { dayAndTime, dayOf } from '@/lib/days';
import { isSuggestion } from '@/lib/symptoms/names';
import { confirmedLog, endedLog, isConfirmedOn } from '@/lib/symptoms/timing';
import { removeRecord, saveRecord, transact } from './data';
import { addNameIn } from './symptomNames';

const onDay = (day) => ({ from: day, to: day });

/** Saves a new log, or one that replaces `before`. */
export async function saveLog(log, before) {
	const { id } = await saveRecord('symptomLogs', log);
	return {
		undo: () => (before ? saveRecord('symptomLogs', before) : removeRecord('symptomLogs', id)),
	};
}

export async function deleteLog(log) {
	await removeRecord('symptomLogs', log.id);
	return { undo: () => saveRecord('symptomLogs', log) };
}

/** Logs a symptom type, or a starter, as starting now. If the log `id` exists, it is corrected. */
export async function logSeverity({ id, choice, severity }) {
	await transact(async (transaction) => {
		const { read, put, now } = transaction;
		const day = dayOf(now);
		const existing = (await read('symptomLogs', onDay(day))).find((log) => log.id === id);
		const type = isSuggestion(choice)
			? await addNameIn(transaction, 'symptomTypes', choice.name)
			: choice;
		const fresh = {
			id,
			symptomTypeId: type.id,
			startedAt: now.toISOString(),
			...dayAndTime(now),
			triggerIds: [],
		};
		put('symptomLogs', { ...(existing ?? fresh), severity });
	});
	return { undo: () => removeRecord('symptomLogs', id) };
}

export const confirmOngoing = (log) => saveLog(confirmedLog(log, dayOf(Date.now())), log);

export const endOngoing = (log) => saveLog(endedLog(log, Date.now()), log);

/** Marks today as free of symptoms, which also ends whatever was still going before today. */
export const markClearToday = () =>
	transact(async ({ read, put, now }) => {
		const day = dayOf(now);
		const logs = await read('symptomLogs', onDay(day));
		const ended = logs.filter((log) => log.ongoing && !isConfirmedOn(log, day));
		ended.forEach((log) => put('symptomLogs', endedLog(log, now)));
		// One id for each day, so that two phones' marks merge into one.
		const { id } = put('clearDays', { id: `clear-${day}`, day, triggerIds: [] });
		const undo = () =>
			transact((reversal) => {
				reversal.remove('clearDays', id);
				ended.forEach((log) => reversal.put('symptomLogs', log));
			});
		return { undo };
	});

export async function unmarkClearDay(mark) {
	await removeRecord('clearDays', mark.id);
	return { undo: () => saveRecord('clearDays', mark) };
}

export const setClearDayTriggers = (mark, triggerIds) =>
	saveRecord('clearDays', { ...mark, triggerIds });
