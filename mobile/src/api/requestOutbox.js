import { raiseLocally } from '../services/push';
import { reviseRows } from './cachedLists';
import { http } from './http';
import { defineOutbox } from './outbox';
import { onRiderGone } from './purge';
import { refreshRequests, requestBox } from './requests';
import { noteStanding } from './standings';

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
  onSent(request) {
    showAsSent(request);
    refreshRequests();
  },
  onRefused(failure, { toId, rider }) {
    refreshRequests();
    const gone = failure.code === 'not_found';
    if (gone) requestOutbox.discardLane(toId);
    raiseLocally({
      title: `Your request to ${rider.displayName} was not sent`,
      body: gone ? 'That rider is no longer available.' : failure.message,
      href: '/requests?box=outgoing',
    });
  },
});

// An unsent request may have arrived all the same, with only its answer lost.
const recallOutbox = defineOutbox('recall', {
  laneOf: ({ toId }) => toId,
  sharesLanesWith: 'request',
  send: ({ clientId }) => http.post('/requests/recall', { clientId }),
  onSent: refreshRequests,
  onRefused({ code }, { rider }) {
    if (code !== 'not_pending') return;
    raiseLocally({
      title: `Your request to ${rider.displayName} was not withdrawn`,
      body: 'It had reached them, and is no longer open.',
      href: `/riders/${rider.id}`,
    });
  },
});

/** Takes the place of any refused request to that rider. */
export function sendRequest(request) {
  requestOutbox.discardLane(request.toId);
  return requestOutbox.addAndWait(request);
}

/** Takes back a request that is still in the outbox. */
export async function recallRequestTo(riderId) {
  for (const { id, state, payload } of requestOutbox.items(riderId)) {
    if (state !== 'refused') await recallOutbox.add(payload);
    requestOutbox.discard(id);
  }
}

onRiderGone(requestOutbox.discardLane);
