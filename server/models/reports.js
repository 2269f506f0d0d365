import { z } from 'zod';

import {
  DELETED_RIDER_NAME,
  REPORT_REASONS,
  REPORT_STATES,
  REPORT_TARGETS,
  URGENT_REASONS,
} from '../../rules/index.js';
import { cutPage, mapPage, pageByDate, positionOf } from './pages.js';
import {
  byId,
  enumOf,
  newId,
  orNull,
  recordSchema,
  uniqueClientKey,
  wherePresent,
} from './record.js';

export const Report = recordSchema(
  'reports',
  {
    // Null where the word filter or a moderator opened it.
    reporterId: orNull(String),
    accusedId: String,
    // The first account of the accused's mailbox, which stays the same if they sign up again.
    personId: String,
    targetType: enumOf(REPORT_TARGETS),
    targetId: String,
    reason: enumOf(REPORT_REASONS),
    text: orNull(String),
    // A copy of what was reported, as it was then.
    evidence: Object,
    state: enumOf(REPORT_STATES, 'open'),
    // The moderator actions in force, and every action or undo with who did it.
    actions: [String],
    log: [Object],
    createdAt: Date,
    // Set until the moderators have been mailed about it.
    mailAt: Date,
    mailClaim: String,
    clientKey: String,
  },
  [
    [{ state: 1, createdAt: 1, _id: 1 }],
    [{ accusedId: 1 }],
    [{ personId: 1 }],
    [{ reporterId: 1 }],
    wherePresent('mailAt'),
    uniqueClientKey,
  ],
);

/** The small copy of a reported photo, under the photo's id. Any number of reports share it. */
export const EvidencePhoto = recordSchema('evidencePhotos', { accusedId: String, bytes: Buffer }, [
  [{ accusedId: 1 }],
]);

/** Open reports rider by rider: those with an urgent one first, then whoever has waited longest. */
async function pageOfOpen(reports, { limit, cursor }) {
  const urgency = { $min: { $cond: [{ $in: ['$reason', URGENT_REASONS] }, 'a', 'b'] } };
  const parts = [
    '$urgency',
    { $toString: '$since' },
    '$personId',
    { $toString: '$createdAt' },
    '$_id',
  ];
  const places = await reports.aggregate([
    { $match: { state: 'open' } },
    { $project: { personId: 1, reason: 1, createdAt: 1 } },
    {
      $setWindowFields: {
        partitionBy: '$personId',
        output: { urgency, since: { $min: '$createdAt' } },
      },
    },
    { $project: { place: { $concat: parts } } },
    { $match: { place: { $gt: positionOf(cursor, z.string()) ?? '' } } },
    { $sort: { place: 1 } },
    { $limit: limit + 1 },
  ]);
  const found = byId(await reports.find({ _id: { $in: places.map(({ _id }) => _id) } }));
  return mapPage(
    cutPage(places, limit, ({ place }) => place),
    ({ _id }) => found.get(_id),
  );
}

const mailQueries = (reports) => ({
  unmailedReasons: (now) => reports.distinct('reason', { mailAt: { $lte: now } }),

  /** Takes the unmailed reports from every other process. They fall due again at `until`. */
  async claimUnmailed(now, until) {
    const mailClaim = newId();
    const count = await reports.updateAndCount(
      { mailAt: { $lte: now } },
      { $set: { mailAt: until, mailClaim } },
    );
    return { mailClaim, count };
  },

  noteMailed: (mailClaim) =>
    reports.updateMany(
      { mailAt: { $exists: true }, mailClaim },
      { $unset: { mailAt: 1, mailClaim: 1 } },
    ),
});

const NEWEST_FIRST = { createdAt: -1 };

export const reportQueries = (reports) => ({
  ...mailQueries(reports),
  add: (fields) => reports.insertOne(fields),
  byId: (_id) => reports.findOne({ _id }),
  byClientKey: (clientKey) => reports.findOne({ clientKey }),
  oldestOpen: () => reports.findOne({ state: 'open' }, { sort: { createdAt: 1 } }),
  countOpen: () => reports.count({ state: 'open' }),
  pageIn: (state, page) =>
    state === 'open'
      ? pageOfOpen(reports, page)
      : pageByDate(reports, { state }, NEWEST_FIRST, page),
  pageOn: (personId, page) => pageByDate(reports, { personId }, NEWEST_FIRST, page),

  /** For each person, the `actions` in force under each of their reports. */
  historyByPerson: async (personIds) =>
    byId(
      await reports.aggregate([
        { $match: { personId: { $in: personIds } } },
        { $group: { _id: '$personId', actions: { $push: '$actions' } } },
      ]),
    ),

  /** The reports on these riders, but for one, under which an action is in force. */
  othersActioned: (accusedIds, exceptId) =>
    reports.find({ _id: { $ne: exceptId }, accusedId: { $in: accusedIds }, state: 'actioned' }),

  recordAction: (_id, fields, entry) =>
    reports.updateAndGet({ _id }, { $set: fields, $push: { log: entry } }),

  /**
   * An open report loses only the name and photos. One that holds a suspension is the only way to
   * undo it, so it stays, emptied.
   */
  async forgetAccused(ids) {
    const handled = { accusedId: { $in: ids }, state: { $ne: 'open' } };
    await reports.deleteMany({ ...handled, actions: { $ne: 'suspend' } });
    await reports.updateMany(handled, { $set: { evidence: {}, text: null } });
    await reports.updateMany(
      { accusedId: { $in: ids } },
      { $set: { 'evidence.displayName': DELETED_RIDER_NAME, 'evidence.photoIds': [] } },
    );
  },
});

export const evidencePhotoQueries = (photos) => ({
  byId: (_id) => photos.findOne({ _id }),
  idsAmong: (ids) => photos.distinct('_id', { _id: { $in: ids } }),
  /** Sent by itself, since several photos could outgrow one command. */
  save: (_id, fields) =>
    photos.updateAndGet(
      { _id },
      { $setOnInsert: fields },
      { upsert: true, projection: { _id: 1 } },
    ),
  removeOf: (accusedIds) => photos.deleteMany({ accusedId: { $in: accusedIds } }),
});
