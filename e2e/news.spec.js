import { MINUTE, SECOND } from '../rules/index.js';
import { anaAndBen, pinnedRide } from './support/chat.js';
import { expectOnDisk } from './support/disk.js';
import { expect, test } from './support/fixtures.js';
import { button, press, shown } from './support/locators.js';
import { signIn } from './support/signUp.js';

const RIDE = { resortId: 'zermatt', date: '2027-02-11', slot: 'am' };

test('toasts take turns, the bell agrees on two devices, and news is read and dismissed offline', async ({
  server,
  openPhone,
  skipTime,
}) => {
  const { ana, ben, path, say } = await anaAndBen(server, { ride: RIDE });
  const { page, signal } = await openPhone({ rider: ana, path: '/chats' });
  const { page: tablet } = await openPhone({ rider: ana });
  await button(tablet, 'News').waitFor();

  await ben.delete(`${path}/plan`);
  await say('Sorry!');
  await expect(page).toHaveTitle('(3) Chats · Ski Buddy');
  await expect(page.getByRole('alert')).toContainText('Ben called off Thursday');
  await skipTime(6 * SECOND);
  await expect(page.getByRole('alert')).toContainText('Sorry!');
  await expect(button(tablet, 'News, 1 unread')).toBeVisible();

  await expectOnDisk(page, 'ride_off');
  await signal.cut();
  await page.reload();
  await press(page, 'News, 1 unread');
  await expect(page.getByRole('group', { name: 'Ride called off' })).toContainText('New');
  await press(page, 'Dismiss');
  await expect(shown(page, 'No news')).toBeVisible();
  await signal.restore();
  await expect(button(tablet, 'News')).toBeVisible();
  await expect.poll(async () => (await ana.get('/notices')).items).toEqual([]);
});

test('a block leaves only the word that the ride is off', async ({ server, openPhone }) => {
  const { ana, ben, path } = await anaAndBen(server, { ride: RIDE });
  await ben.put(`${path}/plan`, { ...RIDE, time: '10:00' });
  const { page } = await openPhone({ rider: ana, path: '/news' });
  await expect(page.getByRole('group')).toHaveText([/Ben moved Thursday/]);

  await ben.put(`/blocks/${ana.id}`);
  await expect(page.getByRole('group')).toHaveText([/Your ride on Thursday.* is off/]);
  await expect(shown(page, 'Ben')).toHaveCount(0);
});

test('an app in the background is mailed, and the link leads through sign-in to the ride', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, path } = await anaAndBen(server, { ride: RIDE });
  const mailsOfChanges = () =>
    server.mails.filter(({ to, subject }) => to === ana.email && /moved/.test(subject));
  const { page: pocketed } = await openPhone({ rider: ana });
  await expect.poll(() => server.world.live.isPresent(ana.id)).toBe(true);
  await pocketed.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(() => server.world.live.isPresent(ana.id)).toBe(false);

  await ben.put(`${path}/plan`, { ...RIDE, time: '10:00' });
  await expect.poll(mailsOfChanges).toHaveLength(1);
  const [, screen] = mailsOfChanges()[0].text.match(/\/app(\/\S+)/);

  server.clock.advance(MINUTE);
  const { page } = await openPhone({ rider: null, path: screen });
  await signIn(page, ana.email);
  await expect(pinnedRide(page)).toContainText(/10:00.*For you to confirm/);
});
