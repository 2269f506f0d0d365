import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { onForegroundChange } from '../api/connectivity';
import { keepSharing, permissionQuery } from '../api/map';
import { invalidate } from '../api/queryClient';
import { useOnline } from '../context/online';
import { askForLocation } from '../services/location';
import { useChangeMe, useMe } from './useMe';

const isForeground = () => focusManager.isFocused();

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

/** Shares a live rider's cell while the app is open and online. Without permission, hides them. */
export function useLocationSharing() {
  const { visibility } = useMe();
  const permission = useLocationPermission();
  const online = useOnline();
  const foreground = useSyncExternalStore(onForegroundChange, isForeground);
  const { mutate: changeMe } = useChangeMe();
  const wanted = visibility === 'live' && online && foreground;

  useEffect(() => {
    if (wanted && permission === 'granted') return keepSharing();
    if (wanted && permission === 'denied') changeMe({ visibility: 'hidden' });
  }, [wanted, permission, changeMe]);
}
