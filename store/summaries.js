import { t } from 'i18next';

import { summaryPage } from '@/lib/summary/page';
import { shareableText } from '@/lib/summary/text';
import { shareTextFile } from '@/services/files';
import { sharePdf } from '@/services/pdf';
import { removeRecord, saveRecord } from './data';
import { getWording } from './language';
import { showMessage } from './messages';

export async function saveSummary(summary) {
	await saveRecord('healthSummaries', summary);
	showMessage(t('summary.saved'));
}

export async function deleteSummary(summary) {
	await removeRecord('healthSummaries', summary.id);
	showMessage(t('summary.deleted'), { undo: () => saveRecord('healthSummaries', summary) });
}

const fileName = ({ rangeEnd }, extension) => `${t('summary.fileName')}-${rangeEnd}.${extension}`;

export const shareSummaryAsText = (summary) =>
	shareTextFile({
		name: fileName(summary, 'txt'),
		text: shareableText(summary, getWording()),
		mimeType: 'text/plain',
	});

export const shareSummaryAsPdf = (summary) =>
	sharePdf({ name: fileName(summary, 'pdf'), html: summaryPage(summary, getWording()) });
