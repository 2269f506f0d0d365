import { REQUEST_BOXES } from '@ski-buddy/rules';

import { reviseRows } from './cachedLists';
import { http } from './http';
import { defineOutbox } from './outbox';
import { holdUntil, undoDeadline } from './outbox/undo';
import { invalidate } from './queryClient';
import { onServerEvent } from './socket';
import { noteStanding, refreshStandings } from './standings';

export const REQUESTS_KEY = ['requests'];

export const requestBox = (box) => ({
  queryKey: [...REQUESTS_KEY, box],
  path: '/requests',
  params: { box },
  meta: { essential: true },
});

export const allowanceQuery = {
  queryKey: [...REQUESTS_KEY, 'allowance'],
  async queryFn({ signal }) {
    const { leftToday, resetsAt } = await http.get('/requests', { params: { limit: 1 }, signal });
    return { leftToday, resetsAt };
  },
};

export const refreshRequests = () => Promise.all([invalidate(REQUESTS_KEY), refreshStandings()]);

function dropRequest(id) {
  for (const box of REQUEST_BOXES) {
    reviseRows(requestBox(box).queryKey, (rows) => rows.filter((request) => request.id !== id));
  }
}

function settleLocally({ id, rider }, standing = { state: 'none' }) {
  dropRequest(id);
  noteStanding(rider.id, standing);
}

export async function acceptRequest(request) {
  const { chatId } = await http.post(`/requests/${request.id}/accept`);
  settleLocally(request, { state: 'chatting', chatId });
  return chatId;
}

export async function withdrawRequest(request) {
  await http.post(`/requests/${request.id}/withdraw`);
  settleLocally(request);
}

export const declineOutbox = defineOutbox('decline', {
  laneOf: ({ id }) => id,
  async send({ id, undoUntil }) {
    holdUntil(undoUntil);
    return http.post(`/requests/${id}/decline`);
  },
  onSent: (_answer, request) => settleLocally(request),
  // It had ended already, perhaps by this very call if its first answer was lost.
  onRefused: (_failure, { id }) => dropRequest(id),
});

export const declineRequest = ({ id, rider }) =>
  declineOutbox.add({ id, rider: { id: rider.id }, undoUntil: undoDeadline() });

/** Says whether it was in time. */
export function undoDecline(requestId) {
  const [item] = declineOutbox.items(requestId);
  if (!item || (item.state === 'sending' && item.payload.undoUntil <= Date.now())) return false;
  declineOutbox.discard(item.id);
  return true;
}

onServerEvent('request:update', refreshRequests);
onServerEvent('chat:update', refreshStandings);
