import { orNull, recordSchema, uniqueClientKey } from './record.js';

/** The pixels are in GridFS. A photo on a profile has no `discardAt`. */
export const Photo = recordSchema(
  'photos',
  { authId: String, discardAt: orNull(Date), clientKey: String },
  [[{ authId: 1 }], [{ discardAt: 1 }], uniqueClientKey],
);

const LOOSE = { discardAt: { $ne: null } };
const keptAt = (now) => ({ $or: [{ discardAt: null }, { discardAt: { $gt: now } }] });

export const photoQueries = (photos) => ({
  add: (fields) => photos.insertOne(fields),
  byClientKey: (clientKey) => photos.findOne({ clientKey }),
  setClientKey: (_id, clientKey) => photos.updateOne({ _id }, { $set: { clientKey } }),
  kept: (_id, now) => photos.findOne({ _id, ...keptAt(now) }),
  keptIdsAmong: (authId, ids, now) =>
    photos.distinct('_id', { _id: { $in: ids }, authId, ...keptAt(now) }),
  dueIds: (now) => photos.distinct('_id', { discardAt: { $lte: now } }),
  remove: (ids) => photos.deleteMany({ _id: { $in: ids } }),

  /** The ids of the uploads that are on no profile, newest first. */
  async looseIdsOf(authId) {
    const loose = await photos.find({ authId, ...LOOSE }, { sort: { discardAt: -1 } });
    return loose.map(({ _id }) => _id);
  },

  /** Keeps these photos for good, and makes the others on that profile due. */
  async putOnProfile(authId, ids, now) {
    await photos.updateMany({ _id: { $in: ids }, authId }, { $set: { discardAt: null } });
    await photos.updateMany(
      { _id: { $nin: ids }, authId, discardAt: null },
      { $set: { discardAt: now } },
    );
  },

  /** Spares any that has been put on the profile since. */
  discardLoose: (ids, now) =>
    photos.updateMany({ _id: { $in: ids }, ...LOOSE }, { $set: { discardAt: now } }),
  discardAllOf: (authId, now) => photos.updateMany({ authId }, { $set: { discardAt: now } }),
});
