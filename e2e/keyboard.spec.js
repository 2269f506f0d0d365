import { dayOf, expectStored } from './support/calendar.js';
import { bubble, messageBox } from './support/chat.js';
import { openCrowdedFind } from './support/crowd.js';
import { expect, markDays, ridersNamed, test } from './support/fixtures.js';
import { button, tab } from './support/locators.js';

const MOST_STOPS = 80;

/** Presses Tab until the control has focus. No stop on the way may be out of sight. */
async function tabTo(control) {
  const page = control.page();
  await control.waitFor();
  for (let stop = 0; stop < MOST_STOPS; stop += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }
  throw new Error(`The Tab key never reached ${control}`);
}

async function activate(control, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

test('the main job can be done by keyboard alone', async ({ server, openPhone }) => {
  const [ana, ben] = await ridersNamed(server, 'Ana', 'Ben');
  await markDays(ben, { 0: 'all' });
  const { page: anas } = await openPhone({ rider: ana });

  await activate(tab(anas, 'Calendar'), 'Space');
  await activate(dayOf(anas, 10));
  await expectStored(ana, 'M.............');

  await activate(tab(anas, 'Find'));
  await activate(button(anas, 'Request to ride with Ben'));
  await activate(button(anas, 'Send request'));
  await expect(button(anas, 'Withdraw your request to Ben')).toBeVisible();

  const { page: bens } = await openPhone({ rider: ben });
  await activate(tab(bens, 'Requests'));
  await activate(button(bens, 'Accept'));
  await tabTo(messageBox(bens));
  await bens.keyboard.type('See you at the lift');
  await activate(button(bens, 'Send'));

  await activate(tab(anas, 'Chats'));
  await activate(anas.getByRole('main').getByRole('button', { name: /^Ben/ }));
  await expect(bubble(anas, 'See you at the lift')).toBeVisible();
});

test('focus moves into a new screen, and back to the control that opened it', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await activate(button(page, 'Settings'));
  await expect(page).toHaveTitle('Settings · Ski Buddy');

  await page.keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Settings')).toBeFocused();
});

test('Tab follows the rows of a list whose cells have been reused', async ({
  server,
  openPhone,
}) => {
  const { page, cards, cardAt, scrollTo } = await openCrowdedFind(server, openPhone, 100);
  // A cell can be reused between finding the cards and reading them, so their order is read afresh.
  const rowsInPage = () =>
    cards.evaluateAll((all) =>
      all
        .sort((one, other) =>
          one.compareDocumentPosition(other) & Node.DOCUMENT_POSITION_FOLLOWING ? -1 : 1,
        )
        .map((card) => Number(card.ariaLabel.split(' ')[1])),
    );
  for (const row of [3, 6, 9, 40, 37]) {
    await scrollTo(row);
    const rows = await rowsInPage();
    expect(rows).toEqual(rows.toSorted((one, other) => one - other));
  }

  await cardAt(37).getByRole('button').first().focus();
  for (let row = 37; row < 52; row += 1) {
    await expect(cardAt(row + 1)).toBeAttached();
    for (const control of await cardAt(row).getByRole('button').all()) {
      await expect(control).toBeFocused();
      await page.keyboard.press('Tab');
    }
  }
});
