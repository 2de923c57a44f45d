import { Row } from '@/components/ui/row';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { latestFirst } from '@/lib/journal/drafts';
import { excerpt } from '@/lib/journal/excerpt';

/** Every unsaved draft, or those of `day`, so that none is out of reach. */
export function DraftRows({ day, onEdit }) {
	const { t, format } = useWording();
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
