import { readdirSync } from 'node:fs';

import { connectRiders, markDays } from '../../server/tests/support/riders.js';

const ROUTES = new URL('../../mobile/app/(rider)', import.meta.url);

const routeOf = (file) => `/${file.replace('(tabs)/', '').replace(/\/?(index)?\.jsx$/, '')}`;

/** Every route behind sign-in, read from the app's folder, and the views that a parameter opens. */
export const SCREENS = readdirSync(ROUTES, { recursive: true })
  .filter((file) => file.endsWith('.jsx') && !file.endsWith('_layout.jsx'))
  .map(routeOf)
  .concat('/requests?box=outgoing', '/nearby?view=events')
  .sort();

/** A rider with something on every screen, long names included, and the path of each screen. */
export async function furnishedRider(server) {
  const [rider, stranger, partner, asker, asked, blocked] = await Promise.all(
    ['Ana', 'Maximiliane Oberhauser-Lindt', 'Ben', 'Cleo', 'Dario', 'Eli'].map((displayName) =>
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
    markDays(rider, { 0: 'am', 1: 'all', 3: 'pm' }),
    markDays(stranger, { 0: 'all', 1: 'pm', 4: 'am' }),
    stranger.patch('/me', { visibility: 'live' }),
  ]);
  const resortId = rider.user.homeResortId;
  const ride = { resortId, date: dates[1], slot: 'pm' };
  const stay = { resortId, startDate: dates[8], endDate: dates[10] };

  const [chatId, trip, event] = await Promise.all([
    connectRiders(partner, rider, { ride }),
    rider.post('/trips', stay),
    rider.post('/events', {
      title: 'First lifts, then coffee at the top',
      resortId,
      meetPoint: 'Ticket office at the main gondola',
      startsAt: `${dates[2]}T08:00:00Z`,
      capacity: 8,
      womenOnly: true,
    }),
    stranger.post('/trips', stay),
    stranger.put('/me/location', { lat: 46.02, lng: 7.75 }),
    asker.post('/requests', { toId: rider.id, ride, note: 'Shall we try the glacier?' }),
    rider.post('/requests', { toId: asked.id }),
    rider.put(`/blocks/${blocked.id}`),
  ]);
  await stranger.post(`/events/${event.id}/join`);
  await (await partner.connect()).say(chatId, 'Early start, or a slow one?');

  const ids = { riders: stranger.id, chats: chatId, trips: trip.id, events: event.id };
  const report = new URLSearchParams({
    targetType: 'user',
    targetId: partner.id,
    riderId: partner.id,
    name: 'Ben',
  });
  const pathOf = (screen) =>
    screen === '/report' ? `/report?${report}` : screen.replace('[id]', ids[screen.split('/')[1]]);
  return { rider, pathOf };
}
