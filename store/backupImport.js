import { t } from 'i18next';

import { adoptRecords } from '@/lib/backup/adopt';
import { medicineClashes } from '@/lib/backup/clashes';
import { BACKED_UP, BackupError, SIZE_LIMIT_MB } from '@/lib/backup/format';
import { countLostByReplacing } from '@/lib/backup/losses';
import { mergeRecords } from '@/lib/backup/merge';
import { readBackup } from '@/lib/backup/read';
import { dayOf } from '@/lib/days';
import { refreshDosesIn } from './doses';
import { readEverything, rewriteEverything } from './everything';
import { applyLanguage } from './language';
import { showMessage } from './messages';
import { getProfile, patchSingle } from './profile';

async function readText(file) {
	if (file.size > SIZE_LIMIT_MB * 1e6) throw new BackupError('tooLarge');
	return file.readText().catch(() => Promise.reject(new BackupError('unreadable')));
}

/** Checks a picked file and says what importing it would do. Rejects with a BackupError. */
export async function previewBackup(file, onProgress) {
	const backup = await readBackup(await readText(file), onProgress);
	const records = adoptRecords(backup.records, Date.now());
	const stored = await readEverything();
	return {
		exportedAt: backup.exportedAt,
		records,
		lostCount: countLostByReplacing(stored, records),
		clashes: medicineClashes(stored.medicines, records.medicines, Date.now()),
	};
}

/** A file with no profile leaves the device's, and no file turns the lock on or off. */
function profileAfter([stored], [imported = stored]) {
	return imported ? [{ ...imported, appLock: stored?.appLock ?? false }] : [];
}

async function importAs(combine, { isAllInFile, onProgress }) {
	async function write(stored, transaction) {
		const combined = combine(stored, transaction.now);
		const records = { ...combined, profile: profileAfter(stored.profile, combined.profile) };
		BACKED_UP.forEach((collection) => transaction.replace(collection, records[collection]));
		await refreshDosesIn(transaction);
		if (isAllInFile)
			await patchSingle(transaction, 'device', { backupPutOffDay: dayOf(transaction.now) });
	}
	await rewriteEverything(write, { onProgress });
	if (getProfile()) await applyLanguage(getProfile().locale);
	showMessage(t('backup.imported'));
}

export const replaceWithBackup = ({ records }, onProgress) =>
	importAs(() => records, { isAllInFile: true, onProgress });

/** `choices` says, for the key of each of the preview's clashes, which side stays active. */
export const mergeBackup = ({ records, lostCount }, choices, onProgress) =>
	importAs((stored, now) => mergeRecords(stored, records, { choices, now, t }), {
		isAllInFile: lostCount === 0,
		onProgress,
	});
