import { createHash } from 'node:crypto';

import { ROOM_TYPES } from '../../rules/index.js';
import { enumOf, orNull, recordSchema, wherePresent } from './record.js';

const byRiderId = { type: Object, default: () => ({}) };

/** A room's members are not listed here, since there can be thousands: see User.rooms. */
export const Chat = recordSchema(
  'chats',
  {
    type: enumOf(['direct', ...ROOM_TYPES]),
    refId: orNull(String),
    lastSeq: { type: Number, default: 0 },
    activeAt: Date,

    memberIds: [String],
    pair: String,
    // Each block or suspension that holds the chat. It is on no list while there is one.
    frozenBy: [String],
    endedBy: orNull(String),
    plan: orNull(Object),
    lastMessage: orNull(Object),
    unread: byRiderId,
    readSeq: byRiderId,
    lastSentAt: byRiderId,
  },
  [wherePresent('pair', { unique: true }), [{ memberIds: 1, activeAt: -1, _id: -1 }]],
);

export const NOT_FROZEN = { 'frozenBy.0': { $exists: false } };

export const roomIdOf = (type, refId) => `${type}-${refId}`;

export const Message = recordSchema(
  'messages',
  {
    chatId: String,
    seq: Number,
    senderId: String,
    clientId: String,
    text: String,
    createdAt: Date,
    inRoom: Boolean,
    // Each reason to withhold the message: 'moderator' or 'suspension'.
    hiddenBy: { type: [String], default: undefined },
  },
  [
    [{ chatId: 1, seq: 1 }, { unique: true }],
    [{ senderId: 1 }, { partialFilterExpression: { inRoom: true } }],
  ],
);

export const NOT_HIDDEN = { 'hiddenBy.0': { $exists: false } };

/** A retry has the same id as the first try, so it cannot be stored twice. */
export const messageIdOf = ({ senderId, chatId, clientId }) =>
  createHash('sha256').update(`${senderId}\n${chatId}\n${clientId}`).digest('hex').slice(0, 24);
