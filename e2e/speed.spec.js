import { createGate } from '../server/tests/support/gate.js';
import { openCrowdedFind } from './support/crowd.js';
import { expectOnDisk } from './support/disk.js';
import { expect, test } from './support/fixtures.js';
import { button, shown } from './support/locators.js';
import { LISTS, SCREENS, setScene } from './support/scene.js';

const SCREENS_PER_TEST = 9;

// The rest show only my own record, or are forms that need nothing to open.
const FETCHING = [
  ...Object.keys(LISTS),
  '/riders/[id]',
  '/riders/[id]/request',
  '/chats/[id]/plan',
  '/paywall',
];

/** Leaves the phone with nothing stored but who is signed in. */
const forgetAllButMe = (page, accountId) =>
  page.evaluate((key) => {
    const cache = JSON.parse(localStorage[key]);
    cache.clientState.queries = cache.clientState.queries.filter(
      ({ queryKey }) => queryKey[0] === 'me',
    );
    localStorage[key] = JSON.stringify(cache);
  }, `account:${accountId}:cache`);

/** Notes what the app reads, and between `hold` and `release` keeps every answer back. */
async function watchReads(page) {
  const asked = new Set();
  let gate;
  await page.route(
    ({ pathname }) => !/^\/(app|health|photos|favicon)/.test(pathname),
    async (route) => {
      const { pathname, search, searchParams } = new URL(route.request().url());
      const reads = pathname === '/bundle' ? searchParams.getAll('path') : [pathname + search];
      if (route.request().method() === 'GET') reads.forEach((read) => asked.add(read));
      await gate?.opened;
      await route.fallback();
    },
  );

  function hold() {
    asked.clear();
    gate = createGate();
  }
  return { asked, hold, release: () => gate.open() };
}

/** Lets the app's short timers run, and waits behind any call that they make. */
async function settle({ page, context }) {
  await context.clock.runFor(1600);
  await page.evaluate(() => fetch('/health'));
}

for (let first = 0; first < FETCHING.length; first += SCREENS_PER_TEST) {
  const screens = FETCHING.slice(first, first + SCREENS_PER_TEST);

  test(`calls go in parallel, and the cache paints first: ${screens.join(' ')}`, async ({
    server,
    openPhone,
  }) => {
    test.slow();
    const { ana, paths } = await setScene(server);
    const phone = await openPhone({ rider: ana, path: '/settings/safety' });
    const { page, visit } = phone;
    const photos = [];
    page.on('request', (call) => call.url().includes('/photos/') && photos.push(call.url()));
    await expectOnDisk(page, ana.email);
    const { asked, hold, release } = await watchReads(page);

    for (const screen of screens) {
      await test.step(screen, async () => {
        const content = shown(page, SCREENS[screen]).first();
        await page.goto(`${server.url}/health`);
        await forgetAllButMe(page, ana.accountId);
        photos.length = 0;

        hold();
        await visit(paths[screen]);
        await page.getByRole('heading', { level: 1 }).waitFor();
        await settle(phone);
        const atOnce = [...asked];
        release();
        await expect(content).toBeVisible();
        await settle(phone);

        // Recent chats are read behind every screen, and locals come under the riders who are free.
        const isBackground = (path) =>
          path.startsWith('/find/locals') ||
          (path.startsWith('/chats/') && screen !== '/chats/[id]');
        expect([...asked].filter((path) => !atOnce.includes(path) && !isBackground(path))).toEqual(
          [],
        );
        if (screen in LISTS)
          expect(photos.filter((url) => !url.endsWith('?size=small'))).toEqual([]);

        // The cache is stored once a second.
        await phone.context.clock.runFor(1000);
        hold();
        await page.reload();
        await expect(content).toBeVisible();
      });
    }
  });
}

test('scrolling through 5,000 riders keeps a handful of rows mounted', async ({
  server,
  openPhone,
}) => {
  const { page, scrollTo, cards } = await openCrowdedFind(server, openPhone, 5000);
  for (const row of [0, 100, 2500, 4999]) {
    await scrollTo(row);
    expect(await cards.count()).toBeLessThan(20);
  }
  await expect(button(page, 'Request to ride with Rider 4999')).toBeAttached();
});

test('a launch makes at most 8 calls, and a message in a room makes none', async ({
  server,
  openPhone,
}) => {
  const { ana, stranger } = await setScene(server);
  const [{ chatId }] = await Promise.all(
    [ana, stranger].map((one) => one.post('/rooms/join', { type: 'resort', refId: 'zermatt' })),
  );
  const phone = await openPhone({ rider: ana });
  await expectOnDisk(phone.page, 'vouched');
  const calls = [];
  phone.page.on('request', (call) => /\/(app|photos)\//.test(call.url()) || calls.push(call.url()));

  await phone.page.reload();
  await expect.poll(() => calls.join()).toMatch(/^(?=.*bundle)(?=.*locals)/);
  await settle(phone);
  const ownCalls = () => calls.splice(0).slice(0, -1);
  expect(ownCalls().length).toBeLessThanOrEqual(8);

  await (await stranger.connect()).say(chatId, 'Powder day');
  await expectOnDisk(phone.page, 'Powder day');
  await settle(phone);
  expect(ownCalls()).toEqual([]);
});
