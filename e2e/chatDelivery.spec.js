import { MINUTE } from '../rules/index.js';
import {
  anaAndBen,
  bubble,
  messageBox,
  numbers,
  scrollUpTo,
  storedTexts,
  unsent,
  write,
} from './support/chat.js';
import { expectOnDisk } from './support/disk.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, shown } from './support/locators.js';

test.use({ serverOptions: { rates: { messages: { max: 1000, per: MINUTE } } } });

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
