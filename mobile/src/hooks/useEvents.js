import { SECOND } from '@ski-buddy/rules';
import { router } from 'expo-router';

import { serverNow } from '../api/clock';
import {
  changeEvent,
  createEvent,
  eventListAt,
  eventQuery,
  EVENTS_KEY,
  ownEventList,
  takeEventStep,
} from '../api/events';
import { queryClient } from '../api/queryClient';
import { reportFailure } from '../api/reportFailure';
import { openPaywall } from '../utils/paywall';
import { useAction } from './useAction';
import { useEditor } from './useEditor';
import { useMe } from './useMe';
import { useScope } from './useScope';
import { usePagedList, useScreenQuery } from './useScreenQuery';

const invalidates = [EVENTS_KEY];

const keep = (event) => queryClient.setQueryData(eventQuery(event.id).queryKey, event);

/** A resort's events, on one date or from now on. With `mine`, those where I have a seat. */
export function useEvents({ mine, resortId, date }, enabled) {
  const { scope } = useScope();
  return usePagedList({
    ...(mine ? ownEventList : eventListAt({ resortId, date, scope })),
    enabled,
  });
}

// The socket tells only those who have a seat, so an onlooker's screen has to ask.
export const useEvent = (id) => useScreenQuery({ ...eventQuery(id), refetchInterval: 10 * SECOND });

/** Opens the editor for a new event, or the Paywall if this week's free one is used. */
export function useHostEvent() {
  const { hostAgainAt } = useMe();
  return (params) =>
    serverNow() < Date.parse(hostAgainAt)
      ? openPaywall('limit_events')
      : router.push({ pathname: '/events/new', params });
}

export const useEventStep = (id) =>
  useAction((step) => takeEventStep(id, step), { invalidates, onSuccess: keep });

export const useEventEditor = ({ form, id }) =>
  useEditor({
    create: createEvent,
    change: changeEvent,
    form,
    id,
    path: '/events',
    invalidates,
    onSaved: keep,
    onError(failure) {
      const message = failure.fields?.startsAt;
      if (message) form.setError('time', { message });
      else reportFailure(failure, form);
    },
  });
