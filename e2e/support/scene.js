import { eventDraft } from '../../server/tests/support/nearby.js';
import { connectRiders, markDays } from '../../server/tests/support/riders.js';

const NAMES = ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli', 'Finn'];

/**
 * Gives Ana something on every screen. `lists` and `others` pair each path with words that show
 * only once that screen has what it needs.
 */
export async function setScene(server) {
  const [ana, ben, cleo, dev, eli, finn] = await Promise.all(
    NAMES.map((displayName) => server.newRider({ displayName, pro: displayName === 'Ana' })),
  );
  const [dates] = await Promise.all(
    [ana, ben, eli].map((one) => markDays(one, { 0: 'all', 1: 'am' })),
  );

  const ride = { resortId: 'zermatt', date: dates[1], slot: 'am' };
  const chatId = await connectRiders(ben, ana, { ride });
  await (await ben.connect()).say(chatId, 'See you at the lift');
  await cleo.post('/requests', { toId: ana.id });
  await ana.post('/requests', { toId: dev.id });
  await ana.put(`/blocks/${finn.id}`);
  await eli.patch('/me', { visibility: 'fixed', fixedPlaceId: 'zermatt' });
  const event = await ana.post('/events', eventDraft(server, { title: 'Dawn patrol' }));
  const trip = await ana.post('/trips', {
    resortId: 'verbier',
    startDate: dates[5],
    endDate: dates[7],
  });

  const lists = {
    '/': 'Eli, ',
    '/calendar': 'Weekends',
    '/requests': 'Cleo, ',
    '/requests?box=outgoing': 'Dev, ',
    '/chats': 'See you at the lift',
    [`/chats/${chatId}`]: 'See you at the lift',
    '/rooms': 'Zermatt',
    '/nearby': 'Eli, ',
    '/nearby?view=events': 'Dawn patrol',
    '/trips': 'Verbier',
    '/settings/blocked': 'Finn',
    '/settings/contacts': 'Cleo',
  };
  const others = {
    [`/riders/${eli.id}`]: 'Rides at Zermatt',
    [`/riders/${eli.id}/request`]: 'Chat opens if Eli accepts',
    [`/chats/${chatId}/plan`]: 'With Ben',
    [`/events/${event.id}`]: 'Dawn patrol',
    [`/events/${event.id}/edit`]: 'Meeting point',
    '/events/new': 'Host an event',
    [`/trips/${trip.id}`]: 'Verbier',
    [`/trips/${trip.id}/edit`]: 'Verbier',
    '/trips/new': 'New trip',
    [`/report?targetType=user&targetId=${ben.id}&riderId=${ben.id}`]: 'Report',
    '/paywall': 'Ski Buddy Pro',
    '/settings': ana.email,
    '/settings/alerts': 'Alert filters',
    '/settings/credits': 'GeoNames',
    '/settings/delete': 'Delete account',
    '/settings/profile': 'Edit profile',
    '/settings/safety': 'Safety tips',
    '/settings/subscription': 'Subscription',
    '/settings/who-can-ask': 'Everyone',
    '/nowhere': 'There is no such page',
  };
  return { ana, eli, lists, others };
}
