import { MINUTE } from '../../../rules/index.js';

const toChat = ({ chatId }) => chatId && `/chats/${chatId}`;
const toEvent = ({ eventId }) => eventId && `/events/${eventId}`;

/** Each kind of news: the screen that it leads to, if any, and the kind of `mail` that carries it. */
export const NEWS_KINDS = {
  request: { mail: 'requests', pathOf: () => '/requests?box=incoming' },
  acceptance: { mail: 'requests', pathOf: toChat },
  ride_proposed: { mail: 'requests', pathOf: toChat },
  ride_confirmed: { mail: 'requests', pathOf: toChat },
  ride_changed: { mail: 'changes', pathOf: toChat },
  ride_off: { mail: 'changes', pathOf: toChat },
  event_changed: { mail: 'changes', pathOf: toEvent },
  event_cancelled: { mail: 'changes', pathOf: toEvent },
  alert: {
    mail: 'alerts',
    pathOf: ({ aboutId, resortId, date }) => `/riders/${aboutId}?resortId=${resortId}&date=${date}`,
  },
  moderation: { mail: 'changes' },
  report_handled: {},
  message: { mail: 'messages', mailAfter: 2 * MINUTE, unlisted: true, pathOf: toChat },
  reminder: { mail: 'reminders', unlisted: true, pathOf: () => '/coming-up' },
};

export const pathOfNotice = (notice) => NEWS_KINDS[notice.kind].pathOf?.(notice) ?? null;
