import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say this. In a browser only a live role, such as alert, does. */
export const announce = (words) => AccessibilityInfo.announceForAccessibility(words);
