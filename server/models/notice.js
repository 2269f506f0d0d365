import { pageByDate } from './pages.js';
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

export const noticeQueries = (notices) => ({
  addAll: (records) => notices.bulkWrite(records.map((document) => ({ insertOne: { document } }))),

  pageFor({ _id: riderId, hiddenIds }, since, page) {
    const waiting = { riderId, aboutId: { $nin: hiddenIds }, createdAt: { $gt: since } };
    return pageByDate(notices, waiting, { createdAt: 1 }, page);
  },

  remove: (riderId, _id) => notices.deleteOne({ _id, riderId }),
  removeFor: (riderId) => notices.deleteMany({ riderId }),
  removeAbout: (aboutId) => notices.deleteMany({ aboutId }),
  removeAlertsAbout: (aboutId) => notices.deleteMany({ aboutId, kind: 'alert' }),
  removeOfEvent: (eventId) => notices.deleteMany({ eventId }),
  removeMadeBy: (instant) => notices.deleteMany({ createdAt: { $lte: instant } }),
});
