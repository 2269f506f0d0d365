import { z } from 'zod';

import { metresBetween, perksOf, Refusal, snapToCell } from '../../../rules/index.js';
import { cutPage, mapPage, pageOfList, positionOf } from '../../models/pages.js';
import { guardListing } from '../shared/harvest.js';
import { findResort } from '../shared/resorts.js';
import { cardTextOf } from '../shared/riderViews.js';
import { firstFound, sightOf, unlistedFor } from '../shared/visibility.js';
import { clusterIdOf, clustersOf } from './mapClusters.js';

// A rider's position in the list is their distance, then their pin's id, then their own.
const POSITION = z.tuple([z.number().nonnegative(), z.string(), z.string()]);
const START = [0, '', ''];
// The database's distances differ from ours in the last digits.
const SLACK_METRES = 1;
// A page reads three more pins than it shows: the viewer's own, the last of the page before, and one
// further out, which proves that no nearer pin is missing.
const SPARE_PINS = 3;
const AROUND_HOME_METRES = 15_000;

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
    for (const _id of pin.riderIds ?? [pin._id])
      riders.push({ _id, pin, position: [metres, pin._id, _id] });
  }
  return riders;
}

/** The next `count` riders after a position, as `{ _id, pin, position }`. */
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
        ({ _id, position }) =>
          position[0] < reach && byPosition(position, after) > 0 && !unlisted.includes(_id),
      )
      .sort((one, other) => byPosition(one.position, other.position));
    if (riders.length >= count || reach === Infinity) return riders.slice(0, count);
  }
}

async function ridersInClusters(world, origin, clusters, after = START) {
  const wanted = new Set(clusters.split(',').map(Number));
  const { pins } = await world.scanPins();
  return ridersAt(
    pins.filter((pin) => wanted.has(clusterIdOf(origin, pin))),
    origin,
  )
    .filter(({ position }) => byPosition(position, after) > 0)
    .sort((one, other) => byPosition(one.position, other.position));
}

function requireWholeMap(me, now) {
  if (perksOf(me, now).mapRiders < Infinity) throw new Refusal('limit_map');
}

/** Every rider on the map, as counts. */
export async function listMapClusters(world, me, asked) {
  requireWholeMap(me, world.clock.now());
  const origin = await originOf(world, me, asked);
  await guardListing(world, me, await placeIdAt(world, me, origin), asked);
  const [{ pins, guarded }, { finds }] = await Promise.all([world.scanPins(), sightOf(world, me)]);
  const unfoundIds = guarded.filter((rider) => !finds(rider)).map(({ _id }) => _id);
  return {
    origin,
    clusters: clustersOf(pins, origin, new Set([...unlistedFor(me), ...unfoundIds])),
  };
}

async function pageOfRiders(world, { viewer: me, finds }, origin, { clusters, ...page }) {
  if (clusters) requireWholeMap(me, world.clock.now());
  const { mapRiders } = perksOf(me, world.clock.now());
  const nearest = (after) => (count) => nearestRiders(world, me, origin, after, count);
  if (mapRiders < Infinity)
    return pageOfList(await firstFound(world, finds, mapRiders, nearest(START)), page);

  const after = positionOf(page.cursor, POSITION);
  const clustered = clusters && (await ridersInClusters(world, origin, clusters, after));
  const firstRows = clusters ? (count) => clustered.slice(0, count) : nearest(after);
  return cutPage(
    await firstFound(world, finds, page.limit + 1, firstRows),
    page.limit,
    ({ row }) => row.position,
  );
}

/** Around home the map counts as the home resort, and elsewhere each tenth of a degree as a place. */
async function placeIdAt(world, { homeResortId }, origin) {
  const isHome = metresBetween(origin, await findResort(world, homeResortId)) < AROUND_HOME_METRES;
  return isHome ? homeResortId : `${origin.lat.toFixed(1)},${origin.lng.toFixed(1)}`;
}

export async function listMap(world, me, asked) {
  const [origin, sight] = await Promise.all([originOf(world, me, asked), sightOf(world, me)]);
  await guardListing(world, me, await placeIdAt(world, me, origin), {
    ...asked,
    cursor: asked.cursor || asked.clusters,
  });
  const page = await pageOfRiders(world, sight, origin, asked);
  const now = world.clock.now();

  return mapPage({ ...page, origin }, ({ row: { pin }, rider }) =>
    cardTextOf(rider, now, { lat: pin.lat, lng: pin.lng, live: !pin.riderIds }),
  );
}
