import { Refusal, shiftDay, startOfDayIn } from '../../../rules/index.js';
import { eventStateAt } from '../../models/events.js';
import { resortIdsInScope } from '../../services/bundledData.js';
import { guardListing } from '../shared/harvest.js';
import { requireResort, resortView } from '../shared/resorts.js';
import { cardOf } from '../shared/riderViews.js';
import { canSee, loadRiders, sightOf } from '../shared/visibility.js';

export const mayAttend = (rider, { womenOnly }) => !womenOnly || rider.gender === 'woman';

export async function requireEvent({ db }, me, id) {
  const event = await db.events.seenBy(me, id);
  if (!event) throw new Refusal('not_found');
  return event;
}

export async function viewEvents(world, me, events) {
  if (events.length === 0) return [];
  const now = world.clock.now();
  const [{ finds }, riders, resorts] = await Promise.all([
    sightOf(world, me),
    loadRiders(
      world,
      events.flatMap((event) => event.attendeeIds),
    ),
    world.catalogue.including(events.map((event) => event.resortId)),
  ]);

  return events.map((event) => {
    const state = eventStateAt(event, now);
    const welcome = mayAttend(me, event);
    const joined = event.attendeeIds.includes(me._id);
    const going = event.attendeeIds
      .map((id) => riders.get(id))
      .filter((rider) => canSee(me, rider) && (joined || finds(rider)));
    return {
      id: event._id,
      title: event.title,
      resortId: event.resortId,
      resort: resortView(resorts.get(event.resortId), now),
      startsAt: event.startsAt,
      capacity: event.capacity,
      womenOnly: event.womenOnly,
      state,
      going: going.length,
      joined,
      canJoin: welcome && !joined && state === 'open',
      hostId: welcome && going.includes(riders.get(event.hostId)) ? event.hostId : null,
      meetPoint: welcome ? event.meetPoint : null,
      attendees: welcome ? going.map((rider) => cardOf(rider, now)) : [],
    };
  });
}

export const viewEvent = async (world, me, event) => (await viewEvents(world, me, [event]))[0];

export const showEvent = async (world, me, { id }) =>
  viewEvent(world, me, await requireEvent(world, me, id));

async function viewPage(world, me, { items, nextCursor }) {
  return { items: await viewEvents(world, me, items), nextCursor };
}

/** A resort's events on one of its dates, or without a date all that are not past. */
export async function listEvents(world, me, { resortId = me.homeResortId, scope, date, ...page }) {
  const resortIds = resortIdsInScope(resortId, scope);
  const resort = await requireResort(world, resortId);
  await guardListing(world, me, resortId, { date, ...page });
  const boundsOf = (day) => [day, shiftDay(day, 1)].map((one) => startOfDayIn(resort, one));
  const found = date
    ? await world.db.events.pageBetween(me, resortIds, boundsOf(date), page)
    : await world.db.events.pageAt(me, resortIds, world.clock.now(), page);
  return viewPage(world, me, found);
}

export const listOwnEvents = async (world, me, page) =>
  viewPage(world, me, await world.db.events.pageJoinedBy(me, world.clock.now(), page));
