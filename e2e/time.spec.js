import { DAY, HOUR, MINUTE } from '../rules/index.js';
import { eventDraft } from '../server/tests/support/nearby.js';
import { dayOf, expectShown, expectStored } from './support/calendar.js';
import { anaAndBen } from './support/chat.js';
import { expect, markDays, ridersNamed, test } from './support/fixtures.js';
import { button, press, shown, tab } from './support/locators.js';

const dayChip = (page, name) => page.getByRole('radio', { name });

test.describe('at 19:30 at the resort', () => {
  test.use({ serverOptions: { now: '2027-02-10T18:30:00Z' } });

  test('Find opens on tomorrow, and a request proposes nothing that is over', async ({
    server,
    openPhone,
  }) => {
    const [ben] = await ridersNamed(server, 'Ben');
    await markDays(ben, { 0: 'am', 2: 'pm' });
    const { page } = await openPhone();
    await expect(dayChip(page, 'Thu 11')).toBeChecked();

    await dayChip(page, 'Today').click();
    await press(page, 'Request to ride with Ben');
    await expect(page.getByRole('radiogroup', { name: 'Ride' }).getByRole('radio')).toHaveText([
      /12 Feb/,
      /No set day/,
    ]);
    await press(page, 'Send request');
    await expect
      .poll(async () => (await ben.get('/requests')).items)
      .toMatchObject([{ ride: null }]);
  });

  test('a ride in Niseko has one name, and the allowance returns at midnight', async ({
    server,
    openPhone,
    skipTime,
  }) => {
    const [ana, ben] = await server.newRiders(2, { homeResortId: 'niseko' });
    await Promise.all([ana, ben].map((rider) => markDays(rider, { 0: 'pm' })));
    const { page } = await openPhone({ rider: ana });
    await press(page, /^Request to ride/);
    await expect(dayChip(page, 'Today Afternoon')).toBeChecked();
    await press(page, 'Send request');
    await tab(page, 'Requests').click();
    await tab(page, 'Outgoing').click();
    await expect(shown(page, 'Today · Afternoon')).toBeVisible();

    await expect(shown(page, '4 of 5 requests left')).toBeVisible();
    await skipTime(5 * HOUR);
    await expect(shown(page, '5 of 5 requests left')).toBeVisible();
  });
});

test('an event says that it has started, and gives its year if that is another', async ({
  server,
  openPhone,
}) => {
  const ana = await server.newRider({ pro: true });
  for (const startsAt of ['2027-02-10T10:00:00Z', '2028-02-10T08:00:00Z']) {
    await ana.post('/events', eventDraft(server, { startsAt }));
  }
  server.clock.advance(10 * HOUR);
  const { page } = await openPhone({ path: '/nearby?view=events' });

  await expect(button(page, /Wednesday · 11:00.*Already started/)).toBeVisible();
  await expect(button(page, /2028 · 0?9:00/)).not.toContainText('started');
});

test('the app goes by the server’s clock, whatever the phone’s says', async ({
  server,
  openPhone,
}) => {
  const { page, context, rider, visit } = await openPhone();
  await context.clock.setSystemTime(+server.clock.now() + DAY);
  await visit('/');
  await expect(dayChip(page, 'Today 10 February')).toBeChecked();

  await markDays(rider, { 1: 'am' });
  await context.clock.setSystemTime(server.clock.now() - 10 * MINUTE);
  await visit('/calendar');
  await expectShown(page, '.M............');
  await dayOf(page, 11).click();
  await expectStored(rider, '.A............');
});

test('a ride at 9:30 reads 9:30, in English, on phones in any zone and language', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, path } = await anaAndBen(server);
  await ben.put(`${path}/plan`, {
    resortId: 'zermatt',
    date: '2027-02-13',
    slot: 'am',
    time: '09:30',
  });

  for (const [timezoneId, locale, words] of [
    ['America/Vancouver', 'en-US', /Sat, Feb 13 · 9:30\sAM/],
    ['Europe/Istanbul', 'de-CH', /Sat,? 13 Feb · 0?9:30Z/],
    ['Asia/Almaty', 'ru-KZ', /Sat,? 13 Feb · 0?9:30Z/],
  ]) {
    const { page } = await openPhone({ rider: ana, path, timezoneId, locale });
    await expect(page.getByRole('region', { name: 'Ride plan' })).toContainText(words);
  }
});
