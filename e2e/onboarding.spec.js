import { DAY } from '../rules/index.js';
import { createGate } from '../server/tests/support/gate.js';
import { PICTURE } from '../server/tests/support/riders.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, press } from './support/locators.js';
import { addPhotos, onboard, signIn } from './support/signUp.js';
import { doubleTap } from './support/thumb.js';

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
        whoCanAsk: 'everyone',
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
  await expect(page.getByText('Add at least one photo')).toBeVisible();

  await addPhotos(page, Buffer.from('not a picture'), PICTURE);
  await expect(page.getByText('That picture could not be read')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Main photo' })).toBeVisible();

  await page.reload();
  await expect(page.getByLabel('Your name')).toHaveValue('Ana');
  await expect(page.getByRole('button', { name: 'Main photo' })).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByLabel('Birth date')).toHaveValue('2009-02-10');
});

async function reachPhotos(server, openPhone) {
  const phone = await openPhone({ rider: await server.signIn() });
  await phone.page.getByLabel('Birth date').fill('1995-02-10');
  await press(phone.page, 'Continue');
  return phone;
}

test('an upload outlasts Back, and goes when the birth date becomes a minor’s', async ({
  server,
  openPhone,
}) => {
  const { page } = await reachPhotos(server, openPhone);
  const gate = createGate();
  await page.route('**/photos', (call) => gate.opened.then(() => call.fallback()));
  await addPhotos(page, PICTURE);
  await page.getByRole('progressbar').waitFor();
  await press(page, 'Back');
  gate.open();
  await expect(button(page, 'Continue')).not.toHaveAttribute('aria-busy', 'true');
  await press(page, 'Continue');
  await expect(button(page, 'Main photo')).toBeVisible();

  await press(page, 'Back');
  await page.getByLabel('Birth date').fill('2012-02-10');
  await press(page, 'Continue');
  await expect.poll(() => server.db.Photo.countDocuments()).toBe(0);
});

test('onboarding that is finished a day later asks once for the photo that has gone', async ({
  server,
  openPhone,
  skipTime,
}) => {
  const { page } = await openPhone({ rider: await server.signIn() });

  async function finishTooLate() {
    if (await page.getByRole('heading', { name: 'See who is nearby' }).isHidden()) return;
    await skipTime(2 * DAY);
    await press(page, 'Continue');
    await press(page, /A photo waited too long/);
    await expect(button(page, 'Main photo')).toHaveCount(0);
    await addPhotos(page, PICTURE);
    await button(page, 'Main photo').waitFor();
    for (let step = 2; step <= 3; step += 1) {
      await page.getByRole('img', { name: `Step ${step} of 4` }).waitFor();
      await doubleTap(button(page, 'Continue'));
    }
  }
  await onboard(page, { name: 'Ana', onStep: finishTooLate });

  expect(await server.db.User.countDocuments()).toBe(1);
});

test('a woman can choose on the last step to be found by women only', async ({
  server,
  openPhone,
}) => {
  const rider = await server.signIn();
  const { page } = await openPhone({ rider });
  const choice = page.getByRole('switch', { name: /^Only women/ });
  await onboard(page, {
    name: 'Ana',
    onStep: async () => (await choice.isVisible()) && choice.click(),
  });
  expect((await rider.get('/me')).whoCanAsk).toBe('women');
});
