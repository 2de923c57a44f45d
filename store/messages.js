// The one message on screen. It has no timer: it stays until dismissed, replaced or left behind.
import { t } from 'i18next';
import { Dimensions, Keyboard } from 'react-native';
import { create } from 'zustand';

import { announceLiveText } from '@/services/screenReader';
import { StorageError } from '@/services/storage/layout';

export const useMessage = create(() => ({ message: null }));

const BAR_REACH = 220;
let wasTouchedInCorner = false;

/** Remembers whether the finger is where Undo would appear. The message is then mirrored. */
export function noteTouch({ nativeEvent }) {
	const { pageX, pageY } = nativeEvent.changedTouches?.[0] ?? nativeEvent;
	const { width, height } = Dimensions.get('window');
	wasTouchedInCorner = pageX > width / 2 && pageY > height - BAR_REACH;
}

/** `undo` is an optional async function; `isError` gives the message the alert role. */
export function showMessage(text, { undo, isError = false } = {}) {
	// On iOS the keyboard lies over the message.
	if (isError) Keyboard.dismiss();
	useMessage.setState({
		message: { text, undo, isError, isMirrored: wasTouchedInCorner, shownAt: Date.now() },
	});
	announceLiveText(text);
}

export const dismissMessage = () => useMessage.setState({ message: null });

export function showFailure(error) {
	const isStorage = error instanceof StorageError;
	if (!isStorage) console.error(error);
	showMessage(t(isStorage ? 'errors.notSaved' : 'errors.unexpected'), { isError: true });
}
