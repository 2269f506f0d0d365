import { markIdOf } from './calendar.js';
import { newId } from './record.js';
import { rosterLogQueries } from './rosterLog.js';
import { sameMailboxAs } from './user.js';

/**
 * The one door for writes to a rider, a mark or a trip. Lists keep copies of riders, and Find keeps
 * rosters, so a write that either could show moves the rider's stamp and logs them at their resorts.
 */
export function riderWrites(tableOf) {
  const [users, marks, trips] = ['User', 'Availability', 'Trip'].map(tableOf);
  const lockedIds = new Set();

  /** Moves the stamp, and returns the rider. Any other transaction on them now waits its turn. */
  function lock(_id) {
    lockedIds.add(_id);
    return users.updateAndGet({ _id }, { $set: { stamp: newId() } });
  }

  async function relist(riderId, resortIds) {
    if (!lockedIds.has(riderId)) await lock(riderId);
    await rosterLogQueries(tableOf('RosterLog')).add(riderId, resortIds);
  }

  async function relistEverywhere(userId) {
    const marked = await marks.distinct('resortId', { userId });
    await relist(userId, [...marked, ...(await trips.distinct('resortId', { userId }))]);
  }

  return {
    ...privateWrites(users),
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
