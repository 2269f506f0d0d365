import { useRef } from 'react';

import { useNavigation, usePreventRemove } from '../../services/navigation';
import { confirm } from '../overlays/confirm';
import { useBrowserExits } from './useBrowserExits';

const askToDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });

/** Asks before a screen with unsaved changes is left. Call the result once they are saved. */
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const released = useRef(false);

  async function mayLeave() {
    if (!released.current) released.current = await askToDiscard();
    return released.current;
  }

  usePreventRemove(unsaved, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  useBrowserExits(unsaved, mayLeave);

  return function allowLeaving() {
    released.current = true;
  };
}
