import { Refusal, shiftDay, startOfDayIn } from '../../rules/index.js';
import { pageByDate } from '../models/pages.js';
import { eventStateAt, pastBefore } from './eventSeats.js';
import { requireResort, resortView } from './resorts.js';
import { cardOf } from './riderViews.js';
import { canSee, loadRiders } from './visibility.js';

export const mayAttend = (rider, { womenOnly }) => !womenOnly || rider.gender === 'woman';

const eventsVisibleTo = (me) => ({
  hidden: { $ne: true },
  hostId: { $nin: me.hiddenIds },
  $or: [{ state: { $ne: 'cancelled' } }, { attendeeIds: me._id }],
});

export async function requireEvent({ db }, me, id) {
  const event = await db.Event.findOne({ _id: id, ...eventsVisibleTo(me) });
  if (!event) throw new Refusal('not_found');
  return event;
}

export async function viewEvents(world, me, events) {
  const now = world.clock.now();
  const [riders, resorts] = await Promise.all([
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
      .filter((rider) => canSee(me, rider));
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
      hostId: welcome ? event.hostId : null,
      meetPoint: welcome ? event.meetPoint : null,
      attendees: welcome ? going.map((rider) => cardOf(rider, now)) : [],
    };
  });
}

export const viewEvent = async (world, me, event) => (await viewEvents(world, me, [event]))[0];

export const showEvent = async (world, me, { id }) =>
  viewEvent(world, me, await requireEvent(world, me, id));

async function pageOfEvents(world, me, filter, page) {
  const notPast = { startsAt: { $gt: pastBefore(world.clock.now()) } };
  const wanted = { ...notPast, ...filter, ...eventsVisibleTo(me) };
  const { items, nextCursor } = await pageByDate(world.db.Event, wanted, { startsAt: 1 }, page);
  return { items: await viewEvents(world, me, items), nextCursor };
}

/** A resort's events on one of its dates, or without a date all that are not past. */
export async function listEvents(world, me, { resortId = me.homeResortId, date, ...page }) {
  const resort = await requireResort(world, resortId);
  const onDate = date && {
    startsAt: {
      $gte: startOfDayIn(resort, date),
      $lt: startOfDayIn(resort, shiftDay(date, 1)),
    },
  };
  return pageOfEvents(world, me, { resortId, ...onDate }, page);
}

export const listOwnEvents = (world, me, page) =>
  pageOfEvents(world, me, { attendeeIds: me._id }, page);
