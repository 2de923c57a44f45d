import { useState } from 'react';

import { AddButton, IconButton } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { lazyComponent, Preload } from '@/components/ui/lazy';
import { Screen, ScreenList } from '@/components/ui/screen';
import { useLogHistory } from '@/hooks/useLogHistory';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { LazyLogSheet } from './LazyLogSheet';
import { LazySymptomScreen } from './LazySymptomScreen';
import { LogRow } from './LogRow';
import { TypeList } from './TypeList';

const NamesSheet = lazyComponent(() => import('./NamesSheet'));

export default function SymptomsScreen() {
	const { t } = useWording();
	const types = useRecords('symptomTypes');
	const { logs, showMore } = useLogHistory();
	const [sheet, setSheet] = useState(null);
	const [isEditingNames, setEditingNames] = useState(false);
	return (
		<Screen
			title={t('common.places.symptoms')}
			actions={
				<IconButton
					icon="edit-2"
					label={t('symptoms.names.editAll')}
					onPress={() => setEditingNames(true)}
				/>
			}
		>
			<ScreenList
				data={logs}
				initialNumToRender={5}
				onEndReached={showMore}
				header={
					<>
						{types.length > 0 && <TypeList types={types} />}
						{logs?.length > 0 && <SectionTitle>{t('symptoms.list.recent')}</SectionTitle>}
					</>
				}
				renderItem={({ item }) => <LogRow log={item} onOpen={(log) => setSheet({ log })} />}
				empty={
					<EmptyState
						icon="activity"
						title={t('symptoms.list.emptyTitle')}
						text={t('symptoms.list.emptyText')}
					/>
				}
			/>
			<AddButton label={t('symptoms.form.new')} onPress={() => setSheet({})} />
			<Preload component={LazySymptomScreen} />
			{sheet && <LazyLogSheet {...sheet} onClose={() => setSheet(null)} />}
			{isEditingNames && <NamesSheet onClose={() => setEditingNames(false)} />}
		</Screen>
	);
}
