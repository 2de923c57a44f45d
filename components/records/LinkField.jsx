import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceField } from '@/components/ui/choice';
import { Bound } from '@/components/ui/form';
import { TextField } from '@/components/ui/text-field';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { byName, NEW_LINK } from '@/lib/records';

/**
 * Links the form's field `name` to a named record of `collection`, to none, or to a new one whose
 * name is typed into the field `newName`. `resolveLink` turns the two into an id when saving.
 */
export function LinkField({ name, collection, strings, label }) {
	const { t } = useWording();
	const records = useRecords(collection) ?? [];
	const isNew = useWatch({ name }) === NEW_LINK;
	const options = [
		{ value: null, label: t(`${strings}.none`) },
		...byName(records).map((record) => ({ value: record.id, label: record.name })),
		{ value: NEW_LINK, label: t(`${strings}.new`), icon: 'plus' },
	];
	return (
		<View className="gap-3">
			<Bound name={name} input={ChoiceField} label={label} options={options} />
			{isNew && (
				<Bound name="newName" input={TextField} autoFocus label={t(`${strings}.newName`)} />
			)}
		</View>
	);
}
