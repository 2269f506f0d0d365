import { DAY, LIMITS, MINUTE } from '@ski-buddy/rules';

import { cachedMe } from './accounts';
import { http } from './http';
import { ownCalendarQuery } from './marks';
import { queryClient } from './queryClient';

const ownResorts = () => [
  cachedMe()?.homeResort,
  ...(queryClient.getQueryData(ownCalendarQuery.queryKey)?.resorts ?? []),
];

/** The resorts of my home and calendar are known already, and need no call. */
export const resortQuery = (id) => ({
  initialData: () => ownResorts().find((resort) => resort?.id === id),
  queryKey: ['resorts', 'one', id],
  queryFn: () => http.get(`/resorts/${id}`),
  staleTime: DAY,
});

export const resortSearchQuery = (q) => ({
  queryKey: ['resorts', 'search', q],
  queryFn: ({ signal }) => http.get('/resorts', { params: { q }, signal }),
  staleTime: 5 * MINUTE,
  gcTime: 5 * MINUTE,
  meta: { transient: true },
});

export const passesQuery = {
  queryKey: ['passes'],
  queryFn: () => http.get('/passes', { params: { limit: LIMITS.page.max } }),
  staleTime: DAY,
};
