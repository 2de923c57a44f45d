import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { byUse } from '@/lib/symptoms/names';
import { announce } from '@/services/screenReader';
import { rename, setArchived } from '@/store/symptomNames';
import { NameEntry } from './NameEntry';

function NameRow({ collection, record: { id, name, archived } }) {
	const { t } = useWording();
	const [isRenaming, setRenaming] = useState(false);

	async function renameTo(newName) {
		const isRenamed = await rename(collection, id, newName);
		if (isRenamed) announce(t('symptoms.names.renamed', { name: newName }));
		return isRenamed;
	}

	if (isRenaming) {
		return (
			<NameEntry
				label={t('symptoms.names.name')}
				initialName={name}
				submitLabel={t('symptoms.names.saveName')}
				onSubmit={renameTo}
				onClose={() => setRenaming(false)}
			/>
		);
	}
	return (
		<View className="flex-row flex-wrap items-center justify-end py-1 pl-4 pr-2">
			<View className="grow basis-[7rem] py-1">
				<Text tone={archived ? 'muted' : 'foreground'}>{name}</Text>
				{archived && (
					<Text variant="small" tone="muted">
						{t('symptoms.names.archived')}
					</Text>
				)}
			</View>
			<Button
				variant="plain"
				label={t('symptoms.names.rename')}
				subject={name}
				onPress={() => setRenaming(true)}
			/>
			<Button
				variant="plain"
				label={t(archived ? 'symptoms.names.restore' : 'symptoms.names.archive')}
				subject={name}
				onPress={() => setArchived(collection, id, !archived)}
			/>
		</View>
	);
}

/** Renames, archives and restores the user's symptom types or triggers. Each change is saved at once. */
export function NameEditor({ collection }) {
	const { t } = useWording();
	const records = byUse(collection, useRecords(collection), new Map(), t);
	return (
		<View className="gap-2">
			<RowGroup>
				{records.map((record) => (
					<NameRow key={record.id} collection={collection} record={record} />
				))}
			</RowGroup>
			<Text variant="small" tone="muted">
				{t(records.length ? 'symptoms.names.archiveHint' : 'symptoms.names.nothingYet')}
			</Text>
		</View>
	);
}
