import { z } from 'zod';

import {
  historyQuery,
  pageQuery,
  readPositionSchema,
  ROOM_TYPES,
  roomSchema,
} from '../../rules/index.js';
import { listChats, showChat } from '../controllers/chats/chats.js';
import { endConnection } from '../controllers/chats/connections.js';
import { listMessages, markRead } from '../controllers/chats/history.js';
import { joinRoom, leaveRoom, suggestRooms } from '../controllers/chats/rooms.js';
import { countBadges } from '../controllers/requests/badges.js';
import { card, count, day, flag, id, listOf, message, plan, shape, text } from './answers.js';

const chat = shape({
  id,
  type: z.enum(['direct', ...ROOM_TYPES]),
  refId: id.nullable(),
  title: text,
  rider: card.nullable(),
  unread: count,
  lastMessage: message.nullable(),
  open: flag,
  planAwaitsMe: flag,
});

export const chatRoutes = {
  'GET /me/badges': {
    summary: 'How many requests and direct messages wait for me',
    answer: shape({ requests: count, chats: count }),
    run: countBadges,
  },
  'GET /chats': {
    summary: 'My direct chats and joined rooms, latest first',
    input: pageQuery,
    answer: listOf(chat),
    run: listChats,
  },
  'GET /chats/:id': {
    summary: 'One chat, with its rides to come and my read position',
    answer: chat.extend({
      plans: z.array(plan),
      plan: plan.nullable(),
      lastRide: shape({ resortId: id, date: day, meetPoint: text.nullable() }).nullable(),
      readSeq: count,
      endedByMe: flag,
    }),
    run: showChat,
  },
  'GET /chats/:id/messages': {
    summary: 'Messages, oldest first. Numbers have gaps where a message is hidden from me',
    input: historyQuery,
    answer: listOf(message),
    run: listMessages,
  },
  'POST /chats/:id/read': {
    summary: 'Move my read position forward',
    input: readPositionSchema,
    answer: shape({ chatId: id, seq: count, unread: count }),
    run: markRead,
  },
  'POST /chats/:id/end': { summary: 'End the connection, for both riders', run: endConnection },
  'POST /chats/:id/leave': { summary: 'Leave a room', run: leaveRoom },
  'POST /rooms/join': {
    summary: 'Join the room of a resort or pass',
    input: roomSchema,
    answer: shape({ chatId: id }),
    run: joinRoom,
  },
  'GET /rooms/suggested': {
    summary: 'The rooms of my home resort, trips and passes that I have not joined',
    input: pageQuery,
    answer: listOf(shape({ type: z.enum(ROOM_TYPES), refId: id, title: text })),
    run: suggestRooms,
  },
};
