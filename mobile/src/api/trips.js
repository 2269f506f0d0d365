import { startingFromList } from './cachedRow';
import { http } from './http';

export const tripList = { queryKey: ['trips', 'list'], path: '/trips' };

export const tripQuery = (id) => ({
  queryKey: ['trips', 'one', id],
  queryFn: ({ signal }) => http.get(`/trips/${id}`, { signal }),
  ...startingFromList(tripList.queryKey, id),
});

export const tripCompanyList = (id) => ({
  queryKey: ['trips', 'company', id],
  path: `/trips/${id}/riders`,
});

export const saveTrip = ({ id, ...trip }) =>
  id ? http.patch(`/trips/${id}`, trip) : http.post('/trips', trip);

export const deleteTrip = (id) => http.delete(`/trips/${id}`);
