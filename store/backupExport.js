import { t } from 'i18next';

import { writeBackup } from '@/lib/backup/write';
import { dayOf } from '@/lib/days';
import { shareTextFile, SHARING_CAN_BE_CANCELLED } from '@/services/files';
import { useData } from './data';
import { readEverything } from './everything';
import { showMessage } from './messages';
import { confirm } from './overlays';
import { updateDevice } from './profile';

const askIfSaved = () =>
	confirm({
		title: t('backup.savedTitle'),
		message: t('backup.savedMessage'),
		confirmLabel: t('backup.savedYes'),
		cancelLabel: t('backup.savedNo'),
	});

function showOutcome(unreadableCount) {
	const { status, damage } = useData.getState();
	if (unreadableCount) {
		showMessage(t('backup.exportedExcept', { count: unreadableCount }), { isError: true });
	} else {
		showMessage(
			t(status === 'ready' && !damage.length ? 'backup.exported' : 'backup.exportedPart'),
		);
	}
}

/** Hands the user a file of every record that can be read. */
export async function exportBackup(onProgress) {
	const now = new Date();
	const backup = await writeBackup(await readEverything(), { now, t, onProgress });
	if (backup.isEmpty) return showMessage(t('backup.nothingReadable'), { isError: true });

	const name = `care-tracker-${dayOf(now)}.json`;
	await shareTextFile({ name, text: backup.text, mimeType: 'application/json' });
	if (SHARING_CAN_BE_CANCELLED && !(await askIfSaved())) return;
	showOutcome(backup.unreadableCount);
	// A full or damaged store cannot note the date, which must not make the export look failed.
	await updateDevice({ lastExportDay: dayOf(now) }).catch(() => {});
}
