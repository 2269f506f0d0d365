import { SLOTS } from '../../rules/index.js';
import { enumOf, recordSchema, uniqueClientKey } from './record.js';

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
export function schedulesOf(filter, from) {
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
