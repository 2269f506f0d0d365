import { expect, markDays, test } from './support/fixtures.js';
import { button, press, shown } from './support/locators.js';
import { onboard, signIn } from './support/signUp.js';

const row = (page, name) => page.getByRole('group', { name, exact: true });
const tick = (page, name) => page.getByRole('checkbox', { name }).click();

test('an invitation leads through sign-up to its Find, and to a first request in 15 taps', async ({
  server,
  openPhone,
}) => {
  const ben = await server.newRider({ displayName: 'Ben' });
  const [, date] = await markDays(ben, { 1: 'am' });
  const { page: bens } = await openPhone({
    rider: ben,
    path: `/?date=${date}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await press(bens, /^Invite someone/);
  await shown(bens, 'Copied').waitFor();
  const [, path] = (await bens.evaluate(() => navigator.clipboard.readText())).split('/app');
  expect(path).toBe(`/?resortId=zermatt&date=${date}`);

  const { page } = await openPhone({ rider: null, path });
  await page.evaluate(() =>
    document.addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  await signIn(page, 'ana@example.com');
  await onboard(page, { name: 'Ana' });
  await press(page, 'Request to ride with Ben');
  await press(page, 'Send request');

  await expect.poll(async () => (await ben.get('/requests')).items[0]?.ride.date).toBe(date);
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(15);
});

test('four whole riders fit above the tab bar, and the days stay while the list scrolls', async ({
  server,
  openPhone,
}) => {
  for (const rider of await server.newRiders(10)) await markDays(rider, { 0: 'all' });
  const { page, rider } = await openPhone();
  await button(page, "I'm free then too").waitFor();
  const tabs = await page.getByRole('tablist').boundingBox();
  const bottoms = () =>
    page
      .getByRole('group', { name: /^Rider/ })
      .evaluateAll((rows) => rows.map((one) => one.getBoundingClientRect().bottom));
  await expect
    .poll(async () => (await bottoms()).filter((bottom) => bottom <= tabs.y).length)
    .toBeGreaterThanOrEqual(4);

  await press(page, "I'm free then too");
  await expect.poll(async () => (await rider.get('/me/availability')).days[0].slot).toBe('all');
  await button(page, /^Invite someone/).scrollIntoViewIfNeeded();
  await expect(page.getByRole('radio', { name: /^Today/ })).toBeInViewport();
});

test('Find looks at the whole area, narrows in one tap, and lists locals under the free', async ({
  server,
  openPhone,
}) => {
  const at = (homeResortId, displayName) => server.newRider({ homeResortId, displayName });
  const [ana, ben] = await Promise.all([
    at('val-thorens', 'Ana'),
    at('meribel', 'Ben'),
    at('val-thorens', 'Cleo'),
  ]);
  await markDays(ben, { 0: 'pm' });
  const { page } = await openPhone({ rider: ana });
  await expect(row(page, 'Ben')).toContainText('Afternoon · Méribel');
  await expect(page.getByRole('heading', { name: 'Locals' })).toBeVisible();

  for (const narrowing of ['Morning', 'All of Les 3 Vallées']) {
    await tick(page, narrowing);
    await expect(page.getByRole('radio', { name: /^Today.* 0 riders/ })).toBeVisible();
    await expect(row(page, 'Ben')).toBeHidden();
    await expect(row(page, 'Cleo')).toBeVisible();
    await tick(page, narrowing);
  }

  await press(page, 'Request to ride with Ben');
  await page.getByRole('switch', { name: /^Mark me as free/ }).click();
  await press(page, 'Send request');
  await expect
    .poll(async () => (await ana.get('/me/calendar')).calendar)
    .toMatchObject([{ resortId: 'val-thorens', slot: 'pm' }]);
  expect((await ben.get('/requests')).items[0].ride.resortId).toBe('meribel');
});
