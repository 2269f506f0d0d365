import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hideMe, hideOutbox, keepSharing, permissionQuery } from '../api/map';
import { invalidate } from '../api/queryClient';
import { useForeground, useOnline } from '../context/online';
import { askForLocation } from '../services/location';
import { useChangeMe, useMe } from './useMe';

/** 'granted', 'denied' or 'undetermined', and undefined until the phone has said which. */
export function useLocationPermission() {
  const { data, errorUpdatedAt } = useQuery(permissionQuery);
  return data ?? (errorUpdatedAt ? 'undetermined' : undefined);
}

/** Asks the system, and resolves to whether location may be used. */
export async function allowLocation() {
  const granted = await askForLocation().catch(() => false);
  await invalidate(['location']);
  return granted;
}

/** My visibility as I last chose it. While `hiding`, the server has not confirmed it yet. */
export function useVisibility() {
  const { visibility } = useMe();
  const hiding = hideOutbox.useItems().length > 0;
  const change = useChangeMe();

  return {
    visibility: hiding ? 'hidden' : visibility,
    hiding,
    saving: change.isPending,
    hide: hideMe,
    show: change.mutate,
  };
}

/** Shares a live rider's cell while the app is open and online. Without permission, hides them. */
export function useLocationSharing() {
  const isLive = useVisibility().visibility === 'live';
  const permission = useLocationPermission();
  const online = useOnline();
  const foreground = useForeground();
  const sharing = isLive && permission === 'granted' && online && foreground;

  useEffect(() => {
    if (sharing) return keepSharing();
  }, [sharing]);

  useEffect(() => {
    if (isLive && permission === 'denied') hideMe();
  }, [isLive, permission]);
}
