import { useQueries } from '@tanstack/react-query';

import { useRecentResorts } from '../api/preferences';
import { queryClient } from '../api/queryClient';
import { resortQuery } from '../api/resorts';
import { useOwnCalendar } from './useCalendar';
import { useMe } from './useMe';
import { useResortFinder } from './useResortFinder';
import { useResort } from './useResorts';

const MOST_RECENT = 4;

function remember(resort) {
  queryClient.setQueryData(resortQuery(resort.id).queryKey, resort);
  useRecentResorts.setState(({ ids }) => ({
    ids: [...new Set([resort.id, ...ids])].slice(0, MOST_RECENT),
  }));
}

const loadedOnes = (queries) => queries.flatMap(({ data }) => data ?? []);

/**
 * What a resort picker offers first (home, trips, marked and recent resorts), and the `resort`
 * with this id, or else the home resort. Those on offer are cached, so they can be picked offline.
 */
export function useResortChoices(resortId) {
  const { homeResort } = useMe();
  const { resorts = [], trips = [] } = useOwnCalendar().data ?? {};
  const recentIds = useRecentResorts((state) => state.ids);
  const recent = useQueries({ queries: recentIds.map(resortQuery), combine: loadedOnes });

  const hasTrip = ({ id }) => trips.some((trip) => trip.resortId === id);
  const offer = (list, why, icon) => list.map((resort) => ({ resort, why, icon }));
  const suggested = [
    ...offer([homeResort], 'Home', 'home-outline'),
    ...offer(resorts.filter(hasTrip), 'Trip', 'bag-suitcase-outline'),
    ...offer(resorts, 'Marked', 'calendar-check-outline'),
    ...offer(recent, 'Recent', 'history'),
  ];
  const resort = useResort(resortId) ?? homeResort;

  return { resort, suggested, finder: useResortFinder(), remember };
}
