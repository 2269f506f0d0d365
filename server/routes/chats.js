import { z } from 'zod';

import {
  historyQuery,
  pageQuery,
  planConfirmationSchema,
  readPositionSchema,
  ridePlanSchema,
  ROOM_TYPES,
  roomSchema,
} from '../../rules/index.js';
import { listChats, showChat } from '../controllers/chats/chats.js';
import { endConnection } from '../controllers/chats/connections.js';
import { listMessages, markRead } from '../controllers/chats/history.js';
import { cancelPlan, confirmPlan, proposePlan } from '../controllers/chats/ridePlans.js';
import { joinRoom, leaveRoom, suggestRooms } from '../controllers/chats/rooms.js';
import { countBadges } from '../controllers/requests/badges.js';
import { card, count, flag, id, listOf, message, resort, ride, shape, text } from './answers.js';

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

const plan = ride.extend({
  resort,
  time: text.nullable(),
  meetPoint: text.nullable(),
  proposedBy: id,
  confirmed: flag,
  version: count,
  past: flag,
  notFreeIds: z.array(id).describe('The riders who have cleared this half-day in their calendar'),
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
    summary: 'One chat, with its ride plan and my read position',
    answer: chat.extend({ plan: plan.nullable(), readSeq: count, endedByMe: flag }),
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
  'PUT /chats/:id/plan': {
    summary: 'Set or change the ride plan, for the other rider to confirm',
    input: ridePlanSchema,
    answer: plan,
    run: proposePlan,
  },
  'POST /chats/:id/plan/confirm': {
    summary: 'Confirm the version of the plan that I was shown',
    input: planConfirmationSchema,
    answer: plan,
    run: confirmPlan,
  },
  'DELETE /chats/:id/plan': { summary: 'Call off the ride plan', run: cancelPlan },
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
