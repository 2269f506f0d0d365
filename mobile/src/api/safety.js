import { raiseLocally } from '../services/push';
import { http } from './http';
import { defineOutbox } from './outbox';
import { purgeRider } from './purge';

const blockOutbox = defineOutbox('block', {
  laneOf: ({ riderId }) => riderId,
  send: ({ riderId }) => http.put(`/blocks/${riderId}`),
  onSent: (_answer, { riderId }) => purgeRider(riderId),
});

/** Hides the rider on this phone even without signal. Resolves to `sent` or `queued`. */
export async function blockRider(riderId) {
  const outcome = await blockOutbox.addAndWait({ riderId });
  await purgeRider(riderId);
  return outcome;
}

export function unblockRider({ id }) {
  // A block whose answer was lost would be sent again, after this.
  blockOutbox.discardLane(id);
  return http.delete(`/blocks/${id}`);
}

const KEPT_THROUGH_A_BLOCK = { showsBlockedRiders: true };
export const blockedList = { queryKey: ['blocks'], path: '/blocks', meta: KEPT_THROUGH_A_BLOCK };
export const contactList = {
  queryKey: ['contacts'],
  path: '/me/contacts',
  meta: KEPT_THROUGH_A_BLOCK,
};

const reportOutbox = defineOutbox('report', {
  laneOf: ({ targetId }) => targetId,
  send: (report) => http.post('/reports', report),
  onRefused: ({ message }) => raiseLocally({ title: 'Your report was not sent', body: message }),
});

export const fileReport = reportOutbox.addAndWait;
