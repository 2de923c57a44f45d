import { spanInstants } from '@/lib/spans';
import { transact } from './data';
import { resolveLink } from './records';

/** The form's fields over the stored span, whose instants go by the names `from` and `to`. */
function editedSpan(stored = {}, fields, [from, to], now) {
	const before = { day: stored.day, lastDay: stored.lastDay, start: stored[from], end: stored[to] };
	const { start, end } = spanInstants(fields, before, now);
	return { ...stored, ...fields, [from]: start, [to]: end };
}

export const saveEpisode = (stored, { newName, episodeTypeId, ...fields }) =>
	transact(async (transaction) =>
		transaction.put('episodes', {
			...editedSpan(stored, fields, ['startedAt', 'endedAt'], transaction.now),
			episodeTypeId: await resolveLink(transaction, 'episodeTypes', episodeTypeId, {
				name: newName,
			}),
		}),
	);

export const saveStay = (stored, fields) =>
	transact(({ put, now }) =>
		put('hospitalStays', editedSpan(stored, fields, ['admittedAt', 'dischargedAt'], now)),
	);
