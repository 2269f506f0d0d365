import { DAY } from '../rules/index.js';
import {
  expect,
  expectAccessible,
  expectAccessibleInBothSchemes,
  markDays,
  test,
} from './support/fixtures.js';
import { button } from './support/locators.js';

const MARCH = { resortId: 'verbier', startDate: '2027-03-01', endDate: '2027-03-07' };

async function addTrip(page, resort, firstDay, lastDay) {
  await button(page, 'Add a trip').click();
  await button(page, /^Resort:/).click();
  await page.getByLabel('Search resorts', { exact: true }).fill(resort);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${resort}`) })
    .first()
    .click();
  await page.getByLabel('First day').fill(firstDay);
  await page.getByLabel('Last day').fill(lastDay);
  await button(page, 'Save trip').click();
}

test('check 4: a second trip opens the Paywall for a free rider, and saves for a paid one', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone({ path: '/trips' });
  await addTrip(page, 'Verbier', '2027-03-01', '2027-03-07');
  await expect(page.getByRole('heading', { name: 'Also visiting' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Verbier.*7 days.*Upcoming/)).toBeVisible();
  await button(page, 'Add a trip').click();
  await expect(page).toHaveURL(/paywall\?reason=limit_trips/);
  await expect(page.getByRole('heading', { name: 'Unlimited trips' })).toBeVisible();

  const paid = await server.newRider({ pro: true });
  await paid.post('/trips', MARCH);
  const { page: paidPage } = await openPhone({ rider: paid, path: '/trips' });
  await expect(button(paidPage, /Verbier/)).toBeVisible();
  await addTrip(paidPage, 'Vail', '2027-04-01', '2027-04-03');
  await expect(paidPage.getByRole('heading', { name: 'Also visiting' })).toBeVisible();
  await button(paidPage, 'Back').click();
  await expect(button(paidPage, /Upcoming/)).toHaveCount(2);
  await expectAccessible(paidPage);
});

test('saving a trip offers to clear the marks elsewhere on its dates, and no others', async ({
  server,
  openPhone,
}) => {
  const rider = await server.newRider();
  const dates = await markDays(rider, { 1: 'am', 2: 'all', 4: 'pm', 5: 'am' });
  const { page } = await openPhone({ rider, path: '/trips' });
  await addTrip(page, 'Verbier', dates[2], dates[4]);

  await expect(
    page.getByText('On 2 days of it you are also marked as free at Zermatt.'),
  ).toBeVisible();
  await expectAccessibleInBothSchemes(page);
  await button(page, 'Clear them').click();
  const marked = async () => (await rider.get('/me/availability')).days.filter(({ slot }) => slot);
  await expect
    .poll(async () => (await marked()).map(({ date }) => date))
    .toEqual([dates[1], dates[5]]);
});

test('a trip lists its company, and can be edited and deleted', async ({ server, openPhone }) => {
  const [rider, ana] = await Promise.all([
    server.newRider(),
    server.newRider({ displayName: 'Ana' }),
  ]);
  await rider.post('/trips', MARCH);
  await ana.post('/trips', { ...MARCH, startDate: '2027-03-06', endDate: '2027-03-12' });
  const { page } = await openPhone({ rider, path: '/trips', colorScheme: 'dark' });
  await button(page, /Verbier/).click();
  await expect(button(page, /Ana.*With you 6 Mar – 7 Mar/)).toBeVisible();
  await expect(button(page, 'Request to ride with Ana')).toBeVisible();
  await expect(button(page, 'Block or report Ana')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit').click();
  await page.getByLabel('Last day').fill('2027-02-27');
  await button(page, 'Save trip').click();
  await expect(page.getByText('The trip ends before it starts.')).toBeVisible();
  await page.getByLabel('Last day').fill('2027-03-05');
  await button(page, 'Save trip').click();
  await expect(page.getByText('No other trips overlap yet')).toBeVisible();

  await button(page, 'Delete').click();
  await button(page, 'Delete trip').click();
  await expect(page.getByText('No trips planned')).toBeVisible();
});

test('after a lapse the extra trip can only be deleted', async ({ server, openPhone }) => {
  const rider = await server.newRider({ pro: true });
  await rider.post('/trips', MARCH);
  await rider.post('/trips', { resortId: 'vail', startDate: '2027-04-01', endDate: '2027-04-03' });
  server.clock.advance(8 * DAY);

  const { page } = await openPhone({ rider, path: '/trips' });
  await button(page, /Vail.*Read-only/).click();
  await expect(button(page, 'Delete')).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);
});

test('a link from Find starts the trip at its resort', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/trips/new?resortId=vail' });
  await expect(button(page, 'Resort: Vail')).toBeVisible();
});
