import { PICTURE } from '../../server/tests/support/riders.js';
import { press } from './locators.js';

// The steps of a new rider, through the app's own screens.

export const codeInput = (page) => page.getByLabel('6-digit code');

export async function askForCode(page, email) {
  await page.getByLabel('E-mail address').fill(email);
  await press(page, 'Send code');
  await codeInput(page).waitFor();
}

export async function signIn(page, email) {
  await askForCode(page, email);
  await codeInput(page).fill('123456');
}

export async function addPhotos(page, ...buffers) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add photos');
  const files = buffers.map((buffer) => ({ name: 'me.jpg', mimeType: 'image/jpeg', buffer }));
  await (await chooser).setFiles(files);
}

/** Opens the picker behind a field, searches it, and takes the first match. */
export async function pick(page, field, name) {
  await page.getByRole('button', { name: `${field}:` }).click();
  const sheet = page.getByRole('dialog', { name: field });
  await sheet.getByRole('textbox').or(sheet.getByRole('searchbox')).fill(name);
  // Until it is the first row, after Close, the search is still to answer.
  await sheet
    .getByRole('button')
    .or(sheet.getByRole('checkbox'))
    .nth(1)
    .filter({ hasText: name })
    .click();
}

/** Goes through every step of onboarding. `onStep` runs once each step is filled in. */
export async function onboard(page, { name, resort = 'Zermatt', gender = 'Woman', onStep }) {
  const choose = (label) => page.getByRole('radio', { name: label }).first().click();
  async function next() {
    await onStep?.();
    await press(page, 'Continue');
  }

  await page.getByLabel('Birth date').fill('1995-02-10');
  await next();

  await page.getByLabel('Your name').fill(name);
  await addPhotos(page, PICTURE);
  await page.getByRole('button', { name: 'Main photo' }).waitFor();
  await choose(gender);
  await pick(page, 'Nationality', 'Switzerland');
  await next();

  await choose('Ski');
  await choose('Advanced');
  await pick(page, 'Home resort', resort);
  await next();

  await page.getByRole('heading', { name: 'See who is nearby' }).waitFor();
  await next();
  await page.getByRole('tab', { name: 'Find' }).waitFor();
}
