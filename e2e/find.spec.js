import { DAY } from '../rules/index.js';
import { photoForm } from '../server/tests/support/riders.js';
import { dayOf } from './support/calendar.js';
import { expect, expectAccessible, markDays, test } from './support/fixtures.js';
import { button, press } from './support/locators.js';

const cardOf = (page, name) => page.getByRole('group', { name, exact: true });
const sheetOf = (page) => page.getByRole('dialog', { name: 'Filters' });

async function riderFree(server, displayName, marks, fields) {
  const rider = await server.newRider({ displayName, ...fields });
  await markDays(rider, marks);
  return rider;
}

test('check 5: a morning marked for tomorrow shows to another rider on Find', async ({
  server,
  openPhone,
}) => {
  const ana = await server.newRider({ displayName: 'Ana' });
  const hers = await openPhone({ rider: ana, path: '/calendar' });
  await dayOf(hers.page, 11).click();
  await expect(hers.page.getByText('Saved', { exact: true })).toBeVisible();

  const { page } = await openPhone();
  await page.getByRole('radio', { name: /11 February, 1 rider free/ }).click();
  await expect(cardOf(page, 'Ana')).toContainText('Morning');
});

test('a card has its badges and what we share, and the list runs past one page', async ({
  server,
  openPhone,
}) => {
  const rider = await riderFree(server, 'Viewer', { 0: 'am', 1: 'all' });
  const ana = await server.newRider({ displayName: 'Ana', homeResortId: 'vail', pro: true });
  await ana.post('/trips', { resortId: 'zermatt', startDate: '2027-02-10', endDate: '2027-02-12' });
  await ana.post('/requests', { toId: rider.id });
  await Promise.all((await server.newRiders(30)).map((other) => markDays(other, { 0: 'am' })));
  await riderFree(server, 'Last', { 0: 'pm' });
  const { page } = await openPhone({ rider });

  for (const words of ['Pro', 'All day', 'Visiting', 'Waiting for you']) {
    await expect(cardOf(page, 'Ana')).toContainText(words);
  }
  await expectAccessible(page);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(cardOf(page, 'Last')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('an empty day offers my calendar, other days and nearby resorts', async ({
  server,
  openPhone,
}) => {
  await riderFree(server, 'Ana', { 3: 'am' });
  await riderFree(server, 'Ben', { 0: 'pm' }, { homeResortId: 'saas-fee' });
  const { page } = await openPhone();
  await expect(page.getByText('No riders free here that day')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /13 February 1 rider free/ }).click();
  await expect(cardOf(page, 'Ana')).toBeVisible();
  await page.getByRole('radio', { name: /Today/ }).click();
  await page.getByRole('button', { name: /Saas-Fee 1 rider free/ }).click();
  await expect(cardOf(page, 'Ben')).toBeVisible();

  await page.getByRole('button', { name: 'Saas-Fee, change resort' }).click();
  const choices = page.getByRole('dialog').getByRole('button', { name: /Switzerland/ });
  await expect(choices.nth(0)).toContainText(/Zermatt.*Home/);
  await expect(choices.nth(1)).toContainText(/Saas-Fee.*Recent/);
  await choices.nth(0).click();
  await press(page, 'Add your availability');
  await expect(page.getByRole('heading', { name: 'My availability' })).toBeVisible();
});

test('free filters narrow the list and its counts, and a locked one opens the Paywall', async ({
  server,
  openPhone,
}) => {
  await riderFree(server, 'Ana', { 0: 'am' }, { sport: 'both' });
  await riderFree(server, 'Ben', { 0: 'am' }, { sport: 'ski' });
  const { page } = await openPhone();
  await press(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Snowboard' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Gender, part of Pro' }).click();
  await expect(page).toHaveURL(/paywall\?reason=limit_filters/);

  await press(page, 'Back');
  await press(page, 'Show 1 rider');
  await expect(cardOf(page, 'Ana')).toBeVisible();
  await expect(cardOf(page, 'Ben')).toBeHidden();
  await expect(page.getByRole('radio', { name: /Today.*1 rider free/ })).toBeVisible();
});

test('paid filters work, rest during a lapse and come back on renewal', async ({
  server,
  openPhone,
}) => {
  await riderFree(server, 'Ana', { 0: 'am', 8: 'am' }, { gender: 'woman' });
  await riderFree(server, 'Ben', { 0: 'am', 8: 'am' });
  const rider = await server.newRider({ pro: true });
  const { page } = await openPhone({ rider, path: '/?date=2027-02-18' });
  await press(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Woman' }).click();
  await page.getByLabel('Age from').fill('40');
  await page.getByLabel('Age up to').fill('39');
  await press(page, 'Show riders');
  await expect(page.getByText('The highest age is below the lowest.')).toBeVisible();
  await page.getByLabel('Age from').fill('');
  await press(page, 'Show 1 rider');
  await expect(cardOf(page, 'Ana')).toBeVisible();
  await expect(cardOf(page, 'Ben')).toBeHidden();

  // Only the server's clock moves, so the app learns of the lapse from a refusal.
  server.clock.advance(8 * DAY);
  await page.getByRole('radio', { name: /19 February/ }).click();
  await expect(page.getByText('Your Pro filters are off')).toBeVisible();
  await page.getByRole('radio', { name: /18 February/ }).click();
  await expect(cardOf(page, 'Ben')).toBeVisible();

  await rider.post('/billing/purchase', { plan: 'monthly' });
  await expect(page.getByRole('button', { name: 'Filters · 2' })).toBeVisible();
  await expect(cardOf(page, 'Ben')).toBeHidden();
});

test('the filter sheet opens and closes three times by keyboard, with reduced motion', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ reducedMotion: 'reduce' });
  const opener = page.getByRole('button', { name: 'Filters' });
  const hasFocus = () => sheetOf(page).evaluate((sheet) => sheet.contains(document.activeElement));
  await opener.focus();

  for (let round = 0; round < 3; round += 1) {
    await page.keyboard.press('Enter');
    await expect(sheetOf(page).getByRole('button', { name: 'Reset' })).toBeInViewport();
    for (let tabs = 0; tabs < 22; tabs += 1) {
      await expect.poll(hasFocus).toBe(true);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Escape');
    await expect(sheetOf(page)).toBeHidden();
    await expect(opener).toBeFocused();
  }
});

