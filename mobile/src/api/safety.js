import { SECOND } from '@ski-buddy/rules';

import { http } from './http';
import { defineOutbox } from './outbox';
import { purgeRider } from './purge';

const PATIENCE = 4 * SECOND;

const putBlock = (riderId, config) => http.put(`/blocks/${riderId}`, undefined, config);

const blockOutbox = defineOutbox('block', {
  laneOf: ({ riderId }) => riderId,
  send: ({ riderId }) => putBlock(riderId),
  onSent: (_answer, { riderId }) => purgeRider(riderId),
});

/** Hides the rider on this phone even without signal. Resolves to `sent` or `queued`. */
export async function blockRider(riderId) {
  let outcome = 'sent';
  try {
    await putBlock(riderId, { timeout: PATIENCE });
  } catch (failure) {
    if (!failure.retryable) throw failure;
    await blockOutbox.add({ riderId });
    outcome = 'queued';
  }
  await purgeRider(riderId);
  return outcome;
}

export const unblockRider = ({ id }) => http.delete(`/blocks/${id}`);

const KEPT_THROUGH_A_BLOCK = { showsBlockedRiders: true };
export const blockedList = { queryKey: ['blocks'], path: '/blocks', meta: KEPT_THROUGH_A_BLOCK };
export const contactList = {
  queryKey: ['contacts'],
  path: '/me/contacts',
  meta: KEPT_THROUGH_A_BLOCK,
};

export const fileReport = (report) => http.post('/reports', report);
