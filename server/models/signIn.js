import { enumOf, orNull, recordSchema } from './record.js';

/** The id is the hash of the token. */
export const Session = recordSchema(
  'sessions',
  {
    authId: String,
    email: orNull(String),
    role: enumOf(['rider', 'moderator'], 'rider'),
    lastUsedAt: Date,
    pinOffset: Object,
  },
  [[{ authId: 1 }], [{ lastUsedAt: 1 }]],
);

/** The id is the authId, a keyed hash of the address. */
export const SignInCode = recordSchema('signInCodes', {
  hash: String,
  triesLeft: Number,
  expiresAt: Date,
});

/** The id is a keyed hash of Apple's `sub`. */
export const AppleLink = recordSchema('appleLinks', { authId: String, refreshToken: String }, [
  [{ authId: 1 }],
]);

/** A tally for someone who may have no User record. */
export const Throttle = recordSchema('throttles', { count: Number, resetAt: Date });

export const sessionQueries = (sessions) => ({
  add: (fields) => sessions.insertOne(fields),
  noteUse: (ids, lastUsedAt) =>
    sessions.updateMany({ _id: { $in: ids } }, { $set: { lastUsedAt } }),
  remove: (_id) => sessions.deleteOne({ _id }),
  removeOfRider: ({ authId }) => sessions.deleteMany({ authId, role: 'rider' }),
  removeUnusedSince: (instant) => sessions.deleteMany({ lastUsedAt: { $lte: instant } }),

  /** Each with the `users` of its account: none or one. */
  withUsers: (ids) =>
    sessions.aggregate([
      { $match: { _id: { $in: ids } } },
      { $lookup: { from: 'users', localField: 'authId', foreignField: 'authId', as: 'users' } },
    ]),
});

export const codeQueries = (codes) => ({
  save: (_id, fields) => codes.updateOne({ _id }, { $set: fields }, { upsert: true }),
  spendTry: (_id, now) =>
    codes.updateAndGet({ _id, expiresAt: { $gt: now } }, { $inc: { triesLeft: -1 } }),
  /** Says whether the hash was that of the code, which then cannot be used again. */
  redeem: (_id, hash) => codes.deleteIfThere({ _id, hash }),
  removeExpired: (now) => codes.deleteMany({ expiresAt: { $lte: now } }),
});

export const appleLinkQueries = (links) => ({
  /** A link keeps the account that it was first made for. */
  save: (_id, authId, refreshToken) =>
    links.updateAndGet(
      { _id },
      { $setOnInsert: { authId }, ...(refreshToken && { $set: { refreshToken } }) },
      { upsert: true },
    ),

  async takeRefreshTokens(authId) {
    const tokens = await links.distinct('refreshToken', { authId });
    await links.updateMany({ authId }, { $unset: { refreshToken: 1 } });
    return tokens;
  },

  removeOfAccounts: (authIds) => links.deleteMany({ authId: { $in: authIds } }),
});

export const throttleQueries = (throttles) => ({
  byKey: (_id) => throttles.findOne({ _id }),
  save: (_id, tally) => throttles.updateOne({ _id }, { $set: tally }, { upsert: true }),
  refundOne: (_id) => throttles.updateOne({ _id, count: { $gt: 0 } }, { $inc: { count: -1 } }),
  reset: (_id) => throttles.deleteOne({ _id }),
  removeExpired: (now) => throttles.deleteMany({ resetAt: { $lte: now } }),
});
