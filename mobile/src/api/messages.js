import { createAccountStore } from './accountStorage';
import { cachedMe } from './accounts';
import { noteLastMessage, refreshChat } from './chats';
import { addToHistory } from './history';
import { defineOutbox } from './outbox';
import { onRiderGone } from './purge';
import { callSocket, onServerEvent } from './socket';

/** What is typed and not yet sent, by chat id. */
export const useDrafts = createAccountStore('drafts', { byChat: {} });

export function saveDraft(chatId, text) {
  const { [chatId]: _old, ...others } = useDrafts.getState().byChat;
  useDrafts.setState({ byChat: text ? { ...others, [chatId]: text } : others });
}

function receive(message) {
  addToHistory(message);
  noteLastMessage(message, { mine: message.sender.id === cachedMe()?.id });
}

export function discardUnsent(matches) {
  for (const { id, payload } of messageOutbox.items()) {
    if (matches(payload)) messageOutbox.discard(id);
  }
}

/** The payload of a direct message also holds `toId`, so that a block can drop it. */
export const messageOutbox = defineOutbox('message', {
  laneOf: ({ chatId }) => chatId,
  send: ({ chatId, clientId, text }) => callSocket('message:send', { chatId, clientId, text }),
  keepsRefused: true,
  onSent: ({ message }) => receive(message),
  onRefused({ code }, { chatId }) {
    if (code === 'not_found') discardUnsent((message) => message.chatId === chatId);
    refreshChat(chatId);
  },
});

onServerEvent('message:new', receive);
onRiderGone((riderId) => discardUnsent(({ toId }) => toId === riderId));
