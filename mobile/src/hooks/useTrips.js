import { queryClient } from '../api/queryClient';
import { deleteTrip, saveTrip, tripCompanyList, tripList, tripQuery } from '../api/trips';
import { useEditor } from './useEditor';
import { usePagedList, useScreenQuery } from './useScreenQuery';
import { useWrite } from './useWrite';

const SHOWS_TRIPS = [['availability'], ['company'], ['find'], ['riders'], ['rooms']];

export const useTrips = () => usePagedList(tripList);

export const useTrip = (id) => useScreenQuery(tripQuery(id));

export const useTripCompany = (id) => usePagedList(tripCompanyList(id));

export const useTripEditor = ({ form, id, onSaved }) =>
  useEditor(saveTrip, {
    form,
    id,
    path: '/trips',
    invalidates: [['trips'], ...SHOWS_TRIPS],
    onSaved(trip) {
      queryClient.setQueryData(tripQuery(trip.id).queryKey, trip);
      return onSaved(trip);
    },
  });

export const useDeleteTrip = (options) =>
  useWrite(deleteTrip, { invalidates: [tripList.queryKey, ...SHOWS_TRIPS], ...options });
