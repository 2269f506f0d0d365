import { LIFETIMES, Refusal, wallClockIn } from '../../../rules/index.js';
import { isDirect, isMember } from '../chats/chatAccess.js';
import { ridesIn } from '../chats/rideViews.js';
import { rideWords } from '../chats/rideWords.js';
import { roomTitleOf } from '../chats/rooms.js';
import { findResort } from '../shared/resorts.js';
import { shownPhotoIds } from '../shared/riderViews.js';

const MESSAGES_IN_EVIDENCE = 30;
const MESSAGES_AFTER = 5;

const found = (record) => record ?? Promise.reject(new Refusal('not_found'));

/** The latest messages of a chat, up to a number, oldest first. */
async function conversationIn(world, chat, accusedId, upToSeq = chat.lastSeq) {
  const messages = await world.db.messages.upTo(chat._id, upToSeq, MESSAGES_IN_EVIDENCE);
  return messages.reverse().map(({ senderId, text, createdAt }) => ({
    byAccused: senderId === accusedId,
    text,
    createdAt,
  }));
}

async function ridesOf(world, chat) {
  const { over, toCome } = await ridesIn(world, [chat._id]);
  return [...over, ...toCome].map((ride) =>
    [rideWords(ride), ride.meetPoint, ride.confirmed ? 'confirmed' : 'proposed']
      .filter(Boolean)
      .join(' · '),
  );
}

/** Copies a rider's photos, so that changing them erases nothing. Returns their ids. */
export async function keepPhotosOf({ db, photoFiles }, rider) {
  const photoIds = rider.deletedAt ? [] : shownPhotoIds(rider);
  const keptIds = await db.evidencePhotos.idsAmong(photoIds);
  for (const id of photoIds.filter((each) => !keptIds.includes(each))) {
    await db.evidencePhotos.save(id, {
      accusedId: rider._id,
      bytes: await photoFiles.read(id, 'small'),
    });
  }
  return photoIds;
}

/** Every note that a rider sent me lately, whatever became of its request. */
async function notesFrom({ db, clock }, me, riderId) {
  const noted = (await db.requests.between(me._id, riderId))
    .filter(
      ({ toId, note, createdAt }) =>
        toId === me._id && note && clock.now() - createdAt < LIFETIMES.evidence,
    )
    .sort((one, other) => one.createdAt - other.createdAt);
  if (noted.length === 0) return {};
  return {
    note: noted.map(({ note }) => note).join('\n\n'),
    noteRequestIds: noted.map(({ _id }) => _id),
  };
}

// Each copies what was reported. None checks visibility, so reporting works across a block.
const GATHER = {
  async user(world, me, accusedId) {
    const rider = await found(await world.db.riders.byId(accusedId));
    const chat = await world.db.chats.ofPair(me._id, accusedId);
    return {
      accusedId,
      photoIds: await keepPhotosOf(world, rider),
      ...(await notesFrom(world, me, accusedId)),
      rides: chat ? await ridesOf(world, chat) : [],
      conversation: chat ? await conversationIn(world, chat, accusedId) : [],
    };
  },

  async message(world, me, messageId) {
    const { chatId, senderId, seq, text } = await found(await world.db.messages.byId(messageId));
    const chat = await world.db.chats.byId(chatId);
    if (!isMember(me, chat)) throw new Refusal('not_found');
    return {
      accusedId: senderId,
      message: text,
      ...(await notesFrom(world, me, senderId)),
      ...(isDirect(chat)
        ? { rides: await ridesOf(world, chat) }
        : { room: await roomTitleOf(world, chat) }),
      conversation: await conversationIn(world, chat, senderId, seq + MESSAGES_AFTER),
    };
  },

  async event(world, _me, eventId) {
    const { hostId, title, meetPoint, resortId, startsAt } = await found(
      await world.db.events.byId(eventId),
    );
    const resort = await findResort(world, resortId);
    return {
      accusedId: hostId,
      title,
      meetPoint,
      when: rideWords({ ...wallClockIn(resort, startsAt), resort }),
    };
  },
};

export const gatherEvidence = (world, me, { targetType, targetId }) =>
  GATHER[targetType](world, me, targetId);
