import { router } from 'expo-router';

import { suggestedRoomsQuery } from '../api/chats';
import { FIND_KEY, TURNOUT_KEY } from '../api/find';
import { CALENDAR_KEY } from '../api/marks';
import { queryClient } from '../api/queryClient';
import { RIDERS_KEY } from '../api/riders';
import {
  changeTrip,
  createTrip,
  deleteTrip,
  tripList,
  tripQuery,
  TRIPS_KEY,
  tripVisitorList,
} from '../api/trips';
import { openPaywall } from '../utils/paywall';
import { useAction } from './useAction';
import { useEditor } from './useEditor';
import { usePerks } from './useMe';
import { useScope } from './useScope';
import { usePagedList, useScreenQuery } from './useScreenQuery';

const SHOWS_TRIPS = [CALENDAR_KEY, TURNOUT_KEY, FIND_KEY, RIDERS_KEY, suggestedRoomsQuery.queryKey];

export const useTrips = () => usePagedList(tripList);

export const useTrip = (id) => useScreenQuery(tripQuery(id));

export const useTripVisitors = (id) => usePagedList(tripVisitorList(id, useScope().scope));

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
    invalidates: [TRIPS_KEY, ...SHOWS_TRIPS],
    onSaved(trip) {
      queryClient.setQueryData(tripQuery(trip.id).queryKey, trip);
      return onSaved(trip);
    },
  });

export const useDeleteTrip = (options) =>
  useAction(deleteTrip, { invalidates: [tripList.queryKey, ...SHOWS_TRIPS], ...options });
