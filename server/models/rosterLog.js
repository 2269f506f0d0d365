import { newId, recordSchema } from './record.js';

// Who has changed at each resort. A resort's log is cut into stripes by rider, so that the
// transactions of different riders seldom write to the same document.

const STRIPES = 32;
const REMEMBERED_CHANGES = 16;

export const RosterLog = recordSchema(
  'rosterLogs',
  { resortId: String, version: Number, stamp: String, changedIds: [String] },
  [[{ resortId: 1 }]],
);

/** Call it in the transaction of any write that could change how a rider is listed. */
export async function relist({ db }, riderId, resortIds) {
  const stripe = parseInt(riderId.slice(0, 2), 16) % STRIPES;
  for (const resortId of new Set(resortIds)) {
    await db.RosterLog.collection.updateOne(
      { _id: `${resortId}:${stripe}` },
      {
        $set: { resortId, stamp: newId() },
        $inc: { version: 1 },
        $push: { changedIds: { $each: [riderId], $slice: -REMEMBERED_CHANGES } },
      },
      { upsert: true },
    );
  }
}

/**
 * What has happened since the stripes were as in `seen`: the new `seen`, and the `changedIds`,
 * which are null if more has changed than the log remembers.
 */
export async function readChanges(db, resortId, seen = new Map()) {
  const stamps = [...seen.values()].map(({ stamp }) => stamp);
  const moved = await db.RosterLog.collection.find({ resortId, stamp: { $nin: stamps } }).toArray();
  if (moved.length === 0) return { seen, changedIds: [] };

  const behindOn = ({ _id, version }) => version - (seen.get(_id)?.version ?? 0);
  const isRemembered = moved.every((stripe) => behindOn(stripe) <= REMEMBERED_CHANGES);
  return {
    seen: new Map([...seen, ...moved.map(({ _id, version, stamp }) => [_id, { version, stamp }])]),
    changedIds: isRemembered ? moved.flatMap((one) => one.changedIds.slice(-behindOn(one))) : null,
  };
}
