import { DAY, MINUTE } from '../rules/index.js';
import { expect, expectAccessible, markDays, test } from './support/fixtures.js';
import { button, press, shown } from './support/locators.js';

const TRIP = { resortId: 'verbier', startDate: '2027-03-01', endDate: '2027-03-05' };

const alertSwitch = (page) => page.getByRole('switch', { name: /^Alerts/ });
const lockedAlerts = (page) => button(page, /^Alerts.*Pro/);

test('the trial is bought from a limit, and the rider is back where they were', async ({
  server,
  openPhone,
}) => {
  const rider = await server.newRider();
  await rider.post('/trips', TRIP);
  const { page } = await openPhone({ rider, path: '/trips' });
  await expect(shown(page, 'Verbier').first()).toBeVisible();
  await button(page, /Add a trip/).click();

  await expect(page.getByRole('heading', { name: 'Unlimited trips' })).toBeVisible();
  await expect(shown(page, 'No money is taken')).toBeVisible();
  await button(page, 'Restore purchases').click();
  await expect(shown(page, 'no subscription to restore')).toBeVisible();
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await expect(shown(page, 'It ends by itself, and nothing is charged.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start 7-day free trial').click();

  await expect(page).toHaveURL(/\/trips$/);
  await button(page, /Add a trip/).click();
  await expect(page).toHaveURL(/\/trips\/new$/);
  const { entitlement } = await rider.get('/billing/entitlement');
  expect(entitlement).toMatchObject({ product: 'monthly', trial: true });
});

test('a purchase whose answer is lost is not made twice', async ({ server, openPhone }) => {
  const rider = await server.newRider();
  const { page } = await openPhone({ rider, path: '/paywall' });
  const loseAnswer = async (route) => route.fetch().then(() => route.abort());
  await page.route('**/billing/purchase', loseAnswer, { times: 1 });

  await button(page, 'Start 7-day free trial').click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await button(page, /free trial$|^Subscribe$/).click();

  await expect(page).not.toHaveURL(/paywall/);
  expect(await server.db.Entitlement.countDocuments()).toBe(1);
});

test('Pro ends in the open app when it runs out, with or without signal', async ({
  server,
  openPhone,
  skipTime,
}) => {
  const rider = await server.newRider({ pro: true });
  const online = await openPhone({ rider, path: '/settings' });
  const offline = await openPhone({ rider, path: '/settings' });
  for (const { page } of [online, offline]) await expect(alertSwitch(page)).toBeVisible();
  await offline.signal.cut();

  await skipTime(7 * DAY - 10 * MINUTE);
  for (const { page } of [online, offline]) await expect(alertSwitch(page)).toBeVisible();
  await skipTime(11 * MINUTE);
  for (const { page } of [online, offline]) await expect(lockedAlerts(page)).toBeVisible();

  await lockedAlerts(online.page).click();
  await expect(shown(online.page, 'You have had your free trial')).toBeVisible();
  await button(online.page, 'Subscribe').click();
  await expect(alertSwitch(online.page)).toBeVisible();
});

test('an alert that matches my filters waits while I am offline, and leads to that day', async ({
  server,
  openPhone,
}) => {
  const rider = await server.newRider({ pro: true });
  const dates = await markDays(rider, { 2: 'am', 3: 'am' });
  const { page, signal } = await openPhone({ rider, path: '/settings' });
  await alertSwitch(page).click();
  await button(page, /^Alert filters/).click();
  await page.getByRole('checkbox', { name: 'Expert' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Alert filters.*1 filter/)).toBeVisible();
  await expect.poll(async () => (await rider.get('/me')).alertsOn).toBe(true);

  await signal.cut();
  await markDays(await server.newRider({ ability: 'beginner' }), { 2: 'all' });
  await markDays(await server.newRider({ ability: 'expert', displayName: 'Eve' }), { 3: 'all' });
  await server.settled();
  await signal.restore();

  await press(page, 'Back');
  await press(page, 'News, 1 unread');
  await press(page, /is free at Zermatt on Saturday/);
  await expect(page).toHaveURL(RegExp(`date=${dates[3]}`));
  await expect(shown(page, /^Eve, /)).toBeVisible();
  await expect.poll(async () => (await rider.get('/notices')).unread).toBe(0);
});

test('a trial that is started from the Alerts lock switches alerts on', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/settings' });
  await press(page, /^Alerts/);
  await press(page, 'Start 7-day free trial');

  await expect(page.getByRole('switch', { name: /^Alerts/ })).toBeChecked();
});
