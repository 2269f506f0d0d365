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
  await movePhotosOutOfReports(db);
}
