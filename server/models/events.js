import { LIFETIMES } from '../../rules/index.js';
import { pageByDate } from './pages.js';
import { enumOf, orNull, recordSchema, takeDueForReminder, uniqueClientKey } from './record.js';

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
    changes: Object,
    remindAt: orNull(Date),
    clientKey: String,
  },
  [
    [{ resortId: 1, startsAt: 1, _id: 1 }],
    [{ attendeeIds: 1, startsAt: 1, _id: 1 }],
    [{ state: 1, startsAt: 1 }],
    [{ remindAt: 1 }],
    uniqueClientKey,
  ],
);

const RUNNING = ['open', 'full'];

const pastBefore = (now) => new Date(now - LIFETIMES.event);
const notPast = (now) => ({ startsAt: { $gt: pastBefore(now) } });

export const eventStateAt = ({ state, startsAt }, now) =>
  RUNNING.includes(state) && startsAt <= pastBefore(now) ? 'past' : state;

export const isOn = (event, now) => RUNNING.includes(eventStateAt(event, now));

const visibleTo = (viewer) => ({
  hidden: { $ne: true },
  hostId: { $nin: viewer.hiddenIds },
  $or: [{ state: { $ne: 'cancelled' } }, { attendeeIds: viewer._id }],
});

export function eventQueries(events) {
  const pageFor = (viewer, filter, page) =>
    pageByDate(events, { ...filter, ...visibleTo(viewer) }, { startsAt: 1 }, page);

  return {
    add: (fields) => events.insertOne(fields),
    byId: (_id) => events.findOne({ _id }),
    byClientKey: (clientKey) => events.findOne({ clientKey }),
    seenBy: (viewer, _id) => events.findOne({ _id, ...visibleTo(viewer) }),

    pageAt: (viewer, resortIds, now, page) =>
      pageFor(viewer, { resortId: { $in: resortIds }, ...notPast(now) }, page),
    pageBetween: (viewer, resortIds, [from, until], page) =>
      pageFor(viewer, { resortId: { $in: resortIds }, startsAt: { $gte: from, $lt: until } }, page),
    pageJoinedBy: (viewer, now, page) =>
      pageFor(viewer, { attendeeIds: viewer._id, ...notPast(now) }, page),

    /** The events that are on and have this rider, and the field values in `having`. */
    onWith: (riderId, now, having) =>
      events.find({ ...having, attendeeIds: riderId, state: { $in: RUNNING }, ...notPast(now) }),

    change: (_id, fields) => events.updateAndGet({ _id }, { $set: fields }),
    takeDueForReminder: (now, limit) => takeDueForReminder(events, now, limit),
    changeAllHostedBy: (hostId, fields) => events.updateMany({ hostId }, { $set: fields }),

    /** Marks one event that has ended as past, and returns it. */
    closeOneEnded: (now) =>
      events.updateAndGet(
        { state: { $in: RUNNING }, startsAt: { $lte: pastBefore(now) } },
        { $set: { state: 'past' } },
      ),
  };
}
