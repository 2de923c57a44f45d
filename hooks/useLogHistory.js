import { useEffect, useMemo, useState } from 'react';

import { sortedBy } from '@/lib/lists';
import { latestLogs } from '@/lib/symptoms/days';
import { useHistory } from './useRecords';

const PAGE = 30;

/** Stored logs, reaching back through older months for as long as `needsMore(logs)`. */
function useLogsUntil(needsMore) {
	const { records, isComplete, loadOlder } = useHistory('symptomLogs');
	const isSearching = records === null || (!isComplete && needsMore(records));
	useEffect(() => {
		if (isSearching) loadOlder();
	}, [isSearching, loadOlder]);
	return { records, isSearching };
}

/** The logs of one symptom type, or of all, newest first. `showMore` adds a page of older ones. */
export function useLogHistory(symptomTypeId) {
	const [count, setCount] = useState(PAGE);
	const isWanted = (log) => !symptomTypeId || log.symptomTypeId === symptomTypeId;
	const { records, isSearching } = useLogsUntil((logs) => logs.filter(isWanted).length < count);
	const logs = sortedBy((records ?? []).filter(isWanted), ({ startedAt }) => startedAt, {
		descending: true,
	}).slice(0, count);
	return {
		logs: logs.length === 0 && isSearching ? null : logs,
		showMore: () => logs.length === count && setCount(count + PAGE),
	};
}

/** `latest` is type id → its last log. `isSearching` holds until each of `typeIds` is settled. */
export function useLatestLogs(typeIds) {
	const { records, isSearching } = useLogsUntil((logs) => {
		const found = latestLogs(logs);
		return typeIds.some((id) => !found.has(id));
	});
	return { latest: useMemo(() => latestLogs(records ?? []), [records]), isSearching };
}
