import { MINUTE, SECOND } from '@ski-buddy/rules';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';

import {
  cellQuery,
  fixedPinsQuery,
  pinsQuery,
  placeSearchQuery,
  withoutLivePins,
} from '../api/map';
import { useDebounced } from './useDebounced';
import { useLocationPermission } from './useLocation';
import { useMe } from './useMe';
import { usePagedList, useScreenQuery } from './useScreenQuery';

// The server never says how old a position is, so any live pin may be about to expire.
const LIVE_PINS_LAST = 2 * MINUTE;

function everyFewSeconds(check) {
  const timer = setInterval(check, 5 * SECOND);
  return () => clearInterval(timer);
}

const useIsBefore = (instant) => useSyncExternalStore(everyFewSeconds, () => Date.now() < instant);

/** My cell, else my fixed spot, else my home resort, where a denied permission always leaves it. */
function useOrigin(permission, enabled) {
  const { homeResort, visibility, fixedPlace } = useMe();
  const granted = permission === 'granted';
  const cell = useScreenQuery({ ...cellQuery, enabled: enabled && granted }).data;

  if (granted && cell) return { ...cell, name: 'you' };
  return visibility === 'fixed' && permission !== 'denied' ? fixedPlace : homeResort;
}

/** The riders on the map as a paged list, with the `origin` that they are ordered from. */
export function useMap(enabled) {
  const permission = useLocationPermission();
  const origin = useOrigin(permission, enabled);
  const list = usePagedList({ ...pinsQuery(origin), enabled: enabled && Boolean(permission) });
  const stored = useQuery(fixedPinsQuery).data;
  const fresh = useIsBefore(list.firstPage?.fetchedAt + LIVE_PINS_LAST);
  const pins = list.data ? list.items : (stored?.items ?? []);

  return {
    ...list,
    data: list.data ?? stored,
    items: fresh ? pins : withoutLivePins(pins),
    origin,
  };
}

/** What the picker of a fixed spot needs: the typed text, and the places that match it. */
export function usePlaceFinder(enabled) {
  const [search, onSearch] = useState('');
  const q = useDebounced(search.trim());
  const query = useQuery({ ...placeSearchQuery(q), enabled, placeholderData: keepPreviousData });
  return { search, onSearch, query };
}
