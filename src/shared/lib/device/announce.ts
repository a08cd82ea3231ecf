import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something, without moving its focus. */
export const announce = (message: string) => AccessibilityInfo.announceForAccessibility(message);

/** For text that appears with the alert role, which a phone doesn't read out by itself. */
export const announceAlert = (message: string) => announce(message);
