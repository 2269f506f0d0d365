import { dayOf } from './support/calendar.js';
import { expect, expectAccessibleInBothSchemes, markDays, test } from './support/fixtures.js';
import {
  iconsWithoutGlyph,
  setTextScale,
  smallTargets,
  wordsCutOff,
  wordsUnder,
} from './support/layout.js';
import { shown, tab } from './support/locators.js';
import { SCREENS, setScene } from './support/scene.js';
import { askForCode, codeInput, onboard } from './support/signUp.js';

const SMALL_PHONE = { width: 320, height: 640 };
const SCREENS_PER_TEST = 6;
const SMALLEST_TEXT = 12;

// Dialogs that the controls of a screen do not announce, by the presses that lead to them.
const DEEPER_DIALOGS = {
  '/': [['Filters', /change resort/]],
  '/nearby': [[/^Fixed spot/]],
  '/chats/[id]': [
    [/^Options/, /^End connection/],
    [/^Options/, /^Block/],
  ],
  '/events/new': [['Women only', 'Back']],
};

const topOf = (page) => page.getByRole('dialog').or(page.getByRole('main')).last();
const controlIn = (scope, name) =>
  ['button', 'radio', 'switch']
    .map((role) => scope.getByRole(role, { name }))
    .reduce((one, other) => one.or(other));

async function checkDialog(page, check) {
  await expect(page.getByRole('dialog').last().getByRole('heading').first()).toBeInViewport();
  await check(page);
}

/** Runs `check` on the screen, and on the first dialog that each kind of control opens. */
async function checkWithDialogs(page, screen, check) {
  await expect(shown(page, SCREENS[screen]).first()).toBeVisible();
  await expect(page.getByText('Loading…')).toHaveCount(0);
  await check(page);

  const seen = new Set();
  for (const opener of await page.locator('[aria-haspopup=dialog]:visible').all()) {
    const name = await opener.evaluate((control) => control.ariaLabel ?? control.textContent);
    const [kind] = name.match(/\p{L}+/u);
    if (seen.has(kind)) continue;
    seen.add(kind);
    await test.step(name, async () => {
      await opener.press('Enter');
      await checkDialog(page, check);
      await page.keyboard.press('Escape');
      await expect(opener).toBeFocused();
    });
  }

  for (const names of DEEPER_DIALOGS[screen] ?? []) {
    await test.step(names.join(' > '), async () => {
      for (const name of names) await controlIn(topOf(page), name).press('Enter');
      await checkDialog(page, check);
      await page.reload();
    });
  }
}

async function expectUsable(page) {
  await expectAccessibleInBothSchemes(page);
  expect(await smallTargets(page)).toEqual([]);
  await expect.poll(() => iconsWithoutGlyph(page)).toEqual([]);
}

async function expectDoubledAndWhole(page) {
  await expect.poll(() => wordsCutOff(page)).toEqual([]);
  expect(await wordsUnder(page, 2 * SMALLEST_TEXT)).toEqual([]);
}

for (let first = 0; first < Object.keys(SCREENS).length; first += SCREENS_PER_TEST) {
  const screens = Object.keys(SCREENS).slice(first, first + SCREENS_PER_TEST);

  test(`axe, targets and 200% text at 320 wide: ${screens.join(' ')}`, async ({
    server,
    openPhone,
  }) => {
    test.slow();
    const { ana: rider, paths } = await setScene(server);
    const usual = await openPhone({ rider, reducedMotion: 'reduce' });
    const large = await openPhone({ rider, reducedMotion: 'reduce', viewport: SMALL_PHONE });
    await setTextScale(large, 2);

    for (const screen of screens) {
      await test.step(screen, async () => {
        await Promise.all([usual.visit(paths[screen]), large.visit(paths[screen])]);
        await checkWithDialogs(usual.page, screen, expectUsable);
        await checkWithDialogs(large.page, screen, expectDoubledAndWhole);
      });
    }
  });
}

const WHILE_EMPTY = {
  Find: 'No riders free',
  Calendar: 'Tap the days',
  Requests: 'No requests waiting',
  Chats: 'No chats yet',
  Nearby: 'Nobody is on the map',
};

test('signing up, and the empty tabs after it, cut nothing off at 200% text and 320 wide', async ({
  openPhone,
}) => {
  const phone = await openPhone({ rider: null, viewport: SMALL_PHONE });
  const { page } = phone;
  await setTextScale(phone, 2);
  await page.reload();

  await expect(page.getByLabel('E-mail address')).toHaveCSS('font-size', '32px');
  await expectDoubledAndWhole(page);
  await askForCode(page, 'ana@ski.io');
  await expectDoubledAndWhole(page);
  await codeInput(page).fill('123456');
  await onboard(page, { name: 'Ana', onStep: () => expectDoubledAndWhole(page) });

  for (const [name, words] of Object.entries(WHILE_EMPTY)) {
    await tab(page, name).click();
    await expect(shown(page, words)).toBeVisible();
    await expectDoubledAndWhole(page);
  }
});

test('a dark phone gets a dark page before any script has run', async ({ openPhone }) => {
  const { page } = await openPhone({ rider: null, colorScheme: 'dark' });
  await page.route('**/*.js', (route) => route.abort());
  await page.reload();
  await expect(shown(page, 'Ski Buddy')).toBeVisible();
  // Light default text means that the browser has chosen its dark canvas.
  await expect(page.locator('body')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

/** Opens the filter sheet, and counts the places on screen where its title is drawn on the way. */
async function placesOfOpeningSheet(page) {
  await page.getByRole('button', { name: 'Filters' }).waitFor();
  await page.evaluate(() => {
    window.places = new Set();
    new MutationObserver(() => {
      const top = document.querySelector('[role=dialog] h2')?.getBoundingClientRect().top;
      if (top > 0 && top < innerHeight) window.places.add(Math.round(top));
    }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
  });
  await page.getByRole('button', { name: 'Filters' }).click();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeInViewport();
  return page.evaluate(() => [...window.places]);
}

test('with reduced motion a sheet appears in place, and does not slide', async ({ openPhone }) => {
  const { page } = await openPhone({ reducedMotion: 'reduce' });
  expect(await placesOfOpeningSheet(page)).toHaveLength(1);
});

// axe cannot pair a day's drawing with the control that lies over it.
test('a day is spoken with the words and numbers that it is drawn with', async ({
  server,
  openPhone,
}) => {
  await markDays(await server.newRider(), { 3: 'all' });
  const { page } = await openPhone();
  const drawingOf = (control) => control.locator('xpath=preceding-sibling::*');

  const chip = page.getByRole('radio', { name: 'Sat 13 February, 1 rider free' });
  await expect(drawingOf(chip)).toHaveText('Sat131');

  await tab(page, 'Calendar').click();
  await expect(dayOf(page, 13)).toHaveAccessibleName(
    /^Saturday,? 13 February, not free, 1 rider free$/,
  );
  await expect(drawingOf(dayOf(page, 13))).toHaveText('131');
});
