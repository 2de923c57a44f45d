import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { useProgress } from '@/hooks/useProgress';
import { useWording } from '@/hooks/useWording';
import { BackupError } from '@/lib/backup/format';
import { refusalText } from '@/lib/backup/refusal';
import { pickFile } from '@/services/files';
import { exportBackup } from '@/store/backupExport';
import { previewBackup } from '@/store/backupImport';
import { dismissMessage } from '@/store/messages';
import { ImportSheet } from './ImportSheet';
import { Progress } from './Progress';

/** The export and import buttons, and all that follows from them. */
export default function BackupControls({ exportLabel, exportVariant = 'primary' }) {
	const { t } = useWording();
	const { progress, track } = useProgress();
	const [{ preview, refusal }, setPicked] = useState({});

	function refuse(error) {
		if (!(error instanceof BackupError)) throw error;
		setPicked({ refusal: error });
	}

	async function pick() {
		const file = await pickFile();
		if (!file) return false;
		setPicked({});
		dismissMessage();
		await track(t('backup.checking'), (onProgress) => previewBackup(file, onProgress)).then(
			(checked) => setPicked({ preview: checked }),
			refuse,
		);
		// The picker has already stood between this tap and the next.
		return false;
	}

	return (
		<>
			<Button
				variant={exportVariant}
				icon="upload"
				label={exportLabel ?? t('backup.export')}
				disabled={Boolean(progress)}
				onPress={() => track(t('backup.exporting'), exportBackup)}
			/>
			<Button
				variant="secondary"
				icon="download"
				label={t('backup.import')}
				disabled={Boolean(progress)}
				onPress={pick}
			/>
			{progress && <Progress {...progress} />}
			{refusal && (
				<ErrorText>{t('backup.refused.message', { cause: refusalText(refusal, t) })}</ErrorText>
			)}
			{preview && <ImportSheet preview={preview} onClose={() => setPicked({})} />}
		</>
	);
}
