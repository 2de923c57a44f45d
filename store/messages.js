// The one message on screen. It has no timer: it stays until dismissed, replaced or left behind.
import { t } from 'i18next';
import { create } from 'zustand';

import { announceLiveText } from '@/services/screenReader';
import { StorageError } from '@/services/storage/layout';

export const useMessage = create(() => ({ message: null }));

/** `undo` is an optional async function; `isError` gives the message the alert role. */
export function showMessage(text, { undo, isError = false } = {}) {
	useMessage.setState({ message: { text, undo, isError, shownAt: Date.now() } });
	announceLiveText(text);
}

export const dismissMessage = () => useMessage.setState({ message: null });

export function showFailure(error) {
	const isStorage = error instanceof StorageError;
	if (!isStorage) console.error(error);
	showMessage(t(isStorage ? 'errors.notSaved' : 'errors.unexpected'), { isError: true });
}
