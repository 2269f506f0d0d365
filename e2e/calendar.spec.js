import { DAY } from '../rules/index.js';
import { centreOf, dayOf, dragOver, expectShown, expectStored, swipe } from './support/calendar.js';
import { connectRiders, expect, expectAccessible, markDays, test } from './support/fixtures.js';
import { press } from './support/locators.js';

// The window runs from Wednesday 10 to Tuesday 23 February.
const path = '/calendar';

test('a tap cycles a day, and the keyboard sets any slot directly', async ({ openPhone }) => {
  const { page, rider } = await openPhone({ path });
  for (const slot of ['morning', 'afternoon', 'all day', 'not free']) {
    await dayOf(page, 13).click();
    await expect(dayOf(page, 13)).toHaveAccessibleName(new RegExp(`13 February, ${slot}`));
  }

  for (const key of ['Tab', '3', 'Tab', 'Enter', 'Tab', '2', 'Tab', '1', 'Backspace']) {
    await page.keyboard.press(key);
  }
  await expectShown(page, '....DMA.......');
  await expectStored(rider, '....DMA.......');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
});

test('each shortcut is one tap, and one step of Undo', async ({ server, openPhone }) => {
  const rider = await server.newRider();
  await markDays(rider, { 0: 'am', 8: 'pm' });
  const { page } = await openPhone({ rider, path });
  const steps = [
    ['Weekends', 'M..DD...A.DD..'],
    ['Copy week 1 to week 2', 'M..DD..M..DD..'],
    ['Weekdays', 'DDDDDDDDDDDDDD'],
    ['Clear', '..............'],
  ];
  for (const [shortcut, shown] of steps) {
    await press(page, shortcut);
    await expectShown(page, shown);
  }
  await expectStored(rider, '..............');

  for (const [, shown] of steps.toReversed()) {
    await expectShown(page, shown);
    await press(page, 'Undo');
  }
  await expectStored(rider, 'M.......A.....');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('one drag marks a run of days, across weeks and in either direction', async ({
  openPhone,
}) => {
  const { page, rider } = await openPhone({ path });
  await dragOver(page, 10, 14, 12);
  await expectShown(page, 'DDD...........');

  await page.getByRole('radio', { name: 'Afternoon' }).click();
  await dragOver(page, 19, 12);
  await expectShown(page, 'DDAAAAAAAA....');
  await page.getByRole('radio', { name: 'Not free' }).click();
  await dragOver(page, 15, 17);
  await expectStored(rider, 'DDAAA...AA....');

  await press(page, 'Undo');
  await press(page, 'Undo');
  await expectStored(rider, 'DDD...........');
});

test('a finger paints sideways, still taps if it slides, and scrolls without marking', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ path, hasTouch: true });
  await dayOf(page, 15).tap();
  await swipe(page, await centreOf(dayOf(page, 15)), await centreOf(dayOf(page, 18)));
  await expectShown(page, '.....MMMM.....');

  const middle = await centreOf(dayOf(page, 11));
  await swipe(page, { ...middle, x: middle.x - 15 }, { ...middle, x: middle.x + 15 });
  await expectShown(page, '.M...MMMM.....');

  const before = await centreOf(dayOf(page, 20));
  await swipe(page, before, await centreOf(dayOf(page, 13)));
  await expect.poll(async () => (await centreOf(dayOf(page, 20))).y).toBeLessThan(before.y);
  await expectShown(page, '.M...MMMM.....');
});

test('a usual week marks nothing until a tap, which later fills only the new days', async ({
  openPhone,
  skipTime,
}) => {
  const { page, rider } = await openPhone({ path });
  await press(page, 'Usual week');
  const sheet = page.getByRole('dialog', { name: 'My usual week' });
  await sheet.getByRole('button', { name: 'Thursday' }).click();
  await sheet.getByRole('button', { name: 'Saturday' }).click({ clickCount: 3 });
  await press(page, 'Save my usual week');
  await expect(sheet).toBeHidden();
  expect((await rider.get('/me')).usualWeek).toEqual([null, null, null, 'am', null, 'all', null]);
  await expectShown(page, '..............');

  await press(page, 'Usual week');
  await expectStored(rider, '.M.D....M.D...');
  await dayOf(page, 20).click();
  await expectStored(rider, '.M.D....M.....');

  await skipTime(4 * DAY);
  await expect(page.getByRole('button', { name: 'Fill 2 new days' })).toBeVisible();
  await expectShown(page, '....M.........');
  await press(page, 'Fill 2 new days');
  await expectStored(rider, '....M......M.D');
});

