import { DAY } from '../rules/index.js';
import { anaAndBen, bubble, pinnedRide } from './support/chat.js';
import { expectOnDisk } from './support/disk.js';
import {
  connectRiders,
  expect,
  expectAccessible,
  markDays,
  ridersNamed,
  test,
} from './support/fixtures.js';
import { button, press, shown } from './support/locators.js';
import { loseAnswerTo } from './support/signal.js';
import { pick } from './support/signUp.js';

const TOMORROW_MORNING = { resortId: 'zermatt', date: '2027-02-11', slot: 'am' };

const meetingPoint = (page) => page.getByRole('textbox', { name: /Meeting point/ });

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

  await button(pinnedRide(anas), /Tomorrow · Morning.*Confirmed/).click();
  await expectAccessible(anas);
  await button(anas, 'Change ride').click();
  await anas.getByLabel('Time (optional)').fill('09:15');
  await meetingPoint(anas).fill('Sunnegga base');
  await expectAccessible(anas);
  await button(anas, 'Propose ride').click();
  await press(bens, /Ride changed.*Ana moved Thursday/);

  await expect(pinnedRide(anas)).toContainText('Waiting for Ben');

  await button(pinnedRide(bens), 'Confirm').click();
  for (const page of [anas, bens]) {
    await expect(pinnedRide(page)).toContainText(/9:15.*Sunnegga base.*Confirmed/);
  }

  await expectOnDisk(bens, 'Sunnegga base');
  await signal.cut();
  await bens.reload();
  await expect(pinnedRide(bens)).toContainText('Sunnegga base');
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
  await expect(pinnedRide(page)).toContainText('Confirmed');

  await markDays(ben, { 1: null });
  await button(pinnedRide(page), /Ben is not marked free/).click();
  await button(page, 'Call off this ride').click();
  await button(page, 'Call it off').click();
  await expect(pinnedRide(page)).toContainText('Plan a ride');
});

test('after the ride, Ride again proposes the next shared half-day and costs no request', async ({
  server,
  openPhone,
  skipTime,
}) => {
  const { ana, ben, chatId, path } = await ridersWithPlan(server);
  await skipTime(2 * DAY);
  const { page } = await openPhone({ rider: ana, path });

  await press(page, /^Options for Ben/);
  await press(page, /^Report a no-show/);
  await expect(page.getByRole('radio', { name: 'Did not show up' })).toBeChecked();
  await press(page, 'Back');

  await button(pinnedRide(page), /Ride again/).click();
  await expect(page.getByRole('radio', { name: /14 Feb/ })).toBeChecked();
  await button(page, 'Propose ride').click();
  await expect(pinnedRide(page)).toContainText(/14 Feb · Afternoon.*Waiting for Ben/);
  expect((await ben.get(`/chats/${chatId}`)).planAwaitsMe).toBe(true);
  expect((await ana.get('/requests')).leftToday).toBe(5);
});

test('an open editor says what the other rider did, and keeps what was typed', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, path } = await ridersWithPlan(server);
  const { page, signal } = await openPhone({ rider: ana, path: `${path}/plan` });
  await press(page, 'Change ride');
  await meetingPoint(page).fill('Furi');

  await ben.put(`${path}/plan`, { ...TOMORROW_MORNING, time: '10:00' });
  await expect(shown(page, /It is now Tomorrow · 10:00/)).toBeVisible();
  await ben.delete(`${path}/plan`);
  await expect(shown(page, 'Your proposal would be a new ride.')).toBeVisible();
  await expect(meetingPoint(page)).toHaveValue('Furi');

  await loseAnswerTo(
    signal,
    () => press(page, 'Propose ride'),
    async () => (await ben.get(path)).plan,
  );
  await press(page, 'Propose ride');
  await expect(meetingPoint(page)).toBeHidden();
  expect((await ben.get(path)).plans).toMatchObject([{ meetPoint: 'Furi', awaitsMe: true }]);
  await expect(button(page, /Furi.*Waiting for Ben/)).toBeVisible();
});

test('another resort clears the meeting point, and warns of a ride elsewhere then', async ({
  server,
  openPhone,
}) => {
  const { ana, path } = await ridersWithPlan(server);
  await connectRiders(await server.newRider({ displayName: 'Cleo' }), ana, {
    ride: TOMORROW_MORNING,
  });
  await ana.put(`${path}/plan`, { ...TOMORROW_MORNING, meetPoint: 'Furi' });
  const { page } = await openPhone({ rider: ana, path: `${path}/plan` });

  await press(page, 'Change ride');
  await pick(page, 'Resort', 'Verbier');
  await expect(meetingPoint(page)).toHaveValue('');
  await expect(shown(page, 'You also ride with Cleo at Zermatt then.')).toBeVisible();
});

test('a request from a trip proposes a shared day weeks ahead, and deleting the trip asks about it', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await ridersNamed(server, 'Ana', 'Ben');
  const trip = await ana.post('/trips', {
    resortId: 'niseko',
    startDate: '2027-03-15',
    endDate: '2027-03-19',
  });
  await ben.post('/trips', { resortId: 'niseko', startDate: '2027-03-18', endDate: '2027-03-25' });
  const { page } = await openPhone({ rider: ana, path: `/trips/${trip.id}` });

  await press(page, 'Request to ride with Ben');
  await expect(page.getByRole('radio', { name: /18 Mar/ })).toBeChecked();
  await page.getByRole('radio', { name: /19 Mar/ }).click();
  await press(page, 'Send request');

  const { page: bens } = await openPhone({ rider: ben, path: `/riders/${ana.id}` });
  await expect(shown(bens, /19 Mar · All day/)).toBeVisible();
  await press(bens, 'Accept');
  await expect(pinnedRide(bens)).toContainText(/19 Mar.*Niseko.*Confirmed/);

  await press(page, 'Delete');
  await press(page, 'Delete trip');
  await press(page, 'Call it off');
  await expect(bubble(bens, 'Ana called off Friday 19 March')).toBeVisible();
});
