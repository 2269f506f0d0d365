import { dailyReset, perksOf, usedOf } from '../../../rules/index.js';
import { expiryOf, otherRiderIn, stateAt } from '../../models/request.js';
import { zoneOf } from '../../services/zones.js';
import { commonGroundOf, loadCalendars } from '../calendar/calendars.js';
import { resortView } from '../shared/resorts.js';
import { cardOf } from '../shared/riderViews.js';
import { shutsOut, withVisibleRiders } from '../shared/visibility.js';
import { resortsOfRequests, stateSeenBy } from './requestStates.js';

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
  const withheld = entries
    .filter(({ row, rider }) => shutsOut(rider, me) && stateAt(row, now) !== 'pending')
    .map(({ rider }) => rider);
  const [calendars, resorts] = await Promise.all([
    loadCalendars(world, [me, ...entries.map(({ rider }) => rider)], withheld),
    resortsOfRequests(
      world,
      entries.map(({ row }) => row),
    ),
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
  const ofPairs = await db.requests.ofPairs(requests.map(({ pair }) => pair));
  return requests.filter(
    ({ pair, createdAt }) =>
      !ofPairs.some((other) => other.pair === pair && other.createdAt > createdAt),
  );
}

export async function listRequests(world, me, { box, ...page }) {
  const now = world.clock.now();
  const { items, nextCursor } = await world.db.requests.pageOfBox(box, me._id, now, page);
  const rows = box === 'closed' ? await withoutOvertaken(world, items) : items;
  const entries = await withVisibleRiders(world, me, rows, (row) => otherRiderIn(row, me));

  return {
    items: await viewRequests(world, me, entries),
    nextCursor,
    ...requestAllowanceOf(me, now),
  };
}
