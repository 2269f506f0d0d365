import { MINUTE, SECOND } from '@ski-buddy/rules';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';

import {
  cellQuery,
  clustersQuery,
  fixedPinsQuery,
  pinsQuery,
  placeSearchQuery,
  ridersInClusters,
  withoutLivePins,
} from '../../api/map';
import { useDebounced } from '../../hooks/useDebounced';
import { useLocationPermission } from '../../hooks/useLocation';
import { useMe } from '../../hooks/useMe';
import { usePagedList, useScreenQuery } from '../../hooks/useScreenQuery';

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

/** A marker stands for a number of `riders`. It has the `pin` of one of them, if that is known. */
const markerOfPin = (pin) => ({ id: pin.id, lat: pin.lat, lng: pin.lng, riders: 1, pin });

const markerOfCluster = (cluster, pins) => ({
  ...cluster,
  isCluster: true,
  pin: pins.find(({ id }) => id === cluster.riderId),
});

/**
 * The riders on the map as a paged list, with the `origin` that they are ordered from. The `markers`
 * cover all of them: where there are more than a page, the server counts them in clusters.
 */
export function useMap(enabled) {
  const permission = useLocationPermission();
  const origin = useOrigin(permission, enabled);
  const list = usePagedList({ ...pinsQuery(origin), enabled: enabled && Boolean(permission) });
  const stored = useQuery(fixedPinsQuery).data;
  const fresh = useIsBefore(list.firstPage?.fetchedAt + LIVE_PINS_LAST);
  const pins = list.data ? list.items : (stored?.items ?? []);
  const items = fresh ? pins : withoutLivePins(pins);
  const isCrowded = enabled && fresh && Boolean(list.firstPage.nextCursor);
  const crowd = useScreenQuery({ ...clustersQuery(origin), enabled: isCrowded }).data;

  return {
    ...list,
    data: list.data ?? stored,
    items,
    markers:
      isCrowded && crowd
        ? crowd.clusters.map((cluster) => markerOfCluster(cluster, items))
        : items.map(markerOfPin),
    origin,
  };
}

/** The riders that some markers stand for, as a paged list. */
export function useRidersAt(markers, origin) {
  const clusterIds = markers.filter(({ isCluster }) => isCluster).map(({ id }) => id);
  const enabled = clusterIds.length > 0;
  const list = usePagedList({ ...ridersInClusters(origin, clusterIds), enabled });
  return enabled ? list : { data: markers.map(({ pin }) => pin) };
}

/** What the picker of a fixed spot needs: the typed text, and the places that match it. */
export function usePlaceFinder(enabled) {
  const [search, onSearch] = useState('');
  const q = useDebounced(search.trim());
  const query = useQuery({ ...placeSearchQuery(q), enabled, placeholderData: keepPreviousData });
  return { search, onSearch, query };
}
