import { DAY, MINUTE, SECOND } from '../rules/index.js';
import { createGate } from '../server/tests/support/gate.js';
import { messageBox } from './support/chat.js';
import { expectOnDisk } from './support/disk.js';
import { expect, expectAccessible, markDays, ridersNamed, test } from './support/fixtures.js';
import { button, press, shown, tab } from './support/locators.js';

const FAMILY = '👨‍👩‍👧‍👦';

const box = (rider, name) => rider.get(`/requests?box=${name}`);
const requestFrom = (page, name) => page.getByRole('group', { name: `Request, ${name}` });
const paywall = (page) => page.getByRole('heading', { name: 'Ski Buddy Pro' });

async function spendRequests(server, rider, count) {
  for (const { id } of await server.newRiders(count)) await rider.post('/requests', { toId: id });
}

test('check 2: the sixth request of a day opens the Paywall, and tomorrow it can be sent', async ({
  server,
  openPhone,
  skipTime,
}) => {
  const [ana, ben] = await ridersNamed(server, 'Ana', 'Ben');
  await spendRequests(server, ana, 5);
  const { page, visit } = await openPhone({ rider: ana, path: `/riders/${ben.id}` });

  await button(page, 'Request').click();
  await expect(paywall(page)).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, '0 of 5 requests left today. Resets at midnight.')).toBeVisible();

  await skipTime(DAY);
  await visit(`/riders/${ben.id}`);
  await button(page, 'Request').click();
  await expect(shown(page, '5 of 5 requests left today')).toBeVisible();
  await button(page, 'Send request').click();
  await expect(button(page, 'Withdraw')).toBeVisible();
  expect((await box(ben, 'incoming')).items).toHaveLength(1);
});

test('check 3: there is no chat until the request is accepted, and then both have one', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await ridersNamed(server, 'Ana', 'Ben');
  const dates = await markDays(ana, { 1: 'am', 3: 'all' });
  await markDays(ben, { 1: 'all', 3: 'all' });
  const { page: bens } = await openPhone({ rider: ben, path: '/chats' });
  const { page: anas } = await openPhone({ rider: ana, path: `/?date=${dates[3]}` });

  await button(anas, 'Request to ride with Ben').click();
  await expect(anas.getByRole('radio', { name: /Sat,? 13 Feb/ })).toBeChecked();
  await anas.getByRole('radio', { name: 'Afternoon', exact: true }).click();
  await expectAccessible(anas);
  await expect(shown(bens, 'No chats yet')).toBeVisible();
  await button(anas, 'Send request').click();
  await button(bens, /Ana would like to ride with you/).click();

  await expect(button(anas, 'Withdraw your request to Ben')).toBeVisible();
  await tab(anas, 'Chats').click();
  await expect(shown(anas, 'No chats yet')).toBeVisible();

  await expect(requestFrom(bens, 'Ana')).toContainText(/13 Feb · Afternoon/);
  await expect(requestFrom(bens, 'Ana')).toContainText('14 days left');
  await expect(requestFrom(bens, 'Ana')).toContainText('In common: 2 free days');
  await expectAccessible(bens);
  await button(bens, 'Accept').click();
  await button(anas, /Ben accepted your request/).click();

  for (const page of [anas, bens]) {
    await expect(messageBox(page)).toBeVisible();
    await expect(shown(page, 'Meet in public, and tell a friend')).toBeVisible();
    await expect(page.getByRole('region', { name: 'Ride plan' })).toContainText('Afternoon');
  }
});

test('a decline can be undone, and once it is final the sender sees only "Not accepted"', async ({
  server,
  openPhone,
  skipTime,
}) => {
  const [ana, ben] = await ridersNamed(server, 'Ana', 'Ben');
  await ben.post('/requests', { toId: ana.id });
  const { page: bens } = await openPhone({ rider: ben, path: '/requests?box=outgoing' });
  const { page: anas, context } = await openPhone({ rider: ana, path: '/requests' });

  await expect(button(anas, 'Decline')).toBeVisible();
  // However slow this machine is, the time to undo does not run out.
  await context.clock.setFixedTime(server.clock.now());
  await button(anas, 'Decline').click();
  await button(anas, 'Undo').click();
  await context.clock.setSystemTime(server.clock.now());
  await skipTime(MINUTE);
  await anas.reload();
  await expect(button(anas, 'Accept')).toBeVisible();
  expect((await box(ana, 'incoming')).items).toHaveLength(1);

  await button(anas, 'Decline').click();
  await expect(shown(anas, 'No requests waiting')).toBeVisible();
  await expect(requestFrom(bens, 'Ana')).toContainText('Not accepted');
  await expect(bens.locator('body')).not.toContainText(/declin/i);

  await button(bens, /^Ana, /).click();
  await expect(shown(bens, 'You can ask Ana again from 24 Feb at 10:01.')).toBeVisible();
  await expect(button(bens, 'Request')).toBeDisabled();
  await skipTime(14 * DAY);
  await expect(button(bens, 'Request')).toBeEnabled();
});

test('a decline that is already on its way is too late to undo', async ({
  server,
  openPhone,
  skipTime,
}) => {
  const [ana, ben] = await ridersNamed(server, 'Ana', 'Ben');
  await ben.post('/requests', { toId: ana.id });
  const { page } = await openPhone({ rider: ana, path: '/requests' });
  const gate = createGate();
  await page.route(/decline$/, (route) => gate.opened.then(() => route.fallback()));
  const declining = page.waitForRequest(/decline$/);

  await press(page, 'Decline');
  await expect(button(page, 'Undo')).toBeVisible();
  await skipTime(7 * SECOND);
  await declining;
  await press(page, 'Undo');
  await expect(shown(page, 'Too late to undo')).toBeVisible();
  gate.open();
  await expect(shown(page, 'No requests waiting')).toBeVisible();
});

