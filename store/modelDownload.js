// The download outlives its screen, so the rest of the app can be used meanwhile.
import { t } from 'i18next';
import { create } from 'zustand';

import { keepingAwake } from '@/services/keepAwake';
import { announce } from '@/services/screenReader';
import { summarizer } from '@/services/summarizer';

/** `status` is `unknown`, `absent`, `downloading` or `ready`; `failure` says why it is absent. */
export const useModelDownload = create(() => ({ status: 'unknown', percent: 0, failure: null }));

let download;

const isDownloading = () => useModelDownload.getState().status === 'downloading';

/** Looks for the file each time, because the system may have purged it. */
export async function checkModel() {
	if (isDownloading()) return;
	const isReady = await summarizer.isModelReady().catch(() => false);
	if (!isDownloading()) useModelDownload.setState({ status: isReady ? 'ready' : 'absent' });
}

export async function downloadModel() {
	if (isDownloading()) return;
	const { signal } = (download = new AbortController());
	useModelDownload.setState({ status: 'downloading', percent: 0, failure: null });
	try {
		const showShare = (share) => useModelDownload.setState({ percent: Math.floor(100 * share) });
		await keepingAwake(summarizer.downloadModel(showShare, signal));
		useModelDownload.setState({ status: 'ready' });
		announce(t('summary.model.ready'));
	} catch (error) {
		const failure = signal.aborted ? null : (error.reason ?? 'interrupted');
		useModelDownload.setState({ status: 'absent', failure });
	}
}

export const cancelDownload = () => download.abort();
