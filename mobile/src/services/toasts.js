import { SECOND } from '@ski-buddy/rules';
import Toast from 'react-native-toast-message';

let current = null;

/** Shows what is left of the current toast, in the host that is now on top. */
export function resumeToast() {
  const visibilityTime = current?.until - Date.now();
  if (visibilityTime > 0) Toast.show({ type: 'card', visibilityTime, props: current.card });
}

export function showToast({ duration = 4 * SECOND, ...card }) {
  current = { card, until: Date.now() + duration };
  resumeToast();
}

export function hideToast() {
  current = null;
  Toast.hide();
}
