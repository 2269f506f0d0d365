import { hash } from 'node:crypto';

import { pageByDate } from './pages.js';
import { newId, recordSchema, wherePresent } from './record.js';

/** One piece of news for one rider. While it has a `mailAt`, it is in the mail queue too. */
export const Notice = recordSchema(
  'notices',
  {
    riderId: String,
    kind: String,
    createdAt: Date,
    read: Boolean,
    // Only mailed, and never shown in News.
    unlisted: Boolean,

    text: String,
    // The words for a mail, where `text` holds a meeting point.
    mailText: String,
    // The words that stay, with no name or link, once the subject is out of view.
    neutralText: String,

    // The rider whom it names or leads to.
    aboutId: String,
    requestId: String,
    chatId: String,
    rideId: String,
    eventId: String,
    resortId: String,
    date: String,
    // What an event was like before the edits that this folds together.
    before: Object,

    mailAt: Date,
    mailUntil: Date,
    mailClaim: String,
    mailTries: Number,
    mailed: Boolean,
    wasPresent: Boolean,
  },
  [
    [{ riderId: 1, createdAt: 1, _id: 1 }],
    [{ aboutId: 1 }],
    wherePresent('eventId'),
    wherePresent('mailAt'),
  ],
);

/** A rider has one notice for each topic. */
export const noticeIdOf = (riderId, topic) => hash('sha256', `${riderId}\n${topic}`).slice(0, 24);

const upserts = (notices, write) =>
  notices.map((notice) => write({ filter: { _id: notice._id }, upsert: true }, notice));

function listQueries(notices) {
  const listedFor = (riderId, since) => ({
    riderId,
    unlisted: { $ne: true },
    createdAt: { $gt: since },
  });
  const markRead = (filter) =>
    notices.updateAndCount({ ...filter, unlisted: { $ne: true } }, { $set: { read: true } });

  return {
    pageFor: (riderId, since, page) =>
      pageByDate(notices, listedFor(riderId, since), { createdAt: -1 }, page),
    countUnread: (riderId, since) =>
      notices.count({ ...listedFor(riderId, since), read: { $ne: true } }),
    // These two say how many were unread.
    markReadUpTo: (riderId, instant) => markRead({ riderId, createdAt: { $lte: instant } }),
    markReadInChat: (riderId, chatId) => markRead({ riderId, chatId }),
  };
}

const mailQueries = (notices) => ({
  async riderIdsWithMailDue(now, limit) {
    const options = { sort: { mailAt: 1 }, limit, projection: { riderId: 1 } };
    const due = await notices.find({ mailAt: { $lte: now } }, options);
    return [...new Set(due.map(({ riderId }) => riderId))];
  },

  /** Takes these riders' due mails from every other process. They fall due again at `until`. */
  async claimMails(riderIds, now, until) {
    const [riderId, mailClaim] = [{ $in: riderIds }, newId()];
    await notices.updateMany(
      { riderId, mailAt: { $lte: now } },
      { $set: { mailAt: until, mailClaim }, $inc: { mailTries: 1 } },
    );
    return notices.find({ riderId, mailClaim }, { sort: { createdAt: 1 } });
  },

  /** Without a new `mailAt` they leave the queue. One that was replaced since its claim stays. */
  settleMails: (claimed, fields) =>
    notices.bulkWrite(
      claimed.map(({ _id, mailClaim }) => ({
        updateOne: {
          filter: { _id, mailClaim },
          update: { $set: fields, $unset: { mailClaim: 1, ...(!fields.mailAt && { mailAt: 1 }) } },
        },
      })),
    ),

  oldestUnmailed: () => notices.findOne({ mailAt: { $exists: true } }, { sort: { createdAt: 1 } }),

  dropMailsMadeSince: (instant) =>
    notices.updateMany({ createdAt: { $gte: instant } }, { $unset: { mailAt: 1 } }),
});

// `having` holds the field values that a notice must have.
export const noticeQueries = (notices) => ({
  ...listQueries(notices),
  ...mailQueries(notices),
  byIds: (ids) => notices.find({ _id: { $in: ids } }),
  alertsAbout: (ids) => notices.find({ aboutId: { $in: ids }, kind: 'alert' }),
  readerIdsOf: (having) => notices.distinct('riderId', having),

  replaceAll: (records) =>
    notices.bulkWrite(
      upserts(records, (write, replacement) => ({ replaceOne: { ...write, replacement } })),
    ),
  addMissing: (records) =>
    notices.bulkWrite(
      upserts(records, (write, $setOnInsert) => ({
        updateOne: { ...write, update: { $setOnInsert } },
      })),
    ),

  rename(aboutId, from, to) {
    const renamed = (input) => ({
      $cond: [
        // A sentence that names its rider starts with the name.
        { $eq: [{ $indexOfCP: [input, { $literal: `${from} ` }] }, 0] },
        { $replaceOne: { input, find: { $literal: from }, replacement: { $literal: to } } },
        input,
      ],
    });
    return notices.updateMany({ aboutId }, [
      { $set: { text: renamed('$text'), mailText: renamed('$mailText') } },
    ]);
  },

  neutralise: (having) =>
    notices.updateMany({ ...having, neutralText: { $type: 'string' } }, [
      { $set: { text: '$neutralText' } },
      { $unset: ['aboutId', 'chatId', 'eventId'] },
    ]),

  remove: (having) => notices.deleteMany(having),
  removeMadeBy: (instant) => notices.deleteMany({ createdAt: { $lte: instant } }),
});
