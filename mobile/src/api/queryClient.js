import { DAY } from '@ski-buddy/rules';
import { QueryCache, QueryClient } from '@tanstack/react-query';

import { isOnline } from './connectivity';

const RETRIES = 2;
const KEPT_FOR = 14 * DAY;

/** Puts `error` in place of a query's data, which react-query would otherwise keep showing. */
export const dropData = (query, error) =>
  query.setState({ data: undefined, status: 'error', error });

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (error.code === 'not_found') dropData(query, error);
    },
  }),
  defaultOptions: {
    // Calls never pause while offline. They fail, so that a screen can say what happened.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      gcTime: KEPT_FOR,
      retry: (failures, error) =>
        Boolean(error.retryable) && !error.retryAfter && isOnline() && failures < RETRIES,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Marks every query under these keys as stale, and refetches those on screen. */
export const invalidate = (...queryKeys) =>
  Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
