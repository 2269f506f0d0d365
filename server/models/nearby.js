import { enumOf, recordSchema, uniqueClientKey } from './record.js';

/** A rider's public pin, under the rider's id. The true position is never stored. */
export const Location = recordSchema(
  'locations',
  { lat: Number, lng: Number, point: [Number], live: Boolean, updatedAt: Date },
  [[{ point: '2dsphere' }]],
);

export const Event = recordSchema(
  'events',
  {
    hostId: String,
    resortId: String,
    title: String,
    meetPoint: String,
    startsAt: Date,
    capacity: Number,
    womenOnly: Boolean,
    state: enumOf(['open', 'full', 'cancelled', 'past'], 'open'),
    attendeeIds: [String],
    hidden: Boolean,
    clientKey: String,
  },
  [
    [{ resortId: 1, startsAt: 1, _id: 1 }],
    [{ attendeeIds: 1, startsAt: 1, _id: 1 }],
    [{ state: 1, startsAt: 1 }],
    uniqueClientKey,
  ],
);
