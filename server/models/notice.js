import { enumOf, recordSchema } from './record.js';

/** News that waits for a rider who is offline. */
export const Notice = recordSchema(
  'notices',
  {
    riderId: String,
    kind: enumOf(['alert', 'event_changed', 'event_cancelled']),
    // The rider who is free, or the host.
    aboutId: String,
    eventId: String,
    resortId: String,
    date: String,
    text: String,
    createdAt: Date,
  },
  [[{ riderId: 1, createdAt: 1, _id: 1 }], [{ aboutId: 1 }]],
);
