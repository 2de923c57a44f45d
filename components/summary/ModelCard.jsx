import { Button } from '@/components/ui/button';
import { TitledCard } from '@/components/ui/card';
import { ErrorText } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { useModelSizes } from '@/hooks/useModelSizes';
import { useWording } from '@/hooks/useWording';
import { cancelDownload, downloadModel, useModelDownload } from '@/store/modelDownload';
import { Progress } from './Progress';

export function ModelCard() {
	const { t } = useWording();
	const { status, percent, failure } = useModelDownload();
	const sizes = useModelSizes();
	if (!sizes) return null;

	return (
		<TitledCard icon="download" title={t('summary.model.absent')}>
			<Text>{t('summary.model.why')}</Text>
			<Text variant="small" tone="muted">
				{t('summary.model.needs', sizes)}
			</Text>
			{status === 'downloading' ? (
				<Progress
					label={t('summary.model.downloading')}
					share={percent / 100}
					hint={t('summary.model.progress', { ...sizes, percent })}
					onCancel={cancelDownload}
				/>
			) : (
				<Button
					large
					ignoresEcho
					label={failure ? t('common.retry') : t('summary.model.download', sizes)}
					onPress={() => void downloadModel()}
				/>
			)}
			{failure && <ErrorText>{t(`summary.model.failures.${failure}`, sizes)}</ErrorText>}
		</TitledCard>
	);
}
