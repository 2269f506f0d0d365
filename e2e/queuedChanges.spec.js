import { goLive, pinOf } from '../server/tests/support/nearby.js';
import { anaAndBen, messageBox, storedTexts } from './support/chat.js';
import { expectOnDisk, onDisk } from './support/disk.js';
import { expect, markDays, ridersNamed, test } from './support/fixtures.js';
import { button, press, shown } from './support/locators.js';
import { loseAnswerThenSignal } from './support/signal.js';
import { signIn } from './support/signUp.js';

const isSignedOut = async (rider) => (await rider.call('GET', '/me')).status === 401;

test('a sign-out without signal ends the session and the live pin later', async ({
  server,
  openPhone,
}) => {
  const [ana, viewer] = await server.newRiders(2);
  await goLive(ana, { lat: 46, lng: 7.7 });
  const { page, signal } = await openPhone({ rider: ana, path: '/settings' });
  await button(page, 'Sign out').waitFor();
  await signal.cut();
  await press(page, 'Sign out');
  await page.getByLabel('E-mail address').waitFor();
  await page.reload();

  await signal.restore();
  await expect.poll(() => isSignedOut(ana)).toBe(true);
  await expect.poll(() => pinOf(viewer, ana)).toBeUndefined();
  await expect.poll(() => onDisk(page)).not.toContain(ana.token);
});

test('what is read without signal is read, here at once and later on the server', async ({
  server,
  openPhone,
}) => {
  const { ana, say } = await anaAndBen(server);
  await say('First lift?');
  const { page, signal } = await openPhone({ rider: ana, path: '/chats' });
  await expectOnDisk(page, 'vouched');
  await signal.cut();
  await press(page, /^Ben .*1 unread/);
  await expectOnDisk(page, '\\"kind\\":\\"read\\"');
  await press(page, 'Back');
  await expect(button(page, /^Ben /)).not.toHaveAccessibleName(/unread/);

  await signal.restore();
  await expect.poll(async () => (await ana.get('/me/badges')).chats).toBe(0);
});

test('a report and block without signal hides the rider at once, and both arrive', async ({
  server,
  openPhone,
}) => {
  const [ben] = await ridersNamed(server, 'Ben');
  await markDays(ben, { 0: 'all' });
  const { page, rider, signal } = await openPhone();
  await press(page, 'Block or report Ben');
  await press(page, /^Report Ben/);
  await signal.cut();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByRole('switch').click();
  await press(page, 'Send report and block');
  await expect(shown(page, 'Report saved')).toBeVisible();
  await expect(shown(page, 'No riders free here that day')).toBeVisible();

  await signal.restore();
  const moderator = await server.signInModerator();
  await expect.poll(async () => (await rider.get('/blocks')).items).toHaveLength(1);
  await expect.poll(async () => (await moderator.get('/moderation/reports')).items).toHaveLength(1);
});

test('withdrawing a request whose answer was lost takes it out of the inbox', async ({
  server,
  openPhone,
}) => {
  const ben = await server.newRider();
  const inInbox = async () => (await ben.get('/requests')).items.length;
  const { page, signal } = await openPhone({ path: `/riders/${ben.id}` });
  await press(page, 'Request');
  await loseAnswerThenSignal(signal, () => press(page, 'Send request'), inInbox);
  await press(page, 'Withdraw');
  await button(page, 'Request').waitFor();

  await signal.restore();
  await expect.poll(inInbox).toBe(0);
});

test('a deleted account’s queued request does not go out from a new one', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await server.newRiders(2);
  const { page, signal } = await openPhone({ rider: ana, path: `/riders/${ben.id}` });
  await press(page, 'Request');
  await signal.cut();
  await press(page, 'Send request');
  await button(page, 'Withdraw').waitFor();
  await ana.delete('/me');
  await server.newRider({ email: ana.email });

  await signal.restore();
  await signIn(page, ana.email);
  await expect(button(page, 'Request')).toBeVisible();
  expect((await ben.get('/requests')).items).toEqual([]);
});

test('a deletion whose answer is lost is reported as done once that is known', async ({
  openPhone,
}) => {
  const { page, rider, signal } = await openPhone({ path: '/settings/delete' });
  await press(page, 'Delete my account');
  await loseAnswerThenSignal(
    signal,
    () => press(page, 'Delete for good'),
    () => isSignedOut(rider),
  );
  await expect(shown(page, 'No answer came')).toBeVisible();

  await signal.restore();
  await expect(shown(page, 'Your account is deleted')).toBeVisible();
  expect(await onDisk(page)).not.toContain(rider.accountId);
});

test('an outbox and drafts that version 0.1.0 stored open whole', async ({ server, openPhone }) => {
  const { ana, chatId, path } = await anaAndBen(server);
  const [cleo] = await ridersNamed(server, 'Cleo');
  await ana.patch('/me', { visibility: 'live' });
  const { utcOffsets, ...resort } = ana.user.homeResort;
  const ride = { resortId: resort.id, date: '2027-02-11', slot: 'am' };
  const items = [
    ['hide', 'me', {}],
    ['message', chatId, { chatId, text: 'From before' }],
    ['request', cleo.id, { toId: cleo.id, note: null, ride, resort, rider: cleo.user }],
  ].map(([kind, lane, payload]) => ({
    id: kind,
    kind,
    lane,
    payload: { clientId: kind, ...payload },
    queuedAt: server.clock.now(),
    state: 'failed',
    failure: null,
  }));
  const stores = {
    outbox: { items },
    drafts: { byChat: { [chatId]: 'Half a thought' } },
    'recent-resorts': { resorts: [resort] },
  };

  const { page, signal, visit } = await openPhone({ rider: ana, path: '/requests?box=outgoing' });
  await expectOnDisk(page, 'homeResort');
  await signal.cut();
  await shown(page, /^Offline/).waitFor();
  await page.evaluate(
    ([accountId, states]) => {
      for (const [name, state] of Object.entries(states)) {
        localStorage.setItem(`account:${accountId}:${name}`, JSON.stringify({ state, version: 0 }));
      }
    },
    [ana.accountId, stores],
  );
  await page.reload();
  await expect(shown(page, 'Tomorrow · Morning')).toBeVisible();

  await signal.restore();
  await expect.poll(() => storedTexts(ana, chatId)).toEqual(['From before']);
  await expect.poll(async () => (await cleo.get('/requests')).items).toMatchObject([{ ride }]);
  await expect.poll(async () => (await ana.get('/me')).visibility).toBe('hidden');
  await visit(path);
  await expect(messageBox(page)).toHaveValue('Half a thought');
});
