import { useEffect } from 'react';

import { Loading } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSummaryWriter } from '@/hooks/useSummaryWriter';
import { useWording } from '@/hooks/useWording';
import { checkModel, useModelDownload } from '@/store/modelDownload';
import { GenerateCard } from './GenerateCard';
import { ModelCard } from './ModelCard';
import { SavedSummaries } from './SavedSummaries';

function NewSummary({ writer }) {
	const status = useModelDownload((download) => download.status);
	useEffect(() => {
		checkModel();
	}, []);
	if (status === 'unknown') return <Loading />;
	return status === 'ready' ? <GenerateCard writer={writer} /> : <ModelCard />;
}

export function SummaryScreen() {
	const { t } = useWording();
	const writer = useSummaryWriter();
	return (
		<Screen title={t('common.places.summary')}>
			<SavedSummaries
				draft={writer.draft}
				onDraftClosed={writer.reset}
				header={
					<>
						<Text tone="muted">{t('summary.intro')}</Text>
						<NewSummary writer={writer} />
					</>
				}
			/>
		</Screen>
	);
}
