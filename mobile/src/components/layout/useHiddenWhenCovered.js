import { Platform } from 'react-native';

import { useIsFocused } from '../../services/navigation';

const HIDDEN = { visibility: 'hidden' };

/** In a browser, covered screens stay in the page. This style keeps the keyboard out of them. */
export const useHiddenWhenCovered = () =>
  !useIsFocused() && Platform.OS === 'web' ? HIDDEN : null;
