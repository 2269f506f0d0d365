import { useEffect } from 'react';

import { reportFailure } from '../../api/reportFailure';
import { requestOutbox, sendRequest } from '../../api/requestOutbox';
import {
  allowanceQuery,
  declineOutbox,
  declineRequest,
  refreshRequests,
  requestBox,
  undoDecline,
} from '../../api/requests';
import { useMinute } from '../../context/time';
import { useAction } from '../../hooks/useAction';
import { usePerks } from '../../hooks/useMe';
import { usePagedList, useScreenQuery } from '../../hooks/useScreenQuery';
import { showToast } from '../../services/toasts';

const countLive = (items) => items.filter(({ state }) => state !== 'refused').length;

export const useRequestBox = (box) => usePagedList(requestBox(box));

export const { retry: retryRequest } = requestOutbox;

/** The outbox items of requests that have not reached the server, or that it refused. */
export const useUnsentRequests = () => requestOutbox.useItems();

export function useDeclines() {
  return {
    undoableIds: declineOutbox.useLanes(),
    decline: (request) => declineRequest(request).catch(reportFailure),
    undo({ id }) {
      if (!undoDecline(id))
        showToast({ message: 'Too late to undo, but you can ask them yourself.' });
    },
  };
}

/** What is `left` of today's requests, less those still queued. Null if unlimited or unknown. */
export function useAllowance() {
  const { requestsPerDay } = usePerks();
  const queued = requestOutbox.useItems(undefined, countLive);
  const { data, isFetching, refetch } = useScreenQuery(allowanceQuery);
  const isYesterdays = useMinute() >= Date.parse(data?.resetsAt);

  useEffect(() => {
    if (isYesterdays) refetch({ cancelRefetch: false });
  }, [isYesterdays, refetch]);

  if (requestsPerDay === Infinity || typeof data?.leftToday !== 'number' || isYesterdays)
    return null;
  const { leftToday, resetsAt } = data;
  const left = Math.max(0, leftToday - queued);
  return { left, of: requestsPerDay, resetsAt, isSettled: !isFetching };
}

export const useSendRequest = (options) =>
  useAction(sendRequest, {
    ...options,
    onError(failure) {
      refreshRequests();
      reportFailure(failure);
    },
  });
