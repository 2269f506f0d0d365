import { LIMITS, Refusal } from '../../../rules/index.js';
import { roomIdOf } from '../../models/chats.js';
import { pageOfList } from '../../models/pages.js';
import { loadCalendars } from '../calendar/calendars.js';
import { findResort, PASSES } from '../shared/resorts.js';
import { actingAs } from '../shared/transactions.js';
import { isDirect, requireChat } from './chatAccess.js';

/** Undefined if there is no such resort or pass. */
export async function roomTitleOf(world, { type, refId }) {
  const subject =
    type === 'resort' ? await findResort(world, refId) : PASSES.find(({ id }) => id === refId);
  return subject?.name;
}

export async function joinRoom(world, caller, { type, refId }) {
  if (!(await roomTitleOf(world, { type, refId }))) {
    throw Refusal.ofField('refId', `We do not know that ${type}.`);
  }
  const { _id: chatId, lastSeq } = await world.db.chats.openRoom(type, refId, world.clock.now());

  await actingAs(world, [caller._id], async (tx, me) => {
    if (type === 'pass' && !me.passIds.includes(refId)) throw new Refusal('pass_needed');
    if (chatId in me.rooms) return;
    if (Object.keys(me.rooms).length >= LIMITS.rooms) throw new Refusal('too_many_rooms');
    await tx.db.riderWrites.setRoomPosition(me._id, chatId, lastSeq);
    tx.live.enterRoom(me._id, chatId);
    tx.live.tell([me._id], 'chat:update', { id: chatId });
  });
  return { chatId };
}

export async function leaveRooms({ db, live }, me, chatIds) {
  for (const id of chatIds.filter((chatId) => chatId in me.rooms)) {
    await db.riderWrites.leaveRoom(me._id, id);
    live.leaveRoom(me._id, id);
    live.tell([me._id], 'chat:update', { id });
  }
}

export const leaveRoom = (world, { _id }, { id }) =>
  actingAs(world, [_id], async (tx, me) => {
    if (isDirect(await requireChat(tx, me, id))) throw new Refusal('not_found');
    await leaveRooms(tx, me, [id]);
  });

/** The rooms of my home resort, trips and passes that I have not joined. */
export async function suggestRooms(world, me, page) {
  const { resortIds } = (await loadCalendars(world, [me])).get(me._id);
  const rooms = [
    ...[...new Set(resortIds)].map((refId) => ({
      type: 'resort',
      refId,
    })),
    ...me.passIds.map((refId) => ({ type: 'pass', refId })),
  ].filter(({ type, refId }) => !(roomIdOf(type, refId) in me.rooms));

  const titled = rooms.map(async (room) => ({ ...room, title: await roomTitleOf(world, room) }));
  return pageOfList(await Promise.all(titled), page);
}
