import { setTimeout as sleep } from 'node:timers/promises';

import { inBatches } from '../../services/batches.js';

// The map is cut into square rings around the viewer, each twice as wide as the last, and each ring
// into cells. So clusters are fine nearby and coarse far away, and the world has under a thousand.

const INNER_RING_DEGREES = 2 ** -6;
const CELLS_ACROSS = 8;

const degreesEastOf = (origin, { lng }) => ((lng - origin.lng + 540) % 360) - 180;

/** The id of the cluster that a pin belongs to, as seen from `origin`. */
export function clusterIdOf(origin, pin) {
  const [north, east] = [pin.lat - origin.lat, degreesEastOf(origin, pin)];
  const away = Math.max(Math.abs(north), Math.abs(east)) / INNER_RING_DEGREES;
  const ring = Math.max(0, Math.floor(Math.log2(away)) + 1);
  const reach = INNER_RING_DEGREES * 2 ** ring;
  const cellOf = (degrees) => Math.floor((CELLS_ACROSS * (degrees + reach)) / (2 * reach));
  return (ring * CELLS_ACROSS + cellOf(north)) * CELLS_ACROSS + cellOf(east);
}

/** Each cluster's count of riders, their middle, and one of them to stand for it. */
export function clustersOf(pins, origin, unlistedIds) {
  const clusters = new Map();
  for (const pin of pins) {
    const id = clusterIdOf(origin, pin);
    for (const riderId of pin.riderIds ?? [pin._id]) {
      if (unlistedIds.has(riderId)) continue;
      if (!clusters.has(id)) clusters.set(id, { id, riderId, riders: 0, lat: 0, lng: 0 });
      const cluster = clusters.get(id);
      cluster.riders += 1;
      cluster.lat += (pin.lat - cluster.lat) / cluster.riders;
      cluster.lng += degreesEastOf(cluster, pin) / cluster.riders;
    }
  }
  return [...clusters.values()];
}

/**
 * Reads every pin that shows, once for all the calls that come together. It rests between two scans
 * for as long as one took, so that other calls keep most of the process.
 */
export function createPinScan({ db, clock }) {
  let restUntil = 0;

  async function scan(callers) {
    const startedAt = performance.now();
    const pins = await db.pins.allShown(clock.now());
    const guarded = await db.riders.guardedOnMap();
    restUntil = 2 * performance.now() - startedAt;
    return callers.map(() => ({ pins, guarded }));
  }
  return inBatches(scan, () => sleep(Math.max(0, restUntil - performance.now())));
}
