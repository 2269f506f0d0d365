import { http } from './http';

export const riderQuery = (id) => ({
  queryKey: ['riders', id],
  queryFn: ({ signal }) => http.get(`/riders/${id}`, { signal }),
});
