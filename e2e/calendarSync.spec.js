import { DAY, HOUR, MINUTE } from '../rules/index.js';
import {
  centreOf,
  dayOf,
  expectShown,
  expectStored,
  gridOf,
  spokenDays,
} from './support/calendar.js';
import { expectOnDisk } from './support/disk.js';
import { expect, markDays, test } from './support/fixtures.js';
import { button, press, shown, tab } from './support/locators.js';

const path = '/calendar';

test('edits made offline show as waiting, survive a restart and go on reconnect', async ({
  openPhone,
}) => {
  const { page, rider, signal } = await openPhone({ path });
  await expectOnDisk(page, 'everywhere');
  const place = await centreOf(dayOf(page, 11));
  await signal.cut();
  await expect(shown(page, /^Offline/)).toBeVisible();
  expect(await centreOf(dayOf(page, 11)), 'the banner moves no day').toEqual(place);
  await press(page, 'Weekends');
  await dayOf(page, 11).click();
  await expect(page.getByText('Waiting for signal')).toBeVisible();

  await page.reload();
  await expectShown(page, '.M.DD.....DD..');
  await expect(dayOf(page, 11)).toHaveAccessibleName(/waiting to be saved/);
  await expectStored(rider, '..............');

  await signal.restore();
  await expectStored(rider, '.M.DD.....DD..');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await expect(dayOf(page, 11)).not.toHaveAccessibleName(/waiting/);
});

test('on a connection that hangs, an edit waits, and a later one to that day wins', async ({
  openPhone,
}) => {
  const { page, rider, signal } = await openPhone({ path });
  await expectShown(page, '..............');
  signal.hang();
  await dayOf(page, 12).click();
  await expect(dayOf(page, 12)).toHaveAccessibleName(/morning.*waiting to be saved/);
  await dayOf(page, 12).click();

  await signal.restore();
  await expectStored(rider, '..A...........');
  await expectShown(page, '..A...........');
});

test('two devices converge, and the one that was overruled is told', async ({
  openPhone,
  skipTime,
}) => {
  const onLift = await openPhone({ path });
  const atHome = await openPhone({ path, rider: onLift.rider });
  await dayOf(onLift.page, 10).click();
  await expectShown(atHome.page, 'M.............');

  await onLift.signal.cut();
  await dayOf(onLift.page, 13).click();
  await dayOf(onLift.page, 15).click();
  await skipTime(5 * MINUTE);
  await press(atHome.page, 'Weekends');
  await expectStored(onLift.rider, 'M..DD.....DD..');

  await onLift.signal.restore();
  await expectShown(onLift.page, 'M..DDM....DD..');
  await expectShown(atHome.page, 'M..DDM....DD..');
  await expect(onLift.page.getByText(/13 Feb: changed later on another device/)).toBeVisible();
});

test('a day that left the window while its edit waited is reported', async ({
  openPhone,
  skipTime,
}) => {
  const { page, rider, signal } = await openPhone({ path });
  await expectShown(page, '..............');
  await signal.cut();
  await dayOf(page, 10).click();
  await dayOf(page, 11).click();
  await skipTime(DAY);
  await expectShown(page, 'M.............');

  await signal.restore();
  const report = page.getByText(/10 Feb: no longer among the 14 days/);
  await expect(report).toBeVisible();
  await expectStored(rider, 'M.............');
  await press(page, 'Got it');
  await expect(report).toBeHidden();
});

test('the window rolls over at the resort’s midnight, not the phone’s', async ({
  server,
  openPhone,
  skipTime,
}) => {
  const [rider, ana] = await server.newRiders(2);
  await markDays(rider, { 0: 'all', 1: 'am' });
  await ana.post('/trips', { resortId: 'zermatt', startDate: '2027-02-24', endDate: '2027-02-24' });
  const { page } = await openPhone({ rider, path, timezoneId: 'America/New_York' });
  await expect(dayOf(page, 10)).toHaveAccessibleName(/all day, 0 riders free/);

  await skipTime(14 * HOUR);
  await expectShown(page, 'M.............');
  await expect(dayOf(page, 24)).toHaveAccessibleName(/1 rider free/);
  await expect(page.getByText(/It is already Thursday,? 11 February at Zermatt/)).toBeVisible();
});

test.describe('in Denver at 23:30, a week before the clocks go forward', () => {
  test.use({ serverOptions: { now: '2027-03-08T06:30:00Z' } });

  test('there are 14 consecutive days, in American weeks and words', async ({
    server,
    openPhone,
  }) => {
    const rider = await server.newRider({ homeResortId: 'vail', timeZone: 'America/Denver' });
    const { page } = await openPhone({
      rider,
      path,
      timezoneId: 'America/Denver',
      locale: 'en-US',
    });
    await gridOf(page).getByRole('button', { name: 'Sunday, March 14' }).click();

    const dates = (await spokenDays(page)).map((label) => label.split(', ')[1]);
    expect(dates).toEqual(Array.from({ length: 14 }, (_, index) => `March ${7 + index}`));
    await expectStored(rider, '.......M......');

    const [sunday, monday] = await gridOf(page).getByRole('button').all();
    expect((await sunday.boundingBox()).y).toBe((await monday.boundingBox()).y);
  });
});

test('marks that waited until Pro had lapsed are reported, clear of the tab bar', async ({
  server,
  openPhone,
  skipTime,
}) => {
  const rider = await server.newRider({ pro: true });
  const { page, signal } = await openPhone({ rider, path: `${path}?resortId=vail` });
  await button(page, /^Vail/).waitFor();
  await expectShown(page, '..............');
  await signal.cut();
  await dayOf(page, 22).click();
  await skipTime(8 * DAY);
  await signal.restore();

  await expect(page.getByText(/22 Feb: away from your home resort/)).toBeVisible();
  await expect(page.getByText('Some days were not saved')).toBeVisible();
  const [note, tabs] = await Promise.all(
    [button(page, 'Got it'), tab(page, 'Find')].map((one) => one.boundingBox()),
  );
  expect(note.y + note.height).toBeLessThan(tabs.y);
});
