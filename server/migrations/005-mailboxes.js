import { newId, pairOf } from '../models/record.js';
import { keyedHashWith, mailboxIdOf } from '../services/identities.js';

async function keyAccountsByMailbox(db) {
  const users = db.collection('users');
  const keyedHash = keyedHashWith((await db.collection('deployment').findOne()).secret);

  // A deleted account has no address left. It takes its successor's mailbox, or stays with its own hash.
  async function mailboxOf({ email, authId, successorId }) {
    if (email) return mailboxIdOf({ keyedHash }, email);
    const successor = successorId && (await users.findOne({ _id: successorId }));
    return successor ? mailboxOf(successor) : authId;
  }

  for await (const user of users.find({ mailboxId: { $exists: false } })) {
    await users.updateOne({ _id: user._id }, { $set: { mailboxId: await mailboxOf(user) } });
  }
  await users.updateMany({ successorId: { $exists: true } }, { $unset: { successorId: 1 } });
}

async function addBlock(db, blockerId, blockedId, createdAt) {
  const pair = pairOf(blockerId, blockedId);
  const users = db.collection('users');
  await db
    .collection('blocks')
    .updateOne(
      { blockerId, blockedId },
      { $setOnInsert: { _id: newId(), createdAt } },
      { upsert: true },
    );
  await users.updateOne({ _id: blockerId }, { $addToSet: { hiddenIds: blockedId } });
  await users.updateOne({ _id: blockedId }, { $addToSet: { hiddenIds: blockerId } });
  await db
    .collection('chats')
    .updateOne({ pair }, { $addToSet: { frozenBy: `block:${blockerId}` } });
  await db
    .collection('requests')
    .updateOne(
      { pair, state: 'pending' },
      { $set: { state: 'declined', voided: true }, $unset: { livePair: 1 } },
    );
}

/** Whoever has come back under another spelling already gets what their other accounts have. */
async function shareWithinMailboxes(db) {
  const users = db.collection('users');
  const mailboxes = users.aggregate([
    {
      $group: {
        _id: '$mailboxId',
        ids: { $push: '$_id' },
        suspended: { $max: '$suspended' },
        trialUsed: { $max: '$trialUsed' },
      },
    },
    { $match: { 'ids.1': { $exists: true } } },
  ]);

  for await (const { ids, suspended, trialUsed } of mailboxes) {
    const isOurs = (id) => ids.includes(id);
    const blocks = await db
      .collection('blocks')
      .find({ $or: [{ blockerId: { $in: ids } }, { blockedId: { $in: ids } }] })
      .toArray();
    for (const _id of await users.distinct('_id', { _id: { $in: ids }, status: 'active' })) {
      for (const { blockerId, blockedId, createdAt } of blocks) {
        if (!isOurs(blockerId)) await addBlock(db, blockerId, _id, createdAt);
        if (!isOurs(blockedId)) await addBlock(db, _id, blockedId, createdAt);
      }
      if (suspended)
        await db
          .collection('chats')
          .updateMany({ memberIds: _id }, { $addToSet: { frozenBy: `suspension:${_id}` } });
      await users.updateOne(
        { _id },
        { $set: { trialUsed, ...(suspended && { suspended, status: 'suspended' }) } },
      );
    }
  }
}

async function movePhotosOutOfReports(db) {
  const reports = db.collection('reports');
  for await (const { _id, accusedId, requestId, evidence } of reports.find({
    'evidence.photos': { $exists: true },
  })) {
    for (const [index, dataUrl] of evidence.photos.entries()) {
      const $set = { accusedId, bytes: Buffer.from(dataUrl.split(',')[1], 'base64') };
      await db
        .collection('evidencePhotos')
        .updateOne({ _id: evidence.photoIds[index] }, { $set }, { upsert: true });
    }
    await reports.updateOne(
      { _id },
      {
        $set: { 'evidence.noteRequestIds': evidence.note ? [requestId] : [] },
        $unset: { 'evidence.photos': 1 },
      },
    );
  }
}

export async function up(db) {
  await keyAccountsByMailbox(db);
  await shareWithinMailboxes(db);
  await movePhotosOutOfReports(db);
}
