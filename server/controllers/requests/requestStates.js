import { LIFETIMES, LIMITS } from '../../../rules/index.js';
import { pairOf } from '../../models/record.js';
import { inBatches } from '../../services/batches.js';
import { retractNews } from '../shared/news.js';
import { resortView } from '../shared/resorts.js';

/** Only a pending request moves. Time makes the fourth move, to `expired`. */
export const MOVES = {
  accept: { by: 'toId', to: 'accepted' },
  decline: { by: 'toId', to: 'declined' },
  withdraw: { by: 'fromId', to: 'withdrawn' },
};

const NO_STANDING = { state: 'none' };

export const otherRiderIn = ({ fromId, toId }, me) => (fromId === me._id ? toId : fromId);

export const expiryOf = ({ createdAt }) => new Date(+createdAt + LIFETIMES.request);

export const stateAt = (request, now) =>
  request.state === 'pending' && expiryOf(request) <= now ? 'expired' : request.state;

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
export async function settle(world, { _id }, state, fields) {
  const settled = await world.db.requests.settle(_id, state, fields);
  if (!settled) return;
  announceRequest(world, settled);
  await retractNews(world, { riderId: settled.toId, requestId: _id });
}

/** Where I stand with a rider, from our pending or connected request if there is one. */
export function standingOf(me, request, now) {
  const state = request && stateAt(request, now);
  if (state === 'accepted') return { state: 'chatting', chatId: request.chatId };
  if (state !== 'pending') return NO_STANDING;
  return { state: request.fromId === me._id ? 'asked' : 'waiting', requestId: request._id };
}

/** A standing as the app gets it. A request that waits for me has the ride that Accept agrees to. */
export function standingView(me, request, resorts, now) {
  const standing = standingOf(me, request, now);
  if (standing.state !== 'waiting' || !request.ride) return standing;
  return {
    ...standing,
    ride: request.ride,
    resort: resortView(resorts.get(request.ride.resortId), now),
  };
}

export const resortsOfRequests = ({ catalogue }, requests) =>
  catalogue.including(requests.flatMap(({ ride }) => ride?.resortId ?? []));

/** Looks up the pending or connected requests of pairs, one query for the calls that come together. */
export const createPairLookup = (db) =>
  inBatches(async (calls) => {
    const requests = await db.requests.pendingOrConnected(calls.flat());
    return calls.map(() => requests);
  });

/** A function from each of these riders' ids to where I stand with them. */
export async function standingsWith(world, me, riderIds) {
  const requests = await world.lookUpPairs(riderIds.map((id) => pairOf(me._id, id)));
  const now = world.clock.now();
  const resorts = await resortsOfRequests(world, requests);
  const standings = new Map(
    requests
      .filter(({ fromId, toId }) => fromId === me._id || toId === me._id)
      .map((request) => [otherRiderIn(request, me), standingView(me, request, resorts, now)]),
  );
  return (id) => standings.get(id) ?? NO_STANDING;
}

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
