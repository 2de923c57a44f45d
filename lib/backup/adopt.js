import { dayOf } from '../days';
import { adoptImported } from '../medicines/importedDoses';
import { logDays } from '../symptoms/days';
import { byCollection } from './format';
import { unite } from './unite';

const dayFrom = (field) => (record) =>
	record.day ? record : { ...record, day: dayOf(record[field]) };

function spanDaysFrom(start, end) {
	return (span) => {
		const day = span.day ?? dayOf(span[start]);
		// The instant says whether it has ended. A last day without one could not be edited.
		if (!span[end]) return { ...span, day, lastDay: undefined };
		if (span.lastDay) return { ...span, day };
		return { ...span, day, lastDay: [day, dayOf(span[end])].sort()[1] };
	};
}

const WITH_DAYS = {
	journalEntries: dayFrom('createdAt'),
	symptomLogs: (log) => (log.day ? log : { ...log, ...logDays(log) }),
	appointments: dayFrom('at'),
	episodes: spanDaysFrom('startedAt', 'endedAt'),
	hospitalStays: spanDaysFrom('admittedAt', 'dischargedAt'),
	steadinessSessions: dayFrom('at'),
};

/** A file's records, completed with what the app stores beyond the spec. An export needs nothing. */
export function adoptRecords(records, now) {
	const dated = byCollection((collection) =>
		WITH_DAYS[collection] ? records[collection].map(WITH_DAYS[collection]) : records[collection],
	);
	return unite({ ...dated, ...adoptImported(dated, now) }, 'habits');
}
