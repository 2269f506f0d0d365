import { MINUTE, TIERS } from '@ski-buddy/rules';
import { skipToken } from '@tanstack/react-query';

import { readCell, readLocationPermission } from '../services/location';
import { changeProfile, meQuery } from './accounts';
import { createAccountStore } from './accountStorage';
import { serverNow } from './clock';
import { http } from './http';
import { defineOutbox } from './outbox';
import { queryClient } from './queryClient';
import { reportFailure } from './reportFailure';
import { storeCacheNow } from './storedCache';

export const LOCATION_KEY = ['location'];

const BEAT = MINUTE;
const NEVER_ON_DISK = { transient: true };

export const permissionQuery = {
  queryKey: [...LOCATION_KEY, 'permission'],
  queryFn: readLocationPermission,
  meta: NEVER_ON_DISK,
};

export const cellQuery = {
  queryKey: [...LOCATION_KEY, 'cell'],
  queryFn: readCell,
  refetchInterval: BEAT,
  meta: NEVER_ON_DISK,
};

/** The latest first page without its live pins. It is all that the map keeps on disk. */
export const fixedPinsQuery = { queryKey: ['map', 'fixed'], queryFn: skipToken };

export const withoutLivePins = (pins) => pins.filter((pin) => !pin.live);

async function fetchPins(params, signal) {
  const page = await http.get('/map', { params, signal });
  if (!params.cursor) {
    queryClient.setQueryData(fixedPinsQuery.queryKey, { items: withoutLivePins(page.items) });
  }
  return { ...page, fetchedAt: Date.now() };
}

export const pinsQuery = ({ lat, lng }) => ({
  queryKey: ['map', 'from', { lat, lng }],
  queryFn: ({ pageParam, signal }) =>
    fetchPins({ lat, lng, limit: TIERS.free.mapRiders, cursor: pageParam }, signal),
  refetchInterval: BEAT,
  gcTime: 5 * MINUTE,
  meta: NEVER_ON_DISK,
});

export const clustersQuery = ({ lat, lng }) => ({
  queryKey: ['map', 'clusters', { lat, lng }],
  queryFn: ({ signal }) => http.get('/map/clusters', { params: { lat, lng }, signal }),
  refetchInterval: BEAT,
  gcTime: BEAT,
  meta: NEVER_ON_DISK,
});

export const ridersInClusters = ({ lat, lng }, clusterIds) => ({
  queryKey: ['map', 'in', { lat, lng }, clusterIds],
  path: '/map',
  params: { lat, lng, clusters: clusterIds.join() },
  gcTime: 0,
  meta: NEVER_ON_DISK,
});

export const placeSearchQuery = (q) => ({
  queryKey: ['places', q],
  queryFn: ({ signal }) => http.get('/places', { params: { q }, signal }),
  gcTime: 5 * MINUTE,
  meta: NEVER_ON_DISK,
});

/** Whether this device has ever `shared` my live pin, and whether its last reading `hadPosition`. */
export const useSharing = createAccountStore('sharing', { shared: false, hadPosition: null });

/** Sends a fresh cell at every beat until it is stopped. A beat that fails is never made up for. */
export function keepSharing() {
  const running = new AbortController();
  const { signal } = running;
  useSharing.setState({ shared: true, hadPosition: null });

  async function share() {
    const cell = await readCell().catch(() => null);
    if (cell) await http.put('/me/location', cell, { signal }).catch(() => {});
    if (!signal.aborted) useSharing.setState({ hadPosition: Boolean(cell) });
  }

  share();
  const timer = setInterval(share, BEAT);
  return function stop() {
    clearInterval(timer);
    running.abort();
  };
}

/** Queued, or a rider who hid without signal would be shared again when it came back. */
export const visibilityOutbox = defineOutbox('visibility', {
  laneOf: () => 'me',
  merge: (_waiting, added) => added,
  send: ({ visibility, fixedPlace, chosenAt }) =>
    changeProfile({ visibility, fixedPlaceId: fixedPlace?.id, visibilityChosenAt: chosenAt }),
  onSent(me) {
    queryClient.setQueryData(meQuery.queryKey, me);
    // Or a restart could still find me live.
    storeCacheNow();
  },
  onRefused: (failure) => reportFailure(failure),
});

/** A choice is `{ visibility, fixedPlace? }`. */
export const chooseVisibility = (choice) =>
  visibilityOutbox
    .add({ ...choice, chosenAt: new Date(serverNow()).toISOString() })
    .catch(reportFailure);
