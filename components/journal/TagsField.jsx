import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { MultiChoiceField } from '@/components/ui/choice';
import { Bound } from '@/components/ui/form';
import { TextField } from '@/components/ui/text-field';
import { useWording } from '@/hooks/useWording';
import { uniqueTags, withTypedTags } from '@/lib/journal/tags';

const RECENT_TAGS = 12;

/** The form's `tags` and `typedTag`: recent tags as buttons, and a field for another. */
export function TagsField({ knownTags }) {
	const { t } = useWording();
	const { value: tags, onChange: setTags } = useController({ name: 'tags' }).field;
	const { value: typed, onChange: setTyped } = useController({ name: 'typedTag' }).field;
	// Buttons are only ever added, so none moves when it is tapped.
	const [offered, setOffered] = useState(() =>
		uniqueTags([...tags, ...knownTags.slice(0, RECENT_TAGS)]),
	);

	function addTyped() {
		const withTyped = withTypedTags(tags, typed, [...offered, ...knownTags]);
		setOffered(uniqueTags([...offered, ...withTyped]));
		setTags(withTyped);
		setTyped('');
	}

	return (
		<View className="gap-2">
			{offered.length > 0 && (
				<Bound
					name="tags"
					input={MultiChoiceField}
					label={t('journal.tags.title')}
					options={offered.map((tag) => ({ value: tag, label: tag }))}
				/>
			)}
			<View className="flex-row flex-wrap items-end justify-end gap-2">
				<View className="grow basis-40">
					<Bound
						name="typedTag"
						input={TextField}
						label={t('journal.tags.new')}
						autoCapitalize="none"
						returnKeyType="done"
						onSubmitEditing={addTyped}
					/>
				</View>
				<Button
					variant="secondary"
					label={t('common.add')}
					aria-label={t('journal.tags.add')}
					onPress={addTyped}
				/>
			</View>
		</View>
	);
}
