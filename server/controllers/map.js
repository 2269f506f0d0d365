import { z } from 'zod';

import { perksOf, snapToCell } from '../../rules/index.js';
import { cutPage, mapPage, pageOfList, positionOf } from '../models/pages.js';
import { shownAt } from './pins.js';
import { findResort } from './resorts.js';
import { cardOf } from './riderViews.js';
import { unlistedFor, withVisibleRiders } from './visibility.js';

const METRES_AND_ID = z.tuple([z.number().nonnegative(), z.string()]);
// $geoNear bounds its search more coarsely than it measures, so its bounds get some room.
const SLACK_METRES = 1;

function ownPinOf({ db, clock }, { _id, visibility, fixedPlace }) {
  if (visibility === 'live')
    return db.Location.collection.findOne({ _id, ...shownAt(clock.now()) });
  return visibility === 'fixed' ? fixedPlace : null;
}

async function originOf(world, me, asked) {
  if (asked.lat !== undefined) return snapToCell(asked);
  const { lat, lng } = (await ownPinOf(world, me)) ?? (await findResort(world, me.homeResortId));
  return { lat, lng };
}

/** Pins from the nearest on, each with up to `count` of its listed riders who come after a position. */
function pinsAround(origin, me, now, [metres, id], count, bounds) {
  const isListed = { $not: { $in: ['$$this', { $literal: unlistedFor(me) }] } };
  const comesAfter = { $gt: [['$metres', '$$this'], { $literal: [metres, id] }] };
  const riderIds = {
    $filter: { input: '$riderIds', cond: { $and: [comesAfter, isListed] }, limit: count },
  };
  return [
    {
      $geoNear: {
        near: { type: 'Point', coordinates: [origin.lng, origin.lat] },
        distanceField: 'metres',
        query: shownAt(now),
        minDistance: Math.max(0, metres - SLACK_METRES),
        ...bounds,
      },
    },
    { $project: { _id: 0, lat: 1, lng: 1, live: 1, metres: 1, riderIds } },
    { $match: { riderIds: { $ne: [] } } },
  ];
}

const nearestFirst = (one, other) =>
  one.pin.metres - other.pin.metres || (one.id < other.id ? -1 : 1);

function firstRidersAt(pins, count) {
  const riders = [];
  for (const pin of pins) for (const id of pin.riderIds) riders.push({ id, pin });
  return riders.sort(nearestFirst).slice(0, count);
}

/** The next `count` riders by distance and then by id, as `{ id, pin }`. */
async function nearestRiders({ db, clock }, me, origin, after = [-1, ''], count) {
  const around = (bounds) => pinsAround(origin, me, clock.now(), after, count, bounds);
  const search = (pipeline) => db.Location.collection.aggregate(pipeline).toArray();

  const pins = await search([...around(), { $limit: count + 1 }]);
  const riders = firstRidersAt(pins, count);
  const furthest = pins[count]?.metres;
  const cutSplitsATie = furthest !== undefined && furthest === riders.at(-1).pin.metres;
  if (!cutSplitsATie) return riders;
  return firstRidersAt(await search(around({ maxDistance: furthest + SLACK_METRES })), count);
}

async function pageOfRiders(world, me, origin, page) {
  const { mapRiders } = perksOf(me, world.clock.now());
  if (mapRiders < Infinity) {
    return pageOfList(await nearestRiders(world, me, origin, undefined, mapRiders), page);
  }
  const after = positionOf(page.cursor, METRES_AND_ID);
  const riders = await nearestRiders(world, me, origin, after, page.limit + 1);
  return cutPage(riders, page.limit, ({ id, pin }) => [pin.metres, id]);
}

export async function listMap(world, me, { limit, cursor, ...asked }) {
  const origin = await originOf(world, me, asked);
  const page = await pageOfRiders(world, me, origin, { limit, cursor });
  const items = await withVisibleRiders(world, me, page.items, ({ id }) => id);
  const now = world.clock.now();

  return mapPage({ ...page, items, origin }, ({ row: { pin }, rider }) =>
    cardOf(rider, now, { lat: pin.lat, lng: pin.lng, live: pin.live }),
  );
}
