import { expect, markDays, test } from './support/fixtures.js';
import { button, press } from './support/locators.js';

test('a list keeps its place while a rider is looked at', async ({ server, openPhone }) => {
  const riders = await server.newRiders(20);
  await Promise.all(riders.map((rider) => markDays(rider, { 0: 'all' })));
  const { page, rider } = await openPhone();
  const { displayName } = (await rider.get('/find')).items[15];
  const row = page.getByRole('button', { name: new RegExp(`^${displayName},`) });

  await page.getByRole('group').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(row).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await row.click();
  await press(page, 'Back');

  await expect(row).toBeInViewport();
});

test('an unknown address leads back to the app', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/no/such/run' });
  await press(page, 'Go to Ski Buddy');
  await expect(page.getByRole('tab', { name: 'Find' })).toBeVisible();
});

test("the browser's Back and reload ask before they lose what was typed", async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/nearby?view=events' });
  const title = page.getByLabel('Title');
  // Playwright's own goBack would wait for a navigation that is meant not to come.
  const devtools = await page.context().newCDPSession(page);
  async function pressBrowserBack() {
    const { entries, currentIndex } = await devtools.send('Page.getNavigationHistory');
    await devtools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  }

  await press(page, 'Host an event');
  await title.click();
  await title.pressSequentially('Dawn patrol');
  await pressBrowserBack();
  await press(page, 'Keep editing');
  await expect(page).toHaveURL(/events\/new/);

  const question = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await question).dismiss();
  await expect(title).toHaveValue('Dawn patrol');

  await title.click();
  await pressBrowserBack();
  await press(page, 'Discard');
  await expect(page).toHaveURL(/nearby/);
  await expect(button(page, 'Host an event')).toBeVisible();
});
