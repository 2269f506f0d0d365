import { z } from 'zod';

import { metresBetween, perksOf, Refusal, snapToCell } from '../../../rules/index.js';
import { cutPage, mapPage, pageOfList, positionOf } from '../../models/pages.js';
import { findResort } from '../shared/resorts.js';
import { cardTextOf } from '../shared/riderViews.js';
import { unlistedFor, withVisibleRiders } from '../shared/visibility.js';
import { clusterIdOf, clustersOf } from './mapClusters.js';

// A rider's position in the list is their distance, then their pin's id, then their own.
const POSITION = z.tuple([z.number().nonnegative(), z.string(), z.string()]);
const START = [0, '', ''];
// The database's distances differ from ours in the last digits.
const SLACK_METRES = 1;
// A page reads three more pins than it shows: the viewer's own, the last of the page before, and one
// further out, which proves that no nearer pin is missing.
const SPARE_PINS = 3;

const compare = (one, other) => (one > other) - (one < other);
const byPosition = (one, other) =>
  one[0] - other[0] || compare(one[1], other[1]) || compare(one[2], other[2]);

function ownPinOf({ db, clock }, { _id, visibility, fixedPlace }) {
  if (visibility === 'live') return db.pins.liveOf(_id, clock.now());
  return visibility === 'fixed' ? fixedPlace : null;
}

async function originOf(world, me, asked) {
  if (asked.lat !== undefined) return snapToCell(asked);
  const { lat, lng } = (await ownPinOf(world, me)) ?? (await findResort(world, me.homeResortId));
  return { lat, lng };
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
  const [metres, pinId, riderId] = after;
  const from = { metres: Math.max(0, metres - SLACK_METRES), pinId, riderId };
  for (let limit = count + SPARE_PINS; ; limit *= 4) {
    const pins = await world.db.pins.nearest(origin, from, {
      now: world.clock.now(),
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
