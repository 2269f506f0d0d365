import { UNKNOWN_ZONE } from '@ski-buddy/rules';

import { getBundled } from './bundle';
import { http } from './http';
import { invalidate, queryClient } from './queryClient';
import { onServerEvent } from './socket';

function nullBeforeOnboarding(failure) {
  if (failure.code === 'onboarding_needed') return null;
  throw failure;
}

export const meQuery = {
  queryKey: ['me'],
  queryFn: () => getBundled('/me').catch(nullBeforeOnboarding),
  meta: { essential: true },
};

export const badgesQuery = {
  queryKey: ['badges'],
  queryFn: () => getBundled('/me/badges'),
};

export const aboutQuery = { queryKey: ['about'], queryFn: () => http.get('/about') };

export const cachedMe = () => queryClient.getQueryData(meQuery.queryKey);

export const requestCode = (body) => http.post('/auth/code', body);

export const verifyCode = (body) => http.post('/auth/verify', body);

export const verifyApple = (body) => http.post('/auth/apple', body);

export const revokeToken = (token) => http.post('/auth/sign-out', undefined, { token });

/** A zone that the server does not know must not keep anyone from signing up. */
export const createProfile = (profile) =>
  http.post('/me', profile).catch((failure) => {
    if (!failure.fields?.timeZone) throw failure;
    return http.post('/me', { ...profile, timeZone: UNKNOWN_ZONE });
  });

export const fetchMyData = () => http.get('/me/export');

export const changeProfile = (change) => http.patch('/me', change);

onServerEvent('me:update', () => queryClient.invalidateQueries());

const refreshBadges = () => invalidate(badgesQuery.queryKey);

for (const name of ['request:update', 'chat:update']) onServerEvent(name, refreshBadges);
// Rooms count in no badge.
for (const name of ['message:new', 'chat:read'])
  onServerEvent(name, ({ inRoom }) => inRoom || refreshBadges());
