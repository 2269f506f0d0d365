import { http } from './http';

export const RIDERS_KEY = ['riders'];

export const riderQuery = (id) => ({
  queryKey: [...RIDERS_KEY, id],
  queryFn: ({ signal }) => http.get(`/riders/${id}`, { signal }),
});
