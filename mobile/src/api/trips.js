import { http } from './http';
import { listedRecordQuery } from './listedRecord';

export const tripList = { queryKey: ['trips', 'list'], path: '/trips' };

export const tripQuery = (id) => listedRecordQuery('trips', id);

export const tripCompanyList = (id) => ({
  queryKey: ['trips', 'company', id],
  path: `/trips/${id}/riders`,
});

export const createTrip = (trip) => http.post('/trips', trip);

export const changeTrip = (id, change) => http.patch(`/trips/${id}`, change);

export const deleteTrip = (id) => http.delete(`/trips/${id}`);
