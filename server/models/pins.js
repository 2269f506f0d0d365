import { EARTH_RADIUS_METRES, LIFETIMES } from '../../rules/index.js';
import { recordSchema } from './record.js';

/**
 * A public pin. A live one is under its rider's id, and the true position is never stored. A fixed
 * spot is one pin for all its riders, in id order, so a crowd there costs a search no more than one.
 */
export const Location = recordSchema(
  'locations',
  {
    lat: Number,
    lng: Number,
    point: [Number],
    live: Boolean,
    updatedAt: Date,
    riderIds: { type: [String], default: undefined },
  },
  [[{ point: '2dsphere' }]],
);

export const spotIdOf = ({ lat, lng }) => `spot:${lat}:${lng}`;

// Other calls get their turn between two such parts of a scan.
const PINS_AT_ONCE = 2000;

const staleBefore = (now) => new Date(now - LIFETIMES.position);
const shownAt = (now) => ({ $or: [{ live: false }, { updatedAt: { $gte: staleBefore(now) } }] });
const placedAt = ({ lat, lng }) => ({ lat, lng, point: [lng, lat] });

export const pinQueries = (pins) => ({
  liveOf: (_id, now) => pins.findOne({ _id, ...shownAt(now) }),

  allShown: (now) =>
    pins.find(shownAt(now), {
      projection: { lat: 1, lng: 1, riderIds: 1 },
      batchSize: PINS_AT_ONCE,
    }),

  /**
   * The nearest pins from `metres` on. A fixed spot brings at most `ridersEach` of its riders, and
   * the one with `pinId` only those after `riderId`.
   */
  nearest(origin, { metres, pinId, riderId }, { now, limit, ridersEach }) {
    const point = {
      $nearSphere: [origin.lng, origin.lat],
      $minDistance: metres / EARTH_RADIUS_METRES,
    };
    const cond = {
      $or: [{ $ne: ['$_id', { $literal: pinId }] }, { $gt: ['$$this', { $literal: riderId }] }],
    };
    const riderIds = { $filter: { input: '$riderIds', cond, limit: ridersEach } };
    return pins.find(
      { point, ...shownAt(now) },
      { limit, projection: { lat: 1, lng: 1, riderIds } },
    );
  },

  saveLive: (_id, point, updatedAt) =>
    pins.updateOne(
      { _id },
      { $set: { ...placedAt(point), live: true, updatedAt } },
      { upsert: true },
    ),
  removeLive: (_id) => pins.deleteOne({ _id }),
  removeStale: (now) => pins.deleteMany({ live: true, updatedAt: { $lt: staleBefore(now) } }),

  joinSpot: (place, riderId) =>
    pins.updateOne(
      { _id: spotIdOf(place) },
      {
        $set: { ...placedAt(place), live: false },
        $push: { riderIds: { $each: [riderId], $sort: 1 } },
      },
      { upsert: true },
    ),

  async leaveSpot(place, riderId) {
    const _id = spotIdOf(place);
    await pins.updateOne({ _id }, { $pull: { riderIds: riderId } });
    await pins.deleteOne({ _id, riderIds: [] });
  },
});
