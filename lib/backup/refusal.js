import { readProblem } from '@/schemas/problem';
import { SIZE_LIMIT_MB } from './format';

const LABEL_CHARACTERS = 40;

/** What a person, or their editor's search, would know the record by. */
function labelOf(record) {
	const label = [record?.name, record?.id].find((value) => value && typeof value === 'string');
	return label?.slice(0, LABEL_CHARACTERS);
}

function placeText({ collection, position, record, field }, t) {
	const label = labelOf(record);
	const isInList = position && collection !== 'profile';
	return [
		collection && t(`backup.collections.${collection}`),
		isInList && t(`backup.refused.${label ? 'namedRecord' : 'record'}`, { position, label }),
		field && t('backup.refused.field', { field }),
	]
		.filter(Boolean)
		.join(', ');
}

/** A BackupError in words: the cause, and the record and field where there is one. */
export function refusalText({ reason, details }, t) {
	if (reason !== 'invalid') return t(`backup.refused.${reason}`, { limit: SIZE_LIMIT_MB });
	return t('backup.refused.invalid', {
		place: placeText(details, t),
		problem: t(...readProblem(details.problem)),
	});
}
