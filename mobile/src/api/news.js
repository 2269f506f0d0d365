import { raiseLocally } from '../services/push';
import { cachedMe } from './accounts';
import { cachedChat, chatQuery, isInView } from './chats';
import { http } from './http';
import { queryClient } from './queryClient';
import { currentSession } from './session';
import { onServerEvent } from './socket';

// Turns what the socket says into notices. Fetching the chat also stores its plan for offline use.

const fetchChat = (id) => queryClient.fetchQuery(chatQuery(id));

async function ofRequest({ id, state, chatId, fromId }) {
  const mine = fromId === cachedMe().id;
  if (state === 'accepted' && mine) {
    const { title } = await fetchChat(chatId);
    return { title: `${title} accepted your request`, body: 'Say hello and make a plan.', chatId };
  }
  if (state !== 'pending' || mine) return null;
  const { items } = await http.get('/requests', { params: { box: 'incoming', limit: 1 } });
  // Never the note: a stranger's words stay folded until the rider opens them.
  return (
    items[0]?.id === id && {
      title: `${items[0].rider.displayName} would like to ride with you`,
      body: 'Open your requests to answer.',
      href: '/requests?box=incoming',
    }
  );
}

async function ofMessage({ chatId, sender, text }) {
  if (sender.id === cachedMe().id) return null;
  const { type } = cachedChat(chatId) ?? (await fetchChat(chatId));
  return type === 'direct' && { title: sender.displayName, body: text, chatId };
}

function planNews(before, plan) {
  const mine = plan?.proposedBy === cachedMe().id;
  if (!plan) return null;
  if (!mine && !plan.confirmed && plan.version !== before?.version) return 'proposed a ride plan';
  return mine && plan.confirmed && before?.confirmed === false && 'confirmed your ride plan';
}

async function ofChat({ id }) {
  const before = cachedChat(id);
  if (before?.type !== 'direct') return null;
  const { title, plan } = await fetchChat(id);
  const news = planNews(before.plan, plan);
  return news && { title: `${title} ${news}`, body: 'Open the chat to see it.', chatId: id };
}

const raising = (describe) => async (event) => {
  const session = currentSession();
  // A notice is a courtesy. If its lookup fails, the badges still tell.
  const { chatId, ...notice } = (await describe(event).catch(() => null)) || {};
  if (notice.title && session === currentSession() && !isInView(chatId)) {
    raiseLocally({ href: `/chats/${chatId}`, ...notice });
  }
};

onServerEvent('request:update', raising(ofRequest));
onServerEvent('message:new', raising(ofMessage));
onServerEvent('chat:update', raising(ofChat));
