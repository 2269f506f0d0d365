import { eventDraft, goLive } from '../../server/tests/support/nearby.js';
import { connectRiders, markDays } from '../../server/tests/support/riders.js';

const STRANGER = 'Maximiliane Oberhauser-Lindt';

// Each screen is paired with words that it shows only once it has what it needs.
export const LISTS = {
  '/': STRANGER,
  '/calendar': 'Weekends',
  '/requests': 'Cleo, ',
  '/requests?box=outgoing': 'Dev, ',
  '/chats': 'Early start',
  '/chats/[id]': 'Early start',
  '/coming-up': 'With Ben',
  '/news': 'Cleo would like',
  '/rooms': 'Zermatt',
  '/nearby': STRANGER,
  '/nearby?view=events': 'Dawn patrol',
  '/events/[id]': STRANGER,
  '/trips': 'Zermatt',
  '/trips/[id]': STRANGER,
  '/settings/blocked': 'Finn',
  '/settings/contacts': 'Cleo',
};

/** Every screen behind sign-in. The app's tests hold this to its folder of routes. */
export const SCREENS = {
  ...LISTS,
  '/riders/[id]': 'Rides at Zermatt',
  '/riders/[id]/request': 'Propose a ride',
  '/chats/[id]/plan': 'With Ben',
  '/chats/[id]/propose': 'Ben then confirms it',
  '/events/[id]/edit': 'Meeting point',
  '/events/new': 'Host an event',
  '/trips/[id]/edit': 'Zermatt',
  '/trips/new': 'New trip',
  '/report': 'What is wrong?',
  '/paywall': 'a year',
  '/settings': 'Contact us',
  '/settings/alerts': 'Alert filters',
  '/settings/credits': 'GeoNames',
  '/settings/delete': 'What stays',
  '/settings/profile': 'Your birth date',
  '/settings/safety': 'Safety tips',
  '/settings/subscription': 'Your plan',
  '/settings/who-can-ask': 'Everyone',
  '/nowhere': 'There is no such page',
};

/** Gives Ana, a free rider, something on every screen. `paths` holds where each of them is. */
export async function setScene(server) {
  const [ana, ben, cleo, dev, finn, stranger] = await Promise.all(
    ['Ana', 'Ben', 'Cleo', 'Dev', 'Finn', STRANGER].map((displayName) =>
      server.newRider({
        displayName,
        gender: 'woman',
        sport: 'both',
        passIds: ['ikon'],
        interests: ['backcountry', 'photography'],
        pro: displayName !== 'Ana',
      }),
    ),
  );
  const [dates] = await Promise.all([
    markDays(ana, { 0: 'am', 1: 'all', 3: 'pm' }),
    markDays(stranger, { 0: 'all', 1: 'pm', 4: 'am' }),
  ]);
  const ride = { resortId: 'zermatt', date: dates[1], slot: 'pm' };
  const stay = { resortId: 'zermatt', startDate: dates[8], endDate: dates[10] };
  const hosted = eventDraft(server, {
    title: 'First lifts, then coffee at the top',
    womenOnly: true,
  });

  const [chatId, trip, event] = await Promise.all([
    connectRiders(ben, ana, { ride }),
    ana.post('/trips', stay),
    ana.post('/events', hosted),
    ben.post('/events', eventDraft(server, { title: 'Dawn patrol' })),
    stranger.post('/trips', stay),
    stranger.patch('/me', { visibility: 'fixed', fixedPlaceId: 'zermatt' }),
    goLive(ben, { lat: 46.02, lng: 7.75 }),
    cleo.post('/requests', { toId: ana.id, ride, note: 'Shall we try the glacier?' }),
    ana.post('/requests', { toId: dev.id }),
    ana.put(`/blocks/${finn.id}`),
  ]);
  await stranger.post(`/events/${event.id}/join`);
  await ben.put(`/chats/${chatId}/plan`, {
    ...ride,
    date: dates[0],
    time: '13:30',
    meetPoint: 'Sunnegga base',
  });
  await (await ben.connect()).say(chatId, 'Early start, or a slow one?');

  const ids = { riders: stranger.id, chats: chatId, trips: trip.id, events: event.id };
  const pathOf = (screen) => screen.replace('[id]', ids[screen.split('/')[1]]);
  const paths = {
    ...Object.fromEntries(Object.keys(SCREENS).map((screen) => [screen, pathOf(screen)])),
    '/report': `/report?targetType=user&targetId=${ben.id}&riderId=${ben.id}&name=Ben`,
  };
  return { ana, stranger, paths };
}
