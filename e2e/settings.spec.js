import { json } from 'node:stream/consumers';

import { anaAndBen, bubble, write } from './support/chat.js';
import { expectOnDisk, onDisk } from './support/disk.js';
import {
  expect,
  expectAccessible,
  expectAccessibleInBothSchemes,
  ridersNamed,
  test,
} from './support/fixtures.js';
import { button, press, shown } from './support/locators.js';

test('deleting an account says what happens, and leaves messages from "Deleted user"', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, path, say } = await anaAndBen(server);
  await say('See you at the lift');
  const partner = await openPhone({ rider: ana, path });
  await expect(bubble(partner.page, 'See you at the lift')).toBeVisible();
  const { page } = await openPhone({ rider: ben, path: '/settings' });

  await button(page, 'Delete account').click();
  await expect(shown(page, 'Signing up again does not undo a block')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete my account').click();
  await button(page, 'Keep my account').click();
  expect((await ben.call('GET', '/me')).status).toBe(200);
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();

  await expect(page).toHaveURL(/sign-in/);
  await expect(shown(page, 'Your account is deleted')).toBeVisible();
  await expect.poll(() => onDisk(page)).not.toContain(ben.email);
  await expect(partner.page.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect(bubble(partner.page, 'See you at the lift')).toBeVisible();
});

test('signing out asks first when something is unsent', async ({ server, openPhone }) => {
  const { ana, path } = await anaAndBen(server);
  const { page, signal, visit } = await openPhone({ rider: ana, path });
  await expect(page.getByRole('heading', { name: 'Ben' })).toBeVisible();
  await signal.cut();
  await write(page, 'Running late');
  await expect.poll(() => onDisk(page)).toMatch(/queuedAt/);
  await expectOnDisk(page, ana.email);
  await visit('/settings');

  await button(page, 'Sign out').click();
  await button(page, 'Stay signed in').waitFor();
  await expectAccessibleInBothSchemes(page);
  await button(page, 'Stay signed in').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(page).toHaveURL(/sign-in/);
  await expect.poll(() => onDisk(page)).not.toContain('Running late');
});

test('a choice of who can ask is saved, and goes back when it cannot be', async ({ openPhone }) => {
  const { page, rider, signal } = await openPhone({ path: '/settings/who-can-ask' });
  const choice = (name) => page.getByRole('radio', { name });
  await choice(/^Nobody/).click();
  await expect.poll(async () => (await rider.get('/me')).whoCanAsk).toBe('nobody');
  await expect(choice(/^Women only/)).toHaveCount(0);

  await signal.cut();
  await choice(/^Everyone/).click();
  await expect(choice(/^Nobody/)).toBeChecked();
});

test('a blocked rider can still be reported with their note, and unblocked', async ({
  server,
  openPhone,
}) => {
  const [ana] = await ridersNamed(server, 'Ana');
  const ben = await server.newRider({ displayName: 'Ben', pro: true });
  await ben.post('/requests', { toId: ana.id, note: 'A rude note' });
  await ana.put(`/blocks/${ben.id}`);
  const { page } = await openPhone({ rider: ana, path: '/settings' });

  await button(page, 'Report a past contact').click();
  await button(page, 'Report Ben').click();
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await button(page, 'Send report').click();
  await expect(page).toHaveURL(/contacts$/);
  expect((await server.db.Report.findOne()).evidence.note).toBe('A rude note');

  await page.goBack();
  await button(page, 'Blocked riders').click();
  await button(page, 'Unblock Ben').click();
  await button(page.getByRole('dialog'), 'Unblock').click();
  await expect(shown(page, 'You have not blocked anyone')).toBeVisible();
  expect((await ana.call('GET', `/riders/${ben.id}`)).status).toBe(200);
});

test('mail switches are saved, my data downloads, and the rules are linked', async ({
  openPhone,
}) => {
  const { page, context, rider } = await openPhone({ path: '/settings' });

  await page.getByRole('switch', { name: /^Unread messages/ }).click();
  await expect
    .poll(async () => (await rider.get('/me')).mailKinds)
    .toMatchObject({ messages: false, changes: true });
  await page.getByRole('switch', { name: /^Mails/ }).click();
  await expect.poll(async () => (await rider.get('/me')).mailsOn).toBe(false);
  await expect(page.getByRole('link', { name: 'Privacy policy' })).toBeVisible();
  await expectAccessibleInBothSchemes(page);

  const opened = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Community rules' }).click();
  await expect(await opened).toHaveTitle(/Community rules/);

  const download = page.waitForEvent('download');
  await press(page, 'Download my data');
  expect((await json(await (await download).createReadStream())).profile.email).toBe(rider.email);
});
