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

async function addTo(logs, riderId, resortIds) {
  const stripe = parseInt(riderId.slice(0, 2), 16) % STRIPES;
  for (const resortId of new Set(resortIds)) {
    await logs.updateOne(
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
async function readChanges(logs, resortIds, seen = new Map()) {
  const stamps = [...seen.values()].map(({ stamp }) => stamp);
  const moved = await logs.find({ resortId: { $in: resortIds }, stamp: { $nin: stamps } });
  if (moved.length === 0) return { seen, changedIds: [] };

  const behindOn = ({ _id, version }) => version - (seen.get(_id)?.version ?? 0);
  const isRemembered = moved.every((stripe) => behindOn(stripe) <= REMEMBERED_CHANGES);
  return {
    seen: new Map([...seen, ...moved.map(({ _id, version, stamp }) => [_id, { version, stamp }])]),
    changedIds: isRemembered ? moved.flatMap((one) => one.changedIds.slice(-behindOn(one))) : null,
  };
}

export const rosterLogQueries = (logs) => ({
  add: (riderId, resortIds) => addTo(logs, riderId, resortIds),
  usedResortIdsAmong: (ids) => logs.distinct('resortId', { resortId: { $in: ids } }),
  changesSince: (resortIds, seen) => readChanges(logs, resortIds, seen),
});
