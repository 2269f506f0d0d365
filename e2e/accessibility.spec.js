import { furnishedRider, SCREENS } from './support/everyScreen.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { setTextScale, smallTargets, wordsCutOff } from './support/layout.js';
import { askForCode, codeInput, onboard } from './support/signUp.js';

const SMALL_PHONE = { width: 320, height: 640 };
const SCREENS_PER_TEST = 6;

/** Runs `check` on the screen, and on the first sheet that each kind of control opens. */
async function checkWithSheets(page, check) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByText('Loading…')).toHaveCount(0);
  await check();

  const seen = new Set();
  for (const opener of await page.locator('[aria-haspopup=dialog]:visible').all()) {
    const name = await opener.evaluate((control) => control.ariaLabel ?? control.textContent);
    const [kind] = name.match(/\p{L}+/u);
    if (seen.has(kind)) continue;
    seen.add(kind);

    await test.step(name, async () => {
      await opener.press('Enter');
      await expect(page.getByRole('dialog').getByRole('heading').first()).toBeInViewport();
      await check();
      await page.keyboard.press('Escape');
      await expect(opener).toBeFocused();
    });
  }
}

async function expectUsableInBothSchemes(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
  expect(await smallTargets(page)).toEqual([]);
}

const expectNothingCutOff = (page) => expect.poll(() => wordsCutOff(page)).toEqual([]);

for (let first = 0; first < SCREENS.length; first += SCREENS_PER_TEST) {
  const screens = SCREENS.slice(first, first + SCREENS_PER_TEST);

  test(`axe, targets and 200% text at 320 wide: ${screens.join(' ')}`, async ({
    server,
    openPhone,
  }) => {
    test.slow();
    const { rider, pathOf } = await furnishedRider(server);
    const usual = await openPhone({ rider, reducedMotion: 'reduce' });
    const large = await openPhone({ rider, reducedMotion: 'reduce', viewport: SMALL_PHONE });
    await setTextScale(large, 2);

    for (const screen of screens) {
      await test.step(screen, async () => {
        await Promise.all([usual.visit(pathOf(screen)), large.visit(pathOf(screen))]);
        await checkWithSheets(usual.page, () => expectUsableInBothSchemes(usual.page));
        await checkWithSheets(large.page, () => expectNothingCutOff(large.page));
      });
    }
  });
}

test('signing up at 200% text and 320 wide cuts nothing off', async ({ openPhone }) => {
  const phone = await openPhone({ rider: null, viewport: SMALL_PHONE });
  const { page } = phone;
  await setTextScale(phone, 2);
  await page.reload();

  await expect(page.getByLabel('E-mail address')).toHaveCSS('font-size', '32px');
  await expectNothingCutOff(page);
  await askForCode(page, 'ana@ski.io');
  await expectNothingCutOff(page);
  await codeInput(page).fill('123456');
  await onboard(page, { name: 'Ana', onStep: () => expectNothingCutOff(page) });
});

test('a dark phone gets a dark page before any script has run', async ({ openPhone }) => {
  const { page } = await openPhone({ rider: null, colorScheme: 'dark' });
  await page.route('**/*.js', (route) => route.abort());
  await page.reload();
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
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
  });
  await page.getByRole('button', { name: 'Filters' }).click();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeInViewport();
  return page.evaluate(() => [...window.places]);
}

test('with reduced motion a sheet appears in place, and does not slide', async ({ openPhone }) => {
  const { page } = await openPhone({ reducedMotion: 'reduce' });
  expect(await placesOfOpeningSheet(page)).toHaveLength(1);
});
