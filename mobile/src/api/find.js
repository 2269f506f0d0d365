import { http } from './http';

// A `search` holds the resortId, the date and the filters.

export const ridersFreeList = (search) => ({
  queryKey: ['find', 'riders', search],
  path: '/find',
  params: search,
});

export const nearbyResortsQuery = (search) => ({
  queryKey: ['find', 'nearby', search],
  queryFn: ({ signal }) => http.get('/find/nearby', { params: search, signal }),
});

export const companyQuery = (resortId, filters) => ({
  queryKey: ['company', resortId, filters],
  queryFn: ({ signal }) => http.get('/find/days', { params: { resortId, ...filters }, signal }),
});
