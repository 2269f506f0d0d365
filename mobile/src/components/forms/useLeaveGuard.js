import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirm } from '../overlays/confirm';

/** Asks before a screen with unsaved changes is left. Call the result once they are saved. */
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      released.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        danger: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    released.current = true;
  };
}
