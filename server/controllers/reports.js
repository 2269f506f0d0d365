import { Refusal, spendRate } from '../../rules/index.js';
import { createOnce, insertRecord } from '../models/creation.js';
import { pairOf } from '../models/record.js';
import { isDirect, isMember } from './chatAccess.js';
import { nameOf, shownPhotoIds } from './riderViews.js';
import { saveTallies } from './tallies.js';
import { actingAs } from './transactions.js';

const MESSAGES_IN_EVIDENCE = 30;

const found = (record) => record ?? Promise.reject(new Refusal('not_found'));

/** The latest messages of a direct chat, up to a number, oldest first. */
async function conversationIn({ db }, chat, accusedId, upToSeq = chat.lastSeq) {
  const messages = await db.Message.find({ chatId: chat._id, seq: { $lte: upToSeq } })
    .sort({ seq: -1 })
    .limit(MESSAGES_IN_EVIDENCE);
  return messages.reverse().map(({ senderId, text, createdAt }) => ({
    byAccused: senderId === accusedId,
    text,
    createdAt,
  }));
}

// Each copies what was reported. None asks who may see whom: a block is no shield.
const GATHER = {
  async user(world, me, { targetId, requestId }) {
    const { db, photoFiles } = world;
    const rider = await found(await db.User.collection.findOne({ _id: targetId }));
    const request =
      requestId &&
      (await found(await db.Request.findOne({ _id: requestId, fromId: targetId, toId: me._id })));
    const chat = await db.Chat.collection.findOne({ pair: pairOf(me._id, targetId) });
    const photoIds = rider.deletedAt ? [] : shownPhotoIds(rider);
    const photos = await Promise.all(photoIds.map((id) => photoFiles.read(id, 'small')));
    return {
      accusedId: targetId,
      photoIds,
      photos: photos.map((bytes) => `data:image/jpeg;base64,${bytes.toString('base64')}`),
      note: request?.note ?? undefined,
      meetPoint: (chat?.plan?.proposedBy === targetId && chat.plan.meetPoint) || undefined,
      conversation: chat ? await conversationIn(world, chat, targetId) : [],
    };
  },

  async message(world, me, { targetId }) {
    const { chatId, senderId, seq, text } = await found(await world.db.Message.findById(targetId));
    const chat = await world.db.Chat.findById(chatId);
    if (!isMember(me, chat)) throw new Refusal('not_found');
    const conversation = isDirect(chat) ? await conversationIn(world, chat, senderId, seq) : [];
    return { accusedId: senderId, message: text, conversation };
  },

  async event({ db }, _me, { targetId }) {
    const { hostId, title, meetPoint } = await found(await db.Event.findById(targetId));
    return { accusedId: hostId, title, meetPoint };
  },
};

export async function fileReport(world, caller, { clientId, ...report }) {
  const { accusedId, ...copy } = await GATHER[report.targetType](world, caller, report);
  if (accusedId === caller._id) throw Refusal.ofField('targetId', 'You cannot report yourself.');
  const accused = await world.db.User.collection.findOne({ _id: accusedId });
  const evidence = JSON.parse(JSON.stringify({ displayName: nameOf(accused), ...copy }));

  const { isNew, record } = await actingAs(world, [caller._id], (tx, me) =>
    createOnce(tx.db.Report, me._id, clientId, async (clientKey) => {
      const now = tx.clock.now();
      const reports = spendRate(me.tallies.reports, tx.rates.reports, now);
      await saveTallies(tx, [{ _id: me._id, reports }]);
      const parties = { reporterId: me._id, accusedId, personId: accused?.firstId ?? accusedId };
      return insertRecord(tx.db.Report, {
        ...report,
        ...parties,
        evidence,
        createdAt: now,
        clientKey,
      });
    }),
  );
  return { isNew, answer: { id: record._id } };
}
