import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ScreenList } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Heading, Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { periodText, summaryBlocks } from '@/lib/summary/text';
import { confirm } from '@/store/overlays';
import {
	deleteSummary,
	saveSummary,
	shareSummaryAsPdf,
	shareSummaryAsText,
} from '@/store/summaries';

function Block({ heading, lines }) {
	if (!heading) return <Text>{lines.map(({ text }) => text).join('\n')}</Text>;
	return (
		<Card>
			<Heading level={3} variant="strong">
				{heading}
			</Heading>
			{lines.map(({ text, isFact }, index) => (
				<Text key={index} tone={isFact ? 'foreground' : 'muted'}>
					{text}
				</Text>
			))}
		</Card>
	);
}

/** Shows a saved summary, or a draft (which has no id) with Save. */
export function SummarySheet({ summary, onClose }) {
	const { t, format } = useWording();
	const isDraft = !summary.id;

	function closeDraft() {
		confirm({
			title: t('summary.discardTitle'),
			message: t('summary.discardMessage'),
			confirmLabel: t('common.discard'),
			destructive: true,
		}).then((isConfirmed) => isConfirmed && onClose());
	}

	return (
		<Sheet
			scrolls={false}
			title={t('common.places.summary')}
			onClose={isDraft ? closeDraft : onClose}
			onSave={isDraft ? () => saveSummary(summary).then(onClose) : undefined}
		>
			<ScreenList
				data={summaryBlocks(summary, t)}
				keyExtractor={(_, index) => String(index)}
				renderItem={({ item }) => <Block {...item} />}
				header={
					<>
						<Heading className="pt-3">{periodText(summary, { t, format })}</Heading>
						<View className="flex-row flex-wrap gap-2">
							<Button
								variant="outline"
								className="grow"
								label={t('summary.sharePdf')}
								onPress={() => shareSummaryAsPdf(summary)}
							/>
							<Button
								variant="outline"
								className="grow"
								label={t('summary.shareText')}
								onPress={() => shareSummaryAsText(summary)}
							/>
						</View>
					</>
				}
				footer={
					isDraft ? null : (
						<Button
							variant="danger"
							icon="trash-2"
							ignoresEcho
							label={t('common.delete')}
							onPress={() => deleteSummary(summary).then(onClose)}
						/>
					)
				}
			/>
		</Sheet>
	);
}
