import { LIMITS, MINUTE } from '@ski-buddy/rules';

import { bySoonest } from '../utils/lists';
import { getBundled } from './bundle';
import { refreshChat } from './chats';
import { serverNow } from './clock';
import { http } from './http';
import { defineOutbox } from './outbox';
import { holdUntil } from './outbox/undo';
import { invalidate, queryClient } from './queryClient';
import { callSocket, onServerEvent } from './socket';

async function readAllRides(cursor) {
  const params = { limit: LIMITS.page.max, cursor };
  const { items, nextCursor } = await getBundled('/me/rides', { params });
  return nextCursor ? [...items, ...(await readAllRides(nextCursor))] : items;
}

/** Every ride to come. All screens read this one copy, so that no two can disagree. */
export const ridesQuery = {
  queryKey: ['rides'],
  queryFn: async () => ({
    items: await readAllRides(),
    checkedAt: serverNow(),
  }),
  staleTime: MINUTE,
  refetchInterval: 5 * MINUTE,
  meta: { essential: true },
};

const reviseRides = (revise) =>
  queryClient.setQueryData(
    ridesQuery.queryKey,
    (rides) => rides && { ...rides, items: revise(rides.items) },
  );

const allBut = (rides, rideId) => rides.filter(({ id }) => id !== rideId);

/** Shows an answer at once, since the refetch that follows may find no signal. */
function keep(ride, rider) {
  reviseRides((rides) => [...allBut(rides, ride.id), { ...ride, rider }].sort(bySoonest));
}

export const proposeRide = async ({ chatId, rider, ...proposal }) =>
  keep(await http.put(`/chats/${chatId}/plan`, proposal), rider);

export const confirmRide = async ({ chatId, rider, date, version }) =>
  keep(await http.post(`/chats/${chatId}/plan/confirm`, { date, version }), rider);

export const sayWearing = async ({ chatId, rider, date }, wearing) =>
  keep(await http.put(`/chats/${chatId}/plan/wearing`, { date, wearing }), rider);

export const fetchCalendarFile = ({ chatId, date }) =>
  http.get(`/chats/${chatId}/plan.ics`, { params: { date } });

/** With `saying`, those words go into the chat too. */
export const callOffOutbox = defineOutbox('call-off', {
  laneOf: ({ rideId }) => rideId,
  async send({ chatId, rideId, saying, clientId, undoUntil }) {
    holdUntil(undoUntil);
    await http.delete(`/chats/${chatId}/plan`, { params: { rideId } });
    if (saying) await callSocket('message:send', { chatId, clientId, text: saying });
  },
  onSent(_answer, { chatId, rideId }) {
    reviseRides((rides) => allBut(rides, rideId));
    invalidate(ridesQuery.queryKey);
    refreshChat(chatId);
  },
  onRefused: () => invalidate(ridesQuery.queryKey),
});

onServerEvent('chat:update', () => invalidate(ridesQuery.queryKey));
onServerEvent('request:update', ({ chatId }) => chatId && invalidate(ridesQuery.queryKey));
