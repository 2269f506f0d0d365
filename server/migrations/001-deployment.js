import { randomBytes } from 'node:crypto';

/** Draws the key under which addresses are hashed and unsubscribe links are signed. */
export async function up(db) {
  await db
    .collection('deployment')
    .updateOne(
      { _id: 'deployment' },
      { $setOnInsert: { secret: randomBytes(32).toString('hex') } },
      { upsert: true },
    );
}
