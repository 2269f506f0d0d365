import { queryClient } from '../api/queryClient';
import { deleteTrip, saveTrip, tripCompanyList, tripList, tripQuery } from '../api/trips';
import { usePagedList, useScreenQuery } from './useScreenQuery';
import { useWrite } from './useWrite';

const SHOWS_TRIPS = [['availability'], ['company'], ['find'], ['riders'], ['rooms']];

export const useTrips = () => usePagedList(tripList);

export const useTrip = (id) => useScreenQuery(tripQuery(id));

export const useTripCompany = (id) => usePagedList(tripCompanyList(id));

export const useSaveTrip = ({ form, onSuccess }) =>
  useWrite(saveTrip, {
    form,
    invalidates: [['trips'], ...SHOWS_TRIPS],
    onSuccess(trip) {
      queryClient.setQueryData(tripQuery(trip.id).queryKey, trip);
      return onSuccess(trip);
    },
  });

export const useDeleteTrip = (options) =>
  useWrite(deleteTrip, { invalidates: [tripList.queryKey, ...SHOWS_TRIPS], ...options });
