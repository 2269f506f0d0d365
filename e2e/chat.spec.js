import { MINUTE } from '../rules/index.js';
import { createGate } from '../server/tests/support/gate.js';
import {
  anaAndBen,
  bubble,
  messageBox,
  messagesInView,
  numbers,
  scrollMessages,
  scrollUpTo,
  storedTexts,
  unsent,
  write,
} from './support/chat.js';
import { expect, test } from './support/fixtures.js';
import { button, shown, tab } from './support/locators.js';

test.use({ serverOptions: { rates: { messages: { max: 1000, per: MINUTE } } } });

test('a message on an older page goes and comes back as a moderator decides', async ({
  server,
  openPhone,
}) => {
  const { ana, chatId, path, say } = await anaAndBen(server);
  await Promise.all(numbers(60).map((number) => say(`#${number}.`)));
  const { items } = await ana.get(`/chats/${chatId}/messages?before=9`);
  await ana.post('/reports', { targetType: 'message', targetId: items.at(-1).id, reason: 'spam' });
  const moderator = await server.signInModerator();
  const [report] = (await moderator.get('/moderation/reports')).items;

  const { page } = await openPhone({ rider: ana, path });
  await expect(bubble(page, '#60.')).toBeInViewport();
  await scrollUpTo(page, 7);
  await expect(bubble(page, '#8.')).toBeAttached();

  await moderator.put(`/moderation/reports/${report.id}/hide`);
  await expect(bubble(page, '#8.')).toHaveCount(0);
  await moderator.delete(`/moderation/reports/${report.id}/hide`);
  await expect(bubble(page, '#8.')).toBeAttached();
});

test('an answer follows its question though one clock is slow, and text stays text', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, path } = await anaAndBen(server);
  const [question, answer] = ['<b>hi</b> =1+1', '{"$ne":null} (a+)+$'];
  const { page: anas } = await openPhone({ rider: ana, path });
  const { page: bens, context } = await openPhone({ rider: ben, path });
  await context.clock.setSystemTime(server.clock.now() - 10 * MINUTE);

  await write(anas, question);
  await expect(bubble(bens, question)).toBeVisible();
  await messageBox(bens).fill(answer);
  await messageBox(bens).press('Enter');
  for (const page of [anas, bens]) {
    await expect
      .poll(async () => (await messagesInView(page)).map(({ text }) => text))
      .toEqual([question, answer].map((text) => expect.stringContaining(text)));
  }
});

