import { router } from 'expo-router';

import { EmptyState } from '../../components';
import {
  ClosedRequest,
  OutgoingRequest,
  UnsentRequest,
} from '../../components/requests/RequestRows';
import { retryRequest, useRequestBox, useUnsentRequests } from './useRequests';

/** One list of what is still on this phone, then what is pending, then what was not accepted. */
export function useOutgoingList(cardProps, steps) {
  const unsent = useUnsentRequests();
  const pending = useRequestBox('outgoing');
  const closed = useRequestBox('closed');
  const allPendingShown = pending.data?.pages.at(-1).nextCursor === null;

  // The two boxes refresh apart, so a request can be in both for a moment.
  const stillPending = pending.items.filter(({ id }) => !closed.items.some((row) => row.id === id));
  const items = [...unsent, ...stillPending, ...(allPendingShown ? closed.items : [])];
  const query = {
    ...(allPendingShown && closed.data ? closed : pending),
    refetch: () => Promise.all([pending.refetch(), closed.refetch()]),
  };

  function renderItem(row) {
    if (row.payload) {
      return (
        <UnsentRequest
          {...cardProps(row.payload)}
          item={row}
          onRetry={() => retryRequest(row.id)}
          onDiscard={() => steps.unqueue(row.payload.toId)}
        />
      );
    }
    if (row.state !== 'pending') return <ClosedRequest {...cardProps(row)} />;
    return (
      <OutgoingRequest
        {...cardProps(row)}
        busy={steps.busyIds.includes(row.rider.id)}
        onWithdraw={() => steps.withdraw(row)}
      />
    );
  }

  const empty = (
    <EmptyState
      icon="send-outline"
      title="No requests out"
      message="See who is free at your resort, and ask them to ride."
      action={{ label: 'Find riders', onPress: () => router.navigate('/') }}
    />
  );
  return { query, items, renderItem, empty };
}
