import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { meQuery } from '../api/accounts';
import {
  chooseVisibility,
  keepSharing,
  LOCATION_KEY,
  permissionQuery,
  useSharing,
  visibilityOutbox,
} from '../api/map';
import { invalidate } from '../api/queryClient';
import { useForeground, useOnline } from '../context/online';
import { askForLocation } from '../services/location';
import { useMe } from './useMe';

const LAUNCHED_AT = Date.now();

/** 'granted', 'denied' or 'undetermined', and undefined until the phone has said which. */
export function useLocationPermission() {
  const { data, errorUpdatedAt } = useQuery(permissionQuery);
  return data ?? (errorUpdatedAt ? 'undetermined' : undefined);
}

/** Asks the system, and resolves to whether location may be used. */
export async function allowLocation() {
  const granted = await askForLocation().catch(() => false);
  await invalidate(LOCATION_KEY);
  return granted;
}

/** My visibility as I last chose it. While it is `unsent`, the server has not confirmed it yet. */
export function useVisibility() {
  const me = useMe();
  const queued = visibilityOutbox.useItems().at(-1)?.payload;
  const { visibility, fixedPlace } = { ...me, ...queued };
  return { visibility, fixedPlace, unsent: Boolean(queued) };
}

/**
 * Shares a live rider's cell while the app is open and online. Taking the permission away from a
 * device that has shared it hides the rider. Any other device leaves the choice alone.
 */
export function useLocationSharing() {
  const { visibility, unsent } = useVisibility();
  const isLive = visibility === 'live' && !unsent;
  const shared = useSharing((state) => state.shared);
  const permission = useLocationPermission();
  const online = useOnline();
  const foreground = useForeground();
  // A stored record may say live although I have hidden since.
  const isConfirmed = useQuery({ ...meQuery, refetchOnMount: false }).dataUpdatedAt >= LAUNCHED_AT;
  const sharing = isLive && isConfirmed && permission === 'granted' && online && foreground;

  useEffect(() => {
    if (sharing) return keepSharing();
  }, [sharing]);

  useEffect(() => {
    if (!shared || permission !== 'denied') return;
    if (isLive) chooseVisibility({ visibility: 'hidden' });
    useSharing.setState({ shared: false });
  }, [isLive, shared, permission]);
}
