import { router } from 'expo-router';

import { reportFailure } from '../api/reportFailure';
import { recallRequestTo, requestOutbox } from '../api/requestOutbox';
import { acceptRequest, refreshRequests, undoDecline, withdrawRequest } from '../api/requests';
import { confirm } from '../components';
import { useMinute } from '../context/time';
import { showToast } from '../services/toasts';
import { useAction } from './useAction';

const ridersOfLive = (items) =>
  items.filter(({ state }) => state !== 'refused').map(({ payload }) => payload.toId);

const openChat = (chatId) => router.push(`/chats/${chatId}`);

const onSettled = () => void refreshRequests();

/** Everything that moves me on with a rider. Call it once for a screen, and give it to each NextStep. */
export function useNextSteps() {
  const now = useMinute();
  const mustWait = ({ askAgainAt }) => now < Date.parse(askAgainAt);
  const queuedIds = requestOutbox.useItems(undefined, ridersOfLive);
  const acceptance = useAction(acceptRequest, { onSuccess: openChat, onSettled });
  const withdrawal = useAction(withdrawRequest, {
    onSuccess: () => showToast({ message: 'Request withdrawn', tone: 'good' }),
    onSettled,
  });

  function ask(rider, { resortId, date, slot = rider.slot } = {}) {
    const params = Object.entries({ id: rider.id, resortId, date, slot });
    router.push({
      pathname: '/riders/[id]/request',
      params: Object.fromEntries(params.filter(([, value]) => value)),
    });
  }

  function accept(request) {
    undoDecline(request.id);
    acceptance.mutate(request);
  }

  async function withdraw(request) {
    const sure = await confirm({
      title: `Withdraw your request to ${request.rider.displayName}?`,
      message: 'It leaves their inbox. It still counts as a request that you sent.',
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep waiting',
      icon: 'undo-variant',
    });
    if (sure) withdrawal.mutate(request);
  }

  return {
    queuedIds,
    busyIds: [acceptance, withdrawal].flatMap(({ isPending, variables }) =>
      isPending ? variables.rider.id : [],
    ),
    mustWait,
    mayAsk: (rider) =>
      rider.standing.state === 'none' &&
      !rider.standing.closed &&
      !mustWait(rider) &&
      !queuedIds.includes(rider.id),
    ask,
    accept,
    withdraw,
    unqueue: (riderId) => recallRequestTo(riderId).catch(reportFailure),
    openChat,
  };
}
