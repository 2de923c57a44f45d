import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipWrap } from '@/components/ui/choice';
import { Field } from '@/components/ui/field';
import { useNameChoices } from '@/hooks/useSymptomNames';
import { useWording } from '@/hooks/useWording';
import { toggled } from '@/lib/lists';
import { choiceKey, isSuggestion } from '@/lib/symptoms/names';
import { addName } from '@/store/symptomNames';
import { NameEditor } from './NameEditor';
import { NameEntry } from './NameEntry';

const SHOWN_AT_FIRST = 6;

/**
 * Chooses among the `collection` of symptom types or triggers, which can be added to and edited in
 * place. `value` is a list of ids, or with `single` one id.
 */
export function NamesField({ collection, single, value, onChange, ...field }) {
	const { t } = useWording();
	const chosenIds = single ? [value] : value;
	const [firstChosenIds] = useState(chosenIds);
	const keptIds = [...firstChosenIds, ...chosenIds];
	const choices = useNameChoices(collection, { keptIds });
	const [showsAll, setShowsAll] = useState(false);
	const [panel, setPanel] = useState(null);
	const shown = choices.filter(
		({ id }, index) => showsAll || index < SHOWN_AT_FIRST || keptIds.includes(id),
	);

	async function addAndChoose(name) {
		const { id } = await addName(collection, name);
		if (!chosenIds.includes(id)) await onChange(single ? id : [...value, id]);
	}

	// Resolving turns on Tap's guard, so that a double tap does not choose and then unchoose.
	async function choose(choice) {
		if (isSuggestion(choice)) await addAndChoose(choice.name);
		else await onChange(single ? choice.id : toggled(value, choice.id));
	}

	if (panel === 'edit') {
		return (
			<Field {...field}>
				<NameEditor collection={collection} />
				<Button variant="secondary" label={t('common.done')} onPress={() => setPanel(null)} />
			</Field>
		);
	}
	return (
		<Field {...field}>
			<ChipWrap role={single ? 'radiogroup' : 'group'} aria-label={field.label}>
				{shown.map((choice) => (
					<Chip
						key={choiceKey(choice)}
						role={single ? 'radio' : 'checkbox'}
						label={choice.name}
						selected={chosenIds.includes(choice.id)}
						onPress={() => choose(choice)}
					/>
				))}
				{!showsAll && (
					<Button
						variant="plain"
						label={t('symptoms.names.more')}
						subject={field.label}
						onPress={() => setShowsAll(true)}
					/>
				)}
			</ChipWrap>
			{showsAll && !panel && (
				<View className="flex-row flex-wrap justify-between">
					<Button
						variant="plain"
						icon="plus"
						label={t(`symptoms.names.${collection}.add`)}
						onPress={() => setPanel('add')}
					/>
					<Button
						variant="plain"
						label={t('common.edit')}
						aria-label={t(`symptoms.names.${collection}.edit`)}
						onPress={() => setPanel('edit')}
					/>
				</View>
			)}
			{panel === 'add' && (
				<NameEntry
					label={t(`symptoms.names.${collection}.newName`)}
					submitLabel={t('common.add')}
					onSubmit={addAndChoose}
					onClose={() => setPanel(null)}
				/>
			)}
		</Field>
	);
}
