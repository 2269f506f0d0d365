import { metresBetween, MINUTE, movedBy, snapToCell } from '../rules/index.js';
import { goLive, pinOf } from '../server/tests/support/nearby.js';
import { expectOnDisk, onDisk } from './support/disk.js';
import {
  connectRiders,
  expect,
  expectAccessible,
  expectAccessibleInBothSchemes,
  markDays,
  ridersNamed,
  test,
} from './support/fixtures.js';
import { button } from './support/locators.js';

const SLOPE = { lat: 45.9876543, lng: 7.7123456 };
const FIXED = { visibility: 'fixed', fixedPlaceId: 'zermatt' };

const gps = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const ON_THE_SLOPE = { permissions: ['geolocation'], geolocation: gps(SLOPE) };

const rowOf = (page, name) => button(page, new RegExp(`${name}, \\d+`));
const choice = (page, name) => page.getByRole('radio', { name });
const isSharing = (call) => call.url().endsWith('/me/location');

test('check 6: a rider who hides is gone from another’s map after a refresh', async ({
  server,
  openPhone,
}) => {
  const [ana] = await ridersNamed(server, 'Ana');
  const { page: hers } = await openPhone({ rider: ana, path: '/nearby' });
  await choice(hers, 'Fixed spot').click();
  await hers.getByLabel('Search towns and resorts').fill('Verbier');
  await button(hers, /Verbier/)
    .first()
    .click();
  await expect(hers.getByText('Your pin is at Verbier')).toBeVisible();

  const { page } = await openPhone({ path: '/nearby' });
  await expect(rowOf(page, 'Ana')).toContainText('Fixed spot');
  await expect(button(page, 'Pin of Ana')).toBeVisible();
  await expectAccessible(page);

  await choice(hers, 'Hidden').click();
  await expect(hers.getByText('You are not on the map.')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Nobody is on the map')).toBeVisible();
  await expect(button(page, /Ana/)).toHaveCount(0);
});

test('check 7: a live pin is within 1 km, and stays put for the session', async ({
  server,
  openPhone,
  skipTime,
}) => {
  const [ana, viewer] = await ridersNamed(server, 'Ana', 'Ben');
  const { page, context } = await openPhone({ rider: ana, path: '/nearby', ...ON_THE_SLOPE });
  async function pinAfter(action) {
    const shared = page.waitForResponse(isSharing);
    await action();
    // The phone itself gives away no more than the cell.
    expect((await shared).request().postDataJSON()).toEqual(snapToCell(SLOPE));
    return pinOf(viewer, ana);
  }

  const pin = await pinAfter(() => choice(page, 'Live').click());
  expect(metresBetween(pin, SLOPE)).toBeLessThan(1000);
  await expect(page.getByRole('heading', { name: 'Nearest to you' })).toBeVisible();

  await context.setGeolocation(gps(movedBy(snapToCell(SLOPE), { north: 200, east: -200 })));
  expect(await pinAfter(() => skipTime(MINUTE))).toEqual(pin);
  expect(await pinAfter(() => page.reload())).toEqual(pin);

  const { page: his } = await openPhone({ rider: viewer, path: '/nearby' });
  await expect(rowOf(his, 'Ana')).toContainText('Live');
});

test('check 8: after a block, neither rider is in the other’s Find, map or chats', async ({
  server,
  openPhone,
}) => {
  const riders = await ridersNamed(server, 'Ana', 'Ben', 'Cat');
  const [ana, ben, cat] = riders;
  for (const rider of riders)
    await Promise.all([rider.patch('/me', FIXED), markDays(rider, { 0: 'all' })]);
  await Promise.all([connectRiders(ana, ben), connectRiders(ana, cat), connectRiders(ben, cat)]);
  const [hers, his] = await Promise.all([ana, ben].map((rider) => openPhone({ rider })));

  async function expectOnEveryTab({ page }, name, shown) {
    for (const tab of ['Find', 'Chats', 'Nearby']) {
      await page.getByRole('tab', { name: tab }).click();
      // Cat shows that the list has loaded.
      await expect(button(page, /Cat/).first()).toBeVisible();
      await expect(button(page, name).first()).toBeVisible({ visible: shown });
    }
  }
  await expectOnEveryTab(hers, /Ben/, true);
  await expectOnEveryTab(his, /Ana/, true);

  await button(hers.page, 'Block or report Ben').click();
  await button(hers.page, /^Block Ben/).click();
  await hers.page.getByRole('button', { name: 'Block', exact: true }).click();
  await expectOnEveryTab(hers, /Ben/, false);
  await expectOnEveryTab(his, /Ana/, false);
});

test('sharing runs on any screen, pauses offline, and sends nothing from that time', async ({
  server,
  openPhone,
  skipTime,
}) => {
  const [ana, viewer] = await ridersNamed(server, 'Ana', 'Ben');
  await ana.patch('/me', { visibility: 'live' });
  const { page, context, signal } = await openPhone({
    rider: ana,
    path: '/trips',
    ...ON_THE_SLOPE,
  });
  await expect.poll(() => pinOf(viewer, ana)).toBeDefined();

  await signal.cut();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  const sent = [];
  page.on('request', (call) => isSharing(call) && sent.push(call.postDataJSON()));
  const [onTheWay, arrived] = [3000, 6000].map((north) => movedBy(SLOPE, { north, east: 0 }));
  await context.setGeolocation(gps(onTheWay));
  await skipTime(5 * MINUTE);
  await context.setGeolocation(gps(arrived));

  await signal.restore();
  await expect.poll(() => sent[0]).toEqual(snapToCell(arrived));
});

test('hiding without signal holds through a restart, and no position follows', async ({
  server,
  openPhone,
}) => {
  const [ana, viewer] = await ridersNamed(server, 'Ana', 'Ben');
  const { page, signal } = await openPhone({ rider: ana, path: '/nearby', ...ON_THE_SLOPE });
  await choice(page, 'Live').click();
  await expect.poll(() => pinOf(viewer, ana)).toBeDefined();
  await signal.cut();
  await choice(page, 'Hidden').click();
  await expect(page.getByText('Sharing has stopped.')).toBeVisible();

  const sent = [];
  page.on('request', (call) => isSharing(call) && sent.push(call));
  await signal.restore();
  await page.reload();
  await expect(page.getByText('You are not on the map.')).toBeVisible();
  expect(await pinOf(viewer, ana)).toBeUndefined();
  expect(sent).toEqual([]);
});

test('live pins never reach the disk, and leave a list that cannot be refreshed', async ({
  server,
  openPhone,
  skipTime,
}) => {
  const [live, fixed] = await ridersNamed(server, 'Liv', 'Fiona');
  await Promise.all([goLive(live, SLOPE), fixed.patch('/me', FIXED)]);
  const { page, signal } = await openPhone({ path: '/nearby' });
  await expect(rowOf(page, 'Liv')).toBeVisible();
  await expectOnDisk(page, fixed.id);
  expect(await onDisk(page)).not.toContain(live.id);

  await signal.cut();
  await skipTime(3 * MINUTE);
  await expect(button(page, /Liv\b/)).toHaveCount(0);
  await expect(rowOf(page, 'Fiona')).toBeVisible();
  await page.reload();
  await expect(rowOf(page, 'Fiona')).toBeVisible();
});

test('a second device with location denied leaves a live rider on the map', async ({
  server,
  openPhone,
}) => {
  const [ana, viewer] = await ridersNamed(server, 'Ana', 'Ben');
  await goLive(ana, SLOPE);
  const { page } = await openPhone({ rider: ana, path: '/nearby', permissions: ['notifications'] });

  await expect(page.getByText('Only your other devices can share')).toBeVisible();
  expect(await pinOf(viewer, ana)).toBeDefined();
});

test('a device that gives no position does not claim a pin', async ({ openPhone }) => {
  const { page, context } = await openPhone({ path: '/nearby', ...ON_THE_SLOPE });
  await context.setGeolocation(null);
  await choice(page, 'Live').click();

  await expect(page.getByText('This device gives no position')).toBeVisible();
});

test('a fixed spot that is chosen after a queued Hidden is what stands', async ({
  server,
  openPhone,
}) => {
  const ana = await server.newRider();
  await ana.patch('/me', { ...FIXED, fixedPlaceId: 'vail' });
  const { page, signal } = await openPhone({ rider: ana, path: '/nearby' });
  await choice(page, 'Fixed spot').click();
  await button(page, /^Zermatt/)
    .first()
    .waitFor();
  await button(page, 'Close').click();

  await signal.cut();
  await choice(page, 'Hidden').click();
  await choice(page, 'Fixed spot').click();
  await button(page, /^Zermatt/)
    .first()
    .click();
  await signal.restore();
  await expect(page.getByText('Your pin is at Zermatt')).toBeVisible();
  expect((await ana.get('/me')).visibility).toBe('fixed');
});

test('with location taken away, live ends and the map centres on the home resort', async ({
  server,
  openPhone,
}) => {
  const [ana, viewer] = await ridersNamed(server, 'Ana', 'Ben');
  await ana.patch('/me', { visibility: 'live' });
  const { page, context } = await openPhone({ rider: ana, path: '/nearby', ...ON_THE_SLOPE });
  await expect(page.getByText('Your pin is blurred')).toBeVisible();
  await context.clearPermissions();
  // Granting one permission denies all others.
  await context.grantPermissions(['notifications']);
  await page.reload();
  await expect(choice(page, 'Live')).toBeDisabled();
  await expect(choice(page, 'Hidden')).toBeChecked();
  await expect(page.getByText('You are not on the map.')).toBeVisible();
  expect(await pinOf(viewer, ana)).toBeUndefined();

  await ana.patch('/me', { visibility: 'fixed', fixedPlaceId: 'vail' });
  await expect(choice(page, 'Fixed spot')).toBeChecked();
  await expect(page.getByRole('heading', { name: 'Nearest to Zermatt' })).toBeVisible();
});

test('a crowd at one spot is one pin: 50 riders when free, and all of them when paid', async ({
  server,
  openPhone,
}) => {
  await Promise.all((await server.newRiders(53)).map((rider) => rider.patch('/me', FIXED)));
  const { page, rider } = await openPhone({ path: '/nearby' });
  await button(page, 'Pin of 50 riders').click();
  const sheet = page.getByRole('dialog', { name: '50 riders at this pin' });
  await expect(button(sheet, /^Block or report/).first()).toBeVisible();
  await expectAccessibleInBothSchemes(page);
  await button(sheet, 'Close').click();

  await page.getByText('Pro shows everyone.').scrollIntoViewIfNeeded();
  await rider.post('/billing/purchase', { plan: 'monthly' });
  await page.reload();
  await button(page, 'Pin of 53 riders').click();
  await expect(button(page.getByRole('dialog'), /^Block or report/).first()).toBeVisible();
});
