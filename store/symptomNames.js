// Symptom types and triggers. `collection` is `symptomTypes` or `triggers`.
import { t } from 'i18next';

import { findByName, nameIn, unusedStarters } from '@/lib/symptoms/names';
import { transact } from './data';

/** The record of that name: the one that exists, brought back if archived, or else a new one. */
export async function addNameIn({ read, put }, collection, name) {
	const records = await read(collection);
	const existing = findByName(collection, records, name, t);
	if (existing)
		return existing.archived ? put(collection, { ...existing, archived: false }) : existing;
	const suggestion = findByName(collection, unusedStarters(collection, records, t), name, t);
	return put(collection, {
		name: suggestion?.name ?? name,
		starter: suggestion?.starter,
		archived: false,
	});
}

export const addName = (collection, name) =>
	transact((transaction) => addNameIn(transaction, collection, name));

/** Resolves with false, and changes nothing, when another record has that name. */
export const rename = (collection, id, name) =>
	transact(async ({ read, put }) => {
		const records = await read(collection);
		const record = records.find((one) => one.id === id);
		const others = records.filter((one) => one !== record);
		if (findByName(collection, others, name, t)) return false;
		if (name !== nameIn(collection, record, t))
			put(collection, { ...record, name, starter: undefined });
		return true;
	});

export const setArchived = (collection, id, archived) =>
	transact(async ({ read, put }) => {
		const record = (await read(collection)).find((one) => one.id === id);
		put(collection, { ...record, archived });
	});
