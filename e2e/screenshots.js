// Remakes docs/screenshots from the samples: node e2e/screenshots.js
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { launchOptions } from '../scripts/lib/chromium.js';
import { buildWebIfStale } from '../scripts/lib/webApp.js';
import { startTestServer } from '../server/tests/support/testServer.js';
import { openPhone } from './support/phone.js';

const FOLDER = join(import.meta.dirname, '../docs/screenshots');
const MONDAY_MORNING = '2027-02-08T07:15:00Z';
const WIDTH = 585;
const SETTLING_MS = 2000;

async function shotsFor(rider) {
  const { items: riders } = await rider.get('/find');
  const { items: chats } = await rider.get('/chats');
  const match = riders.find(({ pro, photos }) => !pro && photos.length > 1);
  return [
    { name: 'welcome', path: '/', rider: undefined },
    { name: 'find', path: '/' },
    { name: 'calendar', path: '/calendar' },
    { name: 'profile', path: `/riders/${match.id}` },
    { name: 'requests', path: '/requests', colorScheme: 'dark' },
    {
      name: 'chat',
      path: `/chats/${chats.find(({ type }) => type === 'direct').id}`,
      colorScheme: 'dark',
    },
    { name: 'nearby', path: '/nearby' },
  ];
}

await buildWebIfStale();
await mkdir(FOLDER, { recursive: true });
const server = await startTestServer({ now: MONDAY_MORNING, samples: true });
const browser = await chromium.launch(launchOptions());
try {
  const rider = await server.signIn('woman@example.com');
  for (const { name, ...phone } of await shotsFor(rider)) {
    const { page, context } = await openPhone(browser, server, {
      rider,
      deviceScaleFactor: 3,
      ...phone,
    });
    await page.getByRole('heading', { level: 1 }).waitFor();
    await page.waitForTimeout(SETTLING_MS);
    await sharp(await page.screenshot())
      .resize(WIDTH)
      .png({ palette: true, dither: 0.5 })
      .toFile(join(FOLDER, `${name}.png`));
    await context.close();
  }
} finally {
  await browser.close();
  await server.stop();
}
