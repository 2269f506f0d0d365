import { instantIn } from '@ski-buddy/rules';

import { http } from './http';
import { listedRecordQuery } from './listedRecord';
import { invalidate, queryClient } from './queryClient';
import { resortQuery } from './resorts';
import { onServerEvent } from './socket';

export const EVENTS_KEY = ['events'];

const LISTS = [...EVENTS_KEY, 'list'];

export const ownEventList = {
  queryKey: [...LISTS, 'mine'],
  path: '/me/events',
  meta: { essential: true },
};

export const eventListAt = (params) => ({ queryKey: [...LISTS, params], path: '/events', params });

export const eventQuery = (id) => listedRecordQuery(EVENTS_KEY, id);

/** `date` and `time` are what clocks at the resort will show. */
async function startsAtOf({ resortId, date, time }) {
  const resort = await queryClient.ensureQueryData(resortQuery(resortId));
  return instantIn(resort, { date, time }).toISOString();
}

export async function createEvent(values) {
  const { date, time, ...details } = values;
  return http.post('/events', { ...details, startsAt: await startsAtOf(values) });
}

export async function changeEvent(id, { date, time, ...change }, values) {
  const startsAt = date || time || change.resortId ? await startsAtOf(values) : undefined;
  return http.patch(`/events/${id}`, { ...change, startsAt });
}

/** `step` is 'join', 'leave' or 'cancel'. */
export const takeEventStep = (id, step) => http.post(`/events/${id}/${step}`);

onServerEvent('event:update', () => invalidate(EVENTS_KEY));
