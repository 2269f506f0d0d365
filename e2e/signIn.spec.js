import { LIFETIMES } from '../rules/index.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { press, shown } from './support/locators.js';
import { askForCode, codeInput, signIn } from './support/signUp.js';

const EMAIL = 'rider@example.com';

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test('check 12: the code screen and its digits survive a visit to the mail app', async ({
  openPhone,
}) => {
  const { page, visit } = await openPhone({ rider: null });
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expectAccessible(page);
  await askForCode(page, EMAIL);
  await codeInput(page).pressSequentially('123');

  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await expect(codeInput(page)).toHaveValue('123');

  // The phone may even end the app meanwhile.
  await visit('/');
  await expect(page.getByText(EMAIL)).toBeVisible();
  await expect(codeInput(page)).toHaveValue('123');
  await expectAccessible(page);

  await codeInput(page).pressSequentially('456');
  await expect(page.getByLabel('Birth date')).toBeVisible();
});

test('a pasted code loses its spaces and line break, and is sent once', async ({ openPhone }) => {
  const { page } = await openPhone({
    rider: null,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const sent = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/auth/verify')) sent.push(request.postDataJSON().code);
  });
  await askForCode(page, EMAIL);
  await codeInput(page).pressSequentially('99');

  await page.evaluate(() => navigator.clipboard.writeText('012 345\n'));
  await codeInput(page).press('ControlOrMeta+v');

  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await expect(codeInput(page)).toHaveValue('');
  expect(sent).toEqual(['012345']);
});

test('a new code can be sent after a minute, and the address corrected', async ({
  openPhone,
  skipTime,
}) => {
  const { page } = await openPhone({ rider: null });
  await askForCode(page, EMAIL);
  await expect(page.getByRole('button', { name: /Send again in \d+ s/ })).toBeDisabled();

  await skipTime(LIFETIMES.resendWait);
  await press(page, 'Send a new code');
  await expect(page.getByRole('alert')).toContainText('A new code is on its way');

  await press(page, 'Back');
  await expect(page.getByLabel('E-mail address')).toHaveValue(EMAIL);
  // Too soon for another code, so the one already sent is asked for.
  await press(page, 'Send code');
  await expect(page.getByRole('button', { name: /Send again in \d+ s/ })).toBeDisabled();
});

test('an address in other case and with spaces is the same account', async ({
  server,
  openPhone,
}) => {
  await server.newRider({ email: EMAIL, displayName: 'Ana' });
  const { page, visit } = await openPhone({ rider: null });
  await signIn(page, ' Rider@Example.COM ');
  await expect(page.getByRole('tab', { name: 'Find' })).toBeVisible();

  await visit('/settings/profile');
  await expect(page.getByLabel('Your name')).toHaveValue('Ana');
});

test('a bad address and no signal are both explained beside the field', async ({ openPhone }) => {
  const { page, signal } = await openPhone({ rider: null });
  await page.getByLabel('E-mail address').fill('rider@');
  await press(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');

  await signal.cut();
  await page.getByLabel('E-mail address').fill(EMAIL);
  await press(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('Check your signal');

  await signal.restore();
  await press(page, 'Send code');
  await expect(codeInput(page)).toBeVisible();
});

test('a link that is opened signed out leads to its screen, even after a restart', async ({
  server,
  openPhone,
}) => {
  const { email } = await server.newRider();
  const { page } = await openPhone({ rider: null, path: '/requests?box=outgoing' });
  await askForCode(page, email);
  await page.reload();
  await codeInput(page).fill('123456');

  await expect(shown(page, 'No requests out')).toBeVisible();
});