test('a profile lays my days over theirs, and its next chance opens the composer', async ({
  server,
  openPhone,
}) => {
  const rider = await riderFree(
    server,
    'Viewer',
    { 0: 'pm', 1: 'all' },
    { interests: ['park'], passIds: ['ikon'] },
  );
  await riderFree(
    server,
    'Ana',
    { 0: 'am', 1: 'pm' },
    { interests: ['park', 'trees'], passIds: ['ikon'] },
  );
  const { page } = await openPhone({ rider });
  await page.getByRole('button', { name: /^Ana, 34/ }).click();

  const day = (name) => page.getByRole('button', { name });
  await expect(day(/10 February, Morning, you afternoon$/)).toBeVisible();
  await expect(day(/11 February, Afternoon, you all day, shared afternoon$/)).toBeVisible();
  await expect(cardOf(page, 'Common ground')).toContainText(
    /Zermatt.*Ikon Pass.*10 Feb.*11 Feb.*Park$/,
  );
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Next chance: Tomorrow afternoon' }).click();
  await expect(page).toHaveURL(/request\?resortId=zermatt&date=2027-02-11&slot=pm/);
});

test('a tap on the right or left of a photo steps through them all', async ({
  server,
  openPhone,
}) => {
  const ana = await server.newRider({ displayName: 'Ana' });
  const photos = await Promise.all([1, 2, 3].map(() => ana.post('/photos', photoForm())));
  await ana.patch('/me', { photoIds: photos.map(({ id }) => id) });
  const { page } = await openPhone({ path: `/riders/${ana.id}`, hasTouch: true });
  const expectPhoto = (number) =>
    expect(page.getByRole('img', { name: `Ana, photo ${number} of 3` })).toBeInViewport({
      ratio: 0.99,
    });

  await expectPhoto(1);
  for (const [x, number] of [
    [300, 2],
    [300, 3],
    [300, 1],
    [90, 3],
    [90, 2],
  ]) {
    await page.touchscreen.tap(x, 200);
    await expectPhoto(number);
  }
  await press(page, 'Previous photo');
  await expectPhoto(1);
});

test('a day’s count agrees with its list after others change their marks', async ({
  server,
  openPhone,
}) => {
  const riders = await server.newRiders(2);
  await Promise.all(riders.map((rider) => markDays(rider, { 2: 'all' })));
  const { page } = await openPhone();
  const chip = (name) => page.getByRole('radio', { name });
  await chip('Fri 12 February, 2 riders').waitFor();

  await Promise.all(riders.map((rider) => markDays(rider, { 1: 'all', 2: null })));
  await chip('Thu 11').click();
  await expect(button(page, /^Request to ride/)).toHaveCount(2);
  await expect(chip('Thu 11 February, 2 riders')).toBeVisible();
  await expect(chip('Fri 12 February, 0 riders')).toBeVisible();
});

test('away from home, an empty day offers a free rider a trip there', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/?resortId=vail' });
  await button(page, 'Plan a trip here').waitFor();
  await expect(button(page, 'Add your availability')).toHaveCount(0);

  await press(page, 'Plan a trip here');
  await expect(button(page, 'Resort: Vail')).toBeVisible();
});
