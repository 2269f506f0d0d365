import { dayOf, expectStored } from './support/calendar.js';
import { bubble, write } from './support/chat.js';
import { expect, test } from './support/fixtures.js';
import { button, tab } from './support/locators.js';
import { onboard, signIn } from './support/signUp.js';

test('two new riders sign up, mark a day, find each other, ask, accept and chat', async ({
  server,
  openPhone,
}) => {
  test.slow();

  async function joinAndMarkTomorrow(name) {
    const email = `${name}@example.com`;
    const { page } = await openPhone({ rider: null });
    await signIn(page, email);
    await onboard(page, { name });
    await tab(page, 'Calendar').click();
    await dayOf(page, 11).click();
    await expectStored(await server.signIn(email), '.M............');
    return page;
  }
  const anas = await joinAndMarkTomorrow('Ana');
  const bens = await joinAndMarkTomorrow('Ben');

  await tab(bens, 'Find').click();
  await bens.getByRole('radio', { name: /Tomorrow|Thu.* 11/ }).click();
  await button(bens, /^Ana, /).click();
  await button(bens, 'Request').click();
  await button(bens, 'Send request').click();
  await expect(button(bens, 'Withdraw')).toBeVisible();

  await tab(anas, 'Requests').click();
  await button(anas, 'Accept').click();
  await write(anas, 'Sunnegga at nine?');

  await button(bens, 'Open chat').click();
  await expect(bubble(bens, 'Sunnegga at nine?')).toBeVisible();
  await write(bens, 'See you there');
  await expect(bubble(anas, 'See you there')).toBeVisible();
});
