import { bubble } from './support/chat.js';
import {
  connectRiders,
  expect,
  expectAccessible,
  expectAccessibleInBothSchemes,
  ridersNamed,
  test,
} from './support/fixtures.js';
import { setTextScale, wordsCutOff } from './support/layout.js';
import { button, press, shown } from './support/locators.js';

const MARKUP = ['<b>hi</b>', '<img src=x>', '=1+1', '{"$ne":null}', '(a+)+$'];

async function signIn(page, server, email = 'moderator@example.com') {
  await page.goto(`${server.url}/moderator/`);
  await page.getByLabel('E-mail address').fill(email);
  await page.keyboard.press('Enter');
  await page.getByLabel('Code').fill('123456');
  await page.keyboard.press('Enter');
}

test('a report goes from the app through each moderator action and its undo', async ({
  server,
  openPhone,
  page: desk,
}) => {
  const [ana, ben] = await ridersNamed(server, 'Ana', 'Ben');
  const room = { type: 'resort', refId: 'zermatt' };
  const [{ chatId }] = await Promise.all([ana, ben].map((one) => one.post('/rooms/join', room)));
  const socket = await ben.connect();
  await socket.say(chatId, 'Nice day');
  await socket.say(chatId, 'Something vile');
  const { page } = await openPhone({ rider: ana, path: `/chats/${chatId}` });
  const accused = await openPhone({ rider: ben, path: '/settings' });

  await button(bubble(page, 'Something vile'), 'Block or report Ben').click();
  await button(page, /^Report this message/).click();
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await button(page, 'Send report').click();
  await expect(page).toHaveURL(/chats/);

  await signIn(desk, server);
  const card = desk.getByRole('article');
  await expect(card).toContainText('Something vile');
  await expect(card).toContainText('1 report in all');
  await expect
    .poll(() => desk.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toEqual(['loaded', 'loaded', 'loaded']);

  await button(card, 'Dismiss').click();
  await expect(card.getByRole('log')).toContainText('moderator@example.com dismissed this');

  await expect(desk.getByRole('status')).toHaveText('No open reports.');
  await button(desk, 'Dismissed').click();
  await button(card, 'Undo dismissal').click();

  await button(card, 'Hide message').click();
  await expect(bubble(page, 'Something vile')).toBeHidden();
  await expect(bubble(page, 'Nice day')).toBeVisible();
  await button(card, 'Undo hiding message').click();

  await expect(bubble(page, 'Something vile')).toBeVisible();

  await button(card, 'Suspend user').click();
  await button(desk.getByRole('dialog'), 'Suspend').click();
  await expect(bubble(page, 'Nice day')).toBeHidden();

  await expect(shown(accused.page, /suspended.*moderator@example.com/)).toBeVisible();

  await button(card, 'Undo suspension').click();
  await expect(card.getByRole('log').getByRole('listitem')).toHaveCount(6);
  expect((await server.signIn(ben.email)).id).toBe(ben.id);
});

test("riders' text stays text in the queue, which is accessible in light, dark and large text", async ({
  server,
  page,
}) => {
  const [name, note, ...lines] = MARKUP;
  const rider = await server.newRider({ displayName: name, pro: true });
  const reporter = await server.newRider({ displayName: '<i>me</i>' });
  const chatId = await connectRiders(rider, reporter, { note });
  const socket = await rider.connect();
  for (const line of lines) await socket.say(chatId, line);
  const filed = { targetType: 'user', targetId: rider.id, reason: 'spam' };
  await reporter.post('/reports', { ...filed, text: '<u>why</u>' });

  await page.setViewportSize({ width: 320, height: 640 });
  await setTextScale({ context: page.context(), page }, 2);
  await signIn(page, server, 'rider@example.com');
  await expect(shown(page, 'This is for moderators only.')).toBeVisible();
  await expectAccessible(page);
  await signIn(page, server);
  const card = page.getByRole('article');
  await card.locator('summary').click();
  await button(card, 'Hide note').click();
  await expect(button(card, 'Undo hiding note')).toBeFocused();

  for (const text of [...MARKUP, '<i>me</i>', '<u>why</u>']) await expect(card).toContainText(text);
  await expect(card.locator('b, i, u, img[src=x]')).toHaveCount(0);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  expect(await wordsCutOff(page)).toEqual([]);
  await expectAccessibleInBothSchemes(page);

  await button(card, 'Suspend user').click();
  await expect(page.getByRole('dialog')).toHaveAccessibleName(/^Suspend <b>hi<\/b>/);
  await expectAccessibleInBothSchemes(page);
  await page.keyboard.press('Escape');
  await button(page, 'Sign out').click();
  await expect(card).toHaveCount(0);
  await expect.poll(() => server.db.Session.countDocuments({ role: 'moderator' })).toBe(0);
  expect((await rider.call('GET', '/me')).status).toBe(200);
});

test('a moderator looks a rider up and hides her photo, and she is told and can still save', async ({
  server,
  openPhone,
  page: desk,
}) => {
  const [ana] = await ridersNamed(server, 'Ana');
  const { page } = await openPhone({ rider: ana, path: '/settings' });
  await signIn(desk, server);
  await desk.getByText('Look up a rider').click();
  await desk.getByLabel('Name or address').fill('ana');
  await press(desk, 'Look up');
  await press(desk, 'Open a report');
  await expect(desk.getByAltText('Photo 1')).toHaveJSProperty('naturalWidth', 64);
  await press(desk, 'Hide photos');

  await expect(page.getByRole('alert')).toContainText('hidden one of your photos');
  await press(page, 'Edit profile');
  await expect(shown(page, 'A moderator has hidden 1 photo')).toBeVisible();
  await page.getByLabel('Years on snow').fill('7');
  await press(page, 'Save');
  await expect.poll(async () => (await ana.get('/me')).experience).toBe(7);
});
