import { COLLECTIONS } from '@/constants/collections';
import { monthOf, shiftDay } from '../days';

const DAYS_BETWEEN_PROMPTS = 30;

const RECORD_COLLECTIONS = Object.entries(COLLECTIONS).filter(
	([collection, { deviceOnly }]) => !deviceOnly && collection !== 'profile',
);

/** It loads nothing: a month that is still on disk is known to be old by its name. */
function hasRecordBy(shelves, lastDay) {
	return RECORD_COLLECTIONS.some(([collection, { dayField = 'updatedAt' }]) =>
		Object.entries(shelves[collection]).some(([shelf, records]) =>
			records
				? records.some((record) => record[dayField]?.slice(0, 10) <= lastDay)
				: shelf < monthOf(lastDay),
		),
	);
}

/** True when there are records a month old, and a month has passed with no export and no "Later". */
export function isBackupDue(shelves, { lastExportDay = '', backupPutOffDay = '' }, today) {
	const monthAgo = shiftDay(today, -DAYS_BETWEEN_PROMPTS);
	return lastExportDay <= monthAgo && backupPutOffDay <= monthAgo && hasRecordBy(shelves, monthAgo);
}
