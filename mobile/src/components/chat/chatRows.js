import { dayOf, MINUTE } from '@ski-buddy/rules';

const RUN_GAP = 5 * MINUTE;
const FILLS_A_SCREEN = 30;

const days = new WeakMap();

function dayOfMessage(message) {
  if (!days.has(message)) days.set(message, dayOf(new Date(message.createdAt)));
  return days.get(message);
}

// The same before and after it is sent, so that a bubble keeps its place in the list.
const keyOf = (senderId, clientId) => `${senderId}:${clientId}`;

function rowOf(message, previous, { meId, firstUnread }) {
  const day = dayOfMessage(message);
  const startsDay = !previous || dayOfMessage(previous) !== day;
  return {
    kind: 'message',
    key: keyOf(message.sender.id, message.clientId),
    message,
    mine: message.sender.id === meId,
    day: startsDay ? day : null,
    startsUnread: message === firstUnread,
    startsRun:
      startsDay ||
      previous.sender.id !== message.sender.id ||
      Date.parse(message.createdAt) - Date.parse(previous.createdAt) > RUN_GAP,
  };
}

/**
 * The rows of a chat. A row depends on the message before it and never on the one after, so a new
 * message changes no other row.
 */
export function chatRows({ messages, unsent, hasOlder, meId, unreadOnArrival }) {
  const { after, upTo } = unreadOnArrival ?? {};
  const firstUnread = messages.find(
    ({ seq, sender }) => seq > after && seq <= upTo && sender.id !== meId,
  );
  const stored = messages.map((message, index) =>
    rowOf(message, messages[index - 1], { meId, firstUnread }),
  );
  // A message can be here before its acknowledgement is.
  const waiting = unsent
    .map((item) => ({ kind: 'unsent', key: keyOf(meId, item.payload.clientId), item }))
    .filter(({ key }) => !stored.some((row) => row.key === key));

  if (!hasOlder) return [{ kind: 'opening', key: 'opening' }, ...stored, ...waiting];
  // The oldest row would change height once its predecessor loads, and move what is being read.
  return [...stored.slice(stored.length > FILLS_A_SCREEN ? 1 : 0), ...waiting];
}
