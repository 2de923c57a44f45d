// The links between plain records: making one, and what a delete does to them.
import { namedAs, NEW_LINK } from '@/lib/records';
import { transact } from './data';

/** The records that hold its id in `field` lose that link or, with `goesToo`, are deleted with it. */
const LINKS = {
	doctors: { from: 'appointments', field: 'doctorId' },
	appointments: { from: 'questions', field: 'appointmentId' },
	episodeTypes: { from: 'episodes', field: 'episodeTypeId' },
	habits: { from: 'habitLogs', field: 'habitId', goesToo: true },
};

async function readLinked(read, collection, id) {
	const link = LINKS[collection];
	return link ? (await read(link.from)).filter((record) => record[link.field] === id) : [];
}

export const countLinked = (collection, id) =>
	transact(async ({ read }) => (await readLinked(read, collection, id)).length);

export const deleteWithLinks = (collection, id) =>
	transact(async ({ read, put, remove }) => {
		for (const linked of await readLinked(read, collection, id)) {
			const { from, field, goesToo } = LINKS[collection];
			if (goesToo) remove(from, linked.id);
			else put(from, { ...linked, [field]: undefined });
		}
		remove(collection, id);
	});

/** The id that a LinkField stands for. A new name becomes a record of `fields`, unless one has it. */
export async function resolveLink({ read, put }, collection, chosen, fields) {
	if (chosen !== NEW_LINK) return chosen;
	if (!fields.name) return undefined;
	return (namedAs(await read(collection), fields.name) ?? put(collection, fields)).id;
}
