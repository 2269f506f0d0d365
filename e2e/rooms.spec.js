import { bubble, write } from './support/chat.js';
import { expectOnDisk } from './support/disk.js';
import { expect, expectAccessible, ridersNamed, test } from './support/fixtures.js';
import { button, shown } from './support/locators.js';

/** Joins Zermatt's room, and returns the way to write there. */
async function inRoom(rider) {
  const { chatId } = await rider.post('/rooms/join', { type: 'resort', refId: 'zermatt' });
  const socket = await rider.connect();
  return { path: `/chats/${chatId}`, socket, say: (text) => socket.say(chatId, text) };
}

test("a rider joins a suggested room and any resort's, writes, and leaves", async ({
  server,
  openPhone,
}) => {
  const ben = await inRoom(await server.newRider({ displayName: 'Ben' }));
  const ana = await server.newRider({ passIds: ['ikon'] });
  const { page } = await openPhone({ rider: ana, path: '/chats' });

  await expect(button(page, 'Join Ikon Pass')).toBeVisible();
  await button(page, 'Join Zermatt').click();
  await write(page, 'Is the top open?');
  await ben.socket.next('message:new', ({ text }) => text === 'Is the top open?');
  await button(page, 'Back').click();
  await ben.say('Since nine');
  await expect(button(page, /^Zermatt.*Ben: Since nine 1 unread/)).toBeVisible();
  expect(await page.getByRole('alert').count(), 'notices for a room').toBe(0);

  await button(page, /^Zermatt /).click();
  await expect(bubble(page, 'Since nine')).toContainText('Ben');
  await expectAccessible(page);
  await button(page, 'Room options').click();
  await button(page, /^Leave room/).click();
  await expect(button(page, 'Join Zermatt')).toBeVisible();

  await button(page, 'Rooms').click();
  await button(page, "Find a resort's room").click();
  await page.getByLabel('Search resorts').fill('verbier');
  await button(page, /^Verbier/).click();
  await expect(shown(page, /The Verbier.* room/)).toBeVisible();
});

test('blocking from a room message hides that rider, and the gaps do not stop a catch-up', async ({
  server,
  openPhone,
}) => {
  const riders = await ridersNamed(server, 'Ana', 'Ben', 'Cleo');
  const [{ path }, ben, cleo] = await Promise.all(riders.map(inRoom));
  await ben.say('Buy my skis');
  const { page, signal } = await openPhone({ rider: riders[0], path });

  await button(page, 'Block or report Ben').click();
  await button(page, /^Block Ben/).click();
  await button(page, 'Block').click();
  await expect(bubble(page, 'Buy my skis')).toHaveCount(0);

  await signal.cut();
  await ben.say('Buy my boots');
  await cleo.say('Snowing at the top');
  await ben.say('Buy my poles');
  await signal.restore();
  await cleo.say('And in town');
  await expect(bubble(page, /Snowing at the top|And in town/)).toHaveCount(2);
  await expect(bubble(page, 'Buy my')).toHaveCount(0);
});

test('a reported message that is hidden while the phone is offline is gone on the next opening', async ({
  server,
  openPhone,
}) => {
  const riders = await ridersNamed(server, 'Ana', 'Ben');
  const [{ path }, ben] = await Promise.all(riders.map(inRoom));
  await ben.say('Nice day');
  await ben.say('Something vile');
  const { page, signal, visit } = await openPhone({ rider: riders[0], path });

  await button(bubble(page, 'Something vile'), 'Block or report Ben').click();
  await button(page, /^Report this message/).click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Choose a reason.')).toBeVisible();
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Report sent')).toBeVisible();
  await expectOnDisk(page, 'Nice day');

  await signal.cut();
  await visit('/chats');
  const moderator = await server.signInModerator();
  const [report] = (await moderator.get('/moderation/reports')).items;
  await moderator.put(`/moderation/reports/${report.id}/hide`);
  await signal.restore();
  await button(page, /^Zermatt .*Nice day/).click();
  await expect(page.getByTestId('message')).toHaveText([/Nice day/]);
});

test('an open room gets a rider’s messages back when the block is lifted', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await ridersNamed(server, 'Ana', 'Ben');
  const room = { type: 'resort', refId: 'zermatt' };
  const [{ chatId }] = await Promise.all([ana, ben].map((one) => one.post('/rooms/join', room)));
  await (await ben.connect()).say(chatId, 'Top lift is open');
  await (await ana.connect()).say(chatId, 'Anyone?');
  await ben.put(`/blocks/${ana.id}`);
  const { page } = await openPhone({ rider: ana, path: `/chats/${chatId}` });
  await write(page, 'Quiet here');
  await expect(page.getByTestId('message')).toHaveCount(2);

  await ben.delete(`/blocks/${ana.id}`);
  await expect(bubble(page, 'Top lift is open')).toBeVisible();
});
