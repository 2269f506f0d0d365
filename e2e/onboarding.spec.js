import { PICTURE } from '../server/tests/support/riders.js';
import {
  expect,
  expectAccessible,
  expectAccessibleInBothSchemes,
  markDays,
  test,
} from './support/fixtures.js';
import { button, press } from './support/locators.js';
import { addPhotos, onboard, pick, signIn } from './support/signUp.js';

test('check 1: a 17-year-old is refused, and no account is made', async ({ server, openPhone }) => {
  const { page } = await openPhone({ rider: null });
  await signIn(page, 'young@example.com');
  await page.getByLabel('Birth date').fill('2010-02-10');
  await press(page, 'Continue');

  await expect(page.getByText('You must be 18 or over')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeHidden();
  await expectAccessible(page);
  expect(await server.db.User.countDocuments()).toBe(0);

  await press(page, 'Sign out');
  await expect(page.getByLabel('E-mail address')).toHaveValue('');
});

for (const [timezoneId, now, colorScheme] of [
  ['Europe/Zurich', '2027-02-10T00:15:00+01:00', 'light'],
  ['America/Denver', '2027-02-10T23:30:00-07:00', 'dark'],
]) {
  test.describe(`near midnight in ${timezoneId}`, () => {
    test.use({ serverOptions: { now } });

    test('onboarding stores the day that was picked, and every answer', async ({
      server,
      openPhone,
    }) => {
      const rider = await server.signIn();
      const { page } = await openPhone({ rider, timezoneId, colorScheme });
      await onboard(page, { name: '<b>Ana</b>', onStep: () => expectAccessible(page) });

      expect(await rider.get('/me')).toMatchObject({
        birthDate: '1995-02-10',
        displayName: '<b>Ana</b>',
        photos: [expect.anything()],
        sport: 'ski',
        ability: 'advanced',
        homeResortId: 'zermatt',
        interests: ['powder'],
        languages: ['en'],
        gender: 'woman',
        nationality: 'CH',
        timeZone: timezoneId,
        visibility: 'hidden',
      });
    });
  });
}

test('onboarding says what is missing, and keeps its answers through a restart', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone({ rider: await server.signIn() });
  await page.getByLabel('Birth date').fill('2009-02-10');
  await press(page, 'Continue');
  await page.getByLabel('Your name').fill('Ana');
  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('Add at least one photo');

  await addPhotos(page, Buffer.from('not a picture'), PICTURE);
  await expect(page.getByText('That picture could not be read')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Main photo' })).toBeVisible();

  await page.reload();
  await expect(page.getByLabel('Your name')).toHaveValue('Ana');
  await expect(page.getByRole('button', { name: 'Main photo' })).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByLabel('Birth date')).toHaveValue('2009-02-10');
});

test('Edit profile saves changes, and offers to move marks to a new home resort', async ({
  server,
  openPhone,
}) => {
  const rider = await server.newRider();
  await markDays(rider, { 1: 'am' });
  const { page } = await openPhone({ rider, path: '/settings/profile' });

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
  const { page, rider } = await openPhone({ path: '/settings/profile' });
  await page.getByLabel('Your name').fill('Someone else');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await expect(page.getByLabel('Your name')).toHaveValue('Someone else');

  await press(page, 'Back');
  await press(page, 'Discard');
  await expect(page.getByLabel('Your name')).toBeHidden();
  expect((await rider.get('/me')).displayName).toBe(rider.displayName);
});
