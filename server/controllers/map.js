import { z } from 'zod';

import {
  EARTH_RADIUS_METRES,
  metresBetween,
  perksOf,
  Refusal,
  snapToCell,
} from '../../rules/index.js';
import { cutPage, mapPage, pageOfList, positionOf } from '../models/pages.js';
import { inBatches } from '../services/batches.js';
import { clusterIdOf, clustersOf } from './mapClusters.js';
import { shownAt } from './pins.js';
import { findResort } from './resorts.js';
import { cardTextOf } from './riderViews.js';
import { unlistedFor, withVisibleRiders } from './visibility.js';

// A rider's position in the list is their distance, then their pin's id, then their own.
const POSITION = z.tuple([z.number().nonnegative(), z.string(), z.string()]);
const START = [0, '', ''];
// The database's distances differ from ours in the last digits.
const SLACK_METRES = 1;
// Pins that give no rider: the viewer's own, the last page's last, and one that shows the cut is clean.
const SPARE_PINS = 3;
// Other calls get their turn between two such parts of a scan.
const PINS_AT_ONCE = 2000;

const compare = (one, other) => (one > other) - (one < other);
const byPosition = (one, other) =>
  one[0] - other[0] || compare(one[1], other[1]) || compare(one[2], other[2]);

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

/** The nearest pins from a position on. A fixed spot brings only as many riders as could be needed. */
function pinsFrom({ db, clock }, origin, [metres, pinId, riderId], { limit, ridersEach }) {
  const point = {
    $nearSphere: [origin.lng, origin.lat],
    $minDistance: Math.max(0, metres - SLACK_METRES) / EARTH_RADIUS_METRES,
  };
  const cond = {
    $or: [{ $ne: ['$_id', { $literal: pinId }] }, { $gt: ['$$this', { $literal: riderId }] }],
  };
  const riderIds = { $filter: { input: '$riderIds', cond, limit: ridersEach } };
  return db.Location.collection
    .find({ point, ...shownAt(clock.now()) }, { limit, projection: { lat: 1, lng: 1, riderIds } })
    .toArray();
}

function ridersAt(pins, origin) {
  const riders = [];
  for (const pin of pins) {
    const metres = metresBetween(origin, pin);
    for (const id of pin.riderIds ?? [pin._id])
      riders.push({ id, pin, position: [metres, pin._id, id] });
  }
  return riders;
}

/** The next `count` riders after a position, as `{ id, pin, position }`. */
async function nearestRiders(world, me, origin, after = START, count) {
  const unlisted = unlistedFor(me);
  for (let limit = count + SPARE_PINS; ; limit *= 4) {
    const pins = await pinsFrom(world, origin, after, {
      limit,
      ridersEach: count + unlisted.length,
    });
    // More pins may lie just as far away as the last one, and come before it by id.
    const reach =
      pins.length < limit ? Infinity : metresBetween(origin, pins.at(-1)) - SLACK_METRES;
    const riders = ridersAt(pins, origin)
      .filter(
        ({ id, position }) =>
          position[0] < reach && byPosition(position, after) > 0 && !unlisted.includes(id),
      )
      .sort((one, other) => byPosition(one.position, other.position));
    if (riders.length >= count || reach === Infinity) return riders.slice(0, count);
  }
}

/** Reads every pin that shows, once for all the calls that come together. */
export const createPinScan = ({ db, clock }) =>
  inBatches(async (callers) => {
    const options = { projection: { lat: 1, lng: 1, riderIds: 1 }, batchSize: PINS_AT_ONCE };
    const pins = await db.Location.collection.find(shownAt(clock.now()), options).toArray();
    return callers.map(() => pins);
  });

async function ridersInClusters(world, me, origin, clusters, after = START) {
  const wanted = new Set(clusters.split(',').map(Number));
  const unlisted = unlistedFor(me);
  const pins = (await world.scanPins()).filter((pin) => wanted.has(clusterIdOf(origin, pin)));
  return ridersAt(pins, origin)
    .filter(({ id, position }) => byPosition(position, after) > 0 && !unlisted.includes(id))
    .sort((one, other) => byPosition(one.position, other.position));
}

function requireWholeMap(me, now) {
  if (perksOf(me, now).mapRiders < Infinity) throw new Refusal('limit_map');
}

/** Every rider on the map, as counts. */
export async function listMapClusters(world, me, asked) {
  requireWholeMap(me, world.clock.now());
  const origin = await originOf(world, me, asked);
  return { origin, clusters: clustersOf(await world.scanPins(), origin, new Set(unlistedFor(me))) };
}

async function pageOfRiders(world, me, origin, { clusters, ...page }) {
  if (clusters) requireWholeMap(me, world.clock.now());
  const { mapRiders } = perksOf(me, world.clock.now());
  if (mapRiders < Infinity) {
    return pageOfList(await nearestRiders(world, me, origin, undefined, mapRiders), page);
  }
  const after = positionOf(page.cursor, POSITION);
  const riders = clusters
    ? await ridersInClusters(world, me, origin, clusters, after)
    : await nearestRiders(world, me, origin, after, page.limit + 1);
  return cutPage(riders, page.limit, (last) => last.position);
}

export async function listMap(world, me, asked) {
  const origin = await originOf(world, me, asked);
  const page = await pageOfRiders(world, me, origin, asked);
  const items = await withVisibleRiders(world, me, page.items, ({ id }) => id);
  const now = world.clock.now();

  return mapPage({ ...page, items, origin }, ({ row: { pin }, rider }) =>
    cardTextOf(rider, now, { lat: pin.lat, lng: pin.lng, live: !pin.riderIds }),
  );
}
