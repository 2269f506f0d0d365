import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own headers, and slide in only where motion is welcome. */
export function useStackOptions() {
  return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' };
}
