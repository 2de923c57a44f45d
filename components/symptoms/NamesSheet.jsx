import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Heading } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { showMessage } from '@/store/messages';
import { addName } from '@/store/symptomNames';
import { NameEditor } from './NameEditor';
import { NameEntry } from './NameEntry';

function NameSection({ collection, title }) {
	const { t } = useWording();
	const [isAdding, setAdding] = useState(false);

	async function add(typed) {
		const { name } = await addName(collection, typed);
		showMessage(t('symptoms.names.listed', { name }));
	}

	return (
		<View className="gap-2">
			<Heading level={3}>{title}</Heading>
			<NameEditor collection={collection} />
			{isAdding ? (
				<NameEntry
					label={t(`symptoms.names.${collection}.newName`)}
					submitLabel={t('common.add')}
					onSubmit={add}
					onClose={() => setAdding(false)}
				/>
			) : (
				<Button
					variant="outline"
					icon="plus"
					label={t(`symptoms.names.${collection}.add`)}
					onPress={() => setAdding(true)}
				/>
			)}
		</View>
	);
}

export default function NamesSheet({ onClose }) {
	const { t } = useWording();
	return (
		<Sheet title={t('symptoms.names.title')} onClose={onClose}>
			<NameSection collection="symptomTypes" title={t('common.places.symptoms')} />
			<NameSection collection="triggers" title={t('symptoms.overlays.triggers')} />
		</Sheet>
	);
}
