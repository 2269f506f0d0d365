import { instantIn } from '@ski-buddy/rules';

import { http } from './http';
import { listedRecordQuery } from './listedRecord';
import { invalidate, queryClient } from './queryClient';
import { resortQuery } from './resorts';
import { onServerEvent } from './socket';

const LISTS = ['events', 'list'];

export const ownEventList = { queryKey: [...LISTS, 'mine'], path: '/me/events' };

export const eventListAt = (params) => ({ queryKey: [...LISTS, params], path: '/events', params });

export const eventQuery = (id) => listedRecordQuery('events', id);

/** `date` and `time` are what clocks at the resort will show. */
export async function saveEvent({ id, date, time, ...details }) {
  const { timeZone } = await queryClient.ensureQueryData(resortQuery(details.resortId));
  const event = { ...details, startsAt: instantIn(timeZone, { date, time }).toISOString() };
  return id ? http.patch(`/events/${id}`, event) : http.post('/events', event);
}

/** `step` is 'join', 'leave' or 'cancel'. */
export const takeEventStep = (id, step) => http.post(`/events/${id}/${step}`);

onServerEvent('event:update', () => invalidate(['events']));
