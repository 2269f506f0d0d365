import { Refusal } from '../../../rules/index.js';
import { tellNews } from '../shared/news.js';
import { actingAs } from '../shared/transactions.js';
import { announceChat, isOpen, partnerIdIn, requireDirectChat } from './chatAccess.js';
import { postMessage } from './delivery.js';
import { ridesIn, viewRides } from './rideViews.js';

/** Runs `work` on `{ me, chat, rides }`. Every step writes to the chat, so two riders take turns. */
export async function withPair(world, caller, chatId, work) {
  const ride = await actingAs(world, [caller._id], async (tx, me) => {
    const [{ toCome }, chat] = await Promise.all([
      ridesIn(tx, [chatId]),
      requireDirectChat(tx, me, chatId),
    ]);
    if (!isOpen(chat)) throw new Refusal('chat_closed');
    announceChat(tx, chat);
    return work(tx, { me, chat, rides: toCome });
  });
  return ride && (await viewRides(world, caller, [ride]))[0];
}

/** Writes a step into the chat, and gives the other rider the news. */
export async function tellStep(tx, { me, chat }, ride, kind, { full, forMail, neutralText }) {
  await postMessage(tx, chat, me, { kind: 'plan', text: full });
  const news = {
    riderId: partnerIdIn(chat, me),
    kind,
    text: `${me.displayName} ${full}`,
    ...(forMail && { mailText: `${me.displayName} ${forMail}` }),
    ...(neutralText && { neutralText }),
    aboutId: me._id,
    chatId: chat._id,
    rideId: ride._id,
    mailUntil: ride.endsAt,
  };
  await tellNews(tx, [news]);
}