test('older pages and new messages leave the message being read where it is', async ({
  server,
  openPhone,
}) => {
  const { ana, path, say } = await anaAndBen(server);
  await Promise.all(numbers(150).map((n) => say(`#${n} ${'powder day '.repeat((n * 7) % 13)}`)));
  const { page } = await openPhone({ rider: ana, path });
  const gate = createGate();
  await page.route(/before=/, (route) => gate.opened.then(() => route.fallback()));
  await expect(bubble(page, '#150')).toBeInViewport();

  await expect(async () => {
    await scrollMessages(page, -600);
    await expect(button(page, 'Earlier')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await scrollMessages(page, 150);
  const reading = (await messagesInView(page))[2];
  const topNow = async () =>
    (await messagesInView(page)).find(({ text }) => text === reading.text)?.top;

  gate.open();
  await expect(bubble(page, '#101 ')).toBeAttached();
  await expect.poll(topNow).toBe(reading.top);

  await say('#151');
  await expect(button(page, 'Go to the latest, 1 new')).toBeVisible();
  expect(await topNow()).toBe(reading.top);
  await button(page, /^Go to the latest/).click();
  await expect(bubble(page, '#151')).toBeInViewport();
});

test('unread counts and the read position agree across two devices', async ({
  server,
  openPhone,
}) => {
  const { ana, say } = await anaAndBen(server);
  const { page: tablet } = await openPhone({ rider: ana, path: '/chats' });
  const { page: phone } = await openPhone({ rider: ana, path: '/chats' });
  await say('Morning');
  await expect(button(phone, /Morning 1 unread/)).toBeVisible();
  await say('Coffee first?');
  await button(phone.getByRole('alert'), /^Ben\s*Coffee first\?$/).click();
  await expect(shown(phone, 'New messages')).toBeVisible();
  await expect(button(tablet, /^Ben .*Coffee first\?$/)).toBeVisible();
  await expect(tab(tablet, 'Chats')).toHaveAccessibleName('Chats');

  await say('Or tea');
  await expect(bubble(phone, 'Or tea')).toBeVisible();
  expect(await phone.getByRole('alert').count(), 'notices for the open chat').toBe(0);
  await expect(button(tablet, /^Ben .*Or tea$/)).toBeVisible();
});

test('a draft outlasts a restart, and one that is too long is kept and not sent', async ({
  server,
  openPhone,
}) => {
  const { ana, path } = await anaAndBen(server);
  const { page, visit } = await openPhone({ rider: ana, path });
  await messageBox(page).fill('Shall we');
  await visit('/chats');
  await button(page, /Draft: Shall we/).click();
  await expect(messageBox(page)).toHaveValue('Shall we');

  await messageBox(page).fill('x'.repeat(2001));
  await expect(shown(page, 'at most 2000 characters')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
});

test('ending a connection closes the chat for both, and a queued message says why', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, chatId, path } = await anaAndBen(server);
  const { page: bens, signal } = await openPhone({ rider: ben, path });
  const { page: anas } = await openPhone({ rider: ana, path });
  await expect(shown(bens, 'Meet in public')).toBeVisible();
  await signal.cut();
  await write(bens, 'Still there?');

  await button(anas, /^Options for Ben/).click();
  await button(anas, /^End connection.+/).click();
  await button(anas, 'End connection').click();
  await expect(shown(anas, 'You ended this connection')).toBeVisible();

  await signal.restore();
  await expect(shown(bens, 'This connection has ended')).toBeVisible();
  await expect(unsent(bens)).toContainText('This chat is closed.');
  await expect(messageBox(bens)).toHaveCount(0);
  expect(await storedTexts(ana, chatId)).toEqual([]);
});

test('a block from a chat takes it from both riders at once', async ({ server, openPhone }) => {
  const { ana, ben, path, say } = await anaAndBen(server);
  await say('Hello');
  const { page: bens } = await openPhone({ rider: ben, path });
  const { page: anas } = await openPhone({ rider: ana, path });
  await expect(bubble(bens, 'Hello')).toBeVisible();

  await button(anas, /^Options for Ben/).click();
  await button(anas, /^Block Ben/).click();
  await button(anas, 'Block').click();
  await expect(shown(anas, 'No chats yet')).toBeVisible();
  await expect(shown(bens, 'That is not available.')).toBeVisible();
  await expect(bens.locator('body')).not.toContainText('Ana');
});

for (const order of ['before', 'after']) {
  test(`a deleted rider's chat stays readable if word of it comes ${order} the refetch`, async ({
    server,
    openPhone,
  }) => {
    const { ana, ben, path, say } = await anaAndBen(server);
    await say('Bye');
    const { page, visit } = await openPhone({ rider: ana, path: '/chats' });
    let connected, sayGone;
    await page.routeWebSocket(/socket\.io/, (phone) =>
      phone.connectToServer().onMessage((frame) => {
        connected ||= frame.startsWith('40');
        if (order === 'after' && frame.includes('rider:gone')) sayGone = () => phone.send(frame);
        else phone.send(frame);
      }),
    );
    await visit(path);
    await expect(bubble(page, 'Bye')).toBeVisible();
    await expect.poll(() => connected).toBe(true);

    await ben.delete('/me');
    await expect(page.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
    sayGone?.();
    await expect(button(bubble(page, 'Bye'), 'Block or report Deleted user')).toBeVisible();
    await expect(messageBox(page)).toHaveCount(0);
  });
}

test('web addresses and phone numbers are links, and other schemes are text', async ({
  server,
  openPhone,
}) => {
  const { ana, path, say } = await anaAndBen(server);
  await say('https://example.com/map?x=1, +41 79 123 45 67, javascript:alert(1) ftp://example.com');
  const { page } = await openPhone({ rider: ana, path });

  const links = bubble(page, 'javascript:alert(1)').getByRole('link');
  await expect(links).toHaveText(['https://example.com/map?x=1', '+41 79 123 45 67']);
  await expect(links.last()).toHaveAttribute('href', 'tel:+41791234567');
});

test('without a secure address, a chat works, and an input method’s Enter sends nothing', async ({
  server,
  openPhone,
}) => {
  const { ana, chatId, path } = await anaAndBen(server);
  const { page, context } = await openPhone({ rider: ana, path });
  await context.addInitScript(() => delete Crypto.prototype.randomUUID);
  await page.reload();

  await messageBox(page).fill('にせこ');
  await messageBox(page).dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await write(page, 'ニセコ');
  await expect.poll(() => storedTexts(ana, chatId)).toEqual(['ニセコ']);
});

test('a profile stops offering the chat once the other rider has ended it', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, chatId } = await anaAndBen(server);
  const { page } = await openPhone({ rider: ana, path: `/riders/${ben.id}` });
  await button(page, 'Open chat').waitFor();
  await expect.poll(() => server.world.live.isPresent(ana.id)).toBe(true);

  await ben.post(`/chats/${chatId}/end`);
  await expect(button(page, 'Request')).toBeDisabled();
});
