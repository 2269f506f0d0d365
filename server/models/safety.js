import {
  DELETED_RIDER_NAME,
  REPORT_REASONS,
  REPORT_STATES,
  REPORT_TARGETS,
} from '../../rules/index.js';
import { pageByDate } from './pages.js';
import { byId, enumOf, newId, orNull, recordSchema, uniqueClientKey } from './record.js';

export const Block = recordSchema(
  'blocks',
  { blockerId: String, blockedId: String, createdAt: Date },
  [[{ blockerId: 1, blockedId: 1 }, { unique: true }], [{ blockedId: 1 }]],
);

export const Report = recordSchema(
  'reports',
  {
    reporterId: String,
    accusedId: String,
    // The accused's first account, which stays the same if they delete and sign up again.
    personId: String,
    targetType: enumOf(REPORT_TARGETS),
    targetId: String,
    requestId: orNull(String),
    reason: enumOf(REPORT_REASONS),
    text: orNull(String),
    // A copy of what was reported, as it was then.
    evidence: Object,
    state: enumOf(REPORT_STATES, 'open'),
    // The moderator actions in force, and every action or undo with who did it.
    actions: [String],
    log: [Object],
    createdAt: Date,
    clientKey: String,
  },
  [
    [{ state: 1, createdAt: 1, _id: 1 }],
    [{ accusedId: 1 }],
    [{ personId: 1 }],
    [{ reporterId: 1 }],
    uniqueClientKey,
  ],
);

export const blockQueries = (blocks) => ({
  exists: async (blockerId, blockedId) => Boolean(await blocks.findOne({ blockerId, blockedId })),
  pageBy: (blockerId, page) => pageByDate(blocks, { blockerId }, { createdAt: -1 }, page),
  blockerIdsOf: (blockedId) => blocks.distinct('blockerId', { blockedId }),
  add: (blockerId, blockedId, createdAt) =>
    blocks.updateOne(
      { blockerId, blockedId },
      { $setOnInsert: { _id: newId(), createdAt } },
      { upsert: true },
    ),
  redirect: (formerId, blockedId) =>
    blocks.updateMany({ blockedId: formerId }, { $set: { blockedId } }),
  remove: (blockerId, blockedId) => blocks.deleteOne({ blockerId, blockedId }),
  removeBy: (blockerId) => blocks.deleteMany({ blockerId }),
  removeAgainst: (ids) => blocks.deleteMany({ blockedId: { $in: ids } }),
});

export const reportQueries = (reports) => ({
  add: (fields) => reports.insertOne(fields),
  byId: (_id) => reports.findOne({ _id }),
  byClientKey: (clientKey) => reports.findOne({ clientKey }),

  /** Open reports oldest first, and handled ones newest first. */
  pageIn: (state, page) =>
    pageByDate(reports, { state }, { createdAt: state === 'open' ? 1 : -1 }, page),

  countByPerson: async (personIds) =>
    byId(
      await reports.aggregate([
        { $match: { personId: { $in: personIds } } },
        { $group: { _id: '$personId', count: { $sum: 1 } } },
      ]),
    ),

  /** The reports on these riders, but for one, under which an action is in force. */
  othersHolding: (action, accusedIds, exceptId) =>
    reports.find({ _id: { $ne: exceptId }, accusedId: { $in: accusedIds }, actions: action }),

  recordAction: (_id, fields, entry) =>
    reports.updateAndGet({ _id }, { $set: fields, $push: { log: entry } }),

  /** A report that holds a suspension is the only way to undo it, so that one stays, emptied. */
  async forgetAccused(ids) {
    const accusedId = { $in: ids };
    await reports.deleteMany({ accusedId, actions: { $ne: 'suspend' } });
    const $set = { evidence: { displayName: DELETED_RIDER_NAME }, text: null };
    await reports.updateMany({ accusedId }, { $set });
  },
});
