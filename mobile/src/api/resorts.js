import { DAY, LIMITS, MINUTE } from '@ski-buddy/rules';

import { http } from './http';

export const resortQuery = (id) => ({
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
