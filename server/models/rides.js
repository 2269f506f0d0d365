import { SLOTS } from '../../rules/index.js';
import { enumOf, orNull, recordSchema, takeDueForReminder } from './record.js';

export const Ride = recordSchema(
  'rides',
  {
    chatId: String,
    memberIds: [String],
    resortId: String,
    date: String,
    slot: enumOf(SLOTS),
    time: orNull(String),
    meetPoint: orNull(String),
    // What each rider wears, by their id.
    wearing: { type: Object, default: () => ({}) },
    proposedBy: String,
    confirmed: Boolean,
    // Names one proposal, and is never used twice in a chat.
    version: Number,
    // Counts every revision, for calendar apps.
    sequence: { type: Number, default: 0 },
    changes: Object,
    remindAt: orNull(Date),
  },
  [[{ chatId: 1, date: 1 }, { unique: true }], [{ memberIds: 1, date: 1 }], [{ remindAt: 1 }]],
);

export const rideQueries = (rides) => ({
  inChats: (chatIds) => rides.find({ chatId: { $in: chatIds } }),
  ofRiders: (ids, from, having) =>
    rides.find({ ...having, memberIds: { $in: ids }, date: { $gte: from } }),
  confirmedOn: (riderId, date) => rides.find({ memberIds: riderId, date, confirmed: true }),
  add: (fields) => rides.insertOne(fields),
  /** Returns the ride as it is afterwards. */
  async revise(ride, fields) {
    const changed = { sequence: ride.sequence + 1, ...fields };
    await rides.updateOne({ _id: ride._id }, { $set: changed });
    return { ...ride, ...changed };
  },
  remove: (_id) => rides.deleteOne({ _id }),
  removeOn: (chatId, date) => rides.deleteOne({ chatId, date }),
  removeBefore: (date) => rides.deleteMany({ date: { $lt: date } }),
  takeDueForReminder: (now, limit) => takeDueForReminder(rides, now, limit),
});
