import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { startTestServer } from '../../server/tests/support/testServer.js';
import { openPhone } from './phone.js';

export { connectRiders, markDays } from '../../server/tests/support/riders.js';
export { expect };

/** Every test starts on this Wednesday morning, 10:00 in Zurich. */
const START = '2027-02-10T09:00:00Z';

export const test = base.extend({
  serverOptions: [{}, { option: true }],

  // A server and database for each test, so that none sees another's riders or clock.
  server: async ({ serverOptions }, use) => {
    const server = await startTestServer({ now: START, ...serverOptions });
    await use(server);
    await server.stop();
  },

  phones: async ({ server: _outlivesThem }, use) => {
    const phones = [];
    await use(phones);
    await Promise.all(phones.map(({ context }) => context.close()));
    expect(
      phones.flatMap(({ errors }) => errors),
      'uncaught errors in the app',
    ).toEqual([]);
  },

  /** Opens a phone as `rider`: a new one by default, or signed out when null. */
  openPhone: ({ browser, server, phones }, use) =>
    use(async ({ rider, ...options } = {}) => {
      const owner = rider === undefined ? await server.newRider() : rider;
      const phone = await openPhone(browser, server, { rider: owner ?? undefined, ...options });
      phones.push(phone);
      return phone;
    }),

  /** Moves the server's clock and every phone's on by `ms`, and fires the timers that fall due. */
  skipTime: ({ server, phones }, use) =>
    use(async (ms) => {
      server.clock.advance(ms);
      await Promise.all(phones.map(({ context }) => context.clock.fastForward(ms)));
    }),
});

export const ridersNamed = (server, ...names) =>
  Promise.all(names.map((displayName) => server.newRider({ displayName })));

const EVERY_RULE = { rules: { 'label-content-name-mismatch': { enabled: true } } };
const COLOUR_RULES = { runOnly: ['color-contrast', 'link-in-text-block'] };

/** Fails with axe's findings. It looks again for a while, since a fade can lower contrast. */
export async function expectAccessible(page, options = EVERY_RULE) {
  async function findings() {
    // There are no frames to gather from, so axe can do without opening a page of its own.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options(options)
      .analyze();
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
  }
  await expect.poll(findings).toEqual([]);
}

export async function expectAccessibleInBothSchemes(page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page, COLOUR_RULES);
  await page.emulateMedia({ colorScheme: 'light' });
  await expectAccessible(page);
}
