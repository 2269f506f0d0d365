import { SLOTS } from '../../rules/index.js';
import { byId, enumOf, recordSchema, uniqueClientKey } from './record.js';

/** A mark. A cleared day stays, with a null slot, so that an older edit cannot bring it back. */
export const Availability = recordSchema(
  'availability',
  { userId: String, resortId: String, date: String, slot: enumOf(SLOTS), editedAt: Date },
  [[{ userId: 1, date: 1, resortId: 1, slot: 1 }], [{ resortId: 1, date: 1, userId: 1, slot: 1 }]],
);

export const markIdOf = (userId, resortId, date) => `${userId}:${resortId}:${date}`;

export const Trip = recordSchema(
  'trips',
  { userId: String, resortId: String, startDate: String, endDate: String, clientKey: String },
  [[{ userId: 1, endDate: 1 }], [{ resortId: 1, endDate: 1 }], uniqueClientKey],
);

/**
 * A pipeline on the marks that gives schedules: `{ _id, marks, trips }` for each rider who has
 * either, among those that match the filter, from a date on.
 */
function schedulesOf(filter, from) {
  const pick = (...fields) => Object.fromEntries(fields.map((field) => [field, `$${field}`]));
  const trips = [
    { $match: { ...filter, endDate: { $gte: from } } },
    { $project: { _id: 0, userId: 1, trip: pick('resortId', 'startDate', 'endDate') } },
  ];
  return [
    { $match: { ...filter, date: { $gte: from }, slot: { $gt: '' } } },
    { $project: { _id: 0, userId: 1, mark: pick('resortId', 'date', 'slot') } },
    { $unionWith: { coll: 'trips', pipeline: trips } },
    { $group: { _id: '$userId', marks: { $push: '$mark' }, trips: { $push: '$trip' } } },
  ];
}

// Reads only. The writes are in riderWrites.js.

export const markQueries = (marks) => ({
  from: (userId, resortId, date) => marks.find({ userId, resortId, date: { $gte: date } }),
  ofRider: (userId) => marks.find({ userId }),
  /** The marks that the riders of these rides have on their days, cleared ones included. */
  underRides(rides) {
    const idsUnder = ({ memberIds, resortId, date }) =>
      memberIds.map((id) => markIdOf(id, resortId, date));
    return marks.find({ _id: { $in: rides.flatMap(idsUnder) } });
  },
  resortIdsOf: (userId, from) =>
    marks.distinct('resortId', { userId, date: { $gte: from }, slot: { $gt: '' } }),
  resortIdsBefore: (date) => marks.distinct('resortId', { date: { $lt: date } }),

  schedulesOfRiders: async (ids, from) =>
    byId(await marks.aggregate(schedulesOf({ userId: { $in: ids } }, from))),

  /** The schedules at these resorts of some riders, or without `ids` of everyone. */
  async schedulesAt(resortIds, from, ids) {
    const filter = { resortId: { $in: resortIds }, ...(ids && { userId: { $in: ids } }) };
    return byId(await marks.aggregate(schedulesOf(filter, from)));
  },
});

const overlapping = ({ startDate, endDate }, resortIds) => ({
  resortId: { $in: resortIds },
  endDate: { $gte: startDate },
  startDate: { $lte: endDate },
});

export const tripQueries = (trips) => ({
  byClientKey: (clientKey) => trips.findOne({ clientKey }),
  ofRider: (userId) => trips.find({ userId }),
  ownedBy: (userId, _id) => trips.findOne({ _id, userId }),

  ofRiders: (ids) => trips.find({ userId: { $in: ids } }),

  /** `{ _id, trips }` for each rider with trips that overlap this one, by rider id. */
  visitorsDuring: (trip, { resortIds, exceptIds, afterId = '', limit }) =>
    trips.aggregate([
      { $match: { ...overlapping(trip, resortIds), userId: { $nin: exceptIds, $gt: afterId } } },
      { $sort: { startDate: 1 } },
      {
        $group: {
          _id: '$userId',
          trips: { $push: { startDate: '$startDate', endDate: '$endDate' } },
        },
      },
      { $sort: { _id: 1 } },
      { $limit: limit },
    ]),
});
