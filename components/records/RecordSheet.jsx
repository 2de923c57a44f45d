import { FormSheet } from '@/components/ui/form';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWording } from '@/hooks/useWording';
import { saveRecord } from '@/store/data';
import { showMessage } from '@/store/messages';
import { confirm } from '@/store/overlays';
import { countLinked, deleteWithLinks } from '@/store/records';

/**
 * Creates, edits and deletes one record. Its children are the form's fields.
 *
 * @param strings The key above `new`, `edit`, `saved`, `delete`, `deleteTitle`, `deleted` and, where
 *   other records can point at this one, `linked`, which says what becomes of `count` of them.
 * @param values What the fields start with.
 * @param onSave Stores the checked fields. By default they are laid over the record, so that what
 *   the form does not show is kept.
 */
export function RecordSheet({ collection, strings, record, schema, values, onSave, ...sheet }) {
	const { t } = useWording();
	const form = useSchemaForm(schema, values);

	async function save(fields) {
		await (onSave ? onSave(fields) : saveRecord(collection, { ...record, ...fields }));
		showMessage(t(`${strings}.saved`));
	}

	async function deleteIfConfirmed() {
		const count = await countLinked(collection, record.id);
		const consequence = count > 0 ? `${t(`${strings}.linked`, { count })} ` : '';
		const isConfirmed = await confirm({
			title: t(`${strings}.deleteTitle`),
			message: consequence + t('care.cannotBeUndone'),
			confirmLabel: t('common.delete'),
			destructive: true,
		});
		if (!isConfirmed) return false;
		await deleteWithLinks(collection, record.id);
		showMessage(t(`${strings}.deleted`));
	}

	return (
		<FormSheet
			{...sheet}
			title={t(`${strings}.${record ? 'edit' : 'new'}`)}
			form={form}
			onSave={save}
			onDelete={record && deleteIfConfirmed}
			deleteLabel={t(`${strings}.delete`)}
		/>
	);
}
