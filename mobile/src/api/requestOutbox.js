import { SECOND } from '@ski-buddy/rules';

import { raiseLocally } from '../services/push';
import { reviseRows } from './cachedLists';
import { isOnline } from './connectivity';
import { http } from './http';
import { defineOutbox } from './outbox';
import { onRiderGone } from './purge';
import { refreshRequests, requestBox } from './requests';
import { noteStanding } from './standings';

const PATIENCE = 5 * SECOND;

// The composers that are still waiting for an answer, by the id of the rider they asked.
const waiting = new Map();

export function discardRequestTo(riderId) {
  for (const { id } of requestOutbox.items(riderId)) requestOutbox.discard(id);
}

function showAsSent(request) {
  if (request.state !== 'pending') return;
  noteStanding(request.rider.id, { state: 'asked', requestId: request.id });
  reviseRows(requestBox('outgoing').queryKey, (rows, page) => (page ? rows : [request, ...rows]));
}

/** The payload also holds the `rider` and the ride's `resort`, to show it until it has gone. */
export const requestOutbox = defineOutbox('request', {
  laneOf: ({ toId }) => toId,
  send: ({ toId, note, ride, clientId }) => http.post('/requests', { toId, note, ride, clientId }),
  keepsRefused: true,
  onSent(request, { toId }) {
    showAsSent(request);
    refreshRequests();
    waiting.get(toId)?.resolve('sent');
  },
  onRefused(failure, { toId, rider }) {
    refreshRequests();
    const composer = waiting.get(toId);
    const gone = failure.code === 'not_found';
    if (composer || gone) discardRequestTo(toId);
    if (composer) return composer.reject(failure);
    raiseLocally({
      title: `Your request to ${rider.displayName} was not sent`,
      body: gone ? 'That rider is no longer available.' : failure.message,
      href: '/requests?box=outgoing',
    });
  },
});

/** Resolves to `sent`, or to `queued` if no answer comes soon. Rejects if it is refused by then. */
export async function sendRequest(request) {
  const { toId } = request;
  discardRequestTo(toId);
  await requestOutbox.add(request);
  if (!isOnline()) return 'queued';
  return new Promise((resolve, reject) => {
    waiting.set(toId, { resolve, reject });
    setTimeout(resolve, PATIENCE, 'queued');
  }).finally(() => waiting.delete(toId));
}

onRiderGone(discardRequestTo);
