import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { latestFirst } from '@/lib/journal/drafts';
import { excerpt } from '@/lib/journal/excerpt';

/** Every unsaved draft, or those of `day`, so that none is out of reach. */
export function DraftRows({ day, onEdit }) {
	const { t } = useTranslation();
	const format = useFormat();
	const drafts = (useRecords('drafts') ?? []).filter(({ values }) => !day || values.day === day);
	return latestFirst(drafts).map((draft) => (
		<Row
			key={draft.id}
			icon="edit-3"
			title={draft.entryDay ? t('journal.list.unsavedChanges') : t('journal.list.unsavedDraft')}
			details={[format.day(draft.values.day), excerpt(draft.values.text)]}
			className="border border-dashed border-outline"
			onPress={() => onEdit({ draft })}
		/>
	));
}
