import { z } from 'zod';

import { cutPage, positionOf } from '../../models/pages.js';
import { readNewsOfChat } from '../shared/news.js';
import { actingAs } from '../shared/transactions.js';
import { loadRiders } from '../shared/visibility.js';
import { isDirect, requireChat } from './chatAccess.js';
import { messageView } from './delivery.js';

const BOUND = z.union([z.object({ after: z.int() }), z.object({ before: z.int() })]);

/** Oldest first. The cursor goes on in the direction asked for: newer for `after`, else older. */
export async function listMessages(world, me, { id, limit, cursor, ...bound }) {
  await requireChat(world, me, id);
  const from = positionOf(cursor, BOUND) ?? bound;
  const forward = from.after !== undefined;
  const rows = await world.db.messages.beyond(me, id, from, limit + 1);
  const { items, nextCursor } = cutPage(rows, limit, (last) =>
    forward ? { after: last.seq } : { before: last.seq },
  );
  const senders = await loadRiders(
    world,
    items.map((row) => row.senderId),
  );

  const oldestFirst = forward ? items : items.reverse();
  return {
    items: oldestFirst.map((row) => messageView(row, senders.get(row.senderId))),
    nextCursor,
  };
}

export const readSeqOf = (me, chat) =>
  isDirect(chat) ? (chat.readSeq[me._id] ?? 0) : me.rooms[chat._id];

async function saveDirectPosition(tx, me, chat, seq) {
  const unread = seq < chat.lastSeq ? await tx.db.messages.countUnread(chat._id, me._id, seq) : 0;
  await tx.db.chats.saveReadPosition(chat._id, me._id, seq, unread);
  if (unread === 0) await readNewsOfChat(tx, me, chat._id);
  return unread;
}

async function saveRoomPosition(tx, me, room, seq) {
  await tx.db.riderWrites.setRoomPosition(me._id, room._id, seq);
  const digests = await tx.db.messages.digestRooms({ ...me, rooms: { [room._id]: seq } }, [room]);
  return digests.get(room._id)?.unread ?? 0;
}

/** The read position only moves forward, so devices agree whichever reports last. */
export const markRead = (world, { _id }, { id, seq: claimed }) =>
  actingAs(world, [_id], async (tx, me) => {
    const chat = await requireChat(tx, me, id);
    const seq = Math.max(readSeqOf(me, chat), Math.min(claimed, chat.lastSeq));
    const unread = await (isDirect(chat) ? saveDirectPosition : saveRoomPosition)(
      tx,
      me,
      chat,
      seq,
    );
    const position = { chatId: id, seq, unread };
    tx.live.tell([_id], 'chat:read', { ...position, ...(!isDirect(chat) && { inRoom: true }) });
    return position;
  });
