import { ChoiceField } from '@/components/ui/choice';
import { Bound, FormSheet } from '@/components/ui/form';
import { TextField } from '@/components/ui/text-field';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWording } from '@/hooks/useWording';
import { alphabetical, includesTag, retagged, tidyTag } from '@/lib/journal/tags';
import { sortedBy } from '@/lib/lists';
import { hasContent, tagFormSchema } from '@/schemas/journalEntry';
import { changeTag } from '@/store/journal';
import { showMessage } from '@/store/messages';
import { confirm } from '@/store/overlays';

const MERGE_CHOICES = 20;

// The name's own field shows its error.
const MergeField = ({ error, ...props }) => <ChoiceField {...props} />;

/** Renames `tag`, merges it into another of `tags` by giving it that name, or removes it. */
export function TagSheet({ tag, tags, entries, onClose }) {
	const { t } = useWording();
	const form = useSchemaForm(tagFormSchema, { name: tag.name });
	const others = tags.filter(({ id }) => id !== tag.id);
	const mostUsed = sortedBy(others, ({ count }) => -count).slice(0, MERGE_CHOICES);

	async function change(name, message) {
		showMessage(message, { undo: await changeTag(tag.name, name) });
	}

	async function save({ name }) {
		if (name === tag.name) return;
		const target = others.find((other) => includesTag([other.name], name));
		if (!target) return change(tidyTag(name), t('journal.tags.renamed'));
		const isConfirmed = await confirm({
			title: t('journal.tags.mergeTitle', { from: tag.name, to: target.name }),
			message: t('journal.tags.mergeMessage', { count: tag.count, to: target.name }),
			confirmLabel: t('journal.tags.merge'),
		});
		return isConfirmed && change(target.name, t('journal.tags.merged'));
	}

	async function remove() {
		const emptied = entries.filter(
			(entry) =>
				includesTag(entry.tags, tag.name) &&
				!hasContent({ ...entry, tags: retagged(entry.tags, tag.name, null) }),
		);
		const message = [
			t('journal.tags.removeMessage', { count: tag.count }),
			emptied.length > 0 && t('journal.tags.removeEmptied', { count: emptied.length }),
		];
		const isConfirmed = await confirm({
			title: t('journal.tags.removeTitle', { name: tag.name }),
			message: message.filter(Boolean).join(' '),
			confirmLabel: t('journal.tags.removeConfirm'),
			destructive: true,
		});
		return isConfirmed && change(null, t('journal.tags.removed'));
	}

	return (
		<FormSheet
			title={t('journal.tags.editTitle')}
			form={form}
			onSave={save}
			onDelete={remove}
			deleteLabel={t('journal.tags.remove')}
			onClose={onClose}
		>
			<Bound
				name="name"
				input={TextField}
				label={t('journal.tags.name')}
				hint={t('journal.tags.nameHint')}
				autoCapitalize="none"
			/>
			{others.length > 0 && (
				<Bound
					name="name"
					input={MergeField}
					label={t('journal.tags.mergeInto')}
					options={alphabetical(mostUsed).map(({ name }) => ({ value: name, label: name }))}
				/>
			)}
		</FormSheet>
	);
}
