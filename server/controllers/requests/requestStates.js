import { LIFETIMES, LIMITS } from '../../../rules/index.js';
import { stateAt } from '../../models/request.js';
import { retractNews } from '../shared/news.js';

/** Only a pending request moves. Time makes the fourth move, to `expired`. */
export const MOVES = {
  accept: { by: 'toId', to: 'accepted' },
  decline: { by: 'toId', to: 'declined' },
  withdraw: { by: 'fromId', to: 'withdrawn' },
};

const NO_STANDING = { state: 'none' };

/** The sender cannot tell a decline from an expiry. */
export function stateSeenBy(riderId, request, now) {
  const state = stateAt(request, now);
  const wentUnaccepted = state === 'declined' || state === 'expired';
  return wentUnaccepted && riderId === request.fromId ? 'not_accepted' : state;
}

export function announceRequest({ live, clock }, request) {
  const { _id: id, fromId, toId, chatId } = request;
  for (const riderId of [fromId, toId]) {
    const state = stateSeenBy(riderId, request, clock.now());
    live.tell([riderId], 'request:update', { id, state, fromId, chatId });
  }
}

/** Ends a pending request and tells both riders. Does nothing if it has already ended. */
export async function settle(tx, request, state, fields) {
  const settled = await tx.db.riderWrites.settleRequest(request, state, fields);
  if (!settled) return;
  announceRequest(tx, settled);
  await retractNews(tx, { riderId: settled.toId, requestId: settled._id });
}

/** Where I stand with a rider, from our pending or connected request if there is one. */
export function standingOf(me, request, now) {
  const state = request && stateAt(request, now);
  if (state === 'accepted') return { state: 'chatting', chatId: request.chatId };
  if (state !== 'pending') return NO_STANDING;
  return { state: request.fromId === me._id ? 'asked' : 'waiting', requestId: request._id };
}

export const resortsOfRequests = ({ catalogue }, requests) =>
  catalogue.including(requests.flatMap(({ ride }) => ride?.resortId ?? []));

/** When I may next ask the rider with whom I have had these requests, or null if I may now. */
export function askAgainAt(me, requests, now) {
  const mine = requests
    .filter((request) => request.fromId === me._id)
    .sort((one, other) => other.createdAt - one.createdAt);
  const waitsFrom = [
    ...mine.filter(({ state }) => state === 'declined').map(({ createdAt }) => createdAt),
    ...requests
      .filter(({ endedBy }) => endedBy && endedBy !== me._id)
      .map(({ endedAt }) => endedAt),
    mine[LIMITS.asksPerRider - 1]?.createdAt ?? 0,
  ];
  const allowedAt = Math.max(...waitsFrom) + LIFETIMES.askAgainWait;
  return allowedAt > now ? new Date(allowedAt) : null;
}
