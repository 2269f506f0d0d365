import { MINUTE } from '../rules/index.js';
import {
  anaAndBen,
  bubble,
  messageBox,
  messagesInView,
  scrollMessages,
  storedTexts,
  write,
} from './support/chat.js';
import { expectOnDisk } from './support/disk.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, shown, tab } from './support/locators.js';
import { createGate } from './support/signal.js';

test.use({ serverOptions: { rates: { messages: { max: 1000, per: MINUTE } } } });

const numbers = (count) => Array.from({ length: count }, (_, index) => index + 1);
const numberOf = ({ text }) => Number(text.match(/#(\d+)/)[1]);
const unsent = (page) => page.getByTestId('unsent');

/** Scrolls back to a numbered message, and returns the numbers on the way, from the top. */
async function scrollUpTo(page, oldest) {
  const seen = new Set();
  await expect(async () => {
    const inView = (await messagesInView(page)).map(numberOf);
    inView.reverse().forEach((number) => seen.add(number));
    await scrollMessages(page, -250);
    expect(seen.has(oldest)).toBe(true);
  }).toPass({ intervals: [0] });
  return [...seen].reverse();
}

test('check 11: offline, Chats shows the cached list and a sent message offers a retry', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, chatId, say } = await anaAndBen(server);
  await say('First lift?');
  await say('I am in red');
  const { page, signal, visit } = await openPhone({ rider: ana, path: '/calendar' });
  await expectOnDisk(page, 'First lift?');

  await signal.cut();
  await visit('/chats');
  await expect(shown(page, /^Offline/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Ben .*I am in red 2 unread/).click();
  await expect(bubble(page, 'First lift?')).toBeVisible();
  await button(page, '10 min late').click();
  await expect(button(unsent(page), 'Retry')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(unsent(page)).toContainText('10 min late');
  await signal.restore();
  await expect(bubble(page, '10 min late').getByRole('img', { name: /^Sent/ })).toBeVisible();
  expect(await storedTexts(ben, chatId)).toEqual(['First lift?', 'I am in red', '10 min late']);
});

test('a lost acknowledgement makes one message, and the same text sent twice makes two', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, chatId, path } = await anaAndBen(server);
  const { page, signal } = await openPhone({ rider: ana, path });
  await write(page, 'Hello');
  await expect(bubble(page, 'Hello')).toBeVisible();

  signal.loseAnswers();
  await button(page, 'At the lift').click();
  await expect.poll(() => storedTexts(ben, chatId)).toHaveLength(2);
  await expect(unsent(page)).toHaveCount(1);
  await signal.restore();
  await expect(unsent(page)).toHaveCount(0);
  await button(page, 'At the lift').click();
  await expect(bubble(page, 'At the lift')).toHaveCount(2);
  expect(await storedTexts(ben, chatId)).toEqual(['Hello', 'At the lift', 'At the lift']);
});

test('120 messages missed offline and one during the reconnect all arrive, in order', async ({
  server,
  openPhone,
}) => {
  const { ana, path, say } = await anaAndBen(server);
  const { page, signal } = await openPhone({ rider: ana, path });
  await expect(shown(page, 'Meet in public')).toBeVisible();
  await signal.cut();
  await Promise.all(numbers(120).map((number) => say(`#${number}`)));

  // The last one is sent between the server's final catch-up answer and the phone's reading it.
  let last;
  await page.route(/messages\?.*after=100/, async (route) => {
    const response = await route.fetch();
    await (last ??= say('#121'));
    await route.fulfill({ response }).catch(() => {});
  });
  await signal.restore();
  await expect(bubble(page, '#120')).toBeInViewport();
  await expect(bubble(page, '#121')).toBeInViewport();

  expect(await scrollUpTo(page, 1)).toEqual(numbers(121));
});

test('after more than 500 missed messages the chat starts again at the end, with no gap above', async ({
  server,
  openPhone,
}) => {
  const { ana, path, say } = await anaAndBen(server);
  await say('#0');
  const { page, signal } = await openPhone({ rider: ana, path });
  await expect(bubble(page, '#0')).toBeVisible();

  await signal.cut();
  await Promise.all(numbers(520).map((number) => say(`#${number}`)));
  await signal.restore();
  await expect(bubble(page, '#520')).toBeAttached();

  const seen = await scrollUpTo(page, 460);
  expect(seen.slice(seen.indexOf(460), seen.indexOf(480))).toEqual(numbers(479).slice(459));
});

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

test('messages queued in two tabs of one browser are all kept, and sent once', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, chatId, path } = await anaAndBen(server);
  const { page, context, signal } = await openPhone({ rider: ana, path });
  const otherTab = await context.newPage();
  await otherTab.goto(page.url());
  await expect(messageBox(otherTab)).toBeVisible();
  await expect(messageBox(page)).toBeVisible();

  await signal.cut();
  await button(page, 'At the lift').click();
  await expect(unsent(otherTab)).toHaveCount(1);
  await page.close();
  await button(otherTab, '10 min late').click();
  await expect(unsent(otherTab)).toHaveCount(2);

  await signal.restore();
  await expect(unsent(otherTab)).toHaveCount(0);
  expect(await storedTexts(ben, chatId)).toEqual(['At the lift', '10 min late']);
});
