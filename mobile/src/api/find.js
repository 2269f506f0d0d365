import { http } from './http';

export const TURNOUT_KEY = ['turnout'];

export const FIND_KEY = ['find'];

// A `search` holds the resortId, the date and the filters.

export const ridersFreeList = (search) => ({
  queryKey: [...FIND_KEY, 'riders', search],
  path: '/find',
  params: search,
});

export const localList = (search) => ({
  queryKey: [...FIND_KEY, 'locals', search],
  path: '/find/locals',
  params: search,
});

export const nearbyResortsQuery = (search) => ({
  queryKey: [...FIND_KEY, 'nearby', search],
  queryFn: ({ signal }) => http.get('/find/nearby', { params: search, signal }),
});

export const turnoutQuery = (resortId, filters) => ({
  queryKey: [...TURNOUT_KEY, resortId, filters],
  queryFn: ({ signal }) => http.get('/find/days', { params: { resortId, ...filters }, signal }),
});
