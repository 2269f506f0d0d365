/** A rider was last seen when they last used a session, or else when they joined. */
export async function up(db) {
  await db
    .collection('users')
    .aggregate([
      { $match: { seenAt: { $exists: false }, deletedAt: null } },
      {
        $lookup: { from: 'sessions', localField: 'authId', foreignField: 'authId', as: 'sessions' },
      },
      { $project: { seenAt: { $max: ['$createdAt', { $max: '$sessions.lastUsedAt' }] } } },
      { $merge: { into: 'users', whenNotMatched: 'discard' } },
    ])
    .toArray();
}
