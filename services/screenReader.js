import { AccessibilityInfo } from 'react-native';

let isMuted = false;

/** A locked app says nothing. */
export function muteAnnouncements(mutes) {
	isMuted = mutes;
}

/** Speaks a result that is not otherwise in the screen reader's focus. */
export function announce(text) {
	if (!isMuted) AccessibilityInfo.announceForAccessibility(text);
}

/** For text that appears in a live region, which only browsers read out reliably. */
export const announceLiveText = announce;
