import { router } from 'expo-router';

/** `reason` is the limit that brought the rider there, such as `limit_trips`. */
export const openPaywall = (reason) => router.push({ pathname: '/paywall', params: { reason } });
