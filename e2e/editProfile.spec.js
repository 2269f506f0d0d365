import sharp from 'sharp';

import { photoForm, PICTURE } from '../server/tests/support/riders.js';
import { expectStored } from './support/calendar.js';
import { expect, expectAccessibleInBothSchemes, markDays, test } from './support/fixtures.js';
import { setTextScale, wordsCutOff } from './support/layout.js';
import { button, press, shown } from './support/locators.js';
import { addPhotos, pick } from './support/signUp.js';

const path = '/settings/profile';
const saved = (page) => expect(shown(page, 'Profile saved')).toBeVisible();

test('a save keeps what another device has changed, and a transparent picture is on white', async ({
  openPhone,
}) => {
  const { page, rider } = await openPhone({ path });
  const clear = { width: 64, height: 64, channels: 4, background: 'transparent' };
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add photos');
  const buffer = await sharp({ create: clear }).png().toBuffer();
  await (await chooser).setFiles({ name: 'drawing.png', mimeType: 'image/png', buffer });
  await button(page, 'Photo 2').waitFor();

  const elsewhere = await rider.post('/photos', photoForm());
  await rider.patch('/me', {
    ability: 'expert',
    photoIds: [rider.user.photos[0].id, elsewhere.id],
  });
  await button(page, 'Photo 3').waitFor();
  await press(page, 'Save');
  await saved(page);

  const { ability, photos } = await rider.get('/me');
  expect([ability, photos[2]]).toEqual(['expert', elsewhere]);
  const { channels } = await sharp(await rider.get(photos[1].url)).stats();
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test('2.5 years is refused, and what a change brings with it is asked first', async ({
  server,
  openPhone,
}) => {
  const rider = await server.newRider({ gender: 'woman', passIds: ['ikon'] });
  await rider.patch('/me', { whoCanAsk: 'women' });
  await rider.post('/rooms/join', { type: 'pass', refId: 'ikon' });
  const { page } = await openPhone({ rider, path });
  await page.getByLabel('Years on snow').pressSequentially('2.5');
  await press(page, 'Save');
  await press(page, /must be a whole number/);
  await page.getByLabel('Years on snow').clear();

  await page.getByRole('radio', { name: 'Non-binary' }).click();
  await pick(page, 'Season passes', 'Ikon');
  await press(page, 'Done');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(/are cancelled.*to nobody.*Ikon.* room/s);
  await press(page, 'Keep editing');
  expect((await rider.get('/me')).gender).toBe('woman');

  await press(page, 'Save');
  await press(page, 'Save anyway');
  await saved(page);
  expect((await rider.get('/me')).whoCanAsk).toBe('nobody');
});

test('"Move my days" waits for signal, and does not tell a Pro rider of limits', async ({
  server,
  openPhone,
}) => {
  const rider = await server.newRider({ pro: true });
  await markDays(rider, { 1: 'am' });
  const { page, signal } = await openPhone({ rider, path });
  await pick(page, 'Home resort', 'Verbier');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('riders there still see you');
  await signal.cut();
  await press(page, 'Move my days');
  await expect(shown(page, 'Your days move as soon as you have signal')).toBeVisible();

  await signal.restore();
  await expectStored(rider, '.M............', 'verbier');
});

test('passes that fail to load say so, and can be tried again', async ({ openPhone }) => {
  const { page, visit } = await openPhone({ path: '/settings/safety' });
  await page.route(/\/passes/, (call) => call.abort());
  await visit(path);
  await press(page, /^Season passes/);
  await expect(shown(page, 'That did not load')).toBeVisible();

  await page.unrouteAll();
  await press(page, 'Try again');
  await expect(page.getByRole('checkbox', { name: /Ikon/ })).toBeVisible();
});

test('a long name fits its card, and a Hebrew one leaves the age where it is', async ({
  server,
  openPhone,
}) => {
  const rider = await server.newRider({ displayName: 'W'.repeat(30) });
  const phone = await openPhone({ rider, path: '/settings' });
  const { page } = phone;
  await shown(page, /^W+, 34/).waitFor();
  expect(await wordsCutOff(page)).toEqual([]);

  await rider.patch('/me', { displayName: 'נועה לוי' });
  const [name, age] = await shown(page, /נועה לוי/).evaluate((line) =>
    [line.firstChild, line.lastChild].map((node) => {
      const range = new Range();
      range.selectNode(node);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(name).toBeLessThan(age);

  await setTextScale(phone, 1.25);
  await phone.visit('/calendar');
  await shown(page, 'Tomorrow').waitFor();
  expect(await wordsCutOff(page)).toEqual([]);
});

test('Edit profile saves changes, and offers to move marks to a new home resort', async ({
  server,
  openPhone,
}) => {
  const rider = await server.newRider();
  await markDays(rider, { 1: 'am' });
  const { page } = await openPhone({ rider, path });

  await addPhotos(page, ...Array(7).fill(PICTURE));
  await press(page, 'Photo 6');
  await expect(page.getByRole('button', { name: 'Add photos' })).toBeHidden();
  await press(page, 'Make it my main photo');
  await page.getByLabel('Years on snow').fill('12');
  await pick(page, 'Home resort', 'Verbier');
  await press(page, 'Save');
  await button(page, 'Move my days').waitFor();
  await expectAccessibleInBothSchemes(page);
  await press(page, 'Move my days');

  await expect.poll(async () => (await rider.get('/me/availability')).days[1].slot).toBe('am');
  const me = await rider.get('/me');
  expect(me).toMatchObject({
    experience: 12,
    homeResort: { name: expect.stringContaining('Verbier') },
  });
  expect(me.photos).toHaveLength(6);
  expect(me.photos[1].id).toBe(rider.user.photos[0].id);
});

test('leaving Edit profile with unsaved changes asks first', async ({ openPhone }) => {
  const { page, rider } = await openPhone({ path });
  await page.getByLabel('Your name').fill('Someone else');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await expect(page.getByLabel('Your name')).toHaveValue('Someone else');

  await press(page, 'Back');
  await press(page, 'Discard');
  await expect(page.getByLabel('Your name')).toBeHidden();
  expect((await rider.get('/me')).displayName).toBe(rider.displayName);
});
