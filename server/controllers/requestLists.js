import { dailyReset, perksOf, usedOf } from '../../rules/index.js';
import { pageByDate } from '../models/pages.js';
import { zoneOf } from '../services/zones.js';
import { commonGroundOf, loadCalendars } from './calendars.js';
import { expiryOf, otherRiderIn, overdue, stateSeenBy, stillPending } from './requestStates.js';
import { resortView } from './resorts.js';
import { cardOf } from './riderViews.js';
import { withVisibleRiders } from './visibility.js';

const ROW_FIELDS = { livePair: 0, clientKey: 0 };

const BOXES = {
  incoming: (riderId, now) => ({ toId: riderId, ...stillPending(now) }),
  outgoing: (riderId, now) => ({ fromId: riderId, ...stillPending(now) }),
  closed: (riderId, now) => ({
    fromId: riderId,
    voided: null,
    $or: [{ state: { $in: ['declined', 'expired'] } }, overdue(now)],
  }),
};

export const countIncoming = ({ db, clock }, me) =>
  db.Request.collection.countDocuments(BOXES.incoming(me._id, clock.now()));

export function requestAllowanceOf(me, now) {
  const tally = me.tallies.requestsToday;
  const used = usedOf(tally, now);
  const { requestsPerDay } = perksOf(me, now);
  return {
    leftToday: requestsPerDay === Infinity ? null : Math.max(0, requestsPerDay - used),
    resetsAt: used ? tally.resetAt : dailyReset(tally, zoneOf(me), now),
  };
}

/** Each `{ row, rider }` as I may see it. */
export async function viewRequests(world, me, entries) {
  const now = world.clock.now();
  const [calendars, resorts] = await Promise.all([
    loadCalendars(world, [me, ...entries.map(({ rider }) => rider)]),
    world.catalogue.including(entries.flatMap(({ row }) => row.ride?.resortId ?? [])),
  ]);

  return entries.map(({ row: request, rider }) => ({
    id: request._id,
    state: stateSeenBy(me._id, request, now),
    rider: cardOf(rider, now),
    note: request.noteHidden ? null : request.note,
    ride: request.ride,
    resort: request.ride && resortView(resorts.get(request.ride.resortId), now),
    commonGround: commonGroundOf(me, rider, calendars),
    createdAt: request.createdAt,
    expiresAt: expiryOf(request),
  }));
}

/** "Not accepted" is no longer true of a pair that has had a request since. */
async function withoutOvertaken({ db }, requests) {
  const ofPairs = await db.Request.collection
    .find({ pair: { $in: requests.map(({ pair }) => pair) } })
    .toArray();
  return requests.filter(
    ({ pair, createdAt }) =>
      !ofPairs.some((other) => other.pair === pair && other.createdAt > createdAt),
  );
}

export async function listRequests(world, me, { box, ...page }) {
  const now = world.clock.now();
  const filter = BOXES[box](me._id, now);
  const { items, nextCursor } = await pageByDate(
    world.db.Request,
    filter,
    { createdAt: -1 },
    page,
    ROW_FIELDS,
  );
  const rows = box === 'closed' ? await withoutOvertaken(world, items) : items;
  const entries = await withVisibleRiders(world, me, rows, (row) => otherRiderIn(row, me));

  return {
    items: await viewRequests(world, me, entries),
    nextCursor,
    ...requestAllowanceOf(me, now),
  };
}
