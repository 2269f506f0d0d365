import { z } from 'zod';

import { LIFETIMES, movedBy, perksOf, snapToCell } from '../../rules/index.js';
import { cutPage, mapPage, pageOfList, positionOf } from '../models/pages.js';
import { findResort } from './resorts.js';
import { cardOf } from './riderViews.js';
import { actingAs } from './transactions.js';
import { unlistedFor, withVisibleRiders } from './visibility.js';

const METRES_AND_ID = z.tuple([z.number().nonnegative(), z.string()]);
// $geoNear bounds its search more coarsely than it measures, so its bounds get some room.
const SLACK_METRES = 1;

export const staleBefore = (now) => new Date(now - LIFETIMES.position);
const shownAt = (now) => ({ $or: [{ live: false }, { updatedAt: { $gte: staleBefore(now) } }] });

const savePin = ({ db, clock }, riderId, { lat, lng }, live) =>
  db.Location.updateOne(
    { _id: riderId },
    { lat, lng, point: [lng, lat], live, updatedAt: clock.now() },
    { upsert: true },
  );

/** Leaves a fixed-spot rider at their place, and anyone else without a pin. */
export function resetPin(tx, { _id, status, visibility, fixedPlace }) {
  const isFixed = status === 'active' && visibility === 'fixed';
  return isFixed ? savePin(tx, _id, fixedPlace, false) : tx.db.Location.deleteOne({ _id });
}

export async function shareLocation(world, { rider, pinOffset }, position) {
  const pin = movedBy(snapToCell(position), pinOffset);
  await actingAs(world, [rider._id], async (tx, me) => {
    if (me.visibility === 'live') await savePin(tx, me._id, pin, true);
  });
}

async function originOf(world, me, asked) {
  if (asked.lat !== undefined) return snapToCell(asked);
  const ownPin = await world.db.Location.collection.findOne({
    _id: me._id,
    ...shownAt(world.clock.now()),
  });
  const { lat, lng } = ownPin ?? (await findResort(world, me.homeResortId));
  return { lat, lng };
}

/** The next `count` pins by distance, then by id, since many riders may share one fixed spot. */
async function nearestPins({ db, clock }, me, origin, [metres, id] = [-1, ''], count) {
  const search = (bounds, stages) =>
    db.Location.collection
      .aggregate([
        {
          $geoNear: {
            near: { type: 'Point', coordinates: [origin.lng, origin.lat] },
            distanceField: 'metres',
            query: { _id: { $nin: unlistedFor(me) }, ...shownAt(clock.now()) },
            minDistance: Math.max(0, metres - SLACK_METRES),
            ...bounds,
          },
        },
        { $match: { $or: [{ metres: { $gt: metres } }, { metres, _id: { $gt: id } }] } },
        ...stages,
        { $project: { lat: 1, lng: 1, live: 1, metres: 1 } },
      ])
      .toArray();
  const inOrder = { $sort: { metres: 1, _id: 1 } };

  const pins = await search({}, [{ $limit: count + 1 }, inOrder]);
  const cutSplitsATie = pins.length > count && pins[count].metres === pins[count - 1].metres;
  if (!cutSplitsATie) return pins.slice(0, count);
  return search({ maxDistance: pins[count].metres + SLACK_METRES }, [inOrder, { $limit: count }]);
}

async function pageOfPins(world, me, origin, page) {
  const { mapRiders } = perksOf(me, world.clock.now());
  if (mapRiders < Infinity) {
    return pageOfList(await nearestPins(world, me, origin, undefined, mapRiders), page);
  }
  const after = positionOf(page.cursor, METRES_AND_ID);
  const pins = await nearestPins(world, me, origin, after, page.limit + 1);
  return cutPage(pins, page.limit, (last) => [last.metres, last._id]);
}

export async function listMap(world, me, { limit, cursor, ...asked }) {
  const origin = await originOf(world, me, asked);
  const page = await pageOfPins(world, me, origin, { limit, cursor });
  const items = await withVisibleRiders(world, me, page.items, (pin) => pin._id);
  const now = world.clock.now();

  return mapPage({ ...page, items, origin }, ({ row: { lat, lng, live }, rider }) =>
    cardOf(rider, now, { lat, lng, live }),
  );
}
