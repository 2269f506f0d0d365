import { http } from './http';
import { listedRecordQuery } from './listedRecord';

export const TRIPS_KEY = ['trips'];

export const tripList = { queryKey: [...TRIPS_KEY, 'list'], path: '/trips' };

export const tripQuery = (id) => listedRecordQuery(TRIPS_KEY, id);

export const tripVisitorList = (id, scope) => ({
  queryKey: [...TRIPS_KEY, 'visitors', id, scope],
  params: { scope },
  path: `/trips/${id}/riders`,
});

export const createTrip = (trip) => http.post('/trips', trip);

export const changeTrip = (id, change) => http.patch(`/trips/${id}`, change);

export const deleteTrip = (id) => http.delete(`/trips/${id}`);
