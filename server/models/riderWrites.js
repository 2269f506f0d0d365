import { markIdOf } from './calendar.js';
import { newId } from './record.js';
import { requestWrites } from './requestWrites.js';
import { rosterLogQueries } from './rosterLog.js';
import { sameMailboxAs } from './user.js';

/**
 * The one door for writes to a rider, mark, trip or request. Lists keep copies of riders, and Find keeps
 * rosters, so a write that either could show moves the rider's stamp and logs them at their resorts.
 */
export function riderWrites(tableOf) {
  const [users, marks, trips] = ['User', 'Availability', 'Trip'].map(tableOf);
  const newStamps = new Map();

  /** Any other transaction that writes to one of these riders now goes before or after this one. */
  async function moveStamps(ids) {
    for (const _id of ids.filter((id) => !newStamps.has(id))) {
      newStamps.set(_id, newId());
      await users.updateOne({ _id }, { $set: { stamp: newStamps.get(_id) } });
    }
  }

  /** Moves their stamps, and returns the riders in order. One that does not exist is null. */
  async function lock(ids) {
    const riders = await users.find({ _id: { $in: ids } });
    await moveStamps(ids);
    for (const rider of riders) rider.stamp = newStamps.get(rider._id);
    return ids.map((id) => riders.find(({ _id }) => _id === id) ?? null);
  }

  async function relist(riderId, resortIds) {
    await moveStamps([riderId]);
    await rosterLogQueries(tableOf('RosterLog')).add(riderId, resortIds);
  }

  async function relistEverywhere(userId) {
    const marked = await marks.distinct('resortId', { userId });
    await relist(userId, [...marked, ...(await trips.distinct('resortId', { userId }))]);
  }

  return {
    ...privateWrites(users),
    ...requestWrites(tableOf('Request'), moveStamps),
    lock,
    add: (fields) => users.insertOne(fields),

    async change(_id, fields) {
      await relistEverywhere(_id);
      await users.updateOne({ _id }, { $set: fields });
    },

    /** Leaves nothing of a rider and their calendar but `trace`. */
    async erase(trace) {
      const { _id } = trace;
      await relistEverywhere(_id);
      await marks.deleteMany({ userId: _id });
      await trips.deleteMany({ userId: _id });
      await users.replaceOne({ _id }, { ...trace, stamp: newId() });
    },

    async saveMarks(userId, resortId, days) {
      await relist(userId, [resortId]);
      await marks.bulkWrite(
        days.map((mark) => ({
          replaceOne: {
            filter: { _id: markIdOf(userId, resortId, mark.date) },
            replacement: { userId, resortId, ...mark },
            upsert: true,
          },
        })),
      );
    },

    async addTrip(trip) {
      await relist(trip.userId, [trip.resortId]);
      return trips.insertOne(trip);
    },

    async changeTrip({ _id, userId, resortId }, fields) {
      await relist(userId, [resortId, fields.resortId]);
      await trips.updateOne({ _id }, { $set: fields });
    },

    async removeTrip({ _id, userId, resortId }) {
      await relist(userId, [resortId]);
      await trips.deleteOne({ _id });
    },

    // No list shows a past day or a deleted rider, so these two have nobody to relist.
    dropMarksBefore: (resortId, date) => marks.deleteMany({ resortId, date: { $lt: date } }),
    dropTraces: (ids) => users.deleteMany({ _id: { $in: ids }, status: 'deleted' }),
  };
}

const asTallyPaths = (tallies) =>
  Object.fromEntries(Object.entries(tallies).map(([name, tally]) => [`tallies.${name}`, tally]));

/** Writes to fields that no copy of a rider holds. */
const privateWrites = (users) => ({
  /** Each change is a rider's `_id` and the new tallies by name. */
  saveTallies: (changes) =>
    users.bulkWrite(
      changes.map(({ _id, ...tallies }) => ({
        updateOne: { filter: { _id }, update: { $set: asTallyPaths(tallies) } },
      })),
    ),

  /** For each `[viewerId, riderId]`, hides that rider from that viewer, or shows them again. */
  setHidden: (pairs, hidden) =>
    users.bulkWrite(
      pairs.map(([_id, hiddenIds]) => ({
        updateOne: { filter: { _id }, update: { [hidden ? '$addToSet' : '$pull']: { hiddenIds } } },
      })),
    ),

  useTrial: (rider) => users.updateMany(sameMailboxAs(rider), { $set: { trialUsed: true } }),

  setRoomPosition: (_id, chatId, seq) =>
    users.updateOne({ _id }, { $set: { [`rooms.${chatId}`]: seq } }),
  leaveRoom: (_id, chatId) => users.updateOne({ _id }, { $unset: { [`rooms.${chatId}`]: 1 } }),
});

/** The one write that needs no transaction: nothing keeps a copy of it, and nothing else changes with it. */
export const lastSeenWrites = (tableOf) => ({
  note: (ids, seenAt) =>
    tableOf('User').updateMany({ _id: { $in: ids }, status: 'active' }, { $set: { seenAt } }),
});
