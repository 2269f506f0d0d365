import { createAccountStore } from '../api/accountStorage';
import { useOwnCalendar } from './useCalendar';
import { useMe } from './useMe';
import { useResortFinder } from './useResortFinder';
import { useResort } from './useResorts';

const MOST_RECENT = 4;

const useRecent = createAccountStore('recent-resorts', { resorts: [] });

function remember(resort) {
  useRecent.setState(({ resorts }) => ({
    resorts: [resort, ...resorts.filter(({ id }) => id !== resort.id)].slice(0, MOST_RECENT),
  }));
}

/**
 * What a resort picker offers first (home, trips, marked and recent resorts), and the `resort`
 * with this id, or else the home resort. Those on offer are stored whole, so they can be picked offline.
 */
export function useResortChoices(resortId) {
  const { homeResort } = useMe();
  const { resorts = [], trips = [] } = useOwnCalendar().data ?? {};
  const recent = useRecent((state) => state.resorts);

  const hasTrip = ({ id }) => trips.some((trip) => trip.resortId === id);
  const offer = (list, why, icon) => list.map((resort) => ({ resort, why, icon }));
  const suggested = [
    ...offer([homeResort], 'Home', 'home-outline'),
    ...offer(resorts.filter(hasTrip), 'Trip', 'bag-suitcase-outline'),
    ...offer(resorts, 'Marked', 'calendar-check-outline'),
    ...offer(recent, 'Recent', 'history'),
  ];
  const known = suggested.find(({ resort }) => resort.id === resortId)?.resort;
  const fetched = useResort(known ? undefined : resortId);

  return { resort: known ?? fetched ?? homeResort, suggested, finder: useResortFinder(), remember };
}
