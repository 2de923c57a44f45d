import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useDraftKeeper } from '@/hooks/useDraftKeeper';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWording } from '@/hooks/useWording';
import { draftOf } from '@/lib/journal/drafts';
import { entryFormSchema } from '@/schemas/journalEntry';
import { removeRecord } from '@/store/data';
import { deleteEntry, saveEntry } from '@/store/journal';
import { showMessage } from '@/store/messages';
import { confirm } from '@/store/overlays';
import { EntryFields } from './EntryFields';

/** Unlike other forms, it asks nothing on closing: it keeps a draft. Only Discard drops words. */
export function EntryEditor({ id, entry, values: startValues, isResumed, knownTags, onClose }) {
	const { t, format } = useWording();
	const form = useSchemaForm(entryFormSchema, startValues);
	const { keeper, hasDraft, isStored } = useDraftKeeper(form, { id, entry, isResumed });

	function leave(message, undo) {
		onClose();
		showMessage(message, { undo });
	}

	const confirmLoss = (title, message) =>
		confirm({
			title,
			message,
			confirmLabel: t('common.discard'),
			cancelLabel: t('common.keepEditing'),
			destructive: true,
		});

	const currentDraft = () => draftOf({ id, entry, values: form.getValues() });

	async function save() {
		let isSaved = false;
		await form.handleSubmit(async (values) => {
			const edit = { id, entry, draft: currentDraft(), values, knownTags };
			leave(t('journal.editor.saved'), await keeper.endWith(() => saveEntry(edit)));
			isSaved = true;
		})();
		return isSaved;
	}

	async function close() {
		const isKept = await keeper.flush();
		if (!hasDraft) return onClose();
		if (isKept) return leave(t('journal.editor.draftKept'));
		if (await confirmLoss(t('journal.editor.notKeptTitle'), t('journal.editor.notKeptClose')))
			onClose();
		return false;
	}

	async function discard() {
		const outcome = entry ? t('journal.editor.discardEdits') : t('journal.editor.discardNew');
		if (!(await confirmLoss(t('journal.editor.discardTitle'), outcome))) return false;
		await keeper.endWith(() => removeRecord('drafts', id));
		leave(t('journal.editor.discarded'));
	}

	async function remove() {
		const draft = currentDraft();
		leave(t('journal.editor.deleted'), await keeper.endWith(() => deleteEntry(entry, draft)));
	}

	return (
		<Sheet
			title={entry ? t('journal.editor.editTitle') : t('journal.newEntry')}
			onClose={close}
			onSave={save}
		>
			{isResumed && (
				<Notice
					icon="edit-3"
					text={t('journal.editor.resumed', { date: format.day(startValues.day) })}
				/>
			)}
			<FormProvider {...form}>
				<EntryFields knownTags={knownTags} isDraftStored={isStored} />
			</FormProvider>
			{hasDraft && (
				<Button variant="danger" icon="x" label={t('journal.editor.discard')} onPress={discard} />
			)}
			{entry && (
				<Button
					variant="danger"
					icon="trash-2"
					label={t('journal.editor.delete')}
					onPress={remove}
				/>
			)}
		</Sheet>
	);
}
