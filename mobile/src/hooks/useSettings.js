import { useQuery } from '@tanstack/react-query';

import { http } from '../api/http';
import { push } from '../services/push';
import { useChangeMe, useMe } from './useMe';
import { usePagedList } from './useScreenQuery';
import { useWrite } from './useWrite';

export { useUnsentCount } from '../api/outbox';

/** One field of the rider's record. A change shows at once, and goes back if it is not saved. */
export function useSetting(name) {
  const me = useMe();
  const change = useChangeMe({ scope: { id: 'settings' } });
  const value = (change.isPending ? change.variables : me)[name];
  return [value, (chosen) => change.mutate({ [name]: chosen })];
}

/** Asked again on each return to the app, which may be from the phone's own settings. */
export function useNotificationsDenied() {
  const { data } = useQuery({
    queryKey: ['notices', 'permission'],
    queryFn: () => push.register(),
    meta: { transient: true },
  });
  return data?.granted === false;
}

export const useBlockedRiders = () =>
  usePagedList({ queryKey: ['blocks'], path: '/blocks', meta: { showsBlockedRiders: true } });

/** The empty key matches every query: the rider may now be back in any list. */
export const useUnblock = (options) =>
  useWrite(({ id }) => http.delete(`/blocks/${id}`), { invalidates: [[]], ...options });

export const usePastContacts = () =>
  usePagedList({
    queryKey: ['contacts'],
    path: '/me/contacts',
    meta: { showsBlockedRiders: true },
  });
