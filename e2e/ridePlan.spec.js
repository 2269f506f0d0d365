import { DAY } from '../rules/index.js';
import { anaAndBen } from './support/chat.js';
import { expectOnDisk } from './support/disk.js';
import { expect, expectAccessible, markDays, test } from './support/fixtures.js';
import { button, shown } from './support/locators.js';

const TOMORROW_MORNING = { resortId: 'zermatt', date: '2027-02-11', slot: 'am' };

const pinned = (page) => page.getByRole('region', { name: 'Ride plan' });

async function ridersWithPlan(server) {
  const pair = await anaAndBen(server, { ride: TOMORROW_MORNING });
  for (const rider of [pair.ana, pair.ben]) await markDays(rider, { 1: 'am', 4: 'pm' });
  return pair;
}

test('one rider changes the plan, the other confirms it, and it can be read and shared offline', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, path } = await ridersWithPlan(server);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { page: bens, signal } = await openPhone({ rider: ben, path: '/chats', permissions });
  const { page: anas } = await openPhone({ rider: ana, path });

  await button(pinned(anas), /Tomorrow · Morning.*Confirmed/).click();
  await expectAccessible(anas);
  await button(anas, 'Change plan').click();
  await anas.getByLabel('Time (optional)').fill('09:15');
  await anas.getByRole('textbox', { name: /Meeting point/ }).fill('Sunnegga base');
  await expectAccessible(anas);
  await button(anas, 'Propose plan').click();
  await button(bens, /Ana proposed a ride plan/).click();
  await expect(pinned(anas)).toContainText('Waiting for Ben');

  await button(pinned(bens), 'Confirm').click();
  for (const page of [anas, bens]) {
    await expect(pinned(page)).toContainText(/9:15.*Sunnegga base.*Confirmed/);
  }

  await expectOnDisk(bens, 'Sunnegga base');
  await signal.cut();
  await bens.reload();
  await expect(pinned(bens)).toContainText('Sunnegga base');
  await button(bens, 'Tell a friend').click();
  await expect(shown(bens, 'Copied')).toBeVisible();
  expect(await bens.evaluate(() => navigator.clipboard.readText())).toMatch(
    /meeting Ana \(34\).*\nWhere: Sunnegga base, Zermatt\nWhen: Thursday,? 11 February, at 0?9:15/,
  );
});

test('the plan says who has cleared its day, and can be called off', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, path } = await ridersWithPlan(server);
  const { page } = await openPhone({ rider: ana, path });
  await expect(pinned(page)).toContainText('Confirmed');

  await markDays(ben, { 1: null });
  await button(pinned(page), /Ben is no longer free then/).click();
  await button(page, 'Call off this ride').click();
  await button(page, 'Call it off').click();
  await expect(pinned(page)).toContainText('Plan a ride');
});

test('after the ride, Ride again proposes the next shared half-day and costs no request', async ({
  server,
  openPhone,
  skipTime,
}) => {
  const { ana, ben, chatId, path } = await ridersWithPlan(server);
  await skipTime(2 * DAY);
  const { page } = await openPhone({ rider: ana, path });

  await button(pinned(page), /Ride again/).click();
  await expect(page.getByRole('radio', { name: /14 Feb/ })).toBeChecked();
  await button(page, 'Propose plan').click();
  await expect(pinned(page)).toContainText(/14 Feb · Afternoon.*Waiting for Ben/);
  expect((await ben.get(`/chats/${chatId}`)).planAwaitsMe).toBe(true);
  expect((await ana.get('/requests')).leftToday).toBe(5);
});
