import { eventDraft } from '../server/tests/support/nearby.js';
import { dayOf, expectShown } from './support/calendar.js';
import { anaAndBen, storedTexts, write } from './support/chat.js';
import { expect, test } from './support/fixtures.js';
import { button } from './support/locators.js';
import { doubleTap } from './support/thumb.js';

test('a double tap on Request or Join takes one step', async ({ server, openPhone }) => {
  const ben = await server.newRider();
  const { id } = await ben.post('/events', eventDraft(server));
  const { page, visit } = await openPhone({ path: `/riders/${ben.id}` });

  await doubleTap(button(page, 'Request'));
  await expect(button(page, 'Send request')).toBeVisible();
  await visit(`/events/${id}`);
  await doubleTap(button(page, 'Join'));
  await expect(button(page, 'Leave')).not.toHaveAttribute('aria-busy', 'true');

  expect((await ben.get('/requests')).items).toEqual([]);
  expect((await ben.get(`/events/${id}`)).going).toBe(2);
});

test('a double tap sends one quick reply, and leaves a menu open', async ({
  server,
  openPhone,
}) => {
  const { ana, chatId, path } = await anaAndBen(server);
  const { page } = await openPhone({ rider: ana, path });

  await doubleTap(button(page, 'At the lift'));
  await write(page, 'By the map');
  await doubleTap(button(page, /^Options/));
  await expect.poll(() => storedTexts(ana, chatId)).toEqual(['At the lift', 'By the map']);
  await expect(button(page, 'View profile')).toBeInViewport();
});

test('a double tap on a day moves it on twice', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/calendar' });
  await doubleTap(dayOf(page, 11));

  await expectShown(page, '.A............');
});
