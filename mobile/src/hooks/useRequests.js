import { isPast } from 'date-fns/isPast';

import { requestOutbox, sendRequest } from '../api/requestOutbox';
import {
  allowanceQuery,
  declineOutbox,
  declineRequest,
  requestBox,
  undoDecline,
} from '../api/requests';
import { reportFailure } from '../api/reportFailure';
import { showToast } from '../components';
import { usePerks } from './useMe';
import { usePagedList, useScreenQuery } from './useScreenQuery';
import { useWrite } from './useWrite';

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
  const { data, error, isFetching } = useScreenQuery(allowanceQuery);
  if (requestsPerDay === Infinity || typeof data?.leftToday !== 'number') return null;

  const { leftToday, resetsAt } = data;
  // A stored count may be yesterday's.
  if ((error || isFetching) && isPast(resetsAt)) return null;
  const left = Math.max(0, leftToday - queued);
  return { left, of: requestsPerDay, resetsAt, isSettled: !isFetching };
}

export const useSendRequest = (options) => useWrite(sendRequest, options);