test('a day tells of riders and partners, and leads to Find', async ({ server, openPhone }) => {
  const [rider, ben] = await server.newRiders(2);
  const ana = await server.newRider({ displayName: 'Ana' });
  await Promise.all([
    markDays(rider, { 3: 'am' }),
    markDays(ana, { 3: 'pm' }),
    markDays(ben, { 3: 'all' }),
  ]);
  await connectRiders(rider, ana);
  const { page } = await openPhone({ rider, path });

  await expect(dayOf(page, 13)).toHaveAccessibleName(
    /^Saturday,? 13 February, morning, 2 riders free, including Ana$/,
  );
  await expectAccessible(page);
  await page
    .getByRole('link', { name: /13 Feb AM 1 rider free PM 2 riders free Ana: afternoon/ })
    .click();
  await expect(page.getByRole('radio', { name: /13 February/ })).toBeChecked();
  await expect(page.getByRole('group', { name: 'Ana' })).toContainText('Chatting');
});

test('a free rider is locked to home, and shortcuts skip the days of a trip', async ({
  server,
  openPhone,
}) => {
  const rider = await server.newRider();
  await rider.post('/trips', {
    resortId: 'verbier',
    startDate: '2027-02-19',
    endDate: '2027-02-21',
  });
  const { page } = await openPhone({ rider, path: `${path}?resortId=verbier` });
  await expect(dayOf(page, 20)).toHaveAccessibleName(/trip to Verbier/);
  await press(page, 'Weekends');
  await expectStored(rider, '...DD.........');

  await page.getByRole('button', { name: 'Zermatt, change resort' }).click();
  await expect(page).toHaveURL(/paywall\?reason=limit_resort/);
});

test('a paid rider marks another resort, and sees both together', async ({ server, openPhone }) => {
  const rider = await server.newRider({ pro: true });
  await markDays(rider, { 1: 'am' });
  const { page } = await openPhone({ rider, path });
  await page.getByRole('button', { name: 'Zermatt, change resort' }).click();
  await page.getByLabel('Search resorts').fill('Verbier');
  await page.getByRole('dialog').getByText('Verbier', { exact: true }).click();

  await expect(dayOf(page, 11)).toHaveAccessibleName(/not free.*marked at Zermatt/);
  await dayOf(page, 12).click();
  await expectStored(rider, '..M...........', 'verbier');
  await page.getByRole('radio', { name: /Zermatt/ }).click();
  await expectShown(page, '.M............');
  await expect(dayOf(page, 12)).toHaveAccessibleName(/marked at Verbier/);
});

test('on a narrow phone the days are a list, with a choice for each slot', async ({
  openPhone,
}) => {
  const { page, rider } = await openPhone({ path, viewport: { width: 320, height: 640 } });
  const friday = page.getByRole('radiogroup', { name: /12 February/ });
  await friday.getByRole('radio', { name: 'Afternoon' }).click();
  await expectStored(rider, '..A...........');
  await expectAccessible(page);
});

test('with a brush, a swipe from a blank cell scrolls, and one from a day paints', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ path, hasTouch: true });
  await page.getByRole('radio', { name: 'Morning' }).click();
  await swipe(page, await centreOf(dayOf(page, 11)), await centreOf(dayOf(page, 18)));
  await expectShown(page, '.MMMMMMMM.....');

  const [sunday, lastDay] = [await centreOf(dayOf(page, 14)), await centreOf(dayOf(page, 23))];
  await swipe(page, { x: sunday.x, y: lastDay.y }, sunday);
  await expect.poll(async () => (await centreOf(dayOf(page, 23))).y).toBeLessThan(lastDay.y);
  await expectShown(page, '.MMMMMMMM.....');
});

test('a trip day says where I am free, and is not copied as a blank', async ({
  server,
  openPhone,
}) => {
  const rider = await server.newRider();
  const dates = await markDays(rider, { 0: 'pm', 8: 'am', 10: 'am' });
  await rider.post('/trips', { resortId: 'verbier', startDate: dates[1], endDate: dates[2] });
  const { page } = await openPhone({ rider, path });
  await expect(dayOf(page, 11)).toHaveAccessibleName(/free as a visitor.*trip to Verbier/);
  await expect(
    page.getByText(/11 Feb – 12 Feb: riders at Verbier.* see you as free/),
  ).toBeVisible();

  await press(page, 'Copy week 1 to week 2');
  await expectStored(rider, 'A......AM.....');
});
