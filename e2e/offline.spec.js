import { anaAndBen, bubble, storedTexts, write } from './support/chat.js';
import { expectKept, expectOnDisk, onDisk } from './support/disk.js';
import { expect, test } from './support/fixtures.js';
import { button, press, shown, tab } from './support/locators.js';
import { LISTS, setScene } from './support/scene.js';
import { signIn } from './support/signUp.js';

const banner = (page) => shown(page, /^Offline\. /);

/** Ana writes to Ben with no signal. */
async function queueMessage(server, openPhone) {
  const chat = await anaAndBen(server);
  await chat.say('First lift?');
  const phone = await openPhone({ rider: chat.ana, path: chat.path });
  await expect(bubble(phone.page, 'First lift?')).toBeVisible();
  await phone.signal.cut();
  await write(phone.page, 'Only for Ben');
  await expect(button(phone.page, 'Retry')).toBeVisible();
  return { ...chat, ...phone };
}

test('every list opens from the cache after an offline restart, with the banner', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const { ana, paths } = await setScene(server);
  const lists = Object.entries(LISTS).map(([screen, words]) => [paths[screen], words]);
  const { page, signal, visit } = await openPhone({
    rider: ana,
    path: '/settings',
    serviceWorkers: 'allow',
  });

  for (const [path, words] of lists) {
    await visit(path);
    await expect(shown(page, words).first(), path).toBeVisible();
  }
  await expectKept(page);
  await signal.cut();
  for (const [path, words] of lists) {
    await visit(path);
    await expect(banner(page), path).toBeVisible();
    await expect(shown(page, words).first(), path).toBeVisible();
  }
});

test('a write that cannot wait in the outbox says that it failed', async ({
  server,
  openPhone,
}) => {
  const { ana, paths } = await setScene(server);
  const { page, signal, visit } = await openPhone({ rider: ana, path: '/settings/safety' });
  const writes = {
    '/requests': ['Accept'],
    '/requests?box=outgoing': ['Withdraw', 'Withdraw'],
    '/rooms': ['Join Zermatt'],
    '/chats/[id]/plan': ['Confirm ride'],
    '/events/[id]/edit': ['Save changes'],
    '/trips/[id]': ['Delete', 'Delete trip'],
    '/settings/blocked': ['Unblock Finn', 'Unblock'],
    '/settings/profile': ['Save'],
  };

  for (const [screen, [opener, confirmation]] of Object.entries(writes)) {
    await signal.restore();
    await visit(paths[screen]);
    await button(page, opener).waitFor();
    await signal.cut();
    await press(page, opener);
    if (confirmation) await press(page.getByRole('dialog'), confirmation);
    await expect(page.getByRole('alert'), screen).toContainText('Check your signal');
  }
});

test('a 503 at launch leaves the rider signed in on cached screens, until the server is back', async ({
  server,
  openPhone,
}) => {
  const { ana, say } = await anaAndBen(server);
  await say('First lift?');
  const { page, signal } = await openPhone({ rider: ana, path: '/chats', serviceWorkers: 'allow' });
  await expectOnDisk(page, 'First lift?');
  await expectKept(page);

  await signal.answerUnavailable();
  await say('Or the second?');
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expect(shown(page, 'First lift?')).toBeVisible();

  await signal.restore();
  await expect(shown(page, 'Or the second?')).toBeVisible();
  await expect(banner(page)).toHaveCount(0);
});

test('a server that stays busy past every retry leaves the stored screen, which then catches up by itself', async ({
  server,
  openPhone,
}) => {
  const { ana, say } = await anaAndBen(server);
  await say('First lift?');
  const { page, context, signal } = await openPhone({ rider: ana, path: '/chats' });
  await expectOnDisk(page, 'First lift?');
  await signal.cut();
  await say('Or the second?');

  let refusals = 0;
  const busy = { status: 503, json: { error: { code: 'unavailable', retryAfter: 3 } } };
  await page.route(
    ({ searchParams }) => searchParams.getAll('path').includes('/chats'),
    (call) => (++refusals <= 5 ? call.fulfill(busy) : call.fallback()),
  );
  await signal.restore();
  await expect.poll(() => refusals).toBeGreaterThan(0);
  await expect(shown(page, 'First lift?')).toBeVisible();

  await expect(async () => {
    await context.clock.fastForward(5000);
    await expect(shown(page, 'Or the second?')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('a server that hangs counts as offline', async ({ openPhone }) => {
  const { page, signal } = await openPhone({ path: '/chats', serviceWorkers: 'allow' });
  await expect(shown(page, 'No chats yet')).toBeVisible();
  await expectKept(page);

  signal.hang();
  await page.reload();
  await expect(shown(page, 'No chats yet')).toBeVisible();
  await expect(banner(page)).toBeVisible();
});

test("after a sign-out, nothing of the first rider's is shown or sent for the next", async ({
  server,
  openPhone,
}) => {
  const { ben, chatId, page, signal, visit } = await queueMessage(server, openPhone);

  await visit('/settings');
  await button(page, /^Sign out/).click();
  await button(page.getByRole('dialog'), /Sign out/).click();
  await expect.poll(() => onDisk(page)).not.toMatch(/Ana|Ben|First lift/);

  // Ben is in the same chat, so the server would take the message from him.
  await signal.restore();
  await signIn(page, ben.email);
  await tab(page, 'Chats').click();
  await button(page, /^Ana /).click();
  await write(page, 'Anyone there?');
  await expect.poll(() => storedTexts(ben, chatId)).toEqual(['First lift?', 'Anyone there?']);
  await expect(bubble(page, 'Only for Ben')).toHaveCount(0);
});

test('after a 401 the cache goes, and the outbox waits for the same account', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, chatId, page, signal } = await queueMessage(server, openPhone);

  await ana.post('/auth/sign-out');
  await signal.restore();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  expect(await onDisk(page)).not.toContain('First lift?');

  await signIn(page, ana.email);
  await expect.poll(() => storedTexts(ben, chatId)).toEqual(['First lift?', 'Only for Ben']);
});

test("the server's record of the time zone follows the phone", async ({ openPhone }) => {
  const { rider } = await openPhone({ timezoneId: 'America/Denver' });

  await expect.poll(async () => (await rider.get('/me')).timeZone).toBe('America/Denver');
});