test('the next step follows the request: Accept, Request again, Withdraw', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await ridersNamed(server, 'Ana', 'Ben');
  const theirs = await ben.post('/requests', { toId: ana.id });
  const { page } = await openPhone({ rider: ana, path: `/riders/${ben.id}` });
  await expect(button(page, 'Accept')).toBeVisible();

  await ben.post(`/requests/${theirs.id}/withdraw`);
  await button(page, 'Request').click();
  await button(page, 'Send request').click();
  await button(page, 'Withdraw').click();
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await expect(button(page, 'Request')).toBeVisible();
  expect((await box(ben, 'incoming')).items).toEqual([]);
});

test('a note counts a family emoji as one character, stays folded, and can be reported', async ({
  server,
  openPhone,
}) => {
  const ana = await server.newRider({ displayName: 'Ana' });
  const ben = await server.newRider({ displayName: 'Ben', pro: true });
  const note = `${'a'.repeat(199)}${FAMILY}`;
  const { page: bens } = await openPhone({ rider: ben, path: `/riders/${ana.id}/request` });

  await bens.getByRole('textbox', { name: /Note/ }).fill(`a${note}`);
  await button(bens, 'Send request').click();
  await expect(shown(bens, 'The note can have at most 200 characters.')).toBeVisible();
  await bens.getByRole('textbox', { name: /Note/ }).fill(note);
  await button(bens, 'Send request').click();
  await expect(button(bens, 'Withdraw')).toBeVisible();

  const { page } = await openPhone({ rider: ana, path: '/requests' });
  await expect(requestFrom(page, 'Ben')).not.toContainText(FAMILY);
  await button(page, "Read Ben's note").click();
  await expect(requestFrom(page, 'Ben')).toContainText(note);

  await button(page, 'Block or report Ben').click();
  await button(page, /^Report Ben/).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByRole('switch', { name: /Block Ben too/ }).click();
  await expectAccessible(page);
  await button(page, 'Send report and block').click();
  await expect(shown(page, 'No requests waiting')).toBeVisible();
  expect(await server.db.Report.find()).toMatchObject([{ reason: 'spam', evidence: { note } }]);
  expect((await ana.get('/blocks')).items).toMatchObject([{ id: ben.id }]);
});

for (const [when, trouble] of [
  ['offline', 'cut'],
  ['in mid-flight', 'loseAnswers'],
]) {
  test(`a request goes once and counts once when the app is killed ${when}`, async ({
    server,
    openPhone,
  }) => {
    const [ana, ben] = await ridersNamed(server, 'Ana', 'Ben');
    await markDays(ben, { 0: 'all' });
    const { page, signal, visit } = await openPhone({ rider: ana });
    await expectOnDisk(page, ben.id);

    if (trouble === 'cut') await signal.cut();
    await button(page, 'Request to ride with Ben').click();
    await expect(button(page, 'Send request')).toBeVisible();
    await signal[trouble]();
    await button(page, 'Send request').click();
    await expectOnDisk(page, 'toId');
    await expect.poll(() => server.db.Request.countDocuments()).toBe(trouble === 'cut' ? 0 : 1);

    await signal.cut();
    await visit('/requests?box=outgoing');
    await expect(requestFrom(page, 'Ben')).toContainText('Waiting for signal');
    await signal.restore();
    await expect(requestFrom(page, 'Ben')).toHaveText([/14 days left/]);
    expect(await box(ana, 'outgoing')).toMatchObject({
      items: [{ state: 'pending' }],
      leftToday: 4,
    });
  });
}

test('a queued request that is refused later says why, without the Paywall', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await ridersNamed(server, 'Ana', 'Ben');
  const { page, signal } = await openPhone({ rider: ana, path: `/riders/${ben.id}` });
  await button(page, 'Request').click();
  await signal.cut();
  await button(page, 'Send request').click();
  await expect(shown(page, 'Your request goes as soon as you have signal.')).toBeVisible();

  await ben.patch('/me', { whoCanAsk: 'nobody' });
  await signal.restore();
  await button(page, /Your request to Ben was not sent/).click();
  await expect(requestFrom(page, 'Ben')).toContainText('not taking requests right now');
  await button(page, 'Delete').click();
  await expect(shown(page, 'No requests out')).toBeVisible();
});

test('a blocked rider is on no cached screen after an offline restart', async ({
  server,
  openPhone,
}) => {
  const [ana, ben, cleo] = await ridersNamed(server, 'Ana', 'Ben', 'Cleo');
  for (const rider of [ben, cleo]) {
    await markDays(rider, { 0: 'all' });
    await rider.post('/requests', { toId: ana.id });
  }
  const { page, signal, visit } = await openPhone({ rider: ana });
  await expect(button(page, "Accept Ben's request")).toBeVisible();
  await tab(page, 'Requests').click();
  await expect(requestFrom(page, 'Ben')).toBeVisible();

  // Even the block is made without signal.
  await signal.cut();
  await button(page, 'Block or report Ben').click();
  await button(page, /^Block Ben/).click();
  await button(page, 'Block').click();
  await expect(shown(page, 'Ben is blocked')).toBeVisible();

  for (const path of ['/', '/requests']) {
    await visit(path);
    await expect(shown(page, /^Cleo, /)).toBeVisible();
    await expect(page.locator('body')).not.toContainText('Ben');
  }
  await signal.restore();
  await expect.poll(async () => (await ana.get('/blocks')).items).toMatchObject([{ id: ben.id }]);
});
