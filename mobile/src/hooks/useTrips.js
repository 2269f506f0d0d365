import { router } from 'expo-router';

import { queryClient } from '../api/queryClient';
import {
  changeTrip,
  createTrip,
  deleteTrip,
  tripCompanyList,
  tripList,
  tripQuery,
} from '../api/trips';
import { openPaywall } from '../utils/paywall';
import { useEditor } from './useEditor';
import { usePerks } from './useMe';
import { usePagedList, useScreenQuery } from './useScreenQuery';
import { useWrite } from './useWrite';

const SHOWS_TRIPS = [['availability'], ['company'], ['find'], ['riders'], ['rooms']];

export const useTrips = () => usePagedList(tripList);

export const useTrip = (id) => useScreenQuery(tripQuery(id));

export const useTripCompany = (id) => usePagedList(tripCompanyList(id));

/** Opens the editor for a new trip, or the Paywall if my tier has no room for one. */
export function usePlanTrip() {
  const current = useTrips().items.filter(({ status }) => status !== 'past');
  const atLimit = current.length >= usePerks().trips;
  return (params) =>
    atLimit ? openPaywall('limit_trips') : router.push({ pathname: '/trips/new', params });
}

export const useTripEditor = ({ form, id, onSaved }) =>
  useEditor({
    create: createTrip,
    change: changeTrip,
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
