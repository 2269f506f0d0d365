import { MINUTE, TIERS } from '@ski-buddy/rules';
import { skipToken } from '@tanstack/react-query';

import { readCell, readLocationPermission } from '../services/location';
import { changeProfile, meQuery } from './accounts';
import { http } from './http';
import { defineOutbox } from './outbox';
import { queryClient } from './queryClient';
import { reportFailure } from './reportFailure';
import { storeCacheNow } from './storedCache';

const BEAT = MINUTE;
const NEVER_ON_DISK = { transient: true };

export const permissionQuery = {
  queryKey: ['location', 'permission'],
  queryFn: readLocationPermission,
  meta: NEVER_ON_DISK,
};

export const cellQuery = {
  queryKey: ['location', 'cell'],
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

export const placeSearchQuery = (q) => ({
  queryKey: ['places', q],
  queryFn: ({ signal }) => http.get('/places', { params: { q }, signal }),
  gcTime: 5 * MINUTE,
  meta: NEVER_ON_DISK,
});

/** Sends a fresh cell at every beat until it is stopped. A beat that fails is never made up for. */
export function keepSharing() {
  const running = new AbortController();
  const share = () =>
    readCell()
      .then((cell) => http.put('/me/location', cell, { signal: running.signal }))
      .catch(() => {});

  share();
  const timer = setInterval(share, BEAT);
  return function stop() {
    clearInterval(timer);
    running.abort();
  };
}

/** Hiding is queued, or a rider who hid without signal would be shared again when it came back. */
export const hideOutbox = defineOutbox('hide', {
  laneOf: () => 'me',
  send: () => changeProfile({ visibility: 'hidden' }),
  onSent(me) {
    queryClient.setQueryData(meQuery.queryKey, me);
    // Or a restart could still find me live.
    storeCacheNow();
  },
  onRefused: (failure) => reportFailure(failure),
});

export const hideMe = () => hideOutbox.add({}).catch((failure) => reportFailure(failure));
