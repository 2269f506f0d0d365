import { Platform } from 'react-native';

import { useReducedMotion } from '../../services/motion';

// In a browser the stack otherwise collapses the screen below, and its list loses its place.
const PRESENTATION = Platform.select({ web: 'transparentModal', default: 'card' });

/** Screens draw their own headers, and slide in only where motion is welcome. */
export function useStackOptions() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return { headerShown: false, presentation: PRESENTATION, animation };
}
