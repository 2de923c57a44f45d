import { COLLECTIONS } from '@/constants/collections';
import { COMMON_SHELF } from '../shelves';

const LINES_SHOWN = 6;

/** What damaged pages held, one kind of record and month to a line. */
export function damageText(damage, { t, format }) {
	const lines = damage.map(({ collection, shelf }) => {
		const name = t(
			`backup.collections.${COLLECTIONS[collection].deviceOnly ? 'device' : collection}`,
		);
		return shelf === COMMON_SHELF ? name : `${name}, ${format.month(shelf)}`;
	});
	const distinct = [...new Set(lines)];
	const hiddenCount = distinct.length - LINES_SHOWN;
	const more = hiddenCount > 0 ? [t('backup.storage.more', { count: hiddenCount })] : [];
	return [...distinct.slice(0, LINES_SHOWN), ...more].join('\n');
}
