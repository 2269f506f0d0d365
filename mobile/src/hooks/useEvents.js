import { eventListAt, eventQuery, ownEventList, saveEvent, takeEventStep } from '../api/events';
import { queryClient } from '../api/queryClient';
import { reportFailure } from '../api/reportFailure';
import { useEditor } from './useEditor';
import { usePagedList, useScreenQuery } from './useScreenQuery';
import { useWrite } from './useWrite';

const invalidates = [['events']];

const keep = (event) => queryClient.setQueryData(eventQuery(event.id).queryKey, event);

/** A resort's events, on one date or from now on. With `mine`, those where I have a seat. */
export const useEvents = ({ mine, resortId, date }, enabled) =>
  usePagedList({ ...(mine ? ownEventList : eventListAt({ resortId, date })), enabled });

export const useEvent = (id) => useScreenQuery(eventQuery(id));

export const useEventStep = (id) =>
  useWrite((step) => takeEventStep(id, step), { invalidates, onSuccess: keep });

export const useEventEditor = ({ form, id }) =>
  useEditor(saveEvent, {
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
