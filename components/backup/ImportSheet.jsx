import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useProgress } from '@/hooks/useProgress';
import { DOUBLE_TAP_MS } from '@/constants/touch';
import { useWording } from '@/hooks/useWording';
import { exportBackup } from '@/store/backupExport';
import { mergeBackup, replaceWithBackup } from '@/store/backupImport';
import { BackupContents } from './BackupContents';
import { ClashField } from './ClashField';
import { Progress } from './Progress';

/** Replace comes back where the question about the file was, so a double tap must be over first. */
async function exportThenPause(onProgress) {
	await exportBackup(onProgress);
	await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
}

/** What a checked backup holds, and the choice between merging it and replacing with it. */
export function ImportSheet({ preview, onClose }) {
	const { t } = useWording();
	const { progress, track } = useProgress();
	const [choices, setChoices] = useState(new Map());
	const [showsErrors, showErrors] = useState(false);
	const { clashes, lostCount } = preview;

	const run = (task) => track(t('backup.importing'), task).then(onClose);

	function merge() {
		showErrors(true);
		if (!clashes.every(({ key }) => choices.has(key))) return;
		return run((onProgress) => mergeBackup(preview, choices, onProgress));
	}

	if (progress) {
		return (
			<Sheet title={t('backup.import')} onClose={() => {}}>
				<Progress {...progress} />
			</Sheet>
		);
	}
	const merging = (
		<Card key="merge">
			<Text>{t('backup.mergeText')}</Text>
			{clashes.map((clash) => (
				<ClashField
					key={clash.key}
					clash={clash}
					value={choices.get(clash.key)}
					onChange={(side) => setChoices(new Map(choices).set(clash.key, side))}
					showsError={showsErrors}
				/>
			))}
			<Button
				variant={lostCount ? 'primary' : 'secondary'}
				label={t('backup.merge')}
				onPress={merge}
			/>
		</Card>
	);
	const replacing = (
		<Card key="replace">
			<Text>{t('backup.replaceText')}</Text>
			<Text variant="strong" tone={lostCount ? 'destructive' : 'foreground'}>
				{lostCount ? t('backup.lost', { count: lostCount }) : t('backup.nothingLost')}
			</Text>
			{lostCount > 0 && (
				<Button
					variant="secondary"
					icon="upload"
					label={t('backup.exportFirst')}
					onPress={() => track(t('backup.exporting'), exportThenPause)}
				/>
			)}
			<Button
				variant={lostCount ? 'destructive' : 'primary'}
				className={lostCount > 0 && 'mt-3'}
				label={t('backup.replace')}
				onPress={() => run((onProgress) => replaceWithBackup(preview, onProgress))}
			/>
		</Card>
	);
	return (
		<Sheet title={t('backup.import')} onClose={onClose}>
			<BackupContents {...preview} />
			{/* On a new phone, only replacing brings the settings along. */}
			{lostCount ? [merging, replacing] : [replacing, merging]}
		</Sheet>
	);
}
