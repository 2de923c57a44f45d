import { AccessibilityInfo } from 'react-native';

/** Speaks a result that is not otherwise in the screen reader's focus. */
export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);

/** For text that appears in a live region, which only browsers read out reliably. */
export const announceLiveText = announce;
