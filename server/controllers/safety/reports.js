import { Refusal, spendRate } from '../../../rules/index.js';
import { isDirect, isMember } from '../chats/chatAccess.js';
import { createOnce } from '../shared/creation.js';
import { nameOf, shownPhotoIds } from '../shared/riderViews.js';
import { actingAs } from '../shared/transactions.js';

const MESSAGES_IN_EVIDENCE = 30;

const found = (record) => record ?? Promise.reject(new Refusal('not_found'));

/** The latest messages of a direct chat, up to a number, oldest first. */
async function conversationIn({ db }, chat, accusedId, upToSeq = chat.lastSeq) {
  const messages = await db.messages.upTo(chat._id, upToSeq, MESSAGES_IN_EVIDENCE);
  return messages.reverse().map(({ senderId, text, createdAt }) => ({
    byAccused: senderId === accusedId,
    text,
    createdAt,
  }));
}

async function meetPointsBy({ db }, chat, riderId) {
  const rides = await db.rides.inChats([chat._id]);
  const theirs = rides.filter(({ proposedBy, meetPoint }) => proposedBy === riderId && meetPoint);
  return theirs.map(({ meetPoint }) => meetPoint).join('; ') || undefined;
}

// Each copies what was reported. None checks visibility, so reporting works across a block.
const GATHER = {
  async user(world, me, { targetId, requestId }) {
    const { db, photoFiles } = world;
    const rider = await found(await db.riders.byId(targetId));
    const isTheirs = ({ _id, toId }) => _id === requestId && toId === me._id;
    const request =
      requestId && (await found((await db.requests.between(me._id, targetId)).find(isTheirs)));
    const chat = await db.chats.ofPair(me._id, targetId);
    const photoIds = rider.deletedAt ? [] : shownPhotoIds(rider);
    const photos = await Promise.all(photoIds.map((id) => photoFiles.read(id, 'small')));
    return {
      accusedId: targetId,
      photoIds,
      photos: photos.map((bytes) => `data:image/jpeg;base64,${bytes.toString('base64')}`),
      note: request?.note ?? undefined,
      meetPoint: chat ? await meetPointsBy(world, chat, targetId) : undefined,
      conversation: chat ? await conversationIn(world, chat, targetId) : [],
    };
  },

  async message(world, me, { targetId }) {
    const { chatId, senderId, seq, text } = await found(await world.db.messages.byId(targetId));
    const chat = await world.db.chats.byId(chatId);
    if (!isMember(me, chat)) throw new Refusal('not_found');
    const conversation = isDirect(chat) ? await conversationIn(world, chat, senderId, seq) : [];
    return { accusedId: senderId, message: text, conversation };
  },

  async event({ db }, _me, { targetId }) {
    const { hostId, title, meetPoint } = await found(await db.events.byId(targetId));
    return { accusedId: hostId, title, meetPoint };
  },
};

export async function fileReport(world, caller, { clientId, ...report }) {
  const { accusedId, ...copy } = await GATHER[report.targetType](world, caller, report);
  if (accusedId === caller._id) throw Refusal.ofField('targetId', 'You cannot report yourself.');
  const accused = await world.db.riders.byId(accusedId);
  const evidence = JSON.parse(JSON.stringify({ displayName: nameOf(accused), ...copy }));

  const { isNew, record } = await actingAs(world, [caller._id], (tx, me) =>
    createOnce(tx.db.reports, me._id, clientId, async (clientKey) => {
      const now = tx.clock.now();
      const reports = spendRate(me.tallies.reports, tx.rates.reports, now);
      await tx.db.riderWrites.saveTallies([{ _id: me._id, reports }]);
      const parties = { reporterId: me._id, accusedId, personId: accused?.firstId ?? accusedId };
      return tx.db.reports.add({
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
