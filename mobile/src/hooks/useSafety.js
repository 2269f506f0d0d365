import { router } from 'expo-router';

import { blockedList, blockRider, contactList, fileReport, unblockRider } from '../api/safety';
import { confirm } from '../components';
import { showToast } from '../services/toasts';
import { usePagedList } from './useScreenQuery';
import { useAction } from './useAction';

const BLOCKED = {
  sent: 'You can undo this in Settings.',
  queued: 'Hidden on this phone now, and everywhere once you have signal.',
};

/** Blocks and reports for a SafetyButton. `onBlocked` is for leaving a screen about that rider. */
export function useSafety({ onBlocked } = {}) {
  const { mutate } = useAction((rider) => blockRider(rider.id), {
    onSuccess(outcome, { displayName }) {
      const title = `${displayName} is blocked`;
      showToast({ title, message: BLOCKED[outcome], tone: 'good', icon: 'shield-check-outline' });
      onBlocked?.();
    },
  });

  async function block(rider) {
    const sure = await confirm({
      title: `Block ${rider.displayName}?`,
      message: 'You will disappear for each other, in every list and chat. They are not told.',
      confirmLabel: 'Block',
      icon: 'cancel',
      danger: true,
    });
    if (sure) mutate(rider);
  }

  function report(rider, target) {
    const about = rider && { targetId: rider.id, riderId: rider.id, name: rider.displayName };
    router.push({ pathname: '/report', params: { targetType: 'user', ...about, ...target } });
  }

  return { block, report };
}

/** Files a report, and blocks the rider named by `blockId`, if any. Gives `sent` or `queued`. */
export function useReport(options) {
  return useAction(async ({ blockId, ...report }) => {
    const outcomes = await Promise.all([fileReport(report), blockId && blockRider(blockId)]);
    return outcomes.includes('queued') ? 'queued' : 'sent';
  }, options);
}

export const useBlockedRiders = () => usePagedList(blockedList);
export const usePastContacts = () => usePagedList(contactList);

/** The empty key matches every query: the rider may now be back in any list. */
export const useUnblock = (options) => useAction(unblockRider, { invalidates: [[]], ...options });
