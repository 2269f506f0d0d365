import { enumOf, recordSchema, uniqueClientKey } from './record.js';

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
