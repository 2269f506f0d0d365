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
