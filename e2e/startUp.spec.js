import { anaAndBen, messageBox, storedTexts, write } from './support/chat.js';
import { expectKept, expectOnDisk, onDisk } from './support/disk.js';
import { expect, test } from './support/fixtures.js';
import { buildNextRelease, startFront } from './support/front.js';
import { button, press, shown } from './support/locators.js';
import { openPhone as openPhoneAt } from './support/phone.js';
import { SCREENS, setScene } from './support/scene.js';
import { bytesLoadedBy } from './support/weight.js';

const KB = 1000;

const scriptsOf = (page) =>
  page.locator('script[src]').evaluateAll((scripts) => scripts.map(({ src }) => src));

test('sign-in shows after 450 KB, and Find after 650 KB', async ({ openPhone }) => {
  const { page: visitors } = await openPhone({ rider: null });
  await visitors.getByLabel('E-mail address').fill('ana@example.com');
  expect((await bytesLoadedBy(visitors)).code).toBeLessThan(450 * KB);

  const { page } = await openPhone();
  await shown(page, 'No riders free').waitFor();
  expect((await bytesLoadedBy(page)).code).toBeLessThan(650 * KB);
});

test('a part that does not arrive shows a retry, and sheets open without the last part', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ path: '/settings/safety' });
  await shown(page, 'Safety tips').waitFor();
  await page.route(/gestures-/, (call) => call.abort());
  await page.route(/signedIn-/, (call) => call.abort(), { times: 1 });
  await page.goto(new URL('/app/', page.url()).href);

  await press(page, 'Try again');
  await press(page, 'Filters');
  await expect(button(page, 'Show 0 riders')).toBeInViewport();
});

test('with the server gone, a new tab shows stored screens that were never opened', async ({
  server,
  browser,
}) => {
  const { ana, paths } = await setScene(server);
  const front = await startFront(server);
  const { page, context } = await openPhoneAt(browser, front, {
    rider: ana,
    serviceWorkers: 'allow',
  });
  await expectOnDisk(page, 'vouched');
  await expectKept(page);
  await page.close();
  front.stop();

  const tab = await context.newPage();
  for (const screen of [
    '/chats/[id]',
    '/chats/[id]/plan',
    '/coming-up',
    '/requests',
    '/calendar',
    '/news',
  ]) {
    await tab.goto(`${front.url}/app${paths[screen]}`);
    await expect(shown(tab, SCREENS[screen]).first(), screen).toBeVisible();
    await expect(shown(tab, 'Offline').first()).toBeVisible();
  }

  await tab.goto(`${front.url}/app/settings`);
  await press(tab, 'Sign out');
  await expect.poll(() => onDisk(tab)).not.toMatch(/Ana|Ben/);
  const kept = await tab.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => url);
  });
  expect(kept.filter((url) => !url.includes('/app/'))).toEqual([]);
  await context.close();
});

// EARLIER_BUILD names the mobile/dist of an older checkout, to try the upgrade from there.
test('an open tab moves to a new release whole, with its outbox and its draft', async ({
  server,
  browser,
}, testInfo) => {
  const { EARLIER_BUILD } = process.env;
  const { ana, ben, chatId, path } = await anaAndBen(server);
  const front = await startFront(server, EARLIER_BUILD);
  const { page, context, signal } = await openPhoneAt(browser, front, {
    rider: ana,
    path,
    serviceWorkers: 'allow',
  });
  await expectOnDisk(page, 'vouched');
  if (!EARLIER_BUILD) await expectKept(page);
  await signal.cut();
  await write(page, 'Sent later');
  await messageBox(page).fill('Half a thought');
  await expectOnDisk(page, 'Half a thought');

  await context.route(/\/app\//, (call) => call.continue());
  front.release(await buildNextRelease(testInfo.outputPath('next')));
  if (EARLIER_BUILD) await page.reload();
  else {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await Promise.all([page.waitForEvent('load'), press(page, /A new version is ready/)]);
  }

  await signal.restore();
  await expect(messageBox(page)).toHaveValue('Half a thought');
  expect((await scriptsOf(page)).filter((src) => !src.includes('-ffff'))).toEqual([]);
  await expect.poll(() => storedTexts(ben, chatId)).toEqual(['Sent later']);
  await context.close();
  front.stop();
});
