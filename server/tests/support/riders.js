import sharp from 'sharp';

import { createClient } from './client.js';

export const PROFILE = {
  birthDate: '1992-05-17',
  sport: 'ski',
  ability: 'intermediate',
  homeResortId: 'zermatt',
  passIds: [],
  languages: ['en'],
  interests: [],
  gender: 'man',
  nationality: 'CH',
  timeZone: 'Europe/Zurich',
};

export const plainPicture = (width = 64, height = 64) =>
  sharp({ create: { width, height, channels: 3, background: 'steelblue' } });

export const PICTURE = await plainPicture().jpeg().toBuffer();

export function photoForm(bytes = PICTURE, name = 'photo.jpg') {
  const form = new FormData();
  form.set('photo', new Blob([bytes]), name);
  return form;
}

let riderCount = 0;

export const newEmail = () => `rider-${crypto.randomUUID()}@example.com`;

/** Makes riders through the API of the server at `url`. `codeFor` reads an address's code. */
export function riderFactory(url, codeFor = () => '123456') {
  const visitor = createClient(url);

  async function signIn(email = newEmail()) {
    await visitor.post('/auth/code', { email });
    const code = await codeFor(email);
    const { token, accountId, user } = await visitor.post('/auth/verify', { email, code });
    return { ...createClient(url, token), email, accountId, id: user?.id, user };
  }

  /** Any profile field can be given, and `email`, and `pro: true` for a rider on the trial. */
  async function newRider({ email, pro, ...fields } = {}) {
    const rider = await signIn(email);
    const { id: photoId } = await rider.post('/photos', photoForm());
    riderCount += 1;
    const profile = {
      ...PROFILE,
      displayName: `Rider ${riderCount}`,
      photoIds: [photoId],
      ...fields,
    };
    await rider.post('/me', profile);
    if (pro) await rider.post('/billing/purchase', { plan: 'monthly' });
    const user = await rider.get('/me');
    return { ...rider, id: user.id, displayName: user.displayName, user };
  }

  async function signInModerator(email = 'moderator@example.com') {
    await visitor.post('/auth/code', { email });
    const { token } = await visitor.post('/moderation/sign-in', {
      email,
      code: await codeFor(email),
    });
    return createClient(url, token);
  }

  const newRiders = (count, fields) =>
    Promise.all(Array.from({ length: count }, () => newRider(fields)));

  return { visitor, signIn, newRider, newRiders, signInModerator };
}

/** One rider asks and the other accepts. Returns the chat's id. */
export async function connectRiders(sender, recipient, extras) {
  const request = await sender.post('/requests', { toId: recipient.id, ...extras });
  return (await recipient.post(`/requests/${request.id}/accept`)).chatId;
}

/** Marks days by their place in the window, such as `{ 0: 'am', 3: 'all' }`. Returns all 14 dates. */
export async function markDays(rider, slots, resortId = rider.user.homeResortId) {
  const dates = (await rider.get(`/me/availability?resortId=${resortId}`)).days.map(
    (day) => day.date,
  );
  const days = Object.entries(slots).map(([index, slot]) => ({ date: dates[index], slot }));
  await rider.put('/me/availability', { resortId, days });
  return dates;
}

/** Every item of a paged list. */
export async function allPages(client, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
