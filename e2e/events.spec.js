import { MINUTE } from '../rules/index.js';
import { eventDraft } from '../server/tests/support/nearby.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, press, shown } from './support/locators.js';
import { loseAnswerTo } from './support/signal.js';

const path = '/nearby?view=events';

const badge = (page, label) => shown(page, label, { exact: true });

async function fillIn(page, title) {
  await button(page, 'Host an event').click();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Meeting point').fill('Sunnegga station');
  await page.getByLabel('Day', { exact: true }).fill('2027-02-13');
  await page.getByLabel('Start time').fill('08:30');
}

test('check 9: a man sees a women-only event with Join disabled, and a woman joins', async ({
  server,
  openPhone,
}) => {
  const [ana, bea] = await Promise.all(
    ['Ana', 'Bea'].map((displayName) => server.newRider({ displayName, gender: 'woman' })),
  );
  const event = await ana.post('/events', eventDraft(server, { womenOnly: true }));

  const { page } = await openPhone({ rider: await server.newRider({ gender: 'man' }), path });
  await button(page, /First lifts.*Women only/).click();
  await expect(button(page, 'Join')).toBeDisabled();
  await expect(page.getByText('This event is for women only')).toBeVisible();
  await expect(page.getByText(/Sunnegga|Ana, /)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Report').click();
  await button(page, /Report this event/).click();
  await expect(page).toHaveURL(new RegExp(`targetType=event&targetId=${event.id}`));

  const { page: hers } = await openPhone({ rider: bea, path: `/events/${event.id}` });
  await button(hers, 'Join').click();
  await expect(hers.getByRole('heading', { name: '2 of 8 going' })).toBeVisible();
  await button(hers, 'Leave').click();
  await expect(hers.getByRole('heading', { name: '1 of 8 going' })).toBeVisible();
});

test('check 10: a second event in one week opens the Paywall, before any form', async ({
  openPhone,
}) => {
  const { page, rider } = await openPhone({ path, timezoneId: 'America/Denver' });
  await fillIn(page, 'First lifts');
  await press(page, 'Create event');
  await expect(page.getByText('8:30, resort time')).toBeVisible();
  expect((await rider.get('/me/events')).items[0].startsAt).toBe('2027-02-13T07:30:00.000Z');
  await button(page, 'Back').click();
  await expect(button(page, /First lifts.*Hosting/)).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Host an event');
  await expect(page).toHaveURL(/paywall\?reason=limit_events/);
  await expect(page.getByRole('heading', { name: 'Unlimited hosting' })).toBeVisible();
  await expectAccessible(page);
});

test('a guest sees a change at once, and a cancellation on coming back online', async ({
  server,
  openPhone,
}) => {
  const [ana, guest] = await server.newRiders(2);
  const { id } = await ana.post('/events', eventDraft(server));
  await guest.post(`/events/${id}/join`);
  const [{ page: hers }, { page, signal }] = await Promise.all(
    [ana, guest].map((rider) => openPhone({ rider, path: `/events/${id}` })),
  );
  await expect(badge(page, 'Open')).toBeVisible();

  await button(hers, 'Edit').click();
  await hers.getByLabel('Number of riders').fill('2');
  await hers.getByLabel('Day', { exact: true }).fill('2027-02-10');
  await hers.getByLabel('Start time').fill('08:00');
  await button(hers, 'Save changes').click();
  await expect(hers.getByText('Choose a start time in the future.')).toBeVisible();
  await hers.getByLabel('Start time').fill('14:00');
  await button(hers, 'Save changes').click();
  await expect(badge(page, 'Full')).toBeVisible();
  await expect(page.getByText('14:00, resort time')).toBeVisible();

  await signal.cut();
  await button(hers, 'Cancel event').click();
  await button(hers.getByRole('dialog'), 'Cancel event').click();
  await expect(badge(hers, 'Cancelled')).toBeVisible();
  await signal.restore();
  await expect(page).toHaveTitle(/^\(1\)/);
  await expect(badge(page, 'Cancelled')).toBeVisible();
  await expect(button(page, 'Leave')).toHaveCount(0);
});

test('events are listed by resort and day, and mine wherever they are', async ({
  server,
  openPhone,
}) => {
  const [ana, rider] = await server.newRiders(2, { pro: true });
  const add = (changes) => ana.post('/events', eventDraft(server, changes));
  await add({ title: 'Friday laps' });
  await add({ title: 'Tomorrow’s tour', startsAt: '2027-02-11T08:00:00Z' });
  await rider.post(`/events/${(await add({ title: 'Back bowls', resortId: 'vail' })).id}/join`);
  const { page } = await openPhone({ rider, path });
  const cards = button(page, /\d going/);
  await expect(cards).toHaveCount(2);

  await button(page, 'Any day').click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(cards).toHaveText([/Tomorrow’s tour/]);
  await page.getByRole('button', { name: 'Zermatt', exact: true }).click();
  await page.getByLabel('Search resorts').fill('Vail');
  await button(page, /^Vail/).first().click();
  await expect(page.getByText('No events at Vail that day')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Mine' }).click();
  await expect(cards).toHaveText([/Back bowls/]);
});

test("an event's card holds Block and Report", async ({ server, openPhone }) => {
  const ana = await server.newRider({ displayName: 'Ana' });
  const { id } = await ana.post('/events', eventDraft(server));
  const { page } = await openPhone({ path });

  await press(page, 'Block or report Ana');
  await expect(button(page, /^Block Ana/)).toBeVisible();
  await press(page, /^Report this event/);
  await expect(page).toHaveURL(new RegExp(`targetType=event&targetId=${id}`));
});

test('an event that has gone since its list was loaded says so', async ({ server, openPhone }) => {
  const ana = await server.newRider();
  const { id } = await ana.post('/events', eventDraft(server));
  const { page } = await openPhone({ path });
  await button(page, /First lifts/).waitFor();
  // Only the event's own screen may learn of it.
  await page.route(/\/events\?/, (call) => call.abort());
  await ana.post(`/events/${id}/cancel`);
  await button(page, /First lifts/).click();
  await expect(page.getByText('That is not available.')).toBeVisible();
  await expect(button(page, 'Join')).toHaveCount(0);
});

test('offline, an event opens from its list, and blocking its host takes it away', async ({
  server,
  openPhone,
}) => {
  const ana = await server.newRider({ displayName: 'Ana' });
  await ana.post('/events', eventDraft(server));
  const { page, signal } = await openPhone({ path });
  await expect(button(page, /First lifts/)).toBeVisible();
  await signal.cut();
  await button(page, /First lifts/).click();
  await expect(page.getByText('Sunnegga station')).toBeVisible();

  await button(page, 'Block or report Ana').first().click();
  await button(page, /^Block Ana/).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('No events at Zermatt yet')).toBeVisible();
});

test('a correction made after a lost answer is in the event that opens', async ({
  server,
  openPhone,
}) => {
  const rider = await server.newRider({ gender: 'woman' });
  const { page, signal } = await openPhone({ rider, path });
  const hosted = async () => (await rider.get('/me/events')).items;
  await fillIn(page, 'First lifts');
  await loseAnswerTo(
    signal,
    () => press(page, 'Create event'),
    async () => (await hosted()).length,
  );

  await page.getByRole('switch', { name: /Women only/ }).click();
  await press(page, 'Create event');
  await expect(page.getByText('8:30, resort time')).toBeVisible();
  expect(await hosted()).toMatchObject([{ womenOnly: true }]);
});

test('a refused switch says why, and an edit leaves another device’s change alone', async ({
  server,
  openPhone,
}) => {
  const [ana, man] = [await server.newRider({ gender: 'woman' }), await server.newRider()];
  const { id } = await ana.post('/events', eventDraft(server));
  await man.post(`/events/${id}/join`);
  const { page } = await openPhone({ rider: ana, path: `/events/${id}/edit` });
  const womenOnly = page.getByRole('switch', { name: /Women only/ });

  await womenOnly.click();
  await press(page, 'Save changes');
  await expect(page.getByRole('main').getByRole('alert')).toContainText('riders who have joined');

  await ana.patch(`/events/${id}`, { title: 'Renamed' });
  await womenOnly.click();
  await page.getByLabel('Number of riders').fill('5');
  await press(page, 'Save changes');
  await expect
    .poll(() => ana.get(`/events/${id}`))
    .toMatchObject({ title: 'Renamed', capacity: 5 });
});

test('a full event does not seem to have a seat, and shows one as it frees', async ({
  server,
  openPhone,
  skipTime,
}) => {
  const [ana, blocked, rider] = await server.newRiders(3);
  const { id } = await ana.post('/events', eventDraft(server, { capacity: 2 }));
  await blocked.post(`/events/${id}/join`);
  await rider.put(`/blocks/${blocked.id}`);
  const { page } = await openPhone({ rider, path: `/events/${id}` });
  await expect(badge(page, 'Full')).toBeVisible();
  await expect(badge(page, '1 going')).toBeVisible();

  await blocked.post(`/events/${id}/leave`);
  await skipTime(MINUTE);
  await expect(button(page, 'Join')).toBeEnabled();
});
