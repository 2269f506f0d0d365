import { expect, markDays, test } from './support/fixtures.js';
import { press } from './support/locators.js';

test('a list keeps its place while a rider is looked at', async ({ server, openPhone }) => {
  const riders = await server.newRiders(20);
  await Promise.all(riders.map((rider) => markDays(rider, { 0: 'all' })));
  const { page, rider } = await openPhone();
  const { displayName } = (await rider.get('/find')).items[15];
  const row = page.getByRole('button', { name: new RegExp(`^${displayName},`) });

  await page.getByRole('heading', { level: 1 }).hover();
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
