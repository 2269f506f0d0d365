import { useIsFocused } from '@react-navigation/native';
import { Platform } from 'react-native';

const HIDDEN = { visibility: 'hidden' };

/** In a browser, covered screens stay in the page. This style keeps the keyboard out of them. */
export const useHiddenWhenCovered = () =>
  !useIsFocused() && Platform.OS === 'web' ? HIDDEN : null;
