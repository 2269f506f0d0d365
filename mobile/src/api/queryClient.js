import { DAY, SECOND } from '@ski-buddy/rules';
import { QueryCache, QueryClient } from '@tanstack/react-query';

import { spread } from '../utils/spread';
import { isOnline } from './connectivity';

const RETRIES = 2;
const BUSY_WAIT = spread(10 * SECOND);
const KEPT_FOR = 14 * DAY;

/** Puts `error` in place of a query's data, which react-query would otherwise keep showing. */
export const dropData = (query, error) =>
  query.setState({ data: undefined, status: 'error', error });

/** A busy server can outlast the retries, and no reconnect follows that would fetch again. */
const refetchIfStillRefused = (query) =>
  queryClient.refetchQueries({
    type: 'active',
    predicate: (one) => one === query && one.state.status === 'error',
  });

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (error.code === 'not_found') dropData(query, error);
      if (error.code === 'unavailable') setTimeout(refetchIfStillRefused, BUSY_WAIT, query);
    },
  }),
  defaultOptions: {
    // Calls never pause while offline. They fail, so that a screen can say what happened.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: ({ state }) => state.status === 'error',
      gcTime: KEPT_FOR,
      retry: (failures, error) =>
        Boolean(error.retryable) && error.code !== 'too_soon' && isOnline() && failures < RETRIES,
      retryDelay: (failures, { retryAfter = 0.75 }) => spread(retryAfter * SECOND * 2 ** failures),
    },
    mutations: { networkMode: 'always' },
  },
});

/** Marks every query under these keys as stale, and refetches those on screen. */
export const invalidate = (...queryKeys) =>
  Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
